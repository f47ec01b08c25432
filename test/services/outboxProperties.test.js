import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createMemoryStorage } from "../support/memoryStorage.js";
import { buildCaseInput } from "../support/scenario.js";
import {
  buildCaseItem,
  buildItem,
  drainOnce,
  startOutboxScenario,
  storeFile,
} from "./outboxScenario.js";

const KINDS = ["case", "comment", "message"];

const scheduleArbitrary = fc.record({
  steps: fc.array(
    fc.record({
      kind: fc.constantFrom(...KINDS),
      hasFile: fc.boolean(),
      followedBy: fc.constantFrom("nothing", "drain", "restart"),
    }),
    { minLength: 2, maxLength: 8 },
  ),
  // One entry per request, in order of arrival. Requests beyond the last entry succeed.
  requests: fc.array(
    fc.record({
      fault: fc.constantFrom(
        null,
        null,
        "lostRequest",
        "lostResponse",
        "serverError",
        "gatewayTimeout",
      ),
      crashesApp: fc.constantFrom(false, false, false, true),
    }),
    { minLength: 2, maxLength: 14 },
  ),
});

/** An app that can crash. The next start sees only what had been stored at that instant. */
const createAppProcess = (startOutbox) => {
  let storage = createMemoryStorage();
  let outbox = null;
  return {
    getStorage: () => storage,
    getOutbox: async () => (outbox ??= await startOutbox(storage)),
    crash() {
      const { documents, files } = storage;
      storage = createMemoryStorage();
      documents.forEach((json, name) => storage.documents.set(name, json));
      files.forEach((blob, id) => storage.files.set(id, blob));
      outbox?.stop();
      outbox = null;
    },
  };
};

test("no schedule of faults and restarts loses, repeats or reorders an item", async (t) => {
  const { server, client, manager, unit, faults, startOutbox } = await startOutboxScenario(t);
  const parentCase = await client.postBody("/cases", buildCaseInput(unit));
  const conversation = await client.postBody("/conversations", { withUserId: manager.id });
  let runCount = 0;

  const itemBuilders = {
    case: (text, files) => buildCaseItem(unit, text, files),
    comment: (text, files) =>
      buildItem(
        `/cases/${parentCase.id}/comments`,
        { text, fileKeys: files.map(({ id }) => id) },
        files,
      ),
    message: (text, files) =>
      buildItem(
        `/conversations/${conversation.id}/messages`,
        { text, fileKey: files[0]?.id },
        files,
      ),
  };

  const listReceived = (kind, prefix) => {
    const [table, column] = {
      case: ["cases", "title"],
      comment: ["caseEvents", "text"],
      message: ["messages", "text"],
    }[kind];
    return server.db.getRows(
      `SELECT ${column} AS text,
         (SELECT count(*) FROM attachments WHERE ownerId = record.id) AS fileCount
       FROM ${table} AS record WHERE ${column} LIKE @pattern ORDER BY rowid`,
      { pattern: `${prefix}%` },
    );
  };

  const runSchedule = async ({ steps, requests }) => {
    runCount += 1;
    const prefix = `Run ${runCount}, item `;
    const app = createAppProcess(startOutbox);
    const remainingRequests = [...requests];
    const expected = { case: [], comment: [], message: [] };
    faults.selectFault = () => {
      const request = remainingRequests.shift();
      if (request?.crashesApp) app.crash();
      return request?.fault;
    };

    for (const [index, { kind, hasFile, followedBy }] of steps.entries()) {
      const outbox = await app.getOutbox();
      const files = hasFile ? [storeFile(app.getStorage())] : [];
      await outbox.addItem(itemBuilders[kind](prefix + index, files));
      expected[kind].push({ text: prefix + index, fileCount: files.length });
      if (followedBy === "drain") await drainOnce(outbox);
      if (followedBy === "restart") app.crash();
    }
    // Each attempt either empties the outbox or uses up at least one scheduled request.
    for (let attempt = 0; attempt <= requests.length; attempt += 1) {
      await drainOnce(await app.getOutbox());
    }

    for (const kind of KINDS) assert.deepEqual(listReceived(kind, prefix), expected[kind]);
    assert.deepEqual((await app.getOutbox()).getItems(), []);
  };

  await fc.assert(fc.asyncProperty(scheduleArbitrary, runSchedule), {
    seed: 20270108,
    numRuns: 300,
  });
});
