export const CACHE_DOCUMENT_NAME = "query-cache";
/** Increase this when an API response changes shape. A cache of another version is ignored. */
const FORMAT_VERSION = 1;
export const MAX_CACHE_LENGTH = 2_000_000;
const MAX_ENTRY_LENGTH = MAX_CACHE_LENGTH / 4;
const MAX_PAGE_COUNT = 2;
const WRITE_DELAY_MS = 500;

const isSearch = (query) => Boolean(query.queryKey.at(-1)?.q);

const limitPages = (data) =>
  data?.pageParams
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;

/** The most recently loaded queries that fit. One whose last refresh failed still has its data. */
const selectEntries = (queries) => {
  const candidates = queries
    .filter((query) => query.state.data !== undefined && !isSearch(query))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const entries = [];
  let totalLength = 0;
  for (const { queryKey, state } of candidates) {
    const entry = { queryKey, data: limitPages(state.data), updatedAt: state.dataUpdatedAt };
    const { length } = JSON.stringify(entry);
    if (length > MAX_ENTRY_LENGTH) continue;
    totalLength += length;
    if (totalLength > MAX_CACHE_LENGTH) break;
    entries.push(entry);
  }
  return entries;
};

const isDataEvent = ({ type, action }) =>
  type === "removed" || (type === "updated" && ["success", "setState"].includes(action.type));

/** Mirrors `queryClient`'s data in one document of the user's storage. Entries never expire. */
export const createCachePersister = ({ queryClient, storage }) => {
  const queryCache = queryClient.getQueryCache();
  let isRunning = false;
  let writeTimer = null;

  const cancelWrite = () => {
    clearTimeout(writeTimer);
    writeTimer = null;
  };

  /** Writes any unsaved change now. */
  const flushChanges = async () => {
    if (writeTimer === null) return;
    cancelWrite();
    const entries = selectEntries(queryCache.getAll());
    // On a full device the previous copy stays, and the next change tries again.
    await storage
      .writeDocument(CACHE_DOCUMENT_NAME, { version: FORMAT_VERSION, entries })
      .catch(() => {});
  };

  queryCache.subscribe((event) => {
    if (isRunning && isDataEvent(event)) writeTimer ??= setTimeout(flushChanges, WRITE_DELAY_MS);
  });

  return {
    flushChanges,

    /** Restores the stored entries as stale data, so each is refetched when a screen shows it. */
    async start() {
      isRunning = true;
      const stored = await storage.readDocument(CACHE_DOCUMENT_NAME).catch(() => undefined);
      if (stored?.version !== FORMAT_VERSION) return;
      for (const { queryKey, data, updatedAt } of stored.entries) {
        queryClient.setQueryData(queryKey, data, { updatedAt });
      }
      cancelWrite();
      await queryClient.invalidateQueries({ refetchType: "none" });
    },

    stop() {
      isRunning = false;
      cancelWrite();
    },
  };
};
