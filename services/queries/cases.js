import { useDevice } from "../../context/DeviceContext.js";
import { useServices } from "../../context/ServicesContext.js";
import { uploadLocalFile } from "../UploadService.js";
import { useApiMutation, useApiQuery, usePagedQuery, useRecordQuery } from "./apiHooks.js";

const CASE_PATHS = ["/cases"];
export const NEW_CASE_QUEUE_KEY = "cases";

export const useCases = (filters, options) => usePagedQuery("/cases", filters, options);
export const useCase = (id) => useRecordQuery("/cases", id);
export const useQueueSummary = () => useApiQuery("/cases/summary");

/** Its input is `{status, text?, files?}`, where `files` are local photos. */
export const useChangeCaseStatus = (id) => {
  const services = useServices();
  return useApiMutation(async (api, { files = [], ...change }) => {
    const fileKeys = await Promise.all(files.map((file) => uploadLocalFile(services, file)));
    await api.post(`/cases/${id}/status`, { ...change, fileKeys });
    await Promise.all(files.map((file) => services.storage.deleteFile(file.id)));
  }, CASE_PATHS);
};

export const useChangeCaseUrgency = (id) =>
  useApiMutation((api, urgent) => api.post(`/cases/${id}/urgency`, { urgent }), CASE_PATHS);

export const useRateCase = (id) =>
  useApiMutation((api, rating) => api.post(`/cases/${id}/rating`, { rating }), CASE_PATHS);

export const useAssignCases = () =>
  useApiMutation((api, change) => api.post("/cases/bulk-assign", change), CASE_PATHS);

export const useMoveCases = () =>
  useApiMutation((api, change) => api.post("/cases/bulk-status", change), CASE_PATHS);

export const useAssignCase = (id) =>
  useApiMutation((api, assigneeId) => api.post(`/cases/${id}/assign`, { assigneeId }), CASE_PATHS);

/**
 * Returns `(body, files, preview)`, which queues a POST and resolves to the id of the new record.
 * A `body.id` replaces a refused item.
 */
const useOutboxSubmit = (request) => {
  const device = useDevice();
  const { outbox } = useServices();
  return async ({ id = device.createId(), ...fields }, files, preview) => {
    const body = { ...fields, id, fileKeys: files.map((file) => file.id) };
    await outbox.addItem({ ...request, id, body, files, preview });
    return id;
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
