import { useApiMutation, useApiQuery, useFullListQuery } from "./apiHooks.js";

export const useActiveUnitCases = (unitId) => useFullListQuery("/cases", { unitId, active: true });
export const useCaseVisits = (caseId) => useApiQuery(`/cases/${caseId}/visits`);

export const useAddCaseToVisit = (caseId) =>
  useApiMutation(
    (api, appointmentId) => api.post(`/cases/${caseId}/visits`, { appointmentId }),
    ["/appointments", "/cases"],
  );

export const useRequestVisit = (caseId) =>
  useApiMutation((api, body) => api.post(`/cases/${caseId}/visit-request`, body), ["/cases"]);

export const useWithdrawVisitRequest = (caseId) =>
  useApiMutation((api) => api.delete(`/cases/${caseId}/visit-request`), ["/cases"]);
