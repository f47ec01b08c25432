import { useSession } from "../../context/SessionContext.js";
import { useFullListQuery, usePagedQuery, useRecordQuery, useSaveMutation } from "./apiHooks.js";

export const useProjects = () => useFullListQuery("/projects");
export const useProject = (id) => useRecordQuery("/projects", id);
export const useSaveProject = (id) =>
  useSaveMutation("/projects", id, ["/projects", "/admin/setup"]);
export const useTimeZones = () => useFullListQuery("/time-zones");

export const useUnits = (filters, options) => usePagedQuery("/units", filters, options);
export const useOwnUnits = () => useFullListQuery("/units", { ownerId: useSession().user.id });
export const useUnit = (id) => useRecordQuery("/units", id);
export const useSaveUnit = (id) => useSaveMutation("/units", id, ["/units", "/clients", "/admin"]);
