import { getISODay } from "date-fns/getISODay";
import { parseISO } from "date-fns/parseISO";
import { addCalendarDays, countWholeDays } from "./time.js";

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const MAX_RANGE_SLOTS = 2000;
export const MAX_RANGE_DAYS = 366;

const parseMinuteOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const formatMinuteOfDay = (minute) =>
  [Math.floor(minute / 60), minute % 60].map((part) => String(part).padStart(2, "0")).join(":");

/** The minutes between two wall-clock times (HH:mm) of one day. */
export const countMinutes = (startTime, endTime) =>
  parseMinuteOfDay(endTime) - parseMinuteOfDay(startTime);

/** The count includes both dates. */
export const countRangeDays = (firstDate, lastDate) => countWholeDays(firstDate, lastDate) + 1;

/** The start (HH:mm) of every whole slot of `minutes` that fits between the two times. */
export const listStartTimes = ({ startTime, endTime, minutes }) =>
  Array.from({ length: Math.floor(countMinutes(startTime, endTime) / minutes) }, (_item, index) =>
    formatMinuteOfDay(parseMinuteOfDay(startTime) + index * minutes),
  );

/** `date` alone, or each of the ISO `weekdays` from `date` through `repeatUntil`. */
export const listRangeDates = ({ date, repeatUntil, weekdays = WEEKDAYS }) => {
  if (!repeatUntil) return [date];
  return Array.from({ length: countRangeDays(date, repeatUntil) }, (_item, index) =>
    addCalendarDays(date, index),
  ).filter((candidate) => weekdays.includes(getISODay(parseISO(candidate))));
};
