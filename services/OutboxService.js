import { AppError, isRefusal } from "../utils/errors.js";
import { getBackoffDelayMs } from "./backoff.js";
import { uploadLocalFile } from "./UploadService.js";

const DOCUMENT_NAME = "outbox";
const FORMAT_VERSION = 1;

/** Copies the item's body with each local file id replaced by its uploaded file key. */
const buildRequestBody = ({ body, files }) => {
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
  let items = [];
  let isRunning = false;
  let lastWrite = Promise.resolve();
  const listeners = new Set();
  const drainingQueueKeys = new Set();
  const retryTimers = new Map();

  const applyChange = (change) => {
    items = change(items);
    for (const listener of listeners) listener();
  };

  /** Stores the changed list, and only then publishes it. Writes run one at a time. */
  const commitChange = (change) => {
    const write = lastWrite.then(async () => {
      await storage.writeDocument(DOCUMENT_NAME, { version: FORMAT_VERSION, items: change(items) });
      applyChange(change);
    });
    lastWrite = write.catch(() => {});
    return write;
  };

  const patchItem = (id, fields) => (list) =>
    list.map((item) => (item.id === id ? { ...item, ...fields } : item));
  const findNextItem = (queueKey) =>
    items.find((item) => item.queueKey === queueKey && item.status === "pending");

  const removeItem = async (id) => {
    const files = items.find((item) => item.id === id)?.files ?? [];
    await commitChange((list) => list.filter((item) => item.id !== id));
    await Promise.all(files.map((file) => storage.deleteFile(file.id)));
  };

  const uploadFiles = async (item) => {
    const files = [...item.files];
    for (const [index, file] of item.files.entries()) {
      if (file.fileKey) continue;
      const fileKey = await uploadLocalFile({ api, storage }, file, (fraction) =>
        applyChange(patchItem(item.id, { progress: (index + fraction) / files.length })),
      );
      files[index] = { ...file, fileKey };
      await commitChange(patchItem(item.id, { files: [...files] }));
    }
    return { ...item, files };
  };

  const sendItem = async (item) => {
    const record = await api.post(item.path, buildRequestBody(await uploadFiles(item)));
    applyChange(patchItem(item.id, { status: "sent", progress: null }));
    Promise.resolve(onSent(item, record))
      .finally(() => isRunning && removeItem(item.id))
      // If the removal cannot be stored, the next start resends the item, which has no effect.
      .catch(() => {});
  };

  /** Resolves to whether the queue may continue with its next item. */
  const attemptItem = async (item) => {
    try {
      await sendItem(item);
      return true;
    } catch (error) {
      if (isRefusal(error)) {
        const refusalMessage = describeError(error);
        applyChange(patchItem(item.id, { status: "refused", progress: null, refusalMessage }));
        return true;
      }
      applyChange(patchItem(item.id, { failureCount: item.failureCount + 1, progress: null }));
      return false;
    }
  };

  const drainQueue = async (queueKey) => {
    if (drainingQueueKeys.has(queueKey)) return;
    drainingQueueKeys.add(queueKey);
    clearTimeout(retryTimers.get(queueKey));
    let item = findNextItem(queueKey);
    while (isRunning && item && (await attemptItem(item))) item = findNextItem(queueKey);
    drainingQueueKeys.delete(queueKey);
    if (isRunning && item) {
      const delayMs = getBackoffDelayMs(item.failureCount);
      retryTimers.set(queueKey, setTimeout(drainQueue, delayMs, queueKey));
    }
  };

  const drainAll = () =>
    Promise.all([...new Set(items.map((item) => item.queueKey))].map(drainQueue));

  return {
    getItems: () => items,
    drainAll,
    removeItem,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Loads the stored items and starts sending them. */
    async start() {
      isRunning = true;
      const stored = await storage.readDocument(DOCUMENT_NAME);
      applyChange(() =>
        (stored?.items ?? []).map((item) =>
          item.status === "refused" ? item : { ...item, status: "pending", progress: null },
        ),
      );
      drainAll();
    },

    stop() {
      isRunning = false;
      retryTimers.forEach((timer) => clearTimeout(timer));
    },

    /** Resolves once the item is stored. It replaces an item with the same id. */
    async addItem(input) {
      const item = {
        ...input,
        status: "pending",
        failureCount: 0,
        progress: null,
        createdAt: new Date().toISOString(),
      };
      try {
        await commitChange((list) => [...list.filter(({ id }) => id !== item.id), item]);
      } catch (error) {
        throw new AppError("device_storage_full", { cause: error });
      }
      drainQueue(item.queueKey);
    },
  };
};
