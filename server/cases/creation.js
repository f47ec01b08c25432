import { calculateDueAt, formatCaseNumber, getNumberPrefix } from "../../rules/cases.js";
import { createMessage } from "../../rules/validation.js";
import { assertInReach, assertPermission } from "../access/reach.js";
import { findUser, isActiveStaff, USER_REACH } from "../admin/userStore.js";
import { createId } from "../db/ids.js";
import { attachFiles } from "../files/attachments.js";
import { createFieldError } from "../http/errors.js";
import { isRepeatedRequest } from "../http/repeatedRequests.js";
import { getProjectToday } from "../projects/projects.js";
import { getUnit } from "../projects/units.js";
import { buildCaseWarrantyFields } from "../warranties/items.js";
import { notifyCaseCreated, publishCase } from "./notifications.js";
import { findCase, incrementCaseCounter, insertCase } from "./store.js";
import { appendCaseEvent, getCase } from "./timeline.js";

const allocateCaseNumber = (context, type, projectId) => {
  const prefix = getNumberPrefix(type);
  const year = Number(getProjectToday(context, projectId).slice(0, 4));
  return formatCaseNumber(prefix, year, incrementCaseCounter(context.db, prefix, year));
};

/**
 * Numbers, stores and publishes a case. It checks no access and sends no notification.
 * `input` has the fields of `caseSchema`, with `clientId` and `projectId` set.
 */
export const openCase = (context, actor, { id = createId(), fileKeys, ...input }) => {
  const { db, clock } = context;
  const createdAt = clock.now();
  const { repUserId } = findUser(db, input.clientId);
  insertCase(db, {
    ...input,
    id,
    number: allocateCaseNumber(context, input.type, input.projectId),
    authorId: actor.id,
    repUserId,
    assigneeId: isActiveStaff(db, repUserId, ["case.manage"]) ? repUserId : null,
    dueAt: calculateDueAt(input.type, createdAt),
    createdAt,
  });
  attachFiles(db, actor, { ownerType: "case", ownerId: id, fileKeys });
  appendCaseEvent(context, actor, { caseId: id, kind: "status", toStatus: "open" });
  return publishCase(context, id);
};

const resolveClientId = (db, actor, unit, requestedClientId) => {
  const clientId = requestedClientId ?? actor.id;
  if (clientId !== actor.id) {
    assertPermission(actor, "case.manage");
    assertInReach(db, actor, USER_REACH, clientId);
  }
  if (!unit.ownerIds.includes(clientId)) {
    throw createFieldError("clientId", createMessage("unitOwner"));
  }
  return clientId;
};

/** A repeated `input.id` from the same author returns the first case and has no other effect. */
export const createCase = (context, actor, input) => {
  const { db } = context;
  const existingCase = input.id && findCase(db, input.id);
  if (isRepeatedRequest(existingCase, { authorId: actor.id })) return getCase(db, actor, input.id);

  const unit = getUnit(db, actor, input.unitId);
  const clientId = resolveClientId(db, actor, unit, input.clientId);
  const caseRecord = openCase(context, actor, {
    ...input,
    ...buildCaseWarrantyFields(context, actor, input),
    clientId,
    projectId: unit.projectId,
  });
  notifyCaseCreated(context, actor, caseRecord);
  return caseRecord;
};
