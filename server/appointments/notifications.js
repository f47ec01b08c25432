import { describeStart } from "../../rules/appointments.js";
import { listTiedUserIds } from "../access/reach.js";
import { sendNotification } from "../notifications/send.js";
import { publishRecord } from "../realtime/publish.js";
import { recordVisitChange } from "../repairs/timeline.js";
import { APPOINTMENT_REACH, findAppointment } from "./store.js";

const EVENTS_BY_CHANGE = {
  booked: "appointment.booked",
  moved: "appointment.booked",
  cancelled: "appointment.cancelled",
};

const notifyChange = (context, actor, appointment, change) =>
  sendNotification(context, {
    event: EVENTS_BY_CHANGE[change],
    actorId: actor.id,
    tiedUserIds: listTiedUserIds(context.db, APPOINTMENT_REACH, appointment.id),
    link: `/appointments/${appointment.id}`,
    composeText: (t) => ({
      title: t(`appointmentNotices.${change}`, {
        type: t(`appointmentTitles.${appointment.type}`),
        start: describeStart(t, appointment),
      }),
      body: [
        appointment.cancelReason,
        [appointment.clientName, appointment.unitCode, appointment.projectName]
          .filter(Boolean)
          .join(" · "),
      ]
        .filter(Boolean)
        .join("\n"),
    }),
  });

/**
 * Propagates a stored change to sockets, case timelines and notifications. Returns the appointment.
 *
 * @param change "moved", or the appointment's new status
 */
export const publishAppointmentChange = (context, actor, id, change) => {
  const appointment = findAppointment(context.db, id);
  publishRecord(context, APPOINTMENT_REACH, "appointment.updated", appointment);
  recordVisitChange(context, actor, appointment, change);
  if (change in EVENTS_BY_CHANGE) notifyChange(context, actor, appointment, change);
  return appointment;
};
