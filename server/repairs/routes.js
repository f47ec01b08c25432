import { caseVisitSchema, visitRequestSchema } from "../../rules/appointmentSchemas.js";
import { APPOINTMENT_PERMISSIONS, CASE_READ_PERMISSIONS } from "../../rules/permissions.js";
import { getAppointment } from "../appointments/agenda.js";
import { addCasesToVisit, getCaseVisits, requestVisit, withdrawVisitRequest } from "./visits.js";

export const repairRoutes = [
  {
    method: "get",
    path: "/cases/:id/visits",
    permission: CASE_READ_PERMISSIONS,
    read: ({ db }, { actor, params }) => getCaseVisits(db, actor, params.id),
  },
  {
    method: "post",
    path: "/cases/:id/visits",
    permission: APPOINTMENT_PERMISSIONS,
    body: caseVisitSchema,
    write: (context, { actor, params, body }) => {
      const appointment = getAppointment(context.db, actor, body.appointmentId);
      return addCasesToVisit(context, actor, appointment, [params.id]);
    },
  },
  {
    method: "post",
    path: "/cases/:id/visit-request",
    permission: "case.manage",
    body: visitRequestSchema,
    write: (context, { actor, params, body }) => requestVisit(context, actor, params.id, body.text),
  },
  {
    method: "delete",
    path: "/cases/:id/visit-request",
    permission: "case.manage",
    write: (context, { actor, params }) => withdrawVisitRequest(context, actor, params.id),
  },
];
