import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { startScenario } from "../support/scenario.js";
import { bookSlot, createSlots } from "../support/slots.js";

/** `early` is the client's, at 09:00 on 13 January. `late` is the neighbor's, at 21:00 that day. */
const startWithBookings = async (t) => {
  const scenario = await startScenario(t);
  const slots = await createSlots(scenario, { endTime: "22:00" });
  const early = await bookSlot(scenario.client, slots[0], { note: "Gate 2; bring boots" });
  const late = await bookSlot(scenario.neighbor, slots.at(-1));
  return { ...scenario, early, late };
};

const listIds = async (user, query = "") =>
  (await user.getItems(`/appointments?${query}`)).map(({ id }) => id);

describe("listing", () => {
  test("a date filter uses the project's day, not the UTC day", async (t) => {
    const { manager, early, late } = await startWithBookings(t);
    assert.deepEqual(await listIds(manager, "from=2027-01-13&to=2027-01-13"), [early.id, late.id]);
    assert.deepEqual(await listIds(manager, "from=2027-01-14"), []);
  });

  test("today lasts until midnight in the project's time zone", async (t) => {
    const { server, manager, early, late } = await startWithBookings(t);
    server.clock.setInstant("2027-01-14T04:59:00Z");
    assert.deepEqual(await listIds(manager, "view=today"), [early.id, late.id]);
    server.clock.setInstant("2027-01-14T05:00:00Z");
    assert.deepEqual(await listIds(manager, "view=today"), []);
  });

  test("a booking that has ended is past and unrecorded, not upcoming", async (t) => {
    const { server, manager, early, late } = await startWithBookings(t);
    server.clock.setInstant(early.endsAt);
    assert.deepEqual(await listIds(manager, "view=upcoming"), [late.id]);
    assert.deepEqual(await listIds(manager, "view=past"), [early.id]);
    assert.deepEqual(await listIds(manager, "view=unrecorded"), [early.id]);
  });

  test("a representative sees only their own clients' bookings", async (t) => {
    const { representative, early } = await startWithBookings(t);
    assert.deepEqual(await listIds(representative), [early.id]);
  });

  test("a co-owner sees the household's bookings", async (t) => {
    const { server, unit, early } = await startWithBookings(t);
    const coOwner = await server.createUser("client", { unitIds: [unit.id] });
    assert.deepEqual(await listIds(coOwner), [early.id]);
  });
});

describe("outcomes", () => {
  test("staff can correct a no-show to done", async (t) => {
    const { server, manager, early } = await startWithBookings(t);
    server.clock.setInstant(early.startsAt);
    const path = `/appointments/${early.id}/status`;
    await manager.postBody(path, { status: "no_show" });
    assert.equal((await manager.postBody(path, { status: "done" })).status, "done");
  });

  test("an outcome is refused before the start", async (t) => {
    const { manager, early } = await startWithBookings(t);
    const { body } = await manager.post(`/appointments/${early.id}/status`, { status: "no_show" });
    assert.equal(body.error, "appointment_not_started");
  });

  test("a client cannot record an outcome", async (t) => {
    const { client, early } = await startWithBookings(t);
    assert.equal(
      (await client.post(`/appointments/${early.id}/status`, { status: "done" })).status,
      403,
    );
  });
});

describe("the iCalendar file", () => {
  test("it holds the UTC times, a stable UID and the escaped note", async (t) => {
    const { client, early } = await startWithBookings(t);
    const { headers, body } = await client.get(`/appointments/${early.id}/calendar.ics`);
    const lines = body.toString().split("\r\n");
    assert.match(headers.get("content-type"), /^text\/calendar/);
    for (const expected of [
      `UID:${early.id}@lintel`,
      "DTSTART:20270113T140000Z",
      "DTEND:20270113T150000Z",
      "DESCRIPTION:Gate 2\\; bring boots",
    ]) {
      assert.ok(lines.includes(expected), `${expected} is missing from ${body}`);
    }
  });

  test("a neighbor cannot download it", async (t) => {
    const { neighbor, early } = await startWithBookings(t);
    assert.equal((await neighbor.get(`/appointments/${early.id}/calendar.ics`)).status, 404);
  });
});
