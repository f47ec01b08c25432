import { useSession } from "../../context/SessionContext.js";
import { WARRANTY_READ_PERMISSIONS } from "../../rules/permissions.js";
import {
  useApiMutation,
  useDeleteMutation,
  useFullListQuery,
  useSaveMutation,
} from "./apiHooks.js";

const WARRANTY_PATHS = ["/warranties"];

const getTemplatePath = (projectId) =>
  `/projects/${encodeURIComponent(projectId)}/warranty-template`;

/**
 * The items of `unitId`, or of all a client's units without one. A client's items are one cached
 * list, so every screen that shows them works offline once any of those screens has loaded.
 */
export const useWarranties = (unitId) => {
  const { isStaff, hasPermission } = useSession();
  return useFullListQuery("/warranties", isStaff ? { unitId } : undefined, {
    enabled: hasPermission(WARRANTY_READ_PERMISSIONS) && (!isStaff || Boolean(unitId)),
    select: (items) => items.filter((item) => !unitId || item.unitId === unitId),
  });
};

export const useSaveWarranty = (id) => useSaveMutation("/warranties", id);

export const useDeleteWarranty = (id) => useDeleteMutation("/warranties", id);

export const useWarrantyTemplate = (projectId) => useFullListQuery(getTemplatePath(projectId));

export const useSaveTemplateItem = ({ projectId, id }) =>
  useSaveMutation(getTemplatePath(projectId), id);

export const useDeleteTemplateItem = ({ projectId, id }) =>
  useDeleteMutation(getTemplatePath(projectId), id);

export const useCreateStandardTemplate = (projectId) => {
  const path = getTemplatePath(projectId);
  return useApiMutation((api) => api.post(`${path}/standard`), [path]);
};

export const useApplyTemplate = (projectId) =>
  useApiMutation((api) => api.post(`${getTemplatePath(projectId)}/apply`), WARRANTY_PATHS);
