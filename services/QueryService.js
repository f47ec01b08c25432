import { QueryClient } from "@tanstack/react-query";
import { SECOND_MS } from "../rules/time.js";

const STALE_TIME_MS = 30 * SECOND_MS;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: false },
      // The default mode would pause an offline mutation and run it later, unannounced.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });

/** A query's key is its path segments followed by its parameters, so a path matches as a prefix. */
export const buildQueryKey = (path, params) => [
  ...path.split("/").slice(1),
  ...(params ? [params] : []),
];

/**
 * Refetches the queries that match `filters`. Invalidation alone would let a first fetch that is
 * already in flight finish, and its response can predate the change.
 */
export const refreshQueries = async (queryClient, filters) => {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
};

/** Refetches every query at or below each of `paths`. */
export const invalidatePaths = (queryClient, paths) =>
  Promise.all(paths.map((path) => refreshQueries(queryClient, { queryKey: buildQueryKey(path) })));
