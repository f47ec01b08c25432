import { tzOffset } from "@date-fns/tz";
import { addDuration, DAY_MS, MINUTE_MS } from "../../rules/time.js";

// An offset lookup goes through Intl, which would otherwise dominate the cost of listing a month.
const midnightOffsets = new Map();

const getMidnightOffset = (timeZone, epochDay) => {
  const key = `${timeZone} ${epochDay}`;
  if (!midnightOffsets.has(key))
    midnightOffsets.set(key, tzOffset(timeZone, new Date(epochDay * DAY_MS)));
  return midnightOffsets.get(key);
};

const getOffsetMinutes = (instant, timeZone) => {
  const epochDay = Math.floor(Date.parse(instant) / DAY_MS);
  const offset = getMidnightOffset(timeZone, epochDay);
  const hasClockChange = offset !== getMidnightOffset(timeZone, epochDay + 1);
  return hasClockChange ? tzOffset(timeZone, new Date(instant)) : offset;
};

const getWallClock = (instant, timeZone) => {
  const shifted = addDuration(instant, getOffsetMinutes(instant, timeZone) * MINUTE_MS);
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
};

/** The `{date, startTime, endTime}` that clocks in `timeZone` show. */
export const getLocalTimes = ({ startsAt, endsAt, timeZone }) => {
  const start = getWallClock(startsAt, timeZone);
  return { date: start.date, startTime: start.time, endTime: getWallClock(endsAt, timeZone).time };
};

/** Returns `{startsAt, endsAt}`, or null if a daylight saving change skips `startTime`. */
export const buildInterval = ({ date, startTime, minutes, timeZone }) => {
  const wallClock = `${date}T${startTime}Z`;
  const subtractOffsetAt = (instant) =>
    addDuration(wallClock, -getOffsetMinutes(instant, timeZone) * MINUTE_MS);
  // The first pass can use the offset from the other side of a clock change.
  const startsAt = subtractOffsetAt(subtractOffsetAt(wallClock));
  if (getWallClock(startsAt, timeZone).time !== startTime) return null;
  return { startsAt, endsAt: addDuration(startsAt, minutes * MINUTE_MS) };
};
