import assert from "node:assert/strict";
import { once } from "node:events";
import { request as createRequest } from "node:http";
import { connect } from "node:net";
import { text as readText } from "node:stream/consumers";
import { describe, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { createFileForm } from "../../dev/httpClient.js";
import { MAX_FILE_BYTES } from "../../rules/files.js";
import { DAY_MS } from "../../rules/time.js";
import { createRateCounter } from "../../server/limits/counters.js";
import { DEFAULT_LIMITS } from "../../server/limits/limits.js";
import { summarizeError } from "../support/admin.js";
import { buildDefectiveRooms, buildHandoverInput } from "../support/handover.js";
import { createJpeg } from "../support/sampleFiles.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";
import { openSocketProbe } from "../support/socketProbe.js";

const startWithLimits = (t, limits) =>
  startScenario(t, { adapters: { limits: { rateWindowMs: DAY_MS, ...limits } } });
const repeatCall = (count, call) => Promise.all(Array.from({ length: count }, () => call()));
const createPdfForm = (byteCount) => createFileForm(Buffer.alloc(byteCount, "%PDF-1.4\n"), "a.pdf");

/** Resolves to a POST request once the server has its headers and waits for the body. */
const startPost = async (server, user, path, headers) => {
  const request = createRequest(server.url + path, {
    method: "POST",
    headers: { Authorization: `Bearer ${user.token}`, Expect: "100-continue", ...headers },
  });
  await once(request, "continue");
  return request;
};

const startUpload = async (server, user, byteCount) => {
  const encodedForm = new Response(createPdfForm(byteCount));
  const bytes = Buffer.from(await encodedForm.arrayBuffer());
  const headers = {
    "Content-Type": encodedForm.headers.get("content-type"),
    "Content-Length": bytes.length,
  };
  return { bytes, request: await startPost(server, user, "/files", headers) };
};

const finishRequest = async (request, bytes) => {
  const [response] = await once(request.end(bytes), "response");
  return response.resume().statusCode;
};

describe("request rate", () => {
  test("a user above the rate gets 429 with Retry-After", async (t) => {
    const { client } = await startWithLimits(t, { userRequestsPerWindow: 20 });
    await repeatCall(20, () => client.getBody("/me"));
    const response = await client.get("/me");
    assert.deepEqual(summarizeError(response), [429, "rate_limited"]);
    assert.equal(response.headers.get("retry-after"), "86400");
  });

  test("one user's requests do not count against another", async (t) => {
    const { client, neighbor } = await startWithLimits(t, { userRequestsPerWindow: 20 });
    await repeatCall(21, () => client.get("/me"));
    assert.equal((await neighbor.get("/me")).status, 200);
  });

  test("requests without a session are limited, except for /health", async (t) => {
    const { server, client } = await startWithLimits(t, { anonymousRequestsPerWindow: 5 });
    const { anonymous } = server;
    await repeatCall(5, () => anonymous.get("/me"));
    const responses = await Promise.all([
      anonymous.get("/me"),
      anonymous.post("/auth/session"),
      anonymous.get("/health"),
      client.get("/me"),
    ]);
    assert.deepEqual(
      responses.map(({ status }) => status),
      [429, 429, 200, 200],
    );
  });

  test("the count restarts in the next window", (t) => {
    let now = 0;
    t.mock.method(performance, "now", () => now);
    const admitCall = createRateCounter(1, 1000);
    assert.deepEqual([admitCall("key"), admitCall("key")], [true, false]);
    now = 1000;
    assert.equal(admitCall("key"), true);
  });
});

describe("upload volume", () => {
  const startNearLimit = async (t) => {
    const scenario = await startWithLimits(t, { dailyClientUploadBytes: 25_000 });
    await scenario.client.postBody("/files", createPdfForm(10_000));
    return scenario;
  };

  test("an upload above the daily volume gets 429", async (t) => {
    const { client } = await startNearLimit(t);
    assert.deepEqual(summarizeError(await client.post("/files", createPdfForm(20_000))), [
      429,
      "upload_limit",
    ]);
  });

  test("the volume is available again a day later", async (t) => {
    const { server, client } = await startNearLimit(t);
    server.clock.advanceBy(DAY_MS);
    assert.equal((await client.post("/files", createPdfForm(20_000))).status, 201);
  });

  test("an upload in progress counts", async (t) => {
    const { server, client } = await startNearLimit(t);
    const { request, bytes } = await startUpload(server, client, 10_000);
    assert.equal((await client.post("/files", createPdfForm(10_000))).status, 429);
    assert.equal(await finishRequest(request, bytes), 201);
  });

  test("an upload above the daily count gets 429", async (t) => {
    const { client } = await startWithLimits(t, { dailyUploadCount: 1 });
    await client.postBody("/files", createPdfForm(100));
    assert.equal((await client.post("/files", createPdfForm(100))).status, 429);
  });
});

describe("sockets", () => {
  test("a socket above the user's limit gets 429", async (t) => {
    const { server, client } = await startScenario(t);
    await repeatCall(DEFAULT_LIMITS.socketsPerUser, () => openSocketProbe(server, client));
    await assert.rejects(openSocketProbe(server, client), /429/);
  });

  for (const [description, frames, expectedCode] of [
    ["a frame above 1 KB", ["x".repeat(1025)], 1009],
    ["a flood of frames", Array(6).fill("{}"), 1006],
  ]) {
    test(`${description} closes the socket`, async (t) => {
      const { server, client } = await startWithLimits(t, { socketFramesPerWindow: 5 });
      const { socket } = await openSocketProbe(server, client);
      for (const frame of frames) socket.send(frame);
      assert.equal((await once(socket, "close"))[0], expectedCode);
    });
  }
});

describe("concurrency", () => {
  test("a third import gets 429 until another finishes", async (t) => {
    const {
      server: { limiter },
      admin,
    } = await startScenario(t);
    const postImport = () => admin.post("/admin/imports", createFileForm("Project", "owners.csv"));
    const response = await limiter.runImport(() => limiter.runImport(postImport));
    assert.deepEqual(summarizeError(response), [429, "import_busy"]);
    assert.deepEqual(summarizeError(await postImport()), [422, "import_empty"]);
  });

  test("a report above the user's share of the workers gets 429", async (t) => {
    const { server, admin } = await startWithLimits(t, { concurrentWorkerRequestsPerUser: 1 });
    const response = await server.limiter.runWorkerRequest(admin, () => admin.get("/reports"));
    assert.equal(response.status, 429);
  });
});

describe("slow requests", () => {
  test("unfinished headers get 408", async (t) => {
    const { server } = await startWithLimits(t, { headersTimeoutMs: 1000 });
    const connection = connect(new URL(server.url).port, "127.0.0.1");
    connection.write("GET /health HTTP/1.1\r\n");
    assert.match(await readText(connection), /^HTTP\/1.1 408/);
  });

  test("a stalled upload is disconnected", async (t) => {
    const { server, client } = await startWithLimits(t, { inactivityTimeoutMs: 1000 });
    const { request } = await startUpload(server, client, 1000);
    assert.equal((await once(request, "error"))[0].code, "ECONNRESET");
  });

  test("a 20 MB upload that outlasts the inactivity timeout succeeds", async (t) => {
    const { server, client } = await startWithLimits(t, {
      inactivityTimeoutMs: 2000,
      headersTimeoutMs: 2000,
    });
    const { request, bytes } = await startUpload(server, client, MAX_FILE_BYTES);
    const chunkBytes = Math.ceil(bytes.length / 100);
    for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
      await sleep(30);
      request.write(bytes.subarray(offset, offset + chunkBytes));
    }
    assert.equal(await finishRequest(request), 201);
  });

  test("a body that arrives after its sender was deactivated gets 401", async (t) => {
    const { server, admin, client, unit } = await startScenario(t);
    const request = await startPost(server, client, "/cases", {
      "Content-Type": "application/json",
    });
    await admin.patchBody(`/admin/users/${client.id}`, { active: false });
    await sleep(600);
    assert.equal(await finishRequest(request, JSON.stringify(buildCaseInput(unit))), 401);
  });
});

