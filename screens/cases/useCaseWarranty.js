import { useNow } from "../../hooks/useNow.js";
import { getWarrantyStanding, resolveCaseType } from "../../rules/warranties.js";
import { useWarranties } from "../../services/queries/warranties.js";

/**
 * The warranty state of a case form: the unit's `items`, the chosen `item`, whether it `isOutside`
 * cover, and the `caseFields` to submit. An item of a previously chosen unit does not count.
 */
export const useCaseWarranty = ({ type, unit, warrantyItemId }) => {
  const now = useNow();
  const { data = [] } = useWarranties(unit?.id);
  const items = unit && type === "technical" ? data : [];
  const item = items.find(({ id }) => id === warrantyItemId);
  const standing = item && getWarrantyStanding(item, now);
  return {
    items,
    item,
    isOutside: standing === "outside",
    caseFields: { type: resolveCaseType(type, standing), warrantyItemId: item?.id ?? null },
  };
};
