import { AppError, isRefusal } from "../utils/errors.js";
import { getBackoffDelayMs } from "./backoff.js";
import { createOutboxStore } from "./OutboxStore.js";
import { uploadLocalFile } from "./UploadService.js";

export const MAX_OUTBOX_ITEMS = 200;

// A local file that is gone, and a proxy's size limit. Neither comes with a Lintel error status.
const PERMANENT_ERROR_CODES = ["file_not_found", "too_large"];

/** Copies `body` with each local file id replaced by its uploaded file key. */
const buildRequestBody = (body, files) => {
  const fileKeysById = new Map(files.map((file) => [file.id, file.fileKey]));
  return JSON.parse(JSON.stringify(body, (_key, value) => fileKeysById.get(value) ?? value));
};

/**
 * One user's durable queue of POST requests. The server ignores a repeated `body.id`, so an item is
 * resent until it is acknowledged.
 *
 * An item is `{id, kind, queueKey, path, body, files, refreshPaths, preview?}`, to which the outbox
 * adds `createdAt`, `failureCount`, `progress`, `refusalMessage` and a `status` of "pending",
 * "refused" or "sent". Items with the same `queueKey` are sent in order.
 *
 * @param options.onSent `(item, record)`; the item stays listed as "sent" until this settles
 * @param options.describeError converts an error to the text shown on a refused item
 */
export const createOutbox = ({ api, storage, onSent, describeError }) => {
  const store = createOutboxStore(storage);
  const activeDrains = new Map();
  const retryTimers = new Map();
  let isRunning = false;
  let unfollowOtherTabs;

  const findNextItem = (queueKey) =>
    store.getItems().find((item) => item.queueKey === queueKey && item.status === "pending");

  const assertStillQueued = ({ id }) => {
    if (!isRunning || !store.getItems().some((item) => item.id === id)) {
      throw new Error(`Outbox item ${id} was discarded, or the outbox was stopped`);
    }
  };

  /** Uploads the files that have no `fileKey` yet, then posts the item. */
  const postItem = async (item) => {
    const files = [...item.files];
    for (const [index, file] of item.files.entries()) {
      if (file.fileKey) continue;
      assertStillQueued(item);
      const fileKey = await uploadLocalFile({ api, storage }, file, (fraction) =>
        store.setTransientFields(item.id, { progress: (index + fraction) / files.length }),
      );
      files[index] = { ...file, fileKey };
      await store.patchItem(item.id, { files: [...files] });
    }
    assertStillQueued(item);
    return api.post(item.path, buildRequestBody(item.body, files));
  };

  const sendItem = async (item) => {
    try {
      return await postItem(item);
    } catch (error) {
      const hasEarlierUploads = item.files.some((file) => file.fileKey);
      if (error.code !== "file_not_found" || !hasEarlierUploads) throw error;
      // The server deletes uploads that stay unattached, and does not say which one is missing.
      const files = item.files.map(({ fileKey, ...file }) => file);
      await store.patchItem(item.id, { files });
      return postItem({ ...item, files });
    }
  };

  const completeItem = async (item, record) => {
    try {
      await onSent(item, record);
    } finally {
      assertStillQueued(item);
      await store.removeItem(item.id);
      await Promise.all(item.files.map((file) => storage.deleteFile(file.id)));
    }
  };

  /** Resolves to whether the queue may continue with its next item. */
  const attemptItem = async (item) => {
    try {
      const record = await sendItem(item);
      await store.patchItem(item.id, { status: "sent" });
      // If the item is not removed, the next start resends it, which has no effect.
      completeItem(item, record).catch(() => {});
      return true;
    } catch (error) {
      if (isRefusal(error) || PERMANENT_ERROR_CODES.includes(error.code)) {
        await store.patchItem(item.id, { status: "refused", refusalMessage: describeError(error) });
        return true;
      }
      store.setTransientFields(item.id, { failureCount: item.failureCount + 1 });
      return false;
    } finally {
      store.setTransientFields(item.id, { progress: null });
    }
  };

  const sendQueuedItems = async (queueKey) => {
    // Another tab can have sent some of them while this one waited for the lock.
    await store.reloadItems();
    let item = findNextItem(queueKey);
    while (isRunning && item && (await attemptItem(item))) item = findNextItem(queueKey);
    activeDrains.delete(queueKey);
    if (isRunning && item) {
      const delayMs = getBackoffDelayMs(item.failureCount);
      retryTimers.set(queueKey, setTimeout(drainQueue, delayMs, queueKey));
    }
  };

  const drainQueue = (queueKey) => {
    if (!activeDrains.has(queueKey)) {
      clearTimeout(retryTimers.get(queueKey));
      const drain = storage.runWithLock(`outbox-${queueKey}`, () => sendQueuedItems(queueKey));
      activeDrains.set(queueKey, drain);
    }
    return activeDrains.get(queueKey);
  };

  /** Resolves once every queue is empty or waiting for a retry. */
  const drainAll = () =>
    Promise.all([...new Set(store.getItems().map((item) => item.queueKey))].map(drainQueue));

  return {
    getItems: store.getItems,
    subscribe: store.subscribe,
    /** Leaves the item's files to the sweep, because a form that edits it can still hold them. */
    removeItem: store.removeItem,
    drainAll,

    /** Loads the stored items and starts sending them. */
    async start() {
      isRunning = true;
      unfollowOtherTabs = store.followOtherTabs();
      await store.reloadItems();
      for (const item of store.getItems()) {
        if (item.status === "sent") await store.patchItem(item.id, { status: "pending" });
      }
      drainAll();
    },

    stop() {
      isRunning = false;
      unfollowOtherTabs?.();
      retryTimers.forEach((timer) => clearTimeout(timer));
    },

    /** Resolves once the item is stored. It replaces an item with the same id. */
    async addItem(input) {
      if (store.getItems().filter(({ id }) => id !== input.id).length >= MAX_OUTBOX_ITEMS) {
        throw new AppError("outbox_full", { values: { max: MAX_OUTBOX_ITEMS } });
      }
      try {
        await store.putItem({
          ...input,
          status: "pending",
          failureCount: 0,
          progress: null,
          createdAt: new Date().toISOString(),
        });
      } catch (error) {
        throw new AppError("device_storage_full", { cause: error });
      }
      drainQueue(input.queueKey);
    },
  };
};
