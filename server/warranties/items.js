import { createMessage } from "../../rules/validation.js";
import {
  calculateRemainingDays,
  getWarrantyStanding,
  resolveCaseType,
} from "../../rules/warranties.js";
import { assertInReach } from "../access/reach.js";
import { createFieldError } from "../http/errors.js";
import { findUnit, UNIT_REACH } from "../projects/unitStore.js";
import { publishRecord } from "../realtime/publish.js";
import { getDayStart, getZonedDate } from "../timeZones.js";
import {
  deleteWarrantyItem,
  findWarrantyItem,
  insertWarrantyExclusion,
  insertWarrantyItem,
  listWarrantyItems,
  updateWarrantyItem,
  WARRANTY_REACH,
} from "./store.js";

/** Adds the values that depend on the project's time zone, which the app cannot work out. */
const addZonedFields = (item, now) => {
  const today = getZonedDate(now, item.timeZone);
  return {
    ...item,
    startsAt: getDayStart(item.startDate, item.timeZone),
    endsAt: getDayStart(item.endDate, item.timeZone),
    remainingDays: calculateRemainingDays(item.endDate, today),
    countedFrom: getDayStart(today, item.timeZone),
  };
};

const readWarranty = ({ db, clock }, id) => addZonedFields(findWarrantyItem(db, id), clock.now());

const publishWarranty = (context, id) => {
  const item = readWarranty(context, id);
  publishRecord(context, WARRANTY_REACH, "warranty.updated", item);
  return item;
};

export const listWarranties = ({ db, clock }, actor, query) => {
  const page = listWarrantyItems(db, actor, query);
  const now = clock.now();
  return { ...page, items: page.items.map((item) => addZonedFields(item, now)) };
};

export const getWarranty = (context, actor, id) => {
  assertInReach(context.db, actor, WARRANTY_REACH, id);
  return readWarranty(context, id);
};

export const createWarranty = (context, actor, input) => {
  const { db } = context;
  assertInReach(db, actor, UNIT_REACH, input.unitId);
  const { projectId } = findUnit(db, input.unitId);
  return publishWarranty(context, insertWarrantyItem(db, { ...input, projectId }));
};

/** An edit that changes a value detaches the item from the template and the delivery date. */
export const editWarranty = (context, actor, id, changes) => {
  const item = getWarranty(context, actor, id);
  if (Object.entries(changes).every(([field, value]) => item[field] === value)) return item;
  updateWarrantyItem(context.db, { ...item, ...changes, followsTemplate: false });
  return publishWarranty(context, id);
};

export const removeWarranty = (context, actor, id) => {
  publishRecord(context, WARRANTY_REACH, "warranty.deleted", getWarranty(context, actor, id));
  insertWarrantyExclusion(context.db, id);
  deleteWarrantyItem(context.db, id);
};

/**
 * Returns the fields that a new case takes from its `warrantyItemId`, including its final `type`.
 * They are copies, so a later edit of the item does not rewrite the case.
 */
export const buildCaseWarrantyFields = (context, actor, { type, unitId, warrantyItemId }) => {
  if (!warrantyItemId) return {};
  const item = getWarranty(context, actor, warrantyItemId);
  if (item.unitId !== unitId) {
    throw createFieldError("warrantyItemId", createMessage("warrantyOfUnit"));
  }
  const warrantyStanding = getWarrantyStanding(item, context.clock.now());
  return {
    type: resolveCaseType(type, warrantyStanding),
    warrantyComponent: item.component,
    warrantyEndDate: item.endDate,
    warrantyStanding,
  };
};
