import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { QueryObserver } from "@tanstack/react-query";
import { DAY_MS } from "../../rules/time.js";
import {
  CACHE_DOCUMENT_NAME,
  createCachePersister,
  MAX_CACHE_LENGTH,
} from "../../services/CacheService.js";
import {
  createQueryClient,
  invalidatePaths,
  refreshUntilCurrent,
  revalidateAccess,
} from "../../services/QueryService.js";
import { AppError, ResponseError } from "../../utils/errors.js";
import { createMemoryStorage } from "../support/memoryStorage.js";

const QUERY_KEY = ["cases", "1"];

const startCache = async (storage = createMemoryStorage()) => {
  const queryClient = createQueryClient();
  const persister = createCachePersister({ queryClient, storage });
  await persister.start();
  return {
    queryClient,
    storage,
    persister,
    failRefresh: (error) =>
      queryClient.prefetchQuery({
        queryKey: QUERY_KEY,
        queryFn: () => Promise.reject(error),
        staleTime: 0,
      }),
    async readAfterRestart(queryKey = QUERY_KEY) {
      await persister.flushChanges();
      return (await startCache(storage)).queryClient.getQueryData(queryKey);
    },
  };
};

/** Shows a cached query like a screen. Each fetch adds its `{resolve, reject}` to `requests`. */
const observeQuery = () => {
  const queryClient = createQueryClient();
  const requests = [];
  const queryFn = () => new Promise((resolve, reject) => requests.push({ resolve, reject }));
  queryClient.setQueryData(QUERY_KEY, "cached");
  new QueryObserver(queryClient, { queryKey: QUERY_KEY, queryFn }).subscribe(() => {});
  return { queryClient, requests };
};

describe("the stored cache", () => {
  test("data survives a restart however old it is", async () => {
    const { queryClient, readAfterRestart } = await startCache();
    queryClient.setQueryData(QUERY_KEY, "leak", { updatedAt: Date.now() - 400 * DAY_MS });
    assert.equal(await readAfterRestart(), "leak");
  });

  test("a failed refresh keeps the data", async () => {
    const { queryClient, failRefresh, readAfterRestart } = await startCache();
    queryClient.setQueryData(QUERY_KEY, "leak");
    await failRefresh(new AppError("network"));
    assert.equal(await readAfterRestart(), "leak");
  });

  test("a refused refresh deletes the data", async () => {
    const { queryClient, persister, failRefresh, readAfterRestart } = await startCache();
    queryClient.setQueryData(QUERY_KEY, "leak");
    await persister.flushChanges();
    await failRefresh(new ResponseError(404, { error: "not_found" }));
    assert.equal(await readAfterRestart(), undefined);
  });

  test("a change of reach deletes the data that no screen shows", async () => {
    const { queryClient, persister, readAfterRestart } = await startCache();
    queryClient.setQueryData(QUERY_KEY, "leak");
    await persister.flushChanges();
    await revalidateAccess(queryClient);
    assert.equal(await readAfterRestart(), undefined);
  });

  test("the oldest entries are left out at the size limit", async () => {
    const { queryClient, storage, readAfterRestart } = await startCache();
    const text = "x".repeat(MAX_CACHE_LENGTH / 10);
    for (let index = 1; index <= 20; index += 1) {
      queryClient.setQueryData(["news", index], text, { updatedAt: index });
    }
    assert.ok(await readAfterRestart(["news", 20]));
    assert.equal(await readAfterRestart(["news", 1]), undefined);
    assert.ok(storage.documents.get(CACHE_DOCUMENT_NAME).length <= MAX_CACHE_LENGTH);
  });

  test("a paged list keeps its first two pages", async () => {
    const { queryClient, readAfterRestart } = await startCache();
    queryClient.setQueryData(QUERY_KEY, { pages: [1, 2, 3], pageParams: [null, "a", "b"] });
    assert.deepEqual(await readAfterRestart(), { pages: [1, 2], pageParams: [null, "a"] });
  });

  test("a cache of another format version is ignored", async () => {
    const { storage, readAfterRestart } = await startCache();
    const entries = [{ queryKey: QUERY_KEY, data: "leak", updatedAt: 1 }];
    await storage.writeDocument(CACHE_DOCUMENT_NAME, { version: 0, entries });
    assert.equal(await readAfterRestart(), undefined);
  });
});

describe("refreshing", () => {
  test("a burst of events shows the response in flight and fetches once more", async () => {
    const { queryClient, requests } = observeQuery();
    for (let eventCount = 0; eventCount < 50; eventCount += 1) {
      invalidatePaths(queryClient, ["/cases"]);
      await setImmediate();
    }
    requests[0].resolve("first response");
    await setImmediate();
    assert.equal(queryClient.getQueryData(QUERY_KEY), "first response");
    assert.equal(requests.length, 2);
  });

  test("refreshUntilCurrent waits for a refetch that succeeds", async (t) => {
    const { queryClient, requests } = observeQuery();
    const onCurrent = t.mock.fn();
    refreshUntilCurrent(queryClient, ["/cases"]).then(onCurrent);
    requests[0].reject(new AppError("network"));
    await setImmediate();
    assert.equal(onCurrent.mock.callCount(), 0);

    invalidatePaths(queryClient, ["/cases"]);
    requests[1].resolve("current");
    await setImmediate();
    assert.equal(onCurrent.mock.callCount(), 1);
  });
});
