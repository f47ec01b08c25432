import { addMonths } from "date-fns/addMonths";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { getISODay } from "date-fns/getISODay";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { WEEKDAYS } from "../rules/slotRanges.js";
import { addCalendarDays } from "../rules/time.js";

/** The month (YYYY-MM) of a calendar date, or of an instant in the device's time zone. */
export const getMonth = (value) => lightFormat(parseISO(value), "yyyy-MM");

export const shiftMonth = (month, monthCount) =>
  lightFormat(addMonths(parseISO(month), monthCount), "yyyy-MM");

export const getMonthRange = (month) => ({
  from: `${month}-01`,
  to: `${month}-${getDaysInMonth(parseISO(month))}`,
});

/** Rows of seven dates from Monday. A date outside `month` is null. */
export const buildMonthGrid = (month) => {
  const { from, to } = getMonthRange(month);
  const weeks = [];
  let monday = addCalendarDays(from, 1 - getISODay(parseISO(from)));
  while (monday <= to) {
    const dates = WEEKDAYS.map((weekday) => addCalendarDays(monday, weekday - 1));
    weeks.push(dates.map((date) => (date.startsWith(month) ? date : null)));
    monday = addCalendarDays(monday, WEEKDAYS.length);
  }
  return weeks;
};
