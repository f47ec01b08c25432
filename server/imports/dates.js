import { foldText } from "../../rules/text.js";
import { addCalendarDays } from "../../rules/time.js";
import { isCalendarDate } from "../../rules/validation.js";

const MONTH_NAMES = [
  ["january", "enero"],
  ["february", "febrero"],
  ["march", "marzo"],
  ["april", "abril"],
  ["may", "mayo"],
  ["june", "junio"],
  ["july", "julio"],
  ["august", "agosto"],
  ["september", "septiembre", "setiembre"],
  ["october", "octubre"],
  ["november", "noviembre"],
  ["december", "diciembre"],
];
const SPREADSHEET_EPOCH = "1899-12-30";
const TIME_SUFFIX = /[ t,]\d{1,2}:\d\d.*$/;
const MAX_DATE_LENGTH = 60;
// Two-digit years from this one up are in the 1900s.
const CENTURY_PIVOT = 70;

const buildDate = (yearText, month, day) => {
  const century = Number(yearText) < CENTURY_PIVOT ? "20" : "19";
  const year = yearText.length === 2 ? century + yearText : yearText;
  const date = [year, month, day].map((part) => String(part).padStart(2, "0")).join("-");
  return isCalendarDate(date) ? date : null;
};

/** The last month name wins, because the weekday "mar" (martes) can precede it. */
const findMonthNumber = (text) =>
  (text.match(/[a-z]{3,}/g) ?? [])
    .map(
      (word) => MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1,
    )
    .findLast(Boolean);

/** Returns `cell` as YYYY-MM-DD, or null. `dateOrder` applies only to dates such as 03/04/2026. */
export const parseDateCell = (cell, dateOrder) => {
  if (cell.length > MAX_DATE_LENGTH) return null;
  const text = foldText(cell).replace(TIME_SUFFIX, "");
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(text))
    return addCalendarDays(SPREADSHEET_EPOCH, Number.parseInt(text, 10));
  if (/^\d{8}$/.test(text)) return buildDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));

  const numbers = text.match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  const month = findMonthNumber(text);
  if (numbers.length !== (month ? 2 : 3)) return null;
  const isYearFirst = first.length === 4;
  if (month) return isYearFirst ? buildDate(first, month, second) : buildDate(second, month, first);
  if (isYearFirst) return buildDate(first, second, third);
  return dateOrder === "mdy" ? buildDate(third, first, second) : buildDate(third, second, first);
};

/**
 * Infers a column's `{dateOrder}` from the cells that are valid in one order only. Returns
 * `{ambiguousIndex}` instead when they do not settle a cell that reads differently in each order.
 */
export const inferDateOrder = (cells) => {
  const readings = cells.map((cell) => ({
    dmy: parseDateCell(cell, "dmy"),
    mdy: parseDateCell(cell, "mdy"),
  }));
  const needsDayFirst = readings.some(({ dmy, mdy }) => dmy && !mdy);
  const needsMonthFirst = readings.some(({ dmy, mdy }) => mdy && !dmy);
  const ambiguousIndex = readings.findIndex(({ dmy, mdy }) => dmy && mdy && dmy !== mdy);
  if (needsDayFirst === needsMonthFirst && ambiguousIndex >= 0) return { ambiguousIndex };
  return { dateOrder: needsMonthFirst ? "mdy" : "dmy" };
};
