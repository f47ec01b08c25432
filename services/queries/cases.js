import { useDevice } from "../../context/DeviceContext.js";
import { useServices } from "../../context/ServicesContext.js";
import { useApiMutation, useApiQuery, usePagedQuery, useRecordQuery } from "./apiHooks.js";

const CASE_PATHS = ["/cases"];
export const NEW_CASE_QUEUE_KEY = "cases";

export const useCases = (filters, options) => usePagedQuery("/cases", filters, options);
export const useCase = (id) => useRecordQuery("/cases", id);
export const useQueueSummary = () => useApiQuery("/cases/summary");

export const useChangeCaseStatus = (id) =>
  useApiMutation((api, change) => api.post(`/cases/${id}/status`, change), CASE_PATHS);

export const useAssignCase = (id) =>
  useApiMutation((api, assigneeId) => api.post(`/cases/${id}/assign`, { assigneeId }), CASE_PATHS);

/** Returns `(body, files, preview)`, which queues a POST. A `body.id` replaces a refused item. */
const useOutboxSubmit = (request) => {
  const device = useDevice();
  const { outbox } = useServices();
  return ({ id = device.createId(), ...fields }, files, preview) => {
    const body = { ...fields, id, fileKeys: files.map((file) => file.id) };
    return outbox.addItem({ ...request, id, body, files, preview });
  };
};

export const useSubmitCase = () =>
  useOutboxSubmit({
    kind: "case",
    queueKey: NEW_CASE_QUEUE_KEY,
    path: "/cases",
    refreshPaths: CASE_PATHS,
  });

export const useSubmitComment = (caseId) =>
  useOutboxSubmit({
    kind: "comment",
    queueKey: caseId,
    path: `/cases/${caseId}/comments`,
    refreshPaths: [`/cases/${caseId}`],
  });
