import {
  useApiMutation,
  useApiQuery,
  useFullListQuery,
  usePagedQuery,
  useRecordQuery,
  useSaveMutation,
} from "./apiHooks.js";

const USER_PATHS = ["/admin", "/staff", "/clients", "/units", "/cases"];

// Each request holds the server's write lock, so a large selection is sent in batches.
const ASSIGNMENT_BATCH_SIZE = 500;

export const useUsers = (filters) => usePagedQuery("/admin/users", filters);
export const useUser = (id) => useRecordQuery("/admin/users", id);
export const useSaveUser = (id) => useSaveMutation("/admin/users", id, USER_PATHS);
export const useRoles = () => useFullListQuery("/admin/roles");
export const useSetupStatus = () => useApiQuery("/admin/setup");

/** Active staff, optionally only those who hold `permission`. */
export const useStaff = (permission) => useFullListQuery("/staff", { permission });

/** Active clients in the signed-in user's reach. */
export const useClients = (filters) => usePagedQuery("/clients", filters);

/** Fetches, on demand, the id of every client that matches the filters of `useClients`. */
export const useFetchClientIds = () =>
  useApiMutation(async (api, filters) => (await api.get("/clients/ids", filters)).clientIds);

export const useAssignRepresentative = () =>
  useApiMutation(async (api, { clientIds, repUserId }) => {
    for (let offset = 0; offset < clientIds.length; offset += ASSIGNMENT_BATCH_SIZE) {
      const batch = clientIds.slice(offset, offset + ASSIGNMENT_BATCH_SIZE);
      await api.post("/admin/assignments", { clientIds: batch, repUserId });
    }
  }, USER_PATHS);

export const useWorkload = (userId) =>
  useApiQuery(`/admin/users/${encodeURIComponent(userId)}/workload`, undefined, { staleTime: 0 });

export const useTransferWorkload = (userId) =>
  useApiMutation((api, input) => api.post(`/admin/users/${userId}/transfer`, input), USER_PATHS);

export const useInvitationSummary = (projectId) =>
  useApiQuery("/admin/invitations", { projectId }, { staleTime: 0 });

export const useSendInvitations = () =>
  useApiMutation((api, input) => api.post("/admin/invitations", input), ["/admin"]);
