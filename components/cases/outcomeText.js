/** The locale section for a resolved case. A case with a category is a repair. */
export const getOutcomeSection = ({ category }) =>
  category ? "caseOutcome.repair" : "caseOutcome.other";
