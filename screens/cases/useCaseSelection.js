import { useState } from "react";
import { MAX_BULK_CASES } from "../../rules/cases.js";
import { toggleItem } from "../../utils/lists.js";

/** A selection among the listed `cases`. A case that leaves the list is not acted on. */
export const useCaseSelection = (cases = []) => {
  const [selectedIds, setSelectedIds] = useState(null);
  const selectedCases = cases.filter(({ id }) => selectedIds?.includes(id));
  const selectCases = (records) =>
    setSelectedIds(records.slice(0, MAX_BULK_CASES).map(({ id }) => id));

  return {
    isActive: selectedIds !== null,
    isComplete: cases.length > 0 && selectedCases.length === Math.min(cases.length, MAX_BULK_CASES),
    selectedCases,
    start: () => selectCases([]),
    end: () => setSelectedIds(null),
    toggleCase: (caseRecord) => selectCases(toggleItem(selectedCases, caseRecord)),
    toggleAll: (isSelected) => selectCases(isSelected ? cases : []),
  };
};
