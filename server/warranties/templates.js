import { foldText } from "../../rules/text.js";
import { STANDARD_WARRANTY_MONTHS } from "../../rules/warranties.js";
import { assertInReach } from "../access/reach.js";
import { ApiError, createFieldConflict } from "../http/errors.js";
import { publishProjectEvent } from "../projects/audience.js";
import { MANAGED_PROJECT_REACH } from "../projects/projectStore.js";
import { WARRANTY_REACH } from "./store.js";
import {
  deleteTemplateItem,
  listDeliveredUnits,
  listTemplateItems,
  upsertTemplateItem,
} from "./templateStore.js";
import { syncCoverWithTemplate } from "./unitCover.js";

const UNITS_PER_TRANSACTION = 100;

export const getTemplate = (db, actor, projectId) => {
  assertInReach(db, actor, MANAGED_PROJECT_REACH, projectId);
  return { items: listTemplateItems(db, projectId), next: null };
};

const getTemplateItem = (db, actor, { projectId, id }) => {
  const item = getTemplate(db, actor, projectId).items.find((candidate) => candidate.id === id);
  if (!item) throw new ApiError(404, "not_found");
  return item;
};

export const saveTemplateItem = (db, actor, item) => {
  const isDuplicate = getTemplate(db, actor, item.projectId).items.some(
    (other) => other.id !== item.id && foldText(other.component) === foldText(item.component),
  );
  if (isDuplicate) throw createFieldConflict("component", "warranty_component_taken");
  return upsertTemplateItem(db, item);
};

export const editTemplateItem = (db, actor, { projectId, id }, changes) =>
  saveTemplateItem(db, actor, { ...getTemplateItem(db, actor, { projectId, id }), ...changes });

export const removeTemplateItem = (db, actor, { projectId, id }) => {
  deleteTemplateItem(db, getTemplateItem(db, actor, { projectId, id }).id);
};

/** Fills an empty template with the standard components, named by the translator `t`. */
export const createStandardTemplate = (db, actor, projectId, t) => {
  if (getTemplate(db, actor, projectId).items.length === 0) {
    for (const [key, months] of Object.entries(STANDARD_WARRANTY_MONTHS)) {
      const component = t(`warranties.standardComponents.${key}`);
      upsertTemplateItem(db, { projectId, component, months });
    }
  }
  return getTemplate(db, actor, projectId);
};

/** Returns `{changedCount, nextCode}`. `nextCode` is null after the last batch. */
const applyTemplateToBatch = (context, actor, projectId, afterCode) => {
  const { db } = context;
  const { items } = getTemplate(db, actor, projectId);
  const units = listDeliveredUnits(db, { projectId, afterCode, limit: UNITS_PER_TRANSACTION });
  let changedCount = 0;
  for (const unit of units) {
    if (syncCoverWithTemplate(db, unit, items)) changedCount += 1;
  }
  if (units.length === UNITS_PER_TRANSACTION) return { changedCount, nextCode: units.at(-1).code };

  publishProjectEvent(context, projectId, {
    event: "warranty.template_applied",
    permission: WARRANTY_REACH.permission,
  });
  return { changedCount, nextCode: null };
};

/**
 * Applies the template to every delivered unit, in batches so that other requests are not stalled.
 * It is idempotent, so repeating an interrupted run completes it.
 */
export const applyTemplate = async (context, actor, projectId) => {
  let changedUnits = 0;
  let afterCode = "";
  while (afterCode !== null) {
    const batch = await context.db.write(() =>
      applyTemplateToBatch(context, actor, projectId, afterCode),
    );
    changedUnits += batch.changedCount;
    afterCode = batch.nextCode;
  }
  return { changedUnits };
};
