import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { DAY_MS } from "../../rules/time.js";
import { createDrafts } from "../../services/DraftService.js";
import { sweepLocalFiles } from "../../services/FileSweepService.js";
import { createMemoryStorage } from "../support/memoryStorage.js";

const loadDraft = async (storage, version) => {
  const store = createDrafts(storage).getStore("case", version);
  await store.loadValue();
  return store;
};

describe("drafts", () => {
  test("the last of several rapid changes survives a restart", async () => {
    const storage = createMemoryStorage();
    await Promise.all(["L", "Le", "Leak"].map((await loadDraft(storage, 1)).saveValue));
    assert.equal((await loadDraft(storage, 1)).getState().value, "Leak");
  });

  test("a draft of another version is ignored", async () => {
    const storage = createMemoryStorage();
    await (await loadDraft(storage, 1)).saveValue("Leak");
    assert.equal((await loadDraft(storage, 2)).getState().value, null);
  });

  test("a failed write is reported and keeps the value in memory", async () => {
    const storage = createMemoryStorage();
    const store = await loadDraft(storage, 1);
    storage.isFull = true;
    await store.saveValue("Leak");
    assert.deepEqual(store.getState(), { isLoaded: true, value: "Leak", hasWriteFailed: true });
  });
});

describe("the file sweep", () => {
  const listFilesAfterSweeps = async (intervalMs, documents = {}) => {
    const storage = createMemoryStorage();
    storage.files.set("photo-id", new Blob());
    for (const [name, value] of Object.entries(documents)) await storage.writeDocument(name, value);
    await sweepLocalFiles(storage, 0);
    await sweepLocalFiles(storage, intervalMs);
    return storage.listFileIds();
  };

  test("deletes a file that has been unreferenced for a day", async () => {
    assert.deepEqual(await listFilesAfterSweeps(DAY_MS), []);
  });

  test("keeps an unreferenced file within the grace period", async () => {
    assert.deepEqual(await listFilesAfterSweeps(DAY_MS - 1), ["photo-id"]);
  });

  test("keeps a file that a document mentions", async () => {
    const documents = { "draft-case": { value: { files: [{ id: "photo-id" }] } } };
    assert.deepEqual(await listFilesAfterSweeps(30 * DAY_MS, documents), ["photo-id"]);
  });
});
