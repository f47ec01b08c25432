import {
  deleteWarrantyItem,
  insertWarrantyItem,
  listItemsFollowingTemplate,
  updateWarrantyItem,
} from "./store.js";
import { listMissingTemplateItems } from "./templateStore.js";

/** Returns the number of items created. */
const createMissingItems = (db, unitId) => {
  const missingItems = listMissingTemplateItems(db, unitId);
  for (const item of missingItems) insertWarrantyItem(db, item);
  return missingItems.length;
};

/**
 * Moves the unit's unedited template items to its stored `deliveredAt`, and creates the missing
 * ones. A null `deliveredAt` deletes the unedited items.
 */
export const syncCoverWithDelivery = (db, unitId, deliveredAt) => {
  for (const item of listItemsFollowingTemplate(db, unitId)) {
    if (!deliveredAt) {
      deleteWarrantyItem(db, item.id);
    } else if (item.startDate !== deliveredAt) {
      updateWarrantyItem(db, { ...item, startDate: deliveredAt });
    }
  }
  if (deliveredAt) createMissingItems(db, unitId);
};

/** Makes a delivered unit's unedited items match `templateItems`. Returns whether any changed. */
export const syncCoverWithTemplate = (db, unit, templateItems) => {
  let changeCount = 0;
  for (const item of listItemsFollowingTemplate(db, unit.id)) {
    const source = templateItems.find(({ id }) => id === item.templateItemId);
    if (!source) {
      deleteWarrantyItem(db, item.id);
      changeCount += 1;
    } else if (source.component !== item.component || source.months !== item.months) {
      updateWarrantyItem(db, { ...item, component: source.component, months: source.months });
      changeCount += 1;
    }
  }
  changeCount += createMissingItems(db, unit.id);
  return changeCount > 0;
};
