import { syncCoverWithDelivery } from "../warranties/unitCover.js";
import { updateUnitDeliveryDate } from "./unitStore.js";

/** Every change of a delivery date goes through this function. `deliveredAt` may be null. */
export const setUnitDeliveryDate = (db, unitId, deliveredAt) => {
  updateUnitDeliveryDate(db, unitId, deliveredAt);
  syncCoverWithDelivery(db, unitId, deliveredAt);
};
