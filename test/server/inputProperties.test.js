import assert from "node:assert/strict";
import { once } from "node:events";
import { request as createRequest } from "node:http";
import { after, describe, test } from "node:test";
import fc from "fast-check";
import { pino } from "pino";
import { AREAS } from "../../server/areas.js";
import { startAccessFixture } from "../support/access/fixture.js";
import { buildAccessTable, buildRowBody, findAllowedCaller } from "../support/access/table.js";
import {
  hostileHeaders,
  hostileRawBody,
  hostileText,
  hostileValue,
  listKeyPaths,
  replaceAtKeyPath,
} from "../support/hostileInput.js";
import { openSocketProbe } from "../support/socketProbe.js";

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_FACTOR = Number(process.env.PROPERTY_RUN_FACTOR ?? 1);
const RUNS_PER_FIELD = 4;
const MULTIPART_FIELDS = ["file", "name", "name[a]", "commit", "dateOrder", "unitColumn"];

const errorLog = [];
const fixture = await startAccessFixture({
  logger: pino({ level: "error" }, { write: (line) => errorLog.push(line) }),
});
const { server } = fixture;
const table = buildAccessTable(fixture);

const selectReplacement = (keyPaths, values, applyReplacement) => ({
  numRuns: RUNS_PER_FIELD * keyPaths.length,
  arbitrary: fc
    .tuple(fc.constantFrom(...keyPaths), values)
    .map(([keys, value]) => applyReplacement(keys, value)),
});

/** The top-level fields come from the schema, so that optional ones are covered too. */
const listFieldPaths = (schema, validInput) => [
  ...Object.keys({ ...schema?.fields, ...validInput }).map((key) => [key]),
  ...listKeyPaths(validInput).filter((keys) => keys.length > 1),
];

const replaceFormField = (form, field, text) => {
  const copy = new FormData();
  for (const entry of form) copy.append(...entry);
  copy.set(field, text);
  return copy;
};

/** Each `arbitrary` gives the parts that replace those of the row's valid request. */
const listMutations = (route, row, validBody) => {
  const queryPaths = listFieldPaths(route.query, row.query);
  const bodyPaths = listFieldPaths(route.body, validBody);
  const isMultipart = validBody instanceof FormData;
  return [
    { numRuns: 1, arbitrary: fc.record({ headers: hostileHeaders }) },
    route.path.includes(":") && {
      numRuns: 2,
      arbitrary: hostileText.map((text) => ({
        path: route.path.replace(/:\w+/g, () => text.replace(/[/\\.?#]/g, "%2F")),
      })),
    },
    queryPaths.length > 0 &&
      selectReplacement(
        queryPaths,
        fc.oneof(
          { weight: 4, arbitrary: fc.tuple(hostileText) },
          fc.tuple(hostileText, hostileText),
        ),
        ([key], texts) => ({
          query: [
            ...Object.entries(row.query ?? {}).filter(([name]) => name !== key),
            ...texts.map((text) => [key, text]),
          ],
        }),
      ),
    bodyPaths.length > 0 &&
      selectReplacement(bodyPaths, hostileValue, (keys, value) => ({
        body: JSON.stringify(replaceAtKeyPath(validBody, keys, value)),
      })),
    isMultipart &&
      selectReplacement(MULTIPART_FIELDS, hostileText, (field, text) => ({
        body: replaceFormField(validBody, field, text),
      })),
    route.parseBody &&
      selectReplacement(bodyPaths, hostileText, ([key], text) => ({
        body: new URLSearchParams({ [key]: text }),
      })),
    (route.body || isMultipart) && {
      numRuns: 3,
      arbitrary: fc.record({
        body: hostileRawBody,
        headers: fc.oneof(fc.constant({}), hostileHeaders),
      }),
    },
  ].filter(Boolean);
};

const assertHandled = async (token, { method, path, query, headers, body }) => {
  errorLog.length = 0;
  const { status, text } = await fixture.runIsolated(async () => {
    const response = await fetch(`${server.url}${path}?${new URLSearchParams(query)}`, {
      method,
      body,
      headers: {
        Authorization: `Bearer ${token}`,
        ...(typeof body === "string" && { "Content-Type": "application/json" }),
        ...headers,
      },
    });
    return { status: response.status, text: await response.text() };
  });
  assert.deepEqual(errorLog, []);
  assert.ok(status < 500, `${status} ${text}`);
};

const checkProperty = (arbitrary, { seed, numRuns }, predicate) =>
  fc.assert(fc.asyncProperty(arbitrary, predicate), {
    seed,
    numRuns: numRuns * RUN_FACTOR,
    endOnFailure: true,
    unbiased: true,
    includeErrorInReport: true,
  });

/** Resolves to the TCP connection of an accepted WebSocket handshake. */
const openRawSocket = async ({ token }) => {
  const headers = {
    Connection: "Upgrade",
    Upgrade: "websocket",
    "Sec-WebSocket-Version": 13,
    "Sec-WebSocket-Key": Buffer.alloc(16).toString("base64"),
  };
  const [, connection] = await once(
    createRequest(`${server.url}/ws?token=${token}`, { headers }).end(),
    "upgrade",
  );
  return connection;
};

describe("hostile input causes no server error", () => {
  after(() => server.close());

  for (const [index, route] of AREAS.flatMap((area) => area.routes).entries()) {
    const method = route.method.toUpperCase();
    test(`${method} ${route.path}`, async () => {
      const row = table.find((item) => item.method === method && item.pattern === route.path);
      const callerName = findAllowedCaller(row);
      const validBody = await buildRowBody(fixture, row, callerName);
      const body = validBody instanceof FormData ? validBody : JSON.stringify(validBody);
      for (const { arbitrary, numRuns } of listMutations(route, row, validBody)) {
        await checkProperty(arbitrary, { seed: SEED + index, numRuns }, (parts) =>
          assertHandled(fixture[callerName].token, { ...row, body, ...parts }),
        );
      }
    });
  }

  test("a socket's token", () =>
    checkProperty(hostileText, { seed: SEED, numRuns: 30 }, (text) =>
      assert.rejects(openSocketProbe(server, { token: text.replaceAll("#", "") }), /401/),
    ));

  test("a socket's frames", () =>
    checkProperty(
      fc.uint8Array({ minLength: 2, maxLength: 200 }),
      { seed: SEED, numRuns: 50 },
      async (bytes) => {
        const connection = await openRawSocket(fixture.owner);
        await once(connection.resume().end(bytes), "close");
        assert.equal((await fixture.owner.get("/me")).status, 200);
      },
    ));
});
