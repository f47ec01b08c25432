import assert from "node:assert/strict";
import { once } from "node:events";
import fs from "node:fs";
import { readdir } from "node:fs/promises";
import { test } from "node:test";
import { pino } from "pino";
import { createFileForm } from "../../dev/httpClient.js";
import { queueMail } from "../../server/mail/queue.js";
import { summarizeError } from "../support/admin.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";
import { openSocketProbe } from "../support/socketProbe.js";
import { startPartialUpload, UPLOAD_CONTENT } from "./partialUpload.js";
import { waitUntil } from "./waitUntil.js";

const SERVER_OPTIONS = { onDisk: true, adapters: { logger: pino({ level: "silent" }) } };
const MAX_CASE_COUNT = 50;
const ABNORMAL_CLOSE_CODE = 1006;

const countTemporaries = async ({ fileStore }) =>
  (await readdir(fileStore.temporaryDirectory)).length;

/** Caps the database at its current size, and posts cases until SQLite reports SQLITE_FULL. */
const fillDatabase = async ({ server, client, unit }) => {
  const { connection } = server.db;
  connection.pragma(`max_page_count = ${connection.pragma("page_count", { simple: true })}`);
  const input = buildCaseInput(unit, { description: "Wet floor. ".repeat(100) });
  for (let caseCount = 0; caseCount < MAX_CASE_COUNT; caseCount += 1) {
    const response = await client.post("/cases", input);
    if (response.status !== 201) return { caseCount, response };
  }
  throw new Error(`The database is not full after ${MAX_CASE_COUNT} cases`);
};

const failFileWrites = (t) => {
  const error = Object.assign(new Error("No space left"), { code: "ENOSPC", syscall: "write" });
  for (const methodName of ["write", "writev"]) {
    t.mock.method(fs, methodName, (...args) => process.nextTick(args.at(-1), error));
  }
};

test("a full database refuses a write with 507 and still serves reads", async (t) => {
  const scenario = await startScenario(t, SERVER_OPTIONS);
  const { caseCount, response } = await fillDatabase(scenario);
  assert.deepEqual(summarizeError(response), [507, "storage_full"]);
  assert.equal((await scenario.client.getItems("/cases")).length, caseCount);
});

test("case numbers continue without a gap once the database has space", async (t) => {
  const scenario = await startScenario(t, SERVER_OPTIONS);
  const { caseCount } = await fillDatabase(scenario);
  scenario.server.db.connection.pragma("max_page_count = 100000");
  const { number } = await scenario.client.postBody("/cases", buildCaseInput(scenario.unit));
  assert.equal(Number(number.split("-").at(-1)), caseCount + 1);
});

test("a mail is not resent when a full disk delays recording its delivery", async (t) => {
  const { context, db, mailer, scheduler } = (await startScenario(t, SERVER_OPTIONS)).server;
  const write = t.mock.method(db, "write");
  const sendMail = t.mock.method(mailer, "sendMail");
  sendMail.mock.mockImplementationOnce(() =>
    write.mock.mockImplementationOnce(() => Promise.reject(new Error("database or disk is full"))),
  );
  const mail = { to: "owner@example.com", subject: "Hello", heading: "Hello", paragraphs: [] };
  await db.write(() => queueMail(context, mail));
  await scheduler.runJob("deliverMail");
  await scheduler.runJob("deliverMail");
  assert.equal(sendMail.mock.callCount(), 1);
});

test("a full disk refuses an upload with 507 and keeps no part of it", async (t) => {
  const { server, client } = await startScenario(t, SERVER_OPTIONS);
  failFileWrites(t);
  const response = await client.post("/files", createFileForm(UPLOAD_CONTENT, "plan.pdf"));
  assert.deepEqual(summarizeError(response), [507, "storage_full"]);
  assert.equal(await countTemporaries(server), 0);
});

test("an upload that is cut off leaves no temporary file and no row", async (t) => {
  const { server, client } = await startScenario(t);
  const upload = await startPartialUpload(server.url, client);
  await waitUntil(async () => (await countTemporaries(server)) === 1);
  upload.abort();
  await waitUntil(async () => (await countTemporaries(server)) === 0);

  const fileKey = await client.uploadFile(UPLOAD_CONTENT, "plan.pdf");
  assert.deepEqual(server.db.getValues("SELECT fileKey FROM files"), [fileKey]);
});

test("a socket that never reads is dropped instead of buffered", { timeout: 30_000 }, async (t) => {
  const { server, client } = await startScenario(t);
  const { socket } = await openSocketProbe(server, client);
  let receivedCount = 0;
  socket.on("message", () => (receivedCount += 1)).pause();

  // 64 MB in total, which is far more than the kernel's socket buffers hold.
  const frameCount = 1024;
  const payload = "x".repeat(64 * 1024);
  for (let count = 0; count < frameCount; count += 1) {
    server.sockets.sendEvent([client.id], "message.new", payload);
  }
  socket.resume();
  const [closeCode] = await once(socket, "close");
  assert.equal(closeCode, ABNORMAL_CLOSE_CODE);
  assert.ok(receivedCount < frameCount / 2, `${receivedCount} frames were buffered`);
});
