import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { countWholeDays } from "./time.js";
import {
  createDateField,
  createIdField,
  createIntegerField,
  createPageSchema,
  createSchema,
  createTextField,
  REQUIRED,
} from "./validation.js";

/** Months of cover by component. The names are under `warranties.standardComponents` in locales/. */
export const STANDARD_WARRANTY_MONTHS = {
  finishes: 12,
  plumbing: 24,
  electrical: 24,
  waterproofing: 36,
  structure: 120,
};

const MAX_WARRANTY_MONTHS = 600;
const ENDING_SOON_DAYS = 30;

/**
 * Returns the first date without cover. The day of the month is clamped to the month's end.
 * An import calls this for every item under the write lock, so it avoids date-fns parsing.
 */
export const calculateEndDate = (startDate, months) => {
  const [year, month, day] = startDate.split("-").map(Number);
  // Day 0 of a month is the last day of the month before it.
  const endDate = new Date(Date.UTC(year, month + months, 0));
  endDate.setUTCDate(Math.min(day, endDate.getUTCDate()));
  return endDate.toISOString().slice(0, 10);
};

export const calculateRemainingDays = (endDate, today) =>
  Math.max(0, differenceInCalendarDays(parseISO(endDate), parseISO(today)));

/**
 * The state at `now` of an item read from the API, which may have been cached days ago.
 * Returns `{status, remainingDays, remainingPercent}`; `status` is "upcoming", "active",
 * "endingSoon" or "expired".
 */
export const getWarrantyState = (item, now) => {
  if (now >= item.endsAt) return { status: "expired", remainingDays: 0, remainingPercent: 0 };
  const remainingDays = Math.max(1, item.remainingDays - countWholeDays(item.countedFrom, now));
  if (now < item.startsAt) return { status: "upcoming", remainingDays, remainingPercent: 100 };
  return {
    status: remainingDays <= ENDING_SOON_DAYS ? "endingSoon" : "active",
    remainingDays,
    remainingPercent: (100 * remainingDays) / countWholeDays(item.startDate, item.endDate),
  };
};

/** The standing of a case opened at `now` for `item`: "covered" or "outside". */
export const getWarrantyStanding = (item, now) => (now < item.endsAt ? "covered" : "outside");

/** A technical issue outside warranty is filed as a request. */
export const resolveCaseType = (type, warrantyStanding) =>
  type === "technical" && warrantyStanding === "outside" ? "request" : type;

const COVER_FIELDS = {
  component: createTextField(120).required(REQUIRED),
  months: createIntegerField(1, MAX_WARRANTY_MONTHS).required(REQUIRED),
};

export const warrantySchema = createSchema({
  unitId: createIdField().required(REQUIRED),
  ...COVER_FIELDS,
  startDate: createDateField().required(REQUIRED),
});
export const warrantyChangesSchema = warrantySchema.omit(["unitId"]).partial();
export const warrantyQuerySchema = createPageSchema({ unitId: createIdField() });

export const templateItemSchema = createSchema(COVER_FIELDS);
export const templateItemChangesSchema = templateItemSchema.partial();
