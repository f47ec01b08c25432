import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { useServices } from "../../context/ServicesContext.js";
import { useIsOnline } from "../../context/SyncContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { MAX_PAGE_SIZE } from "../../rules/validation.js";
import { AppError, getErrorMessage } from "../../utils/errors.js";
import { showErrorToast } from "../../utils/toasts.js";
import { buildQueryKey, invalidatePaths } from "../QueryService.js";

const flattenPages = (data) => data.pages.flatMap((page) => page.items);

/** Reads one JSON document. `options` are react-query's. */
export const useApiQuery = (path, params, options) => {
  const { api } = useServices();
  return useQuery({
    queryKey: buildQueryKey(path, params),
    queryFn: () => api.get(path, params),
    ...options,
  });
};

/** Reads the record `id` of the collection at `path`. It is idle while there is no `id`. */
export const useRecordQuery = (path, id) =>
  useApiQuery(`${path}/${encodeURIComponent(id)}`, undefined, { enabled: Boolean(id) });

/** Reads a list page by page. `data` is the items loaded so far. */
export const usePagedQuery = (path, params, options) => {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: buildQueryKey(path, { ...params, isPaged: true }),
    queryFn: ({ pageParam }) => api.get(path, { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: flattenPages,
    ...options,
  });
};

/** Reads every page of a list that is known to be short. `data` is its items. */
export const useFullListQuery = (path, params, options) => {
  const { api } = useServices();
  const fetchAllItems = async () => {
    const items = [];
    let cursor = null;
    do {
      const page = await api.get(path, { ...params, limit: MAX_PAGE_SIZE, cursor });
      items.push(...page.items);
      cursor = page.next;
    } while (cursor);
    return items;
  };
  return useQuery({
    queryKey: buildQueryKey(path, { ...params, isFullList: true }),
    queryFn: fetchAllItems,
    ...options,
  });
};

/**
 * Runs `sendRequest(api, input)`, then refetches `refreshPaths`. Offline it fails at once.
 * `mutateAsync` rejects, for forms and sheets that show the error; `mutate` shows it as a toast.
 */
export const useApiMutation = (sendRequest, refreshPaths = []) => {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const isOnline = useIsOnline();
  const mutation = useMutation({
    mutationFn: async (input) => {
      if (!isOnline) throw new AppError("offline");
      return sendRequest(api, input);
    },
    onSuccess: () => invalidatePaths(queryClient, refreshPaths),
  });
  const showError = (error) => showErrorToast(getErrorMessage(error, t));
  return {
    ...mutation,
    mutate: (input, options) => mutation.mutate(input, { onError: showError, ...options }),
  };
};

/** Patches the record `id` of the collection at `path`, or creates one when there is no `id`. */
export const useSaveMutation = (path, id, refreshPaths = [path]) =>
  useApiMutation(
    (api, values) => (id ? api.patch(`${path}/${id}`, values) : api.post(path, values)),
    refreshPaths,
  );

/** Deletes the record `id` of the collection at `path`. */
export const useDeleteMutation = (path, id, refreshPaths = [path]) =>
  useApiMutation((api) => api.delete(`${path}/${id}`), refreshPaths);
