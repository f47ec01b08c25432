import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import { HOUR_MS } from "../../rules/time.js";
import { closeGracefully } from "../../server/http/gracefulClose.js";
import { startPartialUpload, UPLOAD_CONTENT } from "./partialUpload.js";
import { createProcessScenario } from "./processScenario.js";
import { waitUntil } from "./waitUntil.js";

const TEST_OPTIONS = { timeout: 60_000 };

const startUnansweredRequest = async () => {
  const httpServer = createServer({ keepAliveTimeout: HOUR_MS }).listen(0, "127.0.0.1");
  await once(httpServer, "listening");
  const pendingFetch = fetch(`http://127.0.0.1:${httpServer.address().port}`);
  const [, response] = await once(httpServer, "request");
  return { httpServer, pendingFetch, response };
};

test("SIGTERM, even repeated, lets an upload in flight finish", TEST_OPTIONS, async (t) => {
  const server = await (await createProcessScenario(t)).startServer();
  const upload = await startPartialUpload(server.url, server.client);
  server.stop("SIGTERM");
  await waitUntil(() => server.getLog().includes("Lintel is stopping"));
  const exited = server.stop("SIGTERM");

  const { status, body } = await upload.finish();
  assert.deepEqual([status, body.bytes], [201, UPLOAD_CONTENT.length]);
  assert.deepEqual(await exited, [0, null]);
});

test("closing does not wait for a keep-alive connection to expire", TEST_OPTIONS, async () => {
  const { httpServer, pendingFetch, response } = await startUnansweredRequest();
  const closed = closeGracefully(httpServer, HOUR_MS);
  response.end("Finished");
  assert.equal(await (await pendingFetch).text(), "Finished");
  await closed;
});

test("closing aborts a request that outlasts the timeout", TEST_OPTIONS, async () => {
  const { httpServer, pendingFetch } = await startUnansweredRequest();
  await Promise.all([closeGracefully(httpServer, 10), assert.rejects(pendingFetch, TypeError)]);
});
