import { QUEUE_VIEWS } from "../../rules/cases.js";
import { computeProjectInstants } from "../projects/projectInstants.js";
import { getDayEnd, getZonedDate } from "../timeZones.js";
import { countCases, listCasesAsJson } from "./store.js";

const VIEW_FILTERS = {
  overdue: (_db, now) => ({ active: true, dueBefore: now }),
  dueToday: (db, now) => {
    const { json, sorted } = computeProjectInstants(db, (zone) =>
      getDayEnd(getZonedDate(now, zone), zone),
    );
    // dueBefore bounds the index range, and dayEnds refines it per project.
    return { active: true, dueFrom: now, dueBefore: sorted.at(-1), dayEnds: json };
  },
  unassigned: () => ({ active: true, unassigned: true }),
};

export const searchCases = ({ db, clock }, actor, query) =>
  listCasesAsJson(db, actor, { ...query, ...VIEW_FILTERS[query.view]?.(db, clock.now()) });

export const getQueueSummary = ({ db, clock }, actor) =>
  Object.fromEntries(
    QUEUE_VIEWS.map((view) => [view, countCases(db, actor, VIEW_FILTERS[view](db, clock.now()))]),
  );
