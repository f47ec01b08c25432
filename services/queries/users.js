import {
  useApiQuery,
  useFullListQuery,
  usePagedQuery,
  useRecordQuery,
  useSaveMutation,
} from "./apiHooks.js";

export const useUsers = (filters) => usePagedQuery("/admin/users", filters);
export const useUser = (id) => useRecordQuery("/admin/users", id);
export const useSaveUser = (id) =>
  useSaveMutation("/admin/users", id, ["/admin", "/staff", "/clients", "/units", "/cases"]);
export const useRoles = () => useFullListQuery("/admin/roles");
export const useSetupStatus = () => useApiQuery("/admin/setup");

/** Active staff, optionally only those who hold `permission`. */
export const useStaff = (permission) => useFullListQuery("/staff", { permission });

/** Active clients in the signed-in user's reach. */
export const useClients = (filters) => usePagedQuery("/clients", filters);
