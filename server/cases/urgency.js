import { canChangeUrgency } from "../../rules/cases.js";
import { ApiError } from "../http/errors.js";
import { publishCase } from "./notifications.js";
import { updateCaseUrgency } from "./store.js";
import { appendCaseEvent, getCase } from "./timeline.js";

export const changeCaseUrgency = (context, actor, id, urgent) => {
  const previous = getCase(context.db, actor, id);
  if (previous.urgent === urgent) return previous;
  if (!canChangeUrgency(previous)) throw new ApiError(422, "urgency_not_applicable");

  updateCaseUrgency(context.db, id, urgent);
  appendCaseEvent(context, actor, { caseId: id, kind: urgent ? "escalate" : "deescalate" });
  return publishCase(context, id);
};
