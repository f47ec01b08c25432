import { MISSED_STATUSES } from "../../rules/appointments.js";
import { isCaseActive } from "../../rules/cases.js";
import { publishCase } from "../cases/notifications.js";
import { appendCaseEvent } from "../cases/timeline.js";
import { insertVisitRequest, listVisitCases } from "./store.js";

/** `change` is "moved", or the appointment's new status. */
export const appendVisitEvent = (context, actor, { caseId, appointment, change }) => {
  appendCaseEvent(context, actor, {
    caseId,
    kind: `visit_${change}`,
    visitStart: `${appointment.date}T${appointment.startTime}`,
    text: appointment.cancelReason,
  });
  publishCase(context, caseId);
};

/** Updates each case that the appointment covers. A missed visit is requested again. */
export const recordVisitChange = (context, actor, appointment, change) => {
  for (const caseRecord of listVisitCases(context.db, appointment.id)) {
    if (MISSED_STATUSES.includes(change) && isCaseActive(caseRecord)) {
      insertVisitRequest(context.db, caseRecord.id);
    }
    appendVisitEvent(context, actor, { caseId: caseRecord.id, appointment, change });
  }
};
