import { SECOND_MS } from "../rules/time.js";

// The stored list of the file keys that have a kept copy. A copy's file id is its file key.
const KEPT_KEYS_DOCUMENT = "keptManuals";
const STALL_TIMEOUT_MS = 15 * SECOND_MS;

export const listKeptFileKeys = async (storage) =>
  (await storage.readDocument(KEPT_KEYS_DOCUMENT)) ?? [];

export const discardKeptCopies = async (storage, fileKeys) => {
  await storage.updateDocument(KEPT_KEYS_DOCUMENT, (keptKeys = []) =>
    keptKeys.filter((key) => !fileKeys.includes(key)),
  );
  await Promise.all(fileKeys.map((fileKey) => storage.deleteFile(fileKey)));
};

/** The key is listed last, so an interrupted copy is never taken for a complete one. */
const keepCopy = async (storage, fileKey, uri) => {
  await storage.deleteFile(fileKey);
  await storage.saveFile(fileKey, uri);
  await storage.updateDocument(KEPT_KEYS_DOCUMENT, (keptKeys = []) => [
    ...new Set([...keptKeys, fileKey]),
  ]);
};

/** Aborts when no bytes arrive for `STALL_TIMEOUT_MS`. A slow download may take any time. */
const downloadDocument = async ({ api, device }, fileKey, onProgress) => {
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  let timer = startTimer();
  try {
    return await device.downloadFile(api.getSource(`/files/${encodeURIComponent(fileKey)}`), {
      signal: controller.signal,
      onProgress: (progress) => {
        clearTimeout(timer);
        timer = startTimer();
        onProgress(progress);
      },
    });
  } finally {
    clearTimeout(timer);
  }
};

const openKeptCopy = async (storage, fileKey) =>
  (await listKeptFileKeys(storage)).includes(fileKey) ? storage.openFile(fileKey) : null;

/**
 * Resolves to `{uri, isKept, release?}`: the kept copy of `fileKey`, or else a new download.
 * With `shouldKeep` the download is kept; if the device has no room for that, it still opens.
 */
export const openDocument = async (services, { fileKey, shouldKeep, onProgress }) => {
  const { storage } = services;
  // An unreadable kept copy is replaced by the download below.
  const keptCopy = await openKeptCopy(storage, fileKey).catch(() => null);
  if (keptCopy) return { ...keptCopy, isKept: true };

  const download = await downloadDocument(services, fileKey, onProgress);
  try {
    if (shouldKeep) await keepCopy(storage, fileKey, download.uri);
    return { ...download, isKept: shouldKeep };
  } catch {
    return { ...download, isKept: false };
  }
};
