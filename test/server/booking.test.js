import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { addDuration, HOUR_MS } from "../../rules/time.js";
import { startScenario } from "../support/scenario.js";
import { bookSlot, createSlots, reloadSlot } from "../support/slots.js";
import { openSocketProbe } from "../support/socketProbe.js";

const startWithSlots = async (t, fields) => {
  const scenario = await startScenario(t);
  return { ...scenario, slots: await createSlots(scenario, fields) };
};

const startWithBooking = async (t, fields) => {
  const scenario = await startWithSlots(t, fields);
  const appointment = await bookSlot(scenario.client, scenario.slots[0]);
  return { ...scenario, appointment, path: `/appointments/${appointment.id}` };
};

const assertRefusal = (response, status, code) =>
  assert.deepEqual([response.status, response.body.error], [status, code]);

describe("booking", () => {
  test("200 clients confirm the last place at once, and one gets it", async (t) => {
    const { server, manager, unit, slots } = await startWithSlots(t);
    const clients = await Promise.all(
      Array.from({ length: 200 }, () => server.createUser("client", { unitIds: [unit.id] })),
    );
    const responses = await Promise.all(
      clients.map((client) => client.post("/appointments", { slotId: slots[0].id })),
    );
    const refusals = responses.filter(
      ({ status, body }) => status === 409 && body.error === "slot_taken",
    );
    assert.equal(refusals.length, 199);
    assert.equal((await manager.getItems("/appointments")).length, 1);
    assert.equal((await reloadSlot(manager, slots[0])).booked, 1);
  });

  test("confirming twice on a slot for three takes one place", async (t) => {
    const { client, slots } = await startWithSlots(t, { capacity: 3 });
    const [first, second] = await Promise.all([
      bookSlot(client, slots[0]),
      bookSlot(client, slots[0]),
    ]);
    assert.equal(first.id, second.id);
    assert.equal((await reloadSlot(client, slots[0])).booked, 1);
  });

  test("a blocked slot is refused with the quoted message", async (t) => {
    const { client, manager, slots } = await startWithSlots(t);
    await manager.patchBody(`/slots/${slots[0].id}`, { blocked: true });
    const response = await client.post("/appointments", { slotId: slots[0].id });
    assertRefusal(response, 409, "slot_taken");
    assert.equal(response.body.message, "Slot just taken; choose another.");
  });

  test("it is refused exactly two hours before the start", async (t) => {
    const { server, client, slots } = await startWithSlots(t);
    server.clock.setInstant(addDuration(slots[0].startsAt, -2 * HOUR_MS));
    assertRefusal(await client.post("/appointments", { slotId: slots[0].id }), 409, "slot_taken");
  });

  test("a third future booking in a project is refused", async (t) => {
    const { client, slots } = await startWithBooking(t);
    await bookSlot(client, slots[1]);
    assertRefusal(
      await client.post("/appointments", { slotId: slots[2].id }),
      409,
      "booking_limit",
    );
  });

  test("a booking that has started does not count toward the limit", async (t) => {
    const { server, client, slots } = await startWithBooking(t);
    await bookSlot(client, slots[1]);
    server.clock.setInstant(slots[0].startsAt);
    assert.equal((await bookSlot(client, slots[3])).status, "booked");
  });

  test("staff book for a client, who is notified in the project's time", async (t) => {
    const { client, representative, slots } = await startWithSlots(t);
    await bookSlot(representative, slots[0], { clientId: client.id });
    const [notification] = await client.getItems("/notifications");
    assert.equal(notification.title, "Site visit booked for Wed 13 Jan, 09:00");
  });

  test("a client cannot book for someone else", async (t) => {
    const { client, neighbor, slots } = await startWithSlots(t);
    const response = await client.post("/appointments", {
      slotId: slots[0].id,
      clientId: neighbor.id,
    });
    assertRefusal(response, 403, "not_permitted");
  });

  test("a client cannot book for a unit out of reach", async (t) => {
    const { client, neighborUnit, slots } = await startWithSlots(t);
    const response = await client.post("/appointments", {
      slotId: slots[0].id,
      unitId: neighborUnit.id,
    });
    assertRefusal(response, 404, "not_found");
  });

  test("a neighbor's socket receives the slot but not the appointment", async (t) => {
    const { server, client, neighbor, slots } = await startWithSlots(t);
    const probe = await openSocketProbe(server, neighbor);
    await bookSlot(client, slots[0]);
    assert.deepEqual(await probe.listEvents("slot.updated"), [{ ...slots[0], booked: 1 }]);
    assert.deepEqual(await probe.listEvents("appointment.updated"), []);
  });
});

