import { addMonths } from "date-fns/addMonths";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { CASE_CATEGORIES, CASE_LOCATIONS, CASE_STATUSES, CASE_TYPES } from "./cases.js";
import { addCalendarDays } from "./time.js";
import {
  createDateField,
  createEnumField,
  createIdField,
  createPageSchema,
  createSchema,
  END_BEFORE_START,
  isCalendarDate,
  REQUIRED,
} from "./validation.js";

/** A category and location repeat once they are reported in this many units of one project. */
export const MIN_REPEATING_UNITS = 2;
const MAX_REPORT_MONTHS = 60;

/** The sets of cases behind the figures. "resolvedInRange" dates by resolution, not by opening. */
const CASE_SUBSETS = [
  "resolved",
  "resolvedInRange",
  "overdue",
  "active",
  "unassigned",
  "rated",
  "reopened",
];

const getMonth = (date) => date.slice(0, 7);

/** The first day of the month that is `monthOffset` months after the month of `date`. */
const getMonthStart = (date, monthOffset) =>
  lightFormat(addMonths(parseISO(`${getMonth(date)}-01`), monthOffset), "yyyy-MM-dd");

const getMonthEnd = (date, monthOffset) =>
  addCalendarDays(getMonthStart(date, monthOffset + 1), -1);

/** Splits an inclusive date range into its last MAX_REPORT_MONTHS `{month, from, to}` ranges. */
export const splitIntoMonths = (from, to) => {
  const months = [];
  let lastDate = to;
  while (lastDate >= from && months.length < MAX_REPORT_MONTHS) {
    const monthStart = getMonthStart(lastDate, 0);
    months.unshift({
      month: getMonth(lastDate),
      from: from > monthStart ? from : monthStart,
      to: lastDate,
    });
    lastDate = addCalendarDays(monthStart, -1);
  }
  return months;
};

/** Each preset maps today's date to an inclusive `{from, to}`. */
export const PERIOD_PRESETS = {
  thisMonth: (today) => ({ from: getMonthStart(today, 0), to: getMonthEnd(today, 0) }),
  lastMonth: (today) => ({ from: getMonthStart(today, -1), to: getMonthEnd(today, -1) }),
  // These have no end, because a project's date can be ahead of the device's.
  threeMonths: (today) => ({ from: getMonthStart(today, -2) }),
  sixMonths: (today) => ({ from: getMonthStart(today, -5) }),
  twelveMonths: (today) => ({ from: getMonthStart(today, -11) }),
  allTime: () => ({}),
};

const createEndDateField = () =>
  createDateField().test(
    "order",
    END_BEFORE_START,
    (to, { parent: { from } }) =>
      !to || typeof from !== "string" || !isCalendarDate(from) || from <= to,
  );

const REPORT_FILTERS = {
  from: createDateField(),
  to: createEndDateField(),
  projectId: createIdField(),
};

const CASE_FILTERS = {
  ...REPORT_FILTERS,
  subset: createEnumField(CASE_SUBSETS),
  status: createEnumField(CASE_STATUSES),
  type: createEnumField(CASE_TYPES),
  category: createEnumField(CASE_CATEGORIES),
  location: createEnumField(CASE_LOCATIONS),
  assigneeId: createIdField(),
};

export const reportQuerySchema = createSchema(REPORT_FILTERS);
export const reportCasesQuerySchema = createPageSchema(CASE_FILTERS);
export const reportExportQuerySchema = createSchema(CASE_FILTERS);

export const dateRangeSchema = createSchema({
  from: createDateField().required(REQUIRED),
  to: createEndDateField().nullable(),
});
