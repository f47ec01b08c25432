import { isSlotOpen, MAX_FUTURE_BOOKINGS } from "../../rules/appointments.js";
import { createMessage } from "../../rules/validation.js";
import { assertInReach, assertPermission } from "../access/reach.js";
import { getUser } from "../admin/users.js";
import { createId } from "../db/ids.js";
import { ApiError, createFieldError } from "../http/errors.js";
import { UNIT_REACH } from "../projects/unitStore.js";
import { getAppointment } from "./agenda.js";
import { publishAppointmentChange } from "./notifications.js";
import { changeBookedCount, getSlot } from "./slots.js";
import { assertChangeable } from "./status.js";
import {
  APPOINTMENT_REACH,
  findBookingId,
  insertAppointment,
  listFutureBookings,
  updateAppointmentSlot,
} from "./store.js";

/** Without `unitId`, the booking is for the client's first unit in the project. */
const resolveUnitId = (db, actor, { client, projectId, unitId }) => {
  if (unitId) assertInReach(db, actor, UNIT_REACH, unitId);
  const ownedUnits = client.units.filter((unit) => unit.projectId === projectId);
  if (!client.active || ownedUnits.length === 0) {
    throw createFieldError("clientId", createMessage("projectClient"));
  }
  if (unitId && !ownedUnits.some((unit) => unit.id === unitId)) {
    throw createFieldError("unitId", createMessage("clientUnit"));
  }
  return unitId ?? ownedUnits[0].id;
};

/** `movedId` is an appointment that does not count toward the limit, because it is being moved. */
const reserveSlot = (context, slot, clientId, movedId) => {
  const now = context.clock.now();
  if (!isSlotOpen(slot, now)) throw new ApiError(409, "slot_taken");
  const otherBookings = listFutureBookings(context.db, clientId, now).filter(
    ({ id, projectId }) => projectId === slot.projectId && id !== movedId,
  );
  if (otherBookings.length >= MAX_FUTURE_BOOKINGS) {
    throw new ApiError(409, "booking_limit", { values: { max: MAX_FUTURE_BOOKINGS } });
  }
  changeBookedCount(context, slot.id, 1);
};

/** A client who already holds the slot gets that booking back, with no second effect. */
export const bookAppointment = (context, actor, { slotId, unitId, note, ...input }) => {
  const { db, clock } = context;
  const clientId = input.clientId ?? actor.id;
  if (clientId !== actor.id) assertPermission(actor, "appointment.manage");
  const client = getUser(db, actor, clientId);
  const slot = getSlot(db, actor, slotId);
  const ownedUnitId = resolveUnitId(db, actor, { client, projectId: slot.projectId, unitId });
  const existingId = findBookingId(db, slotId, clientId);
  if (existingId) return getAppointment(db, actor, existingId);

  reserveSlot(context, slot, clientId);
  const id = createId();
  insertAppointment(db, {
    id,
    slotId,
    clientId,
    unitId: ownedUnitId,
    note: note ?? "",
    createdAt: clock.now(),
  });
  // An assignee reaches a case's client, but not that client's bookings.
  assertInReach(db, actor, APPOINTMENT_REACH, id);
  return publishAppointmentChange(context, actor, id, "booked");
};

export const rescheduleAppointment = (context, actor, id, slotId) => {
  const { db } = context;
  const appointment = getAppointment(db, actor, id);
  const slot = getSlot(db, actor, slotId);
  assertChangeable(context, actor, appointment);
  if (slotId === appointment.slotId) return appointment;
  if (slot.projectId !== appointment.projectId || slot.type !== appointment.type) {
    throw createFieldError("slotId", createMessage("sameSlotKind"));
  }
  if (findBookingId(db, slotId, appointment.clientId)) throw new ApiError(409, "slot_already_held");

  reserveSlot(context, slot, appointment.clientId, id);
  changeBookedCount(context, appointment.slotId, -1);
  updateAppointmentSlot(db, id, slot);
  return publishAppointmentChange(context, actor, id, "moved");
};
