export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the ISO 8601 instant `durationMs` after `instant`. A negative duration subtracts. */
export const addDuration = (instant, durationMs) =>
  new Date(Date.parse(instant) + durationMs).toISOString();

/** Returns the calendar date (YYYY-MM-DD) `dayCount` days after `date`. */
export const addCalendarDays = (date, dayCount) =>
  addDuration(date, dayCount * DAY_MS).slice(0, 10);

/** The whole 24-hour periods between two instants, or the days between two calendar dates. */
export const countWholeDays = (from, to) =>
  Math.floor((Date.parse(to) - Date.parse(from)) / DAY_MS);
