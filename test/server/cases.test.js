import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { DAY_MS } from "../../rules/time.js";
import { createJpeg } from "../support/sampleFiles.js";
import { buildCaseInput, resolveCase, startScenario } from "../support/scenario.js";
import { openSocketProbe } from "../support/socketProbe.js";

const startWithCase = async (t) => {
  const scenario = await startScenario(t);
  const caseRecord = await scenario.client.postBody("/cases", buildCaseInput(scenario.unit));
  return { ...scenario, caseRecord, casePath: `/cases/${caseRecord.id}` };
};

describe("creating a case", () => {
  test("a technical issue gets a CTG number, status open and a due date in 5 days", async (t) => {
    const { caseRecord } = await startWithCase(t);
    assert.equal(caseRecord.number, "CTG-2027-0001");
    assert.equal(caseRecord.status, "open");
    assert.equal(caseRecord.dueAt, "2027-01-16T15:00:00.000Z");
  });

  test("the number's year is the year in the project's time zone", async (t) => {
    const { server, client, unit } = await startScenario(t);
    server.clock.setInstant("2027-01-01T03:00:00Z");
    const { number } = await client.postBody("/cases", buildCaseInput(unit, { type: "request" }));
    assert.equal(number, "PQR-2026-0001");
  });

  test("it is assigned to the client's representative", async (t) => {
    const { caseRecord, representative } = await startWithCase(t);
    assert.equal(caseRecord.assigneeId, representative.id);
  });

  test("a repeated id creates one case and one notification", async (t) => {
    const { client, manager, unit } = await startScenario(t);
    const input = buildCaseInput(unit, { id: randomUUID() });
    await Promise.all([client.postBody("/cases", input), client.postBody("/cases", input)]);
    assert.equal((await client.getItems("/cases")).length, 1);
    assert.equal((await manager.getItems("/notifications")).length, 1);
  });

  test("a unit that belongs to someone else is not found", async (t) => {
    const { client, neighborUnit } = await startScenario(t);
    assert.equal((await client.post("/cases", buildCaseInput(neighborUnit))).status, 404);
  });

  test("a sixth attachment is refused at the field", async (t) => {
    const { client, unit } = await startScenario(t);
    const fileKeys = Array.from({ length: 6 }, () => randomUUID());
    const { body } = await client.post("/cases", buildCaseInput(unit, { fileKeys }));
    assert.deepEqual(body.fields, { fileKeys: "You can attach up to 5 files." });
  });

  test("a refused case consumes no number", async (t) => {
    const { client, neighbor, unit } = await startScenario(t);
    const fileKeys = [await neighbor.uploadFile(await createJpeg(), "other.jpg")];
    assert.equal((await client.post("/cases", buildCaseInput(unit, { fileKeys }))).status, 404);
    assert.equal((await client.postBody("/cases", buildCaseInput(unit))).number, "CTG-2027-0001");
  });
});

describe("status changes", () => {
  test("acceptance check 6: staff cannot move an open case to closed", async (t) => {
    const { manager, casePath } = await startWithCase(t);
    const { status, body } = await manager.post(`${casePath}/status`, { status: "closed" });
    assert.deepEqual([status, body.error], [422, "invalid_transition"]);
  });

  test("rejecting requires a comment", async (t) => {
    const { manager, casePath } = await startWithCase(t);
    const { body } = await manager.post(`${casePath}/status`, { status: "rejected", text: " " });
    assert.deepEqual(Object.keys(body.fields), ["text"]);
  });

  test("reopening on the tenth day clears resolvedAt and keeps dueAt", async (t) => {
    const { server, client, manager, caseRecord, casePath } = await startWithCase(t);
    await resolveCase(manager, caseRecord.id);
    server.clock.advanceBy(10 * DAY_MS);
    const reopened = await client.postBody(`${casePath}/status`, { status: "in_progress" });
    assert.deepEqual([reopened.resolvedAt, reopened.dueAt], [null, caseRecord.dueAt]);
  });

  test("reopening after 10 days is refused", async (t) => {
    const { server, client, manager, caseRecord, casePath } = await startWithCase(t);
    await resolveCase(manager, caseRecord.id);
    server.clock.advanceBy(10 * DAY_MS + 1);
    const { body } = await client.post(`${casePath}/status`, { status: "in_progress" });
    assert.equal(body.error, "reopen_expired");
  });
});

describe("reach", () => {
  test("case.updated reaches the manager and not the neighbor", async (t) => {
    const { server, client, manager, neighbor, unit } = await startScenario(t);
    const managerProbe = await openSocketProbe(server, manager);
    const neighborProbe = await openSocketProbe(server, neighbor);
    await client.postBody("/cases", buildCaseInput(unit));
    assert.equal((await managerProbe.listEvents("case.updated")).length, 1);
    assert.deepEqual(await neighborProbe.listEvents("case.updated"), []);
  });

  test("after a resale only staff can read the seller's case", async (t) => {
    const { admin, client, neighbor, manager, unit, casePath } = await startWithCase(t);
    await admin.patchBody(`/units/${unit.id}`, { ownerIds: [neighbor.id] });
    assert.equal((await client.get(casePath)).status, 404);
    assert.equal((await neighbor.get(casePath)).status, 404);
    assert.equal((await manager.get(casePath)).status, 200);
  });

  test("an internal note and its file are hidden from the client", async (t) => {
    const { client, manager, casePath } = await startWithCase(t);
    const fileKey = await manager.uploadFile(await createJpeg(), "quote.jpg");
    await manager.postBody(`${casePath}/comments`, {
      text: "Quote",
      internal: true,
      fileKeys: [fileKey],
    });
    assert.equal((await client.getBody(casePath)).events.length, 1);
    assert.equal((await client.get(`/files/${fileKey}`)).status, 404);
    assert.deepEqual(await client.getItems("/notifications"), []);
  });
});

describe("listing", () => {
  for (const text of ["ctg-2027-0001", "T2-804", "NUNEZ", "kitch sink", '"leak" -']) {
    test(`the search ${text} finds the case`, async (t) => {
      const { manager } = await startWithCase(t);
      assert.equal((await manager.getItems(`/cases?q=${encodeURIComponent(text)}`)).length, 1);
    });
  }

  test("the overdue filter starts matching after dueAt", async (t) => {
    const { server, manager } = await startWithCase(t);
    server.clock.advanceBy(5 * DAY_MS);
    assert.equal((await manager.getItems("/cases?view=overdue")).length, 0);
    server.clock.advanceBy(1);
    assert.equal((await manager.getItems("/cases?view=overdue")).length, 1);
  });

  test("the cursor continues after the last item of the page", async (t) => {
    const { client, representative, unit } = await startWithCase(t);
    await client.postBody("/cases", buildCaseInput(unit));
    const firstPage = await representative.getBody("/cases?limit=1");
    const lastPage = await representative.getBody(`/cases?limit=1&cursor=${firstPage.next}`);
    const numbers = [...firstPage.items, ...lastPage.items].map((item) => item.number);
    assert.deepEqual(numbers, ["CTG-2027-0002", "CTG-2027-0001"]);
    assert.equal(lastPage.next, null);
  });
});
