import { addDuration, DAY_MS } from "../../rules/time.js";
import { assertInReach } from "../access/reach.js";
import { computeProjectInstants } from "../projects/projectInstants.js";
import { getDayEnd, getDayStart, getZonedDate } from "../timeZones.js";
import { APPOINTMENT_REACH, findAppointment, listAppointments } from "./store.js";

// startsFrom and startsBefore bound the index range. dayStarts and dayEnds refine it per project.
const buildLowerBound = (db, getDate) => {
  const { json, min } = computeProjectInstants(db, (zone) => getDayStart(getDate(zone), zone));
  return { dayStarts: json, startsFrom: min };
};

const buildUpperBound = (db, getDate) => {
  const { json, max } = computeProjectInstants(db, (zone) => getDayEnd(getDate(zone), zone));
  return { dayEnds: json, startsBefore: max };
};

const VIEW_FILTERS = {
  // No slot lasts longer than a day.
  upcoming: (_db, now) => ({ upcomingAt: now, startsFrom: addDuration(now, -DAY_MS) }),
  past: (_db, now) => ({ pastAt: now }),
  unrecorded: (_db, now) => ({ unrecordedAt: now, startsBefore: now }),
  fromToday: (db, now) => buildLowerBound(db, (zone) => getZonedDate(now, zone)),
  today: (db, now) => ({
    ...buildLowerBound(db, (zone) => getZonedDate(now, zone)),
    ...buildUpperBound(db, (zone) => getZonedDate(now, zone)),
  }),
};

export const searchAppointments = ({ db, clock }, actor, query) =>
  listAppointments(db, actor, {
    ...query,
    ...VIEW_FILTERS[query.view]?.(db, clock.now()),
    ...(query.from && buildLowerBound(db, () => query.from)),
    ...(query.to && buildUpperBound(db, () => query.to)),
  });

export const getAppointment = (db, actor, id) => {
  assertInReach(db, actor, APPOINTMENT_REACH, id);
  return findAppointment(db, id);
};
