import { QueryCache, QueryClient } from "@tanstack/react-query";
import { SECOND_MS } from "../rules/time.js";
import { isRefusal } from "../utils/errors.js";

const STALE_TIME_MS = 30 * SECOND_MS;

/** A record that was deleted, or is no longer in the user's reach, must not show again offline. */
const dropRefusedData = (error, query) => {
  if (isRefusal(error)) query.setState({ data: undefined });
};

export const createQueryClient = () =>
  new QueryClient({
    queryCache: new QueryCache({ onError: dropRefusedData }),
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
 * Refetches the queries that match `filters`. A response in flight can predate the change, so one
 * more fetch follows it. It is not cancelled, or a burst of changes would let no fetch finish.
 */
export const refreshQueries = async (queryClient, filters) => {
  const refreshQuery = async (query) => {
    if (query.state.fetchStatus === "fetching") await Promise.allSettled([query.promise]);
    await queryClient.invalidateQueries(
      { predicate: (candidate) => candidate === query },
      { cancelRefetch: false },
    );
  };
  await Promise.all(queryClient.getQueryCache().findAll(filters).map(refreshQuery));
};

/** Refetches every query at or below each of `paths`. */
export const invalidatePaths = (queryClient, paths) =>
  Promise.all(paths.map((path) => refreshQueries(queryClient, { queryKey: buildQueryKey(path) })));

/** Like `invalidatePaths`, but if a refetch fails it waits until the screen has current data. */
export const refreshUntilCurrent = async (queryClient, paths) => {
  const queryCache = queryClient.getQueryCache();
  const isOutdated = ({ state }) => state.isInvalidated && !isRefusal(state.error);
  const hasOutdatedQuery = (path) =>
    queryCache.findAll({ queryKey: buildQueryKey(path), type: "active" }).some(isOutdated);

  await invalidatePaths(queryClient, paths);
  if (!paths.some(hasOutdatedQuery)) return;
  await new Promise((resolve) => {
    const unsubscribe = queryCache.subscribe(() => {
      if (paths.some(hasOutdatedQuery)) return;
      unsubscribe();
      resolve();
    });
  });
};

/** After a change of reach, drops what no screen shows, since only a refetch could vet it. */
export const revalidateAccess = (queryClient) => {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  return refreshQueries(queryClient);
};
