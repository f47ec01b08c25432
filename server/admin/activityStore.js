import { createId } from "../db/ids.js";
import { selectPage } from "../db/paging.js";
import { buildFilter } from "../db/sql.js";

/** Entries name users and units, so a reader without `reach.all` gets only their own. */
const ACTIVITY_REACH = {
  table: "activityLog",
  alias: "entry",
  permission: "admin.activity",
  ties: [{ userColumn: "entry.actorId" }],
};

const ACTIVITY_VIEW = {
  reach: ACTIVITY_REACH,
  columns: `entry.id, entry.actorId, entry.category, entry.action, entry.subjectId,
    entry.subjectName, entry.at, entry.details, actor.fullName AS actorName`,
  joins: "LEFT JOIN users actor ON actor.id = entry.actorId",
  parseRow: (row) => ({ ...row, details: JSON.parse(row.details) }),
};

const ACTIVITY_FILTERS = {
  category: "entry.category = @category",
  subjectId: "entry.subjectId = @subjectId",
};

export const listActivity = (db, actor, query) =>
  selectPage(db, actor, {
    view: ACTIVITY_VIEW,
    filter: buildFilter(ACTIVITY_FILTERS, query),
    order: { columns: ["entry.at", "entry.seq"], direction: "DESC" },
    query,
  });

export const insertActivity = (db, entry) =>
  db.run(
    `INSERT INTO activityLog (id, actorId, category, action, subjectId, subjectName, at, details)
     VALUES (@id, @actorId, @category, @action, @subjectId, @subjectName, @at, @details)`,
    { ...entry, id: createId(), details: JSON.stringify(entry.details) },
  );
