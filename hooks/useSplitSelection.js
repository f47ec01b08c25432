import { useEffect, useEffectEvent } from "react";
import { useIsWide } from "./useIsWide.js";

/**
 * Selects the row of `query` that a SplitView shows, starting with the first. Returns
 * `getRowProps(row)`, which is empty on a phone, where a row opens its own screen.
 */
export const useSplitSelection = (query, selectedId, onSelect) => {
  const isWide = useIsWide();
  const initialId = isWide && !selectedId && !query.isFetching && query.data?.[0]?.id;
  const selectRow = useEffectEvent(onSelect);

  useEffect(() => {
    if (initialId) selectRow(initialId);
  }, [initialId]);

  return ({ id }) => (isWide ? { isSelected: id === selectedId, onPress: () => onSelect(id) } : {});
};
