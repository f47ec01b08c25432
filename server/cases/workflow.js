import { canReopenCase, isCaseActive, isReopening, STAFF_TRANSITIONS } from "../../rules/cases.js";
import { createMessage } from "../../rules/validation.js";
import { assertPermission } from "../access/reach.js";
import { isActiveStaff } from "../admin/userStore.js";
import { ApiError, createFieldError } from "../http/errors.js";
import { isRepeatedRequest } from "../http/repeatedRequests.js";
import { revokeAssigneeNotifications } from "../notifications/revocation.js";
import { listOwnerIds } from "../projects/unitStore.js";
import { publishAccessChange } from "../realtime/publish.js";
import { findCaseEvent } from "./eventStore.js";
import { canUseInternalNotes } from "./internalNotes.js";
import {
  notifyCaseAssigned,
  notifyCaseCommented,
  notifyStatusChanged,
  publishCase,
} from "./notifications.js";
import { markCaseReopened, updateCaseAssignee, updateCaseStatus } from "./store.js";
import { appendCaseEvent, getCase } from "./timeline.js";

const assertTransitionAllowed = ({ db, clock }, actor, caseRecord, status) => {
  const isOwner = listOwnerIds(db, caseRecord.unitId).includes(actor.id);
  if (isOwner && caseRecord.status === "resolved" && status === "closed") return;
  if (isOwner && isReopening(caseRecord.status, status)) {
    if (!canReopenCase(caseRecord, clock.now())) throw new ApiError(422, "reopen_expired");
    return;
  }
  assertPermission(actor, "case.manage");
  if (!STAFF_TRANSITIONS[caseRecord.status].includes(status)) {
    throw new ApiError(422, "invalid_transition");
  }
};

const getResolvedAt = (caseRecord, status, now) => {
  if (status === "resolved") return now;
  return isCaseActive({ status }) ? null : caseRecord.resolvedAt;
};

/** Stores a status change with its timeline event. It checks and publishes nothing. */
export const recordStatusChange = (context, actor, previous, { status, text, fileKeys }) => {
  const { db, clock } = context;
  const { id } = previous;
  updateCaseStatus(db, { id, status, resolvedAt: getResolvedAt(previous, status, clock.now()) });
  if (isReopening(previous.status, status)) markCaseReopened(db, id);
  appendCaseEvent(context, actor, {
    caseId: id,
    kind: "status",
    fromStatus: previous.status,
    toStatus: status,
    text,
    fileKeys,
  });
};

export const changeCaseStatus = (context, actor, id, change) => {
  const previous = getCase(context.db, actor, id);
  assertTransitionAllowed(context, actor, previous, change.status);
  recordStatusChange(context, actor, previous, change);
  const caseRecord = publishCase(context, id);
  notifyStatusChanged(context, actor, caseRecord);
  return caseRecord;
};

/** A null `assigneeId` leaves the case unassigned. */
export const assignCase = (context, actor, id, assigneeId) => {
  const { db } = context;
  const previous = getCase(db, actor, id);
  if (assigneeId && !isActiveStaff(db, assigneeId, ["case.manage"])) {
    throw createFieldError("assigneeId", createMessage("activeStaff"));
  }
  if (assigneeId === previous.assigneeId) return previous;

  updateCaseAssignee(db, id, assigneeId);
  appendCaseEvent(context, actor, { caseId: id, kind: "assign", assigneeId });
  if (previous.assigneeId) {
    revokeAssigneeNotifications(db, previous);
    publishAccessChange(context, [previous.assigneeId]);
  }
  const caseRecord = publishCase(context, id);
  if (assigneeId) notifyCaseAssigned(context, actor, caseRecord);
  return caseRecord;
};

/** A repeated `input.id` from the same author returns the first comment. */
export const addComment = (context, actor, caseId, input) => {
  const { db } = context;
  const caseRecord = getCase(db, actor, caseId);
  if (input.internal && !canUseInternalNotes(db, actor, caseRecord)) {
    throw new ApiError(403, "not_permitted");
  }

  const existingComment = input.id && findCaseEvent(db, input.id);
  if (isRepeatedRequest(existingComment, { authorId: actor.id, caseId })) return existingComment;

  const id = appendCaseEvent(context, actor, { ...input, caseId, kind: "comment" });
  const comment = findCaseEvent(db, id);
  publishCase(context, caseId, { isInternal: comment.internal });
  notifyCaseCommented(context, actor, caseRecord, comment);
  return comment;
};
