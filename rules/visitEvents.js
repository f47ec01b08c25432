import { describeStart } from "./appointments.js";

export const isVisitEvent = ({ kind }) => kind.startsWith("visit_");

/** `visitStart` is project-local, as YYYY-MM-DDTHH:mm. It is null on an event about a request. */
export const describeVisitEvent = (t, { kind, visitStart }) => {
  if (!visitStart) return t(`visitEvents.${kind}`);
  const [date, startTime] = visitStart.split("T");
  return t(`visitEvents.${kind}`, { start: describeStart(t, { date, startTime }) });
};
