import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { AREAS } from "../../server/areas.js";
import { ALL_CALLERS, listLeakedMarkers, MARKER_READERS } from "../support/access/callers.js";
import { startAccessFixture } from "../support/access/fixture.js";
import { buildAccessTable, getExpectedRefusal, sendRowRequest } from "../support/access/table.js";
import { readPdf } from "../support/pdfText.js";

const fixture = await startAccessFixture();
const table = buildAccessTable(fixture);

const readResponseText = async ({ headers, body }) => {
  // A stored PDF is the same for every caller, so only those rendered on request are parsed.
  if (/^attachment.*\.pdf/.test(headers.get("content-disposition")))
    return (await readPdf(body)).text;
  return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
};

const getOutcome = async (row, callerName) => {
  const response = await sendRowRequest(fixture, row, callerName);
  const text = `${[...response.headers]} ${await readResponseText(response)}`;
  return {
    status: response.status < 300 ? "2xx" : response.status,
    leakedMarkers: listLeakedMarkers(callerName, text),
    ...(row.shows && { isShown: text.includes(row.shows) }),
  };
};

const getExpectedOutcome = (row, callerName) => {
  const refusal = getExpectedRefusal(row, callerName);
  return {
    status: refusal ?? row.status ?? "2xx",
    leakedMarkers: [],
    ...(row.shows && { isShown: !refusal && MARKER_READERS[row.shows].includes(callerName) }),
  };
};

describe("the access table", () => {
  after(() => fixture.server.close());

  test("has a row for every route", () => {
    const rowNames = table.map(({ method, pattern }) => `${method} ${pattern}`);
    const missingRoutes = AREAS.flatMap((area) => area.routes)
      .map(({ method, path }) => `${method.toUpperCase()} ${path}`)
      .filter((name) => !rowNames.includes(name));
    assert.deepEqual(missingRoutes, []);
  });

  for (const row of table) {
    test(row.name, async () => {
      for (const callerName of ALL_CALLERS) {
        assert.deepEqual(
          { [callerName]: await getOutcome(row, callerName) },
          { [callerName]: getExpectedOutcome(row, callerName) },
        );
      }
    });
  }
});
