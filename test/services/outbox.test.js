import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { SWEEP_GRACE_PERIOD_MS } from "../../server/files/sweep.js";
import { MAX_OUTBOX_ITEMS } from "../../services/OutboxService.js";
import { createMemoryStorage } from "../support/memoryStorage.js";
import { buildCaseItem, drainOnce, startOutboxScenario, storeFile } from "./outboxScenario.js";

const startWithOutbox = async (t) => {
  const scenario = await startOutboxScenario(t);
  const storage = createMemoryStorage();
  const outbox = await scenario.startOutbox(storage);
  return {
    ...scenario,
    storage,
    outbox,
    async submitCase(title, files, unit = scenario.unit) {
      await outbox.addItem(buildCaseItem(unit, title, files));
      await drainOnce(outbox);
    },
    async listTitles() {
      const cases = await scenario.client.getItems("/cases");
      return cases.sort((a, b) => a.number.localeCompare(b.number)).map(({ title }) => title);
    },
  };
};

const UNKNOWN_UNIT = { id: randomUUID() };

test("a sent item and its files leave the storage", async (t) => {
  const { storage, submitCase, listTitles } = await startWithOutbox(t);
  await submitCase("Leak", [storeFile(storage)]);
  assert.deepEqual(await listTitles(), ["Leak"]);
  assert.deepEqual(await storage.readDocument("outbox"), { version: 1, items: [] });
  assert.equal(storage.files.size, 0);
});

test("a restart uploads only the files that were not yet uploaded", async (t) => {
  const { storage, faults, outbox, startOutbox, submitCase, listTitles } = await startWithOutbox(t);
  let uploadCount = 0;
  faults.selectFault = ({ path }) => path === "/files" && (uploadCount += 1) === 2 && "lostRequest";
  await submitCase("Leak", [storeFile(storage), storeFile(storage)]);
  outbox.stop();
  await drainOnce(await startOutbox(storage));
  assert.deepEqual(await listTitles(), ["Leak"]);
  assert.equal(uploadCount, 3);
});

test("a file that the server has swept is uploaded again", async (t) => {
  const { server, client, storage, faults, outbox, submitCase } = await startWithOutbox(t);
  faults.selectFault = ({ path }) => path === "/cases" && "lostRequest";
  await submitCase("Leak", [storeFile(storage)]);
  const [{ id }] = outbox.getItems();
  server.clock.advanceBy(2 * SWEEP_GRACE_PERIOD_MS);
  await server.scheduler.runJob("sweepFiles");
  assert.equal(server.db.getValue("SELECT count(*) FROM files"), 0);
  faults.selectFault = () => null;
  await drainOnce(outbox);
  assert.equal((await client.getBody(`/cases/${id}`)).attachments.length, 1);
});

test("a refused item does not block its queue", async (t) => {
  const { outbox, submitCase, listTitles } = await startWithOutbox(t);
  await submitCase("Refused", [], UNKNOWN_UNIT);
  await submitCase("Accepted");
  assert.deepEqual(await listTitles(), ["Accepted"]);
  assert.equal(outbox.getItems()[0].refusalMessage, "not_found");
});

test("a refused item is still refused after a restart", async (t) => {
  const { storage, outbox, startOutbox, submitCase } = await startWithOutbox(t);
  await submitCase("Refused", [], UNKNOWN_UNIT);
  outbox.stop();
  assert.equal((await startOutbox(storage)).getItems()[0].status, "refused");
});

test("an item whose local file is gone is refused", async (t) => {
  const { outbox, submitCase } = await startWithOutbox(t);
  await submitCase("Leak", [{ id: randomUUID(), name: "gone.pdf" }]);
  assert.equal(outbox.getItems()[0].refusalMessage, "file_not_found");
});

test("a 401 leaves the item pending", async (t) => {
  const { client, outbox, submitCase } = await startWithOutbox(t);
  await client.delete("/auth/session");
  await submitCase("Leak");
  assert.equal(outbox.getItems()[0].status, "pending");
});

test("an item discarded during its upload is not posted", async (t) => {
  const { storage, faults, outbox, submitCase, listTitles } = await startWithOutbox(t);
  faults.selectFault = ({ path }) => {
    if (path === "/files") outbox.removeItem(outbox.getItems()[0].id);
  };
  await submitCase("Leak", [storeFile(storage)]);
  assert.deepEqual(await listTitles(), []);
});

test("a full device rejects a new item and does not send it", async (t) => {
  const { storage, outbox, submitCase } = await startWithOutbox(t);
  storage.isFull = true;
  await assert.rejects(submitCase("Leak"), { code: "device_storage_full" });
  assert.deepEqual(outbox.getItems(), []);
});

test("a full device still sends the items it has stored", async (t) => {
  const { storage, faults, outbox, submitCase, listTitles } = await startWithOutbox(t);
  faults.selectFault = () => "lostRequest";
  await submitCase("First", [storeFile(storage)]);
  await submitCase("Second");
  storage.isFull = true;
  faults.selectFault = () => null;
  await drainOnce(outbox);
  assert.deepEqual(await listTitles(), ["First", "Second"]);
});

test("the number of items is bounded", async (t) => {
  const { outbox, submitCase } = await startWithOutbox(t);
  outbox.stop();
  for (let index = 0; index < MAX_OUTBOX_ITEMS; index += 1) await submitCase(`Case ${index}`);
  await assert.rejects(submitCase("One too many"), { code: "outbox_full" });
});

test("an outbox of an unknown format version is not overwritten", async (t) => {
  const { storage, submitCase } = await startWithOutbox(t);
  await storage.writeDocument("outbox", { version: 2, entries: ["kept"] });
  await assert.rejects(submitCase("Leak"));
  assert.deepEqual(await storage.readDocument("outbox"), { version: 2, entries: ["kept"] });
});
