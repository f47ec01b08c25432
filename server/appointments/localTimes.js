import { tzOffset } from "@date-fns/tz";
import { addDuration, MINUTE_MS } from "../../rules/time.js";
import { getZonedInstant } from "../timeZones.js";

// One offset lookup per instant: constructing a TZDate takes several, and a month has many slots.
const getWallClock = (instant, timeZone) => {
  const shifted = addDuration(instant, tzOffset(timeZone, new Date(instant)) * MINUTE_MS);
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
};

/** The `{date, startTime, endTime}` that clocks in `timeZone` show. */
export const getLocalTimes = ({ startsAt, endsAt, timeZone }) => {
  const start = getWallClock(startsAt, timeZone);
  return { date: start.date, startTime: start.time, endTime: getWallClock(endsAt, timeZone).time };
};

/** Returns `{startsAt, endsAt}`, or null if a daylight saving change skips `startTime`. */
export const buildInterval = ({ date, startTime, minutes, timeZone }) => {
  const startsAt = getZonedInstant(date, startTime, timeZone);
  if (getWallClock(startsAt, timeZone).time !== startTime) return null;
  return { startsAt, endsAt: addDuration(startsAt, minutes * MINUTE_MS) };
};
