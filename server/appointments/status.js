import { canClientChange, canRecordOutcome } from "../../rules/appointments.js";
import { hasPermission } from "../../rules/permissions.js";
import { ApiError } from "../http/errors.js";
import { getAppointment } from "./agenda.js";
import { publishAppointmentChange } from "./notifications.js";
import { changeBookedCount } from "./slots.js";
import { findAppointment, listFutureBookings, updateAppointmentStatus } from "./store.js";

const applyStatus = (context, actor, { id, slotId }, status, cancelReason) => {
  updateAppointmentStatus(context.db, { id, status, cancelReason });
  if (status === "cancelled") changeBookedCount(context, slotId, -1);
  return publishAppointmentChange(context, actor, id, status);
};

/** Throws unless `actor` may cancel or reschedule now. The cut-off does not apply to staff. */
export const assertChangeable = ({ clock }, actor, appointment) => {
  if (appointment.status !== "booked") throw new ApiError(422, "appointment_closed");
  if (hasPermission(actor.permissions, "appointment.manage")) return;
  if (!canClientChange(appointment, clock.now())) throw new ApiError(422, "change_too_late");
};

/** Cancelling a cancelled appointment has no effect. */
export const cancelAppointment = (context, actor, id, reason) => {
  const appointment = getAppointment(context.db, actor, id);
  if (appointment.status === "cancelled") return appointment;
  assertChangeable(context, actor, appointment);
  return applyStatus(context, actor, appointment, "cancelled", reason);
};

/** In a resale, call it after `clientId` has lost the unit, so that they are not notified. */
export const cancelFutureBookings = (context, actor, { unitId, clientId }) => {
  for (const booking of listFutureBookings(context.db, clientId, context.clock.now())) {
    if (booking.unitId === unitId) applyStatus(context, actor, booking, "cancelled");
  }
};

/** Sets `status` to "done" or "no_show". Either can correct the other. */
export const recordOutcome = (context, actor, id, status) => {
  const appointment = getAppointment(context.db, actor, id);
  if (appointment.status === status) return appointment;
  if (appointment.status === "cancelled") throw new ApiError(422, "appointment_closed");
  if (!canRecordOutcome(appointment, context.clock.now())) {
    throw new ApiError(422, "appointment_not_started");
  }
  return applyStatus(context, actor, appointment, status);
};

/** It checks neither access nor the time, and leaves a cancelled or done appointment unchanged. */
export const markAppointmentDone = (context, actor, id) => {
  const appointment = findAppointment(context.db, id);
  if (["cancelled", "done"].includes(appointment.status)) return appointment;
  return applyStatus(context, actor, appointment, "done");
};
