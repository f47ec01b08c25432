export const CASE_DRAFT_VERSION = 1;

/** A prefilled form has a draft of its own, so that it neither shows nor replaces another case. */
export const getCaseDraftName = ({ outboxId, copyOf, warrantyItemId, unitId } = {}) =>
  `case-${outboxId ?? copyOf ?? warrantyItemId ?? unitId ?? "new"}`;
