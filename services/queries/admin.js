import { useDeleteMutation, useFullListQuery, usePagedQuery, useSaveMutation } from "./apiHooks.js";

const ADMIN_PATHS = ["/admin", "/staff", "/clients"];

export const useSaveRole = (id) => useSaveMutation("/admin/roles", id, ADMIN_PATHS);
export const useDeleteRole = (id) => useDeleteMutation("/admin/roles", id);

export const useDepartments = () => useFullListQuery("/admin/departments");
export const useSaveDepartment = (id) => useSaveMutation("/admin/departments", id, ADMIN_PATHS);
export const useDeleteDepartment = (id) => useDeleteMutation("/admin/departments", id);

export const usePositions = () => useFullListQuery("/admin/positions");
export const useSavePosition = (id) => useSaveMutation("/admin/positions", id, ADMIN_PATHS);
export const useDeletePosition = (id) => useDeleteMutation("/admin/positions", id);

export const useActivity = (filters) => usePagedQuery("/admin/activity", filters, { staleTime: 0 });
