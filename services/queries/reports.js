import { useApiQuery, usePagedQuery } from "./apiHooks.js";

// No socket event refreshes a report, so every visit refetches it.
const ALWAYS_STALE = { staleTime: 0 };

export const useReport = (filters, options) =>
  useApiQuery("/reports", filters, { ...ALWAYS_STALE, ...options });
export const useReportCases = (filters) => usePagedQuery("/reports/cases", filters, ALWAYS_STALE);
