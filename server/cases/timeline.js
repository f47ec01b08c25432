import { assertInReach, canReadRecord } from "../access/reach.js";
import { createId } from "../db/ids.js";
import { attachFiles } from "../files/attachments.js";
import { listAttachments } from "../files/store.js";
import { findCaseEvent, insertCaseEvent, listCaseEvents } from "./eventStore.js";
import { canUseInternalNotes, isOwnCase } from "./internalNotes.js";
import { CASE_REACH, findCase } from "./store.js";

export const getCase = (db, actor, id) => {
  assertInReach(db, actor, CASE_REACH, id);
  return findCase(db, id);
};

/** Adds the attachments and the events that `actor` may read. */
export const buildCaseDetail = (db, actor, caseRecord) => ({
  ...caseRecord,
  isOwnCase: isOwnCase(db, actor, caseRecord),
  attachments: listAttachments(db, "case", caseRecord.id),
  events: listCaseEvents(db, caseRecord.id, {
    includeInternal: canUseInternalNotes(db, actor, caseRecord),
  }),
});

export const canReadCase = (db, actor, id) => canReadRecord(db, actor, CASE_REACH, id);

export const canReadCaseEvent = (db, actor, eventId) => {
  const { caseId, internal } = findCaseEvent(db, eventId);
  if (!canReadCase(db, actor, caseId)) return false;
  return !internal || canUseInternalNotes(db, actor, findCase(db, caseId));
};

/** Returns the new event's id. */
export const appendCaseEvent = ({ db, clock }, actor, { fileKeys = [], ...event }) => {
  const id = event.id ?? createId();
  insertCaseEvent(db, { ...event, id, authorId: actor.id, at: clock.now() });
  attachFiles(db, actor, { ownerType: "event", ownerId: id, fileKeys });
  return id;
};
