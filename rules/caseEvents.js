import { isReopening } from "./cases.js";
import { describeVisitEvent, isVisitEvent } from "./visitEvents.js";

/** The heading of a timeline event. */
export const describeCaseEvent = (t, event) => {
  if (isVisitEvent(event)) return describeVisitEvent(t, event);
  const { kind, internal, fromStatus, toStatus, assigneeName } = event;
  if (kind === "comment") return t(internal ? "caseEvents.internalNote" : "caseEvents.comment");
  if (kind === "escalate" || kind === "deescalate") return t(`caseEvents.${kind}`);
  if (kind === "assign")
    return assigneeName
      ? t("caseEvents.assigned", { name: assigneeName })
      : t("caseEvents.unassigned");
  if (!fromStatus) return t("caseEvents.opened");
  return isReopening(fromStatus, toStatus)
    ? t("caseEvents.reopened")
    : t(`caseStatuses.${toStatus}`);
};
