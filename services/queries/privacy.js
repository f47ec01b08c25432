import { useApiMutation, useApiQuery, usePagedQuery } from "./apiHooks.js";

const OWN_REQUEST_PATH = "/me/deletion-request";
const REQUESTS_PATH = "/admin/deletion-requests";
const PATHS_NAMING_CLIENTS = [
  "/admin/users",
  "/admin/activity",
  "/appointments",
  "/cases",
  "/notifications",
  "/units",
];

export const useOwnDeletionRequest = () => useApiQuery(OWN_REQUEST_PATH);

export const useRequestDeletion = () =>
  useApiMutation((api) => api.post(OWN_REQUEST_PATH), [OWN_REQUEST_PATH]);

export const useWithdrawDeletion = () =>
  useApiMutation((api) => api.delete(OWN_REQUEST_PATH), [OWN_REQUEST_PATH]);

// No socket event refreshes the list, so every visit refetches it.
export const useDeletionRequests = () => usePagedQuery(REQUESTS_PATH, {}, { staleTime: 0 });

export const useAnonymizeUser = () =>
  useApiMutation(
    (api, userId) => api.post(`/admin/users/${userId}/anonymize`),
    [REQUESTS_PATH, ...PATHS_NAMING_CLIENTS],
  );
