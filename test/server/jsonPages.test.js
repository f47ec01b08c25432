import assert from "node:assert/strict";
import { isUtf8 } from "node:buffer";
import { describe, test } from "node:test";
import { findCase } from "../../server/cases/store.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";

describe("a page that SQLite serializes", () => {
  test("has the same values and types as the single record", async (t) => {
    const { server, client, unit } = await startScenario(t);
    const fields = { urgent: true, title: '{"a": "ñ\\ 🚰"}', description: "[1]\n\t</script>" };
    const { id } = await client.postBody("/cases", buildCaseInput(unit, fields));

    assert.deepEqual(await client.getBody("/cases"), {
      items: [findCase(server.db, id)],
      next: null,
    });
  });

  test("is an empty list when nothing is in reach", async (t) => {
    const { client } = await startScenario(t);

    assert.deepEqual(await client.getBody("/cases"), { items: [], next: null });
  });

  test("is valid UTF-8 when a title holds a lone surrogate", async (t) => {
    const { server, client, unit } = await startScenario(t);
    await client.postBody("/cases", buildCaseInput(unit, { title: "Leak \ud83d" }));

    const headers = { Authorization: `Bearer ${client.token}` };
    const response = await fetch(`${server.url}/cases`, { headers });

    assert.equal(response.status, 200);
    assert.ok(isUtf8(await response.arrayBuffer()));
  });
});
