import { getAppointment, searchAppointments } from "../appointments/agenda.js";
import { markAppointmentDone } from "../appointments/status.js";
import { ApiError } from "../http/errors.js";
import { setUnitDeliveryDate } from "../projects/delivery.js";
import { findUnit, UNIT_REACH } from "../projects/unitStore.js";
import { publishRecord } from "../realtime/publish.js";

export const assertDeliveryAppointment = (db, actor, { appointmentId, unitId }) => {
  const appointment = getAppointment(db, actor, appointmentId);
  if (appointment.unitId !== unitId || appointment.type !== "delivery") {
    throw new ApiError(404, "not_found");
  }
};

/** A walk started from the unit's page names no appointment, so that day's booking is used. */
const listAttendedAppointmentIds = (context, actor, { appointmentId, unitId, signedDate }) => {
  if (appointmentId) return [appointmentId];
  const query = { unitId, type: "delivery", status: "booked", from: signedDate, to: signedDate };
  return searchAppointments(context, actor, query).items.map(({ id }) => id);
};

/** Sets the delivery date, which starts the warranties, and marks the appointment done. */
export const deliverUnit = (context, actor, handover) => {
  const { db } = context;
  setUnitDeliveryDate(db, handover.unitId, handover.signedDate);
  publishRecord(context, UNIT_REACH, "unit.updated", findUnit(db, handover.unitId));
  for (const id of listAttendedAppointmentIds(context, actor, handover)) {
    markAppointmentDone(context, actor, id);
  }
};
