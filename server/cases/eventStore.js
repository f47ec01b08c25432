import { listAttachments } from "../files/store.js";

const SELECT_EVENTS = `
  SELECT e.id, e.caseId, e.authorId, e.kind, e.text, e.fromStatus, e.toStatus, e.assigneeId,
    e.visitStart, e.internal, e.at,
    author.fullName AS authorName, assignee.fullName AS assigneeName
  FROM caseEvents e
  JOIN users author ON author.id = e.authorId
  LEFT JOIN users assignee ON assignee.id = e.assigneeId`;

const parseEvent = (db, row) => ({
  ...row,
  internal: Boolean(row.internal),
  attachments: listAttachments(db, "event", row.id),
});

export const findCaseEvent = (db, id) => {
  const row = db.getRow(`${SELECT_EVENTS} WHERE e.id = @id`, { id });
  return row && parseEvent(db, row);
};

export const listCaseEvents = (db, caseId, { includeInternal }) =>
  db
    .getRows(
      `${SELECT_EVENTS}
       WHERE e.caseId = @caseId AND (@includeInternal OR NOT e.internal) ORDER BY e.seq`,
      { caseId, includeInternal: Number(includeInternal) },
    )
    .map((row) => parseEvent(db, row));

export const insertCaseEvent = (db, event) =>
  db.run(
    `INSERT INTO caseEvents
       (id, caseId, authorId, kind, text, fromStatus, toStatus, assigneeId, visitStart, internal, at)
     VALUES
       (@id, @caseId, @authorId, @kind, @text, @fromStatus, @toStatus, @assigneeId, @visitStart,
        @internal, @at)`,
    {
      fromStatus: null,
      toStatus: null,
      assigneeId: null,
      visitStart: null,
      ...event,
      text: event.text ?? "",
      internal: event.internal ? 1 : 0,
    },
  );
