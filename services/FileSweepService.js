import { DAY_MS } from "../rules/time.js";
import { CACHE_DOCUMENT_NAME } from "./CacheService.js";

const DOCUMENT_NAME = "file-sweep";
const FORMAT_VERSION = 1;
// A form that is open, perhaps in another tab, holds files that no document mentions yet.
const GRACE_PERIOD_MS = DAY_MS;

const listUnreferencedFileIds = async (storage) => {
  const fileIds = await storage.listFileIds();
  const names = (await storage.listDocumentNames()).filter(
    (name) => name !== DOCUMENT_NAME && name !== CACHE_DOCUMENT_NAME,
  );
  const json = JSON.stringify(await Promise.all(names.map((name) => storage.readDocument(name))));
  return fileIds.filter((id) => !json.includes(id));
};

/**
 * Deletes the local files that no stored document has mentioned for `GRACE_PERIOD_MS`.
 * If a document cannot be read, it rejects and deletes nothing.
 */
export const sweepLocalFiles = async (storage, nowMs) => {
  const stored = await storage.readDocument(DOCUMENT_NAME);
  const previousTimes = stored?.version === FORMAT_VERSION ? stored.unreferencedSince : {};
  const unreferencedSince = {};
  for (const id of await listUnreferencedFileIds(storage)) {
    const sinceMs = previousTimes[id] ?? nowMs;
    if (nowMs - sinceMs >= GRACE_PERIOD_MS) await storage.deleteFile(id);
    else unreferencedSince[id] = sinceMs;
  }
  await storage.writeDocument(DOCUMENT_NAME, { version: FORMAT_VERSION, unreferencedSince });
};
