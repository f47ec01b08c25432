import { findIncompleteStep, isDefect, listDefects } from "../../rules/handover.js";
import { DAY_MS } from "../../rules/time.js";
import { createMessage } from "../../rules/validation.js";
import { assertInReach } from "../access/reach.js";
import { USER_REACH } from "../admin/userStore.js";
import { createId } from "../db/ids.js";
import { ApiError, createFieldError } from "../http/errors.js";
import { isRepeatedRequest } from "../http/repeatedRequests.js";
import { findProjectTimeZone } from "../projects/projectStore.js";
import { getUnit } from "../projects/units.js";
import { publishRecord } from "../realtime/publish.js";
import { getZonedDate } from "../timeZones.js";
import { certificateJob } from "./certificateJob.js";
import { recordDefects } from "./defects.js";
import { assertDeliveryAppointment, deliverUnit } from "./delivery.js";
import { getHandover } from "./handovers.js";
import { findAcceptedHandoverId, findHandover, HANDOVER_REACH, insertHandover } from "./store.js";

const MAX_SIGNATURE_AGE_MS = 365 * DAY_MS;

const assertWalkComplete = (input) => {
  const step = findIncompleteStep(input);
  if (step) {
    throw new ApiError(422, "handover_incomplete", { fields: { [step.field]: step.message } });
  }
};

const getSigningOwner = (db, actor, unit, clientId) => {
  const owner = unit.owners.find(({ id }) => id === clientId);
  if (!owner) throw createFieldError("clientId", createMessage("unitOwner"));
  assertInReach(db, actor, USER_REACH, clientId);
  return owner;
};

/** `signedAt` comes from the device's clock: a future value is clamped, and a reset clock refused. */
const resolveSignedAt = (signedAt, now) => {
  const ageMs = Date.parse(now) - Date.parse(signedAt);
  if (ageMs > MAX_SIGNATURE_AGE_MS) {
    throw createFieldError("signedAt", createMessage("handoverSignedAt"));
  }
  return ageMs < 0 ? now : new Date(signedAt).toISOString();
};

/** Omits `fileKeys`, because the photos are stored as attachments of each defect's case. */
const buildContent = ({ rooms, meters, keys, clientSignature, staffSignature }) => ({
  rooms: rooms.map((room) => ({
    ...room,
    items: room.items.map(({ fileKeys, ...item }) => ({
      ...item,
      note: isDefect(item) ? item.note : null,
    })),
  })),
  meters,
  keys,
  clientSignature,
  staffSignature,
});

const buildHandover = ({ db, clock }, actor, unit, input) => {
  const client = getSigningOwner(db, actor, unit, input.clientId);
  const createdAt = clock.now();
  const signedAt = resolveSignedAt(input.signedAt, createdAt);
  return {
    id: input.id ?? createId(),
    unitId: unit.id,
    projectId: unit.projectId,
    clientId: client.id,
    clientName: client.fullName,
    authorId: actor.id,
    authorName: actor.fullName,
    appointmentId: input.appointmentId ?? null,
    outcome: input.outcome,
    refusalReason: input.outcome === "refused" ? input.refusalReason : null,
    signedAt,
    signedDate: getZonedDate(signedAt, findProjectTimeZone(db, unit.projectId)),
    createdAt,
    content: buildContent(input),
  };
};

/**
 * Stores a signed walk with all its effects, except the certificate and its notification, which
 * the certificate job adds. A repeated `input.id` from the same author returns the first handover.
 */
export const submitHandover = (context, actor, input) => {
  const { db, scheduler } = context;
  const existingHandover = input.id && findHandover(db, input.id);
  if (isRepeatedRequest(existingHandover, { authorId: actor.id })) {
    return getHandover(db, actor, input.id);
  }

  const unit = getUnit(db, actor, input.unitId);
  if (findAcceptedHandoverId(db, unit.id)) throw new ApiError(409, "already_handed_over");
  if (input.appointmentId) assertDeliveryAppointment(db, actor, input);
  assertWalkComplete(input);

  const handover = buildHandover(context, actor, unit, input);
  insertHandover(db, handover);
  recordDefects(context, actor, { handover, unit, defects: listDefects(input) });
  if (handover.outcome !== "refused") deliverUnit(context, actor, handover);

  const record = findHandover(db, handover.id);
  publishRecord(context, HANDOVER_REACH, "handover.updated", record);
  db.onCommit(() => scheduler.runJob(certificateJob.name));
  return record;
};
