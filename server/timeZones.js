import { TZDate } from "@date-fns/tz";
import { lightFormat } from "date-fns/lightFormat";
import { addCalendarDays } from "../rules/time.js";

export const isTimeZone = (timeZone) => {
  try {
    Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
};

/** The calendar date (YYYY-MM-DD) in `timeZone` at `instant`. */
export const getZonedDate = (instant, timeZone) =>
  lightFormat(new TZDate(instant, timeZone), "yyyy-MM-dd");

/** The instant at which clocks in `timeZone` show `date` (YYYY-MM-DD) and `time` (HH:mm). */
export const getZonedInstant = (date, time, timeZone) => {
  const [year, month, day] = date.split("-").map(Number);
  const [hours, minutes] = time.split(":").map(Number);
  const zonedDate = new TZDate(year, month - 1, day, hours, minutes, timeZone);
  return new Date(zonedDate.getTime()).toISOString();
};

export const getDayStart = (date, timeZone) => getZonedInstant(date, "00:00", timeZone);

/** The exclusive end of `date`: the start of the next day. */
export const getDayEnd = (date, timeZone) => getDayStart(addCalendarDays(date, 1), timeZone);
