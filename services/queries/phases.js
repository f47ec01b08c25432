import { useServices } from "../../context/ServicesContext.js";
import { uploadLocalFile } from "../UploadService.js";
import {
  useApiMutation,
  useDeleteMutation,
  useFullListQuery,
  useRecordQuery,
  useSaveMutation,
} from "./apiHooks.js";

const PHASE_PATHS = ["/phases", "/projects", "/admin/setup"];

/** The phases of every project in reach, in order. */
const usePhases = () => useFullListQuery("/phases");
export const usePhase = (id) => useRecordQuery("/phases", id);
export const useSavePhase = (id) => useSaveMutation("/phases", id, PHASE_PATHS);
export const useDeletePhase = (id) => useDeleteMutation("/phases", id, PHASE_PATHS);

export const useProjectPhases = (projectId) => {
  const query = usePhases();
  return { ...query, data: query.data?.filter((phase) => phase.projectId === projectId) };
};

export const useCreateStandardPhases = (projectId) =>
  useApiMutation(
    (api, schedule) => api.post(`/projects/${projectId}/standard-phases`, schedule),
    PHASE_PATHS,
  );

export const useReorderPhases = (projectId) =>
  useApiMutation(
    (api, phaseIds) => api.put(`/projects/${projectId}/phase-order`, { phaseIds }),
    PHASE_PATHS,
  );

export const useAddPhasePhoto = (phaseId) => {
  const services = useServices();
  return useApiMutation(async (api, { file, onProgress }) => {
    const fileKey = await uploadLocalFile(services, file, onProgress);
    await api.post(`/phases/${phaseId}/photos`, { fileKey, caption: file.caption });
    await services.storage.deleteFile(file.id);
  }, PHASE_PATHS);
};

export const useEditPhotoCaption = ({ phaseId, id }) =>
  useSaveMutation(`/phases/${phaseId}/photos`, id, PHASE_PATHS);

export const useDeletePhasePhoto = ({ phaseId, id }) =>
  useDeleteMutation(`/phases/${phaseId}/photos`, id, PHASE_PATHS);
