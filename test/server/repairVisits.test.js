import assert from "node:assert/strict";
import { test } from "node:test";
import { buildCaseInput, resolveCase, startScenario } from "../support/scenario.js";
import { bookSlot, createSlots, reloadSlot } from "../support/slots.js";

const startWithRequest = async (t) => {
  const scenario = await startScenario(t);
  const slots = await createSlots(scenario, { type: "inspection" });
  const { id: caseId } = await scenario.client.postBody("/cases", buildCaseInput(scenario.unit));
  const casePath = `/cases/${caseId}`;
  await scenario.manager.postBody(`${casePath}/visit-request`);
  return { ...scenario, slots, caseId, casePath };
};

const startWithVisit = async (t) => {
  const scenario = await startWithRequest(t);
  const visit = await bookSlot(scenario.client, scenario.slots[0], { caseIds: [scenario.caseId] });
  return { ...scenario, visitPath: `/appointments/${visit.id}` };
};

test("a repeated request notifies the owner once", async (t) => {
  const { client, manager, casePath } = await startWithRequest(t);
  await manager.postBody(`${casePath}/visit-request`);
  const notifications = await client.getItems("/notifications");
  assert.deepEqual(
    notifications.map(({ event }) => event),
    ["case.visit_requested"],
  );
});

test("a client cannot request a visit", async (t) => {
  const { client, casePath } = await startWithRequest(t);
  assert.equal((await client.post(`${casePath}/visit-request`)).status, 403);
});

test("staff can withdraw a request", async (t) => {
  const { client, manager, casePath } = await startWithRequest(t);
  await manager.delete(`${casePath}/visit-request`);
  assert.equal((await client.getBody(`${casePath}/visits`)).isRequested, false);
});

test("a booking answers the request", async (t) => {
  const { client, casePath } = await startWithVisit(t);
  const { items, isRequested } = await client.getBody(`${casePath}/visits`);
  assert.equal(isRequested, false);
  assert.equal(items[0].startTime, "09:00");
});

test("one visit covers several cases, and the agenda lists them", async (t) => {
  const { client, manager, unit, slots, caseId } = await startWithRequest(t);
  const secondCase = await client.postBody("/cases", buildCaseInput(unit));
  await bookSlot(client, slots[0], { caseIds: [caseId, secondCase.id] });
  const [visit] = await manager.getItems("/appointments");
  assert.deepEqual(
    visit.cases.map(({ id }) => id),
    [caseId, secondCase.id],
  );
});

test("the timeline keeps each time that the visit had", async (t) => {
  const { client, slots, casePath, visitPath } = await startWithVisit(t);
  await client.postBody(`${visitPath}/reschedule`, { slotId: slots[1].id });
  const { events } = await client.getBody(casePath);
  assert.deepEqual(
    events.slice(1).map(({ kind, visitStart }) => [kind, visitStart]),
    [
      ["visit_requested", null],
      ["visit_booked", "2027-01-13T09:00"],
      ["visit_moved", "2027-01-13T10:00"],
    ],
  );
});

test("a cancelled visit is requested again", async (t) => {
  const { client, casePath, visitPath } = await startWithVisit(t);
  await client.postBody(`${visitPath}/cancel`);
  assert.equal((await client.getBody(`${casePath}/visits`)).isRequested, true);
});

test("at the booking limit a case can join a visit already booked", async (t) => {
  const { client, slots, caseId, casePath } = await startWithRequest(t);
  const { id: appointmentId } = await bookSlot(client, slots[0]);
  await bookSlot(client, slots[1]);
  const refusal = await client.post("/appointments", { slotId: slots[2].id, caseIds: [caseId] });
  const visit = await client.postBody(`${casePath}/visits`, { appointmentId });
  assert.equal(refusal.body.error, "booking_limit");
  assert.equal(visit.cases[0].id, caseId);
});

test("a case out of reach fails the whole booking", async (t) => {
  const { neighbor, slots, caseId } = await startWithRequest(t);
  const response = await neighbor.post("/appointments", { slotId: slots[0].id, caseIds: [caseId] });
  assert.equal(response.status, 404);
  assert.equal((await reloadSlot(neighbor, slots[0])).booked, 0);
});

test("a case cannot join another unit's visit", async (t) => {
  const { manager, neighbor, slots, casePath } = await startWithRequest(t);
  const { id: appointmentId } = await bookSlot(neighbor, slots[0]);
  assert.equal(
    (await manager.post(`${casePath}/visits`, { appointmentId })).body.error,
    "visit_other_unit",
  );
});

test("a resolved case takes no visit", async (t) => {
  const { client, manager, slots, caseId } = await startWithRequest(t);
  await resolveCase(manager, caseId);
  const { body } = await client.post("/appointments", { slotId: slots[0].id, caseIds: [caseId] });
  assert.equal(body.error, "visit_case_inactive");
});

test("a visit hides the cases that its reader cannot open", async (t) => {
  const { server, client, representative, unit, slots } = await startWithRequest(t);
  const coOwner = await server.createUser("client", { unitIds: [unit.id] });
  const coOwnerCase = await coOwner.postBody("/cases", buildCaseInput(unit));
  const { id } = await bookSlot(client, slots[0], { caseIds: [coOwnerCase.id] });
  assert.deepEqual((await representative.getBody(`/appointments/${id}`)).cases, []);
});

const listCaseIds = async (user, awaitsOwner) =>
  (await user.getItems(`/cases?awaitsOwner=${awaitsOwner}`)).map(({ id }) => id);

test("a case with an unanswered request awaits its owner", async (t) => {
  const { client, caseId } = await startWithRequest(t);
  assert.deepEqual(await listCaseIds(client, true), [caseId]);
  assert.deepEqual(await listCaseIds(client, false), []);
});

test("a case with a booked visit does not await its owner", async (t) => {
  const { client, caseId } = await startWithVisit(t);
  assert.deepEqual(await listCaseIds(client, true), []);
  assert.deepEqual(await listCaseIds(client, false), [caseId]);
});

test("a resolved case awaits its owner until it is closed", async (t) => {
  const { client, manager, caseId, casePath } = await startWithRequest(t);
  await resolveCase(manager, caseId);
  assert.deepEqual(await listCaseIds(client, true), [caseId]);
  await client.postBody(`${casePath}/status`, { status: "closed" });
  assert.deepEqual(await listCaseIds(client, true), []);
});
