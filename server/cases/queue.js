import { QUEUE_VIEWS } from "../../rules/cases.js";
import { hasFullReach } from "../access/reach.js";
import { computeProjectInstants } from "../projects/projectInstants.js";
import { getDayEnd, getZonedDate } from "../timeZones.js";
import { CASE_REACH, countCases, listCasesAsJson, sumActiveCaseCounts } from "./store.js";

const VIEW_FILTERS = {
  overdue: (_db, now) => ({ active: true, dueBefore: now }),
  dueToday: (db, now) => {
    const { json, min, max } = computeProjectInstants(db, (zone) =>
      getDayEnd(getZonedDate(now, zone), zone),
    );
    // dueBefore bounds the index range, and dayEnds refines it if the projects differ.
    return { active: true, dueFrom: now, dueBefore: max, dayEnds: min === max ? undefined : json };
  },
  unassigned: () => ({ active: true, unassigned: true }),
};

export const searchCases = ({ db, clock }, actor, query) =>
  listCasesAsJson(db, actor, { ...query, ...VIEW_FILTERS[query.view]?.(db, clock.now()) });

export const getQueueSummary = ({ db, clock }, actor) => {
  const now = clock.now();
  const countView = (view, query) =>
    countCases(db, actor, { ...VIEW_FILTERS[view](db, now), ...query });
  if (!hasFullReach(CASE_REACH, actor)) {
    return Object.fromEntries(QUEUE_VIEWS.map((view) => [view, countView(view)]));
  }

  // The whole queue is too long to count case by case, so earlier days come from daily totals.
  const utcDate = now.slice(0, 10);
  const { unassigned, dueBeforeDate } = sumActiveCaseCounts(db, utcDate);
  return {
    overdue: dueBeforeDate + countView("overdue", { dueFrom: utcDate }),
    dueToday: countView("dueToday"),
    unassigned,
  };
};
