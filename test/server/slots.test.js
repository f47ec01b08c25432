import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { startScenario } from "../support/scenario.js";
import { bookSlot, buildRangeInput, createSlots, reloadSlot } from "../support/slots.js";

const createNewYorkProject = (admin) =>
  admin.postBody("/projects", { name: "Hudson", city: "New York", timeZone: "America/New_York" });

describe("creating a range", () => {
  for (const serverZone of ["Pacific/Auckland", "America/Los_Angeles", "UTC"]) {
    test(`New York's 13:00 follows its clock change on a server in ${serverZone}`, async (t) => {
      process.env.TZ = serverZone;
      const { admin } = await startScenario(t);
      const slots = await createSlots(
        { admin, project: await createNewYorkProject(admin) },
        { date: "2027-03-13", repeatUntil: "2027-03-14", startTime: "13:00", endTime: "14:00" },
      );
      assert.deepEqual(
        slots.map(({ startsAt, startTime }) => [startsAt, startTime]),
        [
          ["2027-03-13T18:00:00.000Z", "13:00"],
          ["2027-03-14T17:00:00.000Z", "13:00"],
        ],
      );
    });
  }

  test("an hour that a clock change skips gets no slot", async (t) => {
    const { admin } = await startScenario(t);
    const slots = await createSlots(
      { admin, project: await createNewYorkProject(admin) },
      { date: "2027-03-14", startTime: "01:00", endTime: "04:00" },
    );
    assert.deepEqual(
      slots.map(({ startTime }) => startTime),
      ["01:00", "03:00"],
    );
  });

  test("saving a range twice makes no duplicates", async (t) => {
    const scenario = await startScenario(t);
    await Promise.all([createSlots(scenario), createSlots(scenario)]);
    assert.equal(
      (await scenario.client.getItems(`/slots?projectId=${scenario.project.id}`)).length,
      4,
    );
  });

  test("slots that would overlap existing ones are skipped", async (t) => {
    const scenario = await startScenario(t);
    await createSlots(scenario);
    const slots = await createSlots(scenario, { startTime: "07:30", endTime: "14:30" });
    assert.deepEqual(
      slots.map(({ startTime }) => startTime),
      ["07:30", "13:30"],
    );
  });

  const INVALID_RANGES = [
    ["an end before the start", { endTime: "08:00" }, "endTime"],
    ["length 0", { minutes: 0 }, "minutes"],
    ["a length that does not fit", { minutes: 300 }, "minutes"],
    ["capacity 0", { capacity: 0 }, "capacity"],
    ["over 2,000 slots", { minutes: 5, repeatUntil: "2027-03-31" }, "repeatUntil"],
    ["a repeat that ends before its date", { repeatUntil: "2027-01-12" }, "repeatUntil"],
    ["weekdays without an end date", { weekdays: [1] }, "repeatUntil"],
    ["a repeat on no weekday", { weekdays: [], repeatUntil: "2027-01-31" }, "weekdays"],
    ["a past date", { date: "2027-01-10" }, "date"],
    ["a time that is not text", { startTime: { hour: 9 } }, "startTime"],
  ];
  for (const [description, fields, expectedField] of INVALID_RANGES) {
    test(`${description} gets a message at ${expectedField}`, async (t) => {
      const { manager, project } = await startScenario(t);
      const { status, body } = await manager.post("/slots", buildRangeInput(project, fields));
      assert.equal(status, 422);
      assert.deepEqual(Object.keys(body.fields), [expectedField]);
    });
  }

  test("a client cannot create slots", async (t) => {
    const { client, project } = await startScenario(t);
    assert.equal((await client.post("/slots", buildRangeInput(project))).status, 403);
  });

  test("a manager cannot create slots in another project", async (t) => {
    const { admin, manager } = await startScenario(t);
    const input = buildRangeInput(await createNewYorkProject(admin));
    assert.equal((await manager.post("/slots", input)).status, 404);
  });
});

