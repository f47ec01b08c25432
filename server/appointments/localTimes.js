import { addDuration, MINUTE_MS } from "../../rules/time.js";
import { getOffsetMinutes, getWallClock } from "../timeZones.js";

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
