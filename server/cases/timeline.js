import { hasPermission } from "../../rules/permissions.js";
import { assertInReach, canReadRecord } from "../access/reach.js";
import { createId } from "../db/ids.js";
import { attachFiles } from "../files/attachments.js";
import { listAttachments } from "../files/store.js";
import { findCaseEvent, insertCaseEvent, listCaseEvents } from "./eventStore.js";
import { CASE_REACH, findCase } from "./store.js";

const canReadInternalNotes = (actor) => hasPermission(actor.permissions, "case.manage");

export const getCase = (db, actor, id) => {
  assertInReach(db, actor, CASE_REACH, id);
  return findCase(db, id);
};

/** Adds the attachments and the events that `actor` may read. */
export const buildCaseDetail = (db, actor, caseRecord) => ({
  ...caseRecord,
  attachments: listAttachments(db, "case", caseRecord.id),
  events: listCaseEvents(db, caseRecord.id, { includeInternal: canReadInternalNotes(actor) }),
});

export const canReadCase = (db, actor, id) => canReadRecord(db, actor, CASE_REACH, id);

export const canReadCaseEvent = (db, actor, eventId) => {
  const event = findCaseEvent(db, eventId);
  return (!event.internal || canReadInternalNotes(actor)) && canReadCase(db, actor, event.caseId);
};

/** Returns the new event's id. */
export const appendCaseEvent = ({ db, clock }, actor, { fileKeys = [], ...event }) => {
  const id = event.id ?? createId();
  insertCaseEvent(db, { ...event, id, authorId: actor.id, at: clock.now() });
  attachFiles(db, actor, { ownerType: "event", ownerId: id, fileKeys });
  return id;
};