describe("listing", () => {
  test("a month with over 1,000 slots comes in one response, last day included", async (t) => {
    const scenario = await startScenario(t);
    await createSlots(scenario, {
      date: "2027-01-31",
      repeatUntil: "2027-03-01",
      startTime: "13:00",
      endTime: "22:00",
      minutes: 15,
    });
    const path = `/slots?projectId=${scenario.project.id}&type=visit&from=2027-02-01&to=2027-02-28`;
    assert.equal((await scenario.client.getItems(path)).length, 28 * 36);
  });

  test("firstOpenDate skips full slots and looks past the requested dates", async (t) => {
    const scenario = await startScenario(t);
    const [slot] = await createSlots(scenario, { endTime: "10:00" });
    await bookSlot(scenario.neighbor, slot);
    await createSlots(scenario, { date: "2027-04-06" });
    const { firstOpenDate } = await scenario.client.getBody(`/slots?projectId=${slot.projectId}`);
    assert.equal(firstOpenDate, "2027-04-06");
  });

  test("another project's slots are out of reach", async (t) => {
    const { admin, client } = await startScenario(t);
    const project = await createNewYorkProject(admin);
    assert.equal((await client.get(`/slots?projectId=${project.id}`)).status, 404);
  });
});

describe("changing slots", () => {
  const startWithBookedSlot = async (t) => {
    const scenario = await startScenario(t);
    const [bookedSlot, freeSlot] = await createSlots(scenario, { capacity: 3 });
    await bookSlot(scenario.client, bookedSlot);
    await bookSlot(scenario.neighbor, bookedSlot);
    return {
      ...scenario,
      bookedSlot,
      freeSlot,
      day: { projectId: scenario.project.id, date: bookedSlot.date },
    };
  };

  test("an unbooked slot can be moved", async (t) => {
    const { manager, freeSlot } = await startWithBookedSlot(t);
    const slot = await manager.patchBody(`/slots/${freeSlot.id}`, {
      startTime: "15:00",
      endTime: "15:30",
    });
    assert.deepEqual(
      [slot.startsAt, slot.endsAt],
      ["2027-01-13T20:00:00.000Z", "2027-01-13T20:30:00.000Z"],
    );
  });

  test("a slot cannot be moved onto another", async (t) => {
    const { manager, freeSlot } = await startWithBookedSlot(t);
    const { body } = await manager.patch(`/slots/${freeSlot.id}`, { endTime: "11:30" });
    assert.equal(body.error, "slot_overlap");
  });

  test("a booked slot can be neither moved nor deleted", async (t) => {
    const { manager, bookedSlot } = await startWithBookedSlot(t);
    const path = `/slots/${bookedSlot.id}`;
    assert.equal(
      (await manager.patch(path, { startTime: "08:00" })).body.error,
      "slot_has_bookings",
    );
    assert.equal((await manager.delete(path)).body.error, "slot_has_bookings");
  });

  test("capacity cannot go below the places booked", async (t) => {
    const { manager, bookedSlot } = await startWithBookedSlot(t);
    const { body } = await manager.patch(`/slots/${bookedSlot.id}`, { capacity: 1 });
    assert.equal(body.fields.capacity, "Capacity cannot go below the 2 already booked.");
  });

  test("blocking a day keeps its bookings and flags them for staff", async (t) => {
    const { manager, day } = await startWithBookedSlot(t);
    await manager.postBody("/slots/block-day", { ...day, blocked: true });
    const bookings = await manager.getItems("/appointments?status=booked");
    assert.deepEqual(
      bookings.map(({ isSlotBlocked }) => isSlotBlocked),
      [true, true],
    );
  });

  test("unblocking a day opens its slots again", async (t) => {
    const { manager, day, freeSlot } = await startWithBookedSlot(t);
    await manager.postBody("/slots/block-day", { ...day, blocked: true });
    await manager.postBody("/slots/block-day", { ...day, blocked: false });
    assert.equal((await reloadSlot(manager, freeSlot)).blocked, false);
  });

  test("clearing a day deletes only its unbooked slots", async (t) => {
    const { manager, day, bookedSlot } = await startWithBookedSlot(t);
    await manager.postBody("/slots/clear-day", day);
    const slots = await manager.getItems(`/slots?projectId=${day.projectId}`);
    assert.deepEqual(
      slots.map(({ id }) => id),
      [bookedSlot.id],
    );
  });

  test("a cancelled appointment outlives its deleted slot", async (t) => {
    const { client, manager, freeSlot } = await startWithBookedSlot(t);
    const { id } = await bookSlot(client, freeSlot);
    await client.postBody(`/appointments/${id}/cancel`);
    await manager.delete(`/slots/${freeSlot.id}`);
    const { slotId, startTime } = await client.getBody(`/appointments/${id}`);
    assert.deepEqual({ slotId, startTime }, { slotId: null, startTime: "10:00" });
  });
});
