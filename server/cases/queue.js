import { QUEUE_VIEWS } from "../../rules/cases.js";
import { listProjectTimeZones } from "../projects/projectStore.js";
import { getDayEnd, getZonedDate } from "../timeZones.js";
import { countCases, listCases } from "./store.js";

/** Maps each project id to the instant at which its current day ends. */
const getDayEnds = (db, now) =>
  Object.fromEntries(
    listProjectTimeZones(db).map(({ id, timeZone }) => [
      id,
      getDayEnd(getZonedDate(now, timeZone), timeZone),
    ]),
  );

const VIEW_FILTERS = {
  overdue: (_db, now) => ({ active: true, dueBefore: now }),
  dueToday: (db, now) => {
    const dayEnds = getDayEnds(db, now);
    // dueBefore bounds the index range, and dayEnds refines it per project.
    const dueBefore = Object.values(dayEnds).sort().at(-1);
    return { active: true, dueFrom: now, dueBefore, dayEnds: JSON.stringify(dayEnds) };
  },
  unassigned: () => ({ active: true, unassigned: true }),
};

export const searchCases = ({ db, clock }, actor, query) =>
  listCases(db, actor, { ...query, ...VIEW_FILTERS[query.view]?.(db, clock.now()) });

export const getQueueSummary = ({ db, clock }, actor) =>
  Object.fromEntries(
    QUEUE_VIEWS.map((view) => [view, countCases(db, actor, VIEW_FILTERS[view](db, clock.now()))]),
  );
