import { isUpcoming } from "../../rules/appointments.js";
import { isCaseActive } from "../../rules/cases.js";
import { CASE_READ_PERMISSIONS } from "../../rules/permissions.js";
import { assertPermission, canReadRecord } from "../access/reach.js";
import { APPOINTMENT_REACH, findAppointment } from "../appointments/store.js";
import { publishCase, sendCaseNotification } from "../cases/notifications.js";
import { appendCaseEvent, canReadCase, getCase } from "../cases/timeline.js";
import { ApiError } from "../http/errors.js";
import { publishRecord } from "../realtime/publish.js";
import {
  deleteVisitRequest,
  hasVisitRequest,
  insertCaseVisit,
  insertVisitRequest,
  listCaseAppointmentIds,
  listVisitCases,
} from "./store.js";
import { appendVisitEvent } from "./timeline.js";

const getActiveCase = (db, actor, id) => {
  assertPermission(actor, CASE_READ_PERMISSIONS);
  const caseRecord = getCase(db, actor, id);
  if (!isCaseActive(caseRecord)) throw new ApiError(422, "visit_case_inactive");
  return caseRecord;
};

/** The time and status of each visit, which any reader of the case may know. Checks no access. */
export const listCaseVisits = (db, caseId) =>
  listCaseAppointmentIds(db, caseId).map((id) => {
    const { type, status, startsAt, endsAt, date, startTime, endTime, projectCity } =
      findAppointment(db, id);
    return { id, type, status, startsAt, endsAt, date, startTime, endTime, projectCity };
  });

export const getCaseVisits = (db, actor, caseId) => {
  const caseRecord = getCase(db, actor, caseId);
  return {
    items: listCaseVisits(db, caseId).map((visit) => ({
      ...visit,
      isReadable: canReadRecord(db, actor, APPOINTMENT_REACH, visit.id),
    })),
    next: null,
    isRequested: isCaseActive(caseRecord) && hasVisitRequest(db, caseId),
  };
};

/** Adds `cases`: those that the appointment covers and that `actor` may read. */
export const includeCases = (db, actor, appointment) => ({
  ...appointment,
  cases: listVisitCases(db, appointment.id).filter(({ id }) => canReadCase(db, actor, id)),
});

/** A repeat while the request is unanswered has no effect. */
export const requestVisit = (context, actor, caseId, text) => {
  const caseRecord = getActiveCase(context.db, actor, caseId);
  if (!insertVisitRequest(context.db, caseId)) return;
  appendCaseEvent(context, actor, { caseId, kind: "visit_requested", text });
  publishCase(context, caseId);
  sendCaseNotification(context, actor, caseRecord, {
    event: "case.visit_requested",
    composeText: (t) => ({
      title: t("notices.visitRequested", { number: caseRecord.number }),
      body: text ?? caseRecord.title,
    }),
  });
};

export const withdrawVisitRequest = (context, actor, caseId) => {
  getActiveCase(context.db, actor, caseId);
  if (!deleteVisitRequest(context.db, caseId)) return;
  appendCaseEvent(context, actor, { caseId, kind: "visit_withdrawn" });
  publishCase(context, caseId);
};

/** Returns the appointment with its `cases`. A case that it already covers is skipped. */
export const addCasesToVisit = (context, actor, appointment, caseIds) => {
  const { db, clock } = context;
  for (const caseId of caseIds) {
    const caseRecord = getActiveCase(db, actor, caseId);
    if (!isUpcoming(appointment, clock.now())) throw new ApiError(422, "appointment_closed");
    if (appointment.unitId !== caseRecord.unitId) throw new ApiError(422, "visit_other_unit");
    if (!insertCaseVisit(db, caseId, appointment.id)) continue;
    deleteVisitRequest(db, caseId);
    appendVisitEvent(context, actor, { caseId, appointment, change: "booked" });
  }
  if (caseIds.length > 0)
    publishRecord(context, APPOINTMENT_REACH, "appointment.updated", appointment);
  return includeCases(db, actor, appointment);
};