describe("rescheduling", () => {
  test("it works at the two-booking limit and frees the old place", async (t) => {
    const { client, slots, path } = await startWithBooking(t);
    await bookSlot(client, slots[1]);
    const moved = await client.postBody(`${path}/reschedule`, { slotId: slots[2].id });
    assert.equal(moved.startTime, "11:00");
    assert.equal((await reloadSlot(client, slots[0])).booked, 0);
    assert.equal((await reloadSlot(client, slots[2])).booked, 1);
  });

  test("a blocked target is refused, and the old booking stands", async (t) => {
    const { client, manager, slots, path, appointment } = await startWithBooking(t);
    await manager.patchBody(`/slots/${slots[1].id}`, { blocked: true });
    assertRefusal(
      await client.post(`${path}/reschedule`, { slotId: slots[1].id }),
      409,
      "slot_taken",
    );
    assert.deepEqual(await client.getBody(path), appointment);
  });

  test("a slot that the client already holds is refused", async (t) => {
    const { client, slots, path } = await startWithBooking(t, { capacity: 3 });
    await bookSlot(client, slots[1]);
    assertRefusal(
      await client.post(`${path}/reschedule`, { slotId: slots[1].id }),
      409,
      "slot_already_held",
    );
  });

  test("a slot of another type is refused", async (t) => {
    const scenario = await startWithBooking(t);
    const [slot] = await createSlots(scenario, { type: "delivery" });
    assertRefusal(
      await scenario.client.post(`${scenario.path}/reschedule`, { slotId: slot.id }),
      422,
      "invalid",
    );
  });

  test("a client is refused after the cut-off", async (t) => {
    const { server, client, slots, path } = await startWithBooking(t);
    server.clock.setInstant(addDuration(slots[0].startsAt, -HOUR_MS));
    assertRefusal(
      await client.post(`${path}/reschedule`, { slotId: slots[3].id }),
      422,
      "change_too_late",
    );
  });
});

describe("cancelling", () => {
  test("it works exactly two hours before the start", async (t) => {
    const { server, client, slots, path } = await startWithBooking(t);
    server.clock.setInstant(addDuration(slots[0].startsAt, -2 * HOUR_MS));
    assert.equal((await client.postBody(`${path}/cancel`)).status, "cancelled");
  });

  test("after the cut-off only staff can cancel", async (t) => {
    const { server, client, manager, slots, path } = await startWithBooking(t);
    server.clock.setInstant(addDuration(slots[0].startsAt, -2 * HOUR_MS + 1));
    assertRefusal(await client.post(`${path}/cancel`), 422, "change_too_late");
    assert.equal((await manager.postBody(`${path}/cancel`)).status, "cancelled");
  });

  test("cancelling twice frees one place", async (t) => {
    const { client, neighbor, slots, path } = await startWithBooking(t, { capacity: 3 });
    await bookSlot(neighbor, slots[0]);
    await Promise.all([client.postBody(`${path}/cancel`), client.postBody(`${path}/cancel`)]);
    assert.equal((await reloadSlot(client, slots[0])).booked, 1);
  });

  test("the client is told the reason that staff gave", async (t) => {
    const { client, manager, path } = await startWithBooking(t);
    await manager.postBody(`${path}/cancel`, { reason: "Concrete pour" });
    const [notification] = await client.getItems("/notifications");
    assert.equal(notification.event, "appointment.cancelled");
    assert.match(notification.body, /^Concrete pour\n/);
  });

  test("a neighbor cannot cancel", async (t) => {
    const { neighbor, path } = await startWithBooking(t);
    assertRefusal(await neighbor.post(`${path}/cancel`), 404, "not_found");
  });

  test("a resale cancels the seller's future bookings and keeps the past ones", async (t) => {
    const { server, admin, client, neighbor, unit, slots } = await startWithBooking(t);
    await bookSlot(client, slots[3]);
    server.clock.setInstant(slots[1].startsAt);
    await admin.patchBody(`/units/${unit.id}`, { ownerIds: [neighbor.id] });
    const appointments = await admin.getItems(`/appointments?unitId=${unit.id}`);
    assert.deepEqual(
      appointments.map(({ status }) => status),
      ["booked", "cancelled"],
    );
  });

  test("after a resale neither party reads the seller's bookings", async (t) => {
    const { admin, client, neighbor, unit } = await startWithBooking(t);
    await admin.patchBody(`/units/${unit.id}`, { ownerIds: [neighbor.id] });
    assert.deepEqual(await neighbor.getItems("/appointments"), []);
    assert.deepEqual(await client.getItems("/appointments"), []);
  });
});
