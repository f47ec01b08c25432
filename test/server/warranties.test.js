import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { buildCaseInput, startScenario } from "../support/scenario.js";
import { openSocketProbe } from "../support/socketProbe.js";

const PAINT = { component: "Paint", months: 6, startDate: "2026-08-31" };
const LAST_COVERED_MINUTE = "2027-02-27T23:59:00-05:00";
const END_OF_COVER = "2027-02-28T00:00:00-05:00";

const startWithItem = async (t) => {
  const scenario = await startScenario(t);
  const item = await scenario.manager.postBody("/warranties", {
    ...PAINT,
    unitId: scenario.unit.id,
  });
  const caseInput = buildCaseInput(scenario.unit, { warrantyItemId: item.id });
  return { ...scenario, item, itemPath: `/warranties/${item.id}`, caseInput };
};

describe("dates", () => {
  test("a read adds the clamped end date and the remaining days", async (t) => {
    const { client, unit } = await startWithItem(t);
    const [item] = await client.getItems(`/warranties?unitId=${unit.id}`);
    assert.equal(item.endDate, "2027-02-28");
    assert.equal(item.remainingDays, 48);
  });

  test("cover ends at midnight in the project's time zone", async (t) => {
    const { server, client, itemPath } = await startWithItem(t);
    server.clock.setInstant(LAST_COVERED_MINUTE);
    const owner = await server.signIn(client.id);
    assert.equal((await owner.getBody(itemPath)).remainingDays, 1);
    server.clock.setInstant(END_OF_COVER);
    assert.equal((await owner.getBody(itemPath)).remainingDays, 0);
  });

  test("an edit recalculates the end date", async (t) => {
    const { representative, itemPath } = await startWithItem(t);
    assert.equal((await representative.patchBody(itemPath, { months: 8 })).endDate, "2027-04-30");
  });

  test("invalid months and dates are refused by field", async (t) => {
    const { manager, itemPath } = await startWithItem(t);
    const { status, body } = await manager.patch(itemPath, { months: 0, startDate: "2027-02-30" });
    assert.equal(status, 422);
    assert.deepEqual(Object.keys(body.fields).sort(), ["months", "startDate"]);
  });
});

describe("access", () => {
  test("a neighbor can neither list nor read the item", async (t) => {
    const { neighbor, unit, itemPath } = await startWithItem(t);
    assert.deepEqual(await neighbor.getItems(`/warranties?unitId=${unit.id}`), []);
    assert.equal((await neighbor.get(itemPath)).status, 404);
  });

  test("an owner cannot extend their own cover", async (t) => {
    const { client, itemPath } = await startWithItem(t);
    assert.equal((await client.patch(itemPath, { months: 600 })).status, 403);
  });

  test("a representative cannot add an item to a unit out of reach", async (t) => {
    const { representative, neighborUnit } = await startScenario(t);
    const response = await representative.post("/warranties", {
      ...PAINT,
      unitId: neighborUnit.id,
    });
    assert.equal(response.status, 404);
  });

  test("a resale moves the item from the seller to the buyer", async (t) => {
    const { admin, client, neighbor, unit, itemPath } = await startWithItem(t);
    await admin.patchBody(`/units/${unit.id}`, { ownerIds: [neighbor.id] });
    assert.equal((await client.get(itemPath)).status, 404);
    assert.equal((await neighbor.get(itemPath)).status, 200);
  });

  test("an edit reaches the owner's socket and not the neighbor's", async (t) => {
    const { server, manager, client, neighbor, itemPath } = await startWithItem(t);
    const ownerProbe = await openSocketProbe(server, client);
    const neighborProbe = await openSocketProbe(server, neighbor);
    await manager.patchBody(itemPath, { months: 8 });
    assert.equal((await ownerProbe.listEvents("warranty.updated")).length, 1);
    assert.deepEqual(await neighborProbe.listEvents("warranty.updated"), []);
  });
});

describe("a technical issue tied to an item", () => {
  const submitCaseAt = async (t, instant) => {
    const { server, client, caseInput } = await startWithItem(t);
    server.clock.setInstant(instant);
    return (await server.signIn(client.id)).postBody("/cases", caseInput);
  };

  test("it stays technical until the last minute of cover", async (t) => {
    const { type, warrantyStanding } = await submitCaseAt(t, LAST_COVERED_MINUTE);
    assert.deepEqual([type, warrantyStanding], ["technical", "covered"]);
  });

  test("on the end date it becomes a request, with a PQR number and 15 days", async (t) => {
    const caseRecord = await submitCaseAt(t, END_OF_COVER);
    assert.equal(caseRecord.type, "request");
    assert.equal(caseRecord.warrantyStanding, "outside");
    assert.equal(caseRecord.number, "PQR-2027-0001");
    assert.equal(caseRecord.dueAt, "2027-03-15T05:00:00.000Z");
  });

  test("as a request it keeps its component, location and category", async (t) => {
    const { warrantyComponent, location, category } = await submitCaseAt(t, END_OF_COVER);
    assert.deepEqual([warrantyComponent, location, category], ["Paint", "kitchen", "plumbing"]);
  });

  test("an item out of reach is not found", async (t) => {
    const { neighbor, neighborUnit, caseInput } = await startWithItem(t);
    const response = await neighbor.post("/cases", { ...caseInput, unitId: neighborUnit.id });
    assert.equal(response.status, 404);
  });

  test("an item of another unit in reach is refused", async (t) => {
    const { manager, neighbor, neighborUnit, caseInput } = await startWithItem(t);
    const { body } = await manager.post("/cases", {
      ...caseInput,
      unitId: neighborUnit.id,
      clientId: neighbor.id,
    });
    assert.deepEqual(body.fields, { warrantyItemId: "Choose a warranty of this unit." });
  });

  test("it keeps its component and standing after the item is deleted", async (t) => {
    const { manager, client, caseInput, itemPath } = await startWithItem(t);
    const { id } = await client.postBody("/cases", caseInput);
    await manager.delete(itemPath);
    const { warrantyItemId, warrantyComponent, warrantyStanding } = await client.getBody(
      `/cases/${id}`,
    );
    assert.deepEqual(
      [warrantyItemId, warrantyComponent, warrantyStanding],
      [null, "Paint", "covered"],
    );
  });
});
