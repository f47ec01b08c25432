import { TZDate, tzOffset } from "@date-fns/tz";
import { addCalendarDays, addDuration, DAY_MS, MINUTE_MS } from "../rules/time.js";
import { memoize } from "./memoize.js";

export const isTimeZone = (timeZone) => {
  try {
    Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
};

// Zone arithmetic goes through Intl, which would otherwise dominate the cost of a list.
const getMidnightOffset = memoize((timeZone, epochDay) =>
  tzOffset(timeZone, new Date(epochDay * DAY_MS)),
);

export const getOffsetMinutes = (instant, timeZone) => {
  const epochDay = Math.floor(Date.parse(instant) / DAY_MS);
  const offset = getMidnightOffset(timeZone, epochDay);
  const hasClockChange = offset !== getMidnightOffset(timeZone, epochDay + 1);
  return hasClockChange ? tzOffset(timeZone, new Date(instant)) : offset;
};

/** The `{date, time}` (YYYY-MM-DD and HH:mm) that clocks in `timeZone` show at `instant`. */
export const getWallClock = (instant, timeZone) => {
  const shifted = addDuration(instant, getOffsetMinutes(instant, timeZone) * MINUTE_MS);
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
};

/** The calendar date (YYYY-MM-DD) in `timeZone` at `instant`. */
export const getZonedDate = (instant, timeZone) => getWallClock(instant, timeZone).date;

/** The instant at which clocks in `timeZone` show `date` (YYYY-MM-DD) and `time` (HH:mm). */
export const getZonedInstant = memoize((date, time, timeZone) => {
  const [year, month, day] = date.split("-").map(Number);
  const [hours, minutes] = time.split(":").map(Number);
  const zonedDate = new TZDate(year, month - 1, day, hours, minutes, timeZone);
  return new Date(zonedDate.getTime()).toISOString();
});

export const getDayStart = (date, timeZone) => getZonedInstant(date, "00:00", timeZone);

/** The exclusive end of `date`: the start of the next day. */
export const getDayEnd = (date, timeZone) => getDayStart(addCalendarDays(date, 1), timeZone);