describe("sizes", () => {
  for (const [length, expectedStatus] of [
    [5000, 201],
    [5001, 422],
    [1024 * 1024, 413],
  ]) {
    test(`a description of ${length} characters gets ${expectedStatus}`, async (t) => {
      const { client, unit } = await startScenario(t);
      const response = await client.post(
        "/cases",
        buildCaseInput(unit, { description: "x".repeat(length) }),
      );
      assert.equal(response.status, expectedStatus);
    });
  }

  test("the items of an oversized list are not all validated", async (t) => {
    const { manager, project } = await startScenario(t);
    const { body } = await manager.put(`/projects/${project.id}/checklist`, {
      rooms: Array(300_000).fill({}),
    });
    assert.deepEqual(
      ["rooms", "rooms[100].name"].filter((field) => field in body.fields),
      ["rooms"],
    );
  });

  test("an image that declares 100 megapixels is refused without being decoded", async (t) => {
    const { client } = await startScenario(t);
    const jpeg = await createJpeg();
    const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    for (const dimensionOffset of [5, 7])
      jpeg.writeUInt16BE(10_000, frameHeaderOffset + dimensionOffset);
    assert.deepEqual(summarizeError(await client.post("/files", createFileForm(jpeg, "a.jpg"))), [
      413,
      "image_too_large",
    ]);
  });
});

describe("real use under the default limits", () => {
  test("a handover with 120 photos is accepted", async (t) => {
    const scenario = await startScenario(t);
    const { server, manager } = scenario;
    const jpeg = await createJpeg({ width: 16, height: 16 });
    const fileKeyLists = await repeatCall(120, async () => [
      await manager.uploadFile(jpeg, "a.jpg"),
    ]);
    const input = await buildHandoverInput(scenario, buildDefectiveRooms(fileKeyLists));
    // handoverCertificate.test.js covers the certificate job.
    await server.scheduler.stop();
    assert.equal((await manager.postBody("/handovers", input)).defectCount, 120);
  });

  test("an outbox of 500 comments is accepted without a pause", async (t) => {
    const { client, unit } = await startScenario(t);
    const casePath = `/cases/${(await client.postBody("/cases", buildCaseInput(unit))).id}`;
    for (let batch = 0; batch < 25; batch += 1)
      await repeatCall(20, () => client.post(`${casePath}/comments`, { text: "Text" }));
    const { events } = await client.getBody(casePath);
    assert.equal(events.filter(({ kind }) => kind === "comment").length, 500);
  });
});
