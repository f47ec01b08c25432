import {
  appointmentQuerySchema,
  bookingSchema,
  cancellationSchema,
  outcomeSchema,
  rescheduleSchema,
} from "../../rules/appointmentSchemas.js";
import { APPOINTMENT_PERMISSIONS } from "../../rules/permissions.js";
import { getTranslator } from "../i18n.js";
import { addCasesToVisit, includeCases } from "../repairs/visits.js";
import { getAppointment, searchAppointments } from "./agenda.js";
import { bookAppointment, rescheduleAppointment } from "./booking.js";
import { buildCalendarFile } from "./calendarFile.js";
import { cancelAppointment, recordOutcome } from "./status.js";

export const appointmentRoutes = [
  {
    method: "get",
    path: "/appointments",
    permission: APPOINTMENT_PERMISSIONS,
    query: appointmentQuerySchema,
    read: (context, { actor, query }) => {
      const { items, next } = searchAppointments(context, actor, query);
      return { items: items.map((item) => includeCases(context.db, actor, item)), next };
    },
  },
  {
    method: "post",
    path: "/appointments",
    permission: APPOINTMENT_PERMISSIONS,
    body: bookingSchema,
    status: 201,
    write: (context, { actor, body }) =>
      addCasesToVisit(context, actor, bookAppointment(context, actor, body), body.caseIds ?? []),
  },
  {
    method: "get",
    path: "/appointments/:id",
    permission: APPOINTMENT_PERMISSIONS,
    read: ({ db }, { actor, params }) =>
      includeCases(db, actor, getAppointment(db, actor, params.id)),
  },
  {
    method: "get",
    path: "/appointments/:id/calendar.ics",
    permission: APPOINTMENT_PERMISSIONS,
    respond: ({ db }, { actor, params, response }) => {
      const appointment = getAppointment(db, actor, params.id);
      const file = buildCalendarFile(getTranslator(actor.language), appointment);
      response.attachment(`lintel-${appointment.date}.ics`).send(file);
    },
  },
  {
    method: "post",
    path: "/appointments/:id/cancel",
    permission: APPOINTMENT_PERMISSIONS,
    body: cancellationSchema,
    write: (context, { actor, params, body }) =>
      cancelAppointment(context, actor, params.id, body.reason),
  },
  {
    method: "post",
    path: "/appointments/:id/reschedule",
    permission: APPOINTMENT_PERMISSIONS,
    body: rescheduleSchema,
    write: (context, { actor, params, body }) =>
      rescheduleAppointment(context, actor, params.id, body.slotId),
  },
  {
    method: "post",
    path: "/appointments/:id/status",
    permission: "appointment.manage",
    body: outcomeSchema,
    write: (context, { actor, params, body }) =>
      recordOutcome(context, actor, params.id, body.status),
  },
];
