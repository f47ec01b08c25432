import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { DAY_MS } from "../../rules/time.js";
import {
  buildDefectiveRooms,
  buildHandoverInput,
  completeHandover,
  REFUSAL,
  TWO_DEFECTS,
} from "../support/handover.js";
import { createJpeg } from "../support/sampleFiles.js";
import { resolveCase, startScenario } from "../support/scenario.js";
import { bookSlot, createSlots } from "../support/slots.js";

const postHandover = async (scenario, fields, user = scenario.manager) =>
  user.post("/handovers", await buildHandoverInput(scenario, fields));

const getDeliveryDate = async ({ manager, unit }) =>
  (await manager.getBody(`/units/${unit.id}`)).deliveredAt;

const bookDelivery = async (scenario, client = scenario.client) =>
  bookSlot(client, (await createSlots(scenario, { type: "delivery" }))[0]);

const getAppointmentStatus = async ({ manager }, id) =>
  (await manager.getBody(`/appointments/${id}`)).status;

describe("an accepted handover", () => {
  test("opens one technical issue per defect", async (t) => {
    const { cases } = await completeHandover(await startScenario(t), { defects: TWO_DEFECTS });
    assert.deepEqual(
      cases.map(({ number, title, location, category }) => [number, title, location, category]),
      [
        ["CTG-2027-0001", "Kitchen: Wall tiles", "kitchen", "flooring"],
        ["CTG-2027-0002", "Bathrooms: Basin and tap", "bathroom", "plumbing"],
      ],
    );
  });

  test("is dated on the day of signing in the project's time zone", async (t) => {
    const scenario = await startScenario(t);
    await postHandover(scenario, { signedAt: "2027-01-09T03:00:00.000Z" });
    assert.equal(await getDeliveryDate(scenario), "2027-01-08");
  });

  test("is dated today when the device's clock is ahead", async (t) => {
    const scenario = await startScenario(t);
    await postHandover(scenario, { signedAt: "2027-03-01T12:00:00.000Z" });
    assert.equal(await getDeliveryDate(scenario), "2027-01-11");
  });

  test("starts the warranties", async (t) => {
    const scenario = await startScenario(t);
    const { admin, client, project, unit } = scenario;
    await admin.postBody(`/projects/${project.id}/warranty-template`, {
      component: "Paint",
      months: 6,
    });
    await postHandover(scenario);
    const [warranty] = await client.getItems(`/warranties?unitId=${unit.id}`);
    assert.equal(warranty.startDate, "2027-01-11");
  });

  test("marks its appointment done", async (t) => {
    const scenario = await startScenario(t);
    const { id } = await bookDelivery(scenario);
    await postHandover(scenario, { appointmentId: id });
    assert.equal(await getAppointmentStatus(scenario, id), "done");
  });

  test("without an appointmentId marks that day's delivery appointment done", async (t) => {
    const scenario = await startScenario(t);
    const { id } = await bookDelivery(scenario);
    scenario.server.clock.advanceBy(2 * DAY_MS);
    await postHandover(scenario);
    assert.equal(await getAppointmentStatus(scenario, id), "done");
  });

  test("gives one notification for forty defects", async (t) => {
    const scenario = await startScenario(t);
    await completeHandover(scenario, buildDefectiveRooms(Array(40).fill([])));
    for (const user of [scenario.client, scenario.representative]) {
      const events = (await user.getItems("/notifications")).map(({ event }) => event);
      assert.deepEqual(events, ["handover.completed"]);
    }
  });

  test("has no second effect when its id is repeated", async (t) => {
    const scenario = await startScenario(t);
    const fields = { id: randomUUID(), defects: TWO_DEFECTS };
    await Promise.all([completeHandover(scenario, fields), completeHandover(scenario, fields)]);
    assert.equal((await scenario.client.getItems("/cases")).length, 2);
    assert.equal((await scenario.client.getItems("/notifications")).length, 1);
  });

  test("cannot be replaced by another", async (t) => {
    const scenario = await startScenario(t);
    await postHandover(scenario);
    assert.equal((await postHandover(scenario, REFUSAL)).body.error, "already_handed_over");
  });

  test("counts a resolved defect as fixed", async (t) => {
    const scenario = await startScenario(t);
    const { cases } = await completeHandover(scenario, { defects: TWO_DEFECTS });
    await resolveCase(scenario.manager, cases[0].id);
    const [{ fixedCount, defectCount }] = await scenario.client.getItems("/handovers");
    assert.deepEqual([fixedCount, defectCount], [1, 2]);
  });
});

describe("a refused handover", () => {
  test("opens its defects, and leaves the unit and the appointment unchanged", async (t) => {
    const scenario = await startScenario(t);
    const { id } = await bookDelivery(scenario);
    await postHandover(scenario, { ...REFUSAL, appointmentId: id, defects: TWO_DEFECTS });
    assert.equal((await scenario.client.getItems("/cases")).length, 2);
    assert.equal(await getDeliveryDate(scenario), null);
    assert.equal(await getAppointmentStatus(scenario, id), "booked");
  });

  test("can be followed by an accepted one", async (t) => {
    const scenario = await startScenario(t);
    await postHandover(scenario, REFUSAL);
    assert.equal((await postHandover(scenario)).status, 201);
  });
});

describe("invalid input", () => {
  test("an unsigned walk is refused with the step named", async (t) => {
    const { status, body } = await postHandover(await startScenario(t), { clientSignature: "" });
    assert.equal(status, 422);
    assert.match(body.fields.clientSignature, /^Buyer's signature/);
  });

  test("an unchecked item is refused with its room named", async (t) => {
    const scenario = await startScenario(t);
    const input = await buildHandoverInput(scenario);
    input.rooms[2].items[0].result = null;
    const { body } = await scenario.manager.post("/handovers", input);
    assert.match(body.fields["rooms[2]"], /^Kitchen/);
  });

  test("a malformed field gives 422", async (t) => {
    const scenario = await startScenario(t);
    for (const fields of [
      { rooms: [] },
      { rooms: [null] },
      { rooms: [{ name: "Hall", location: "other", items: "none" }] },
      { meters: null },
      { keys: [{ name: "Door", count: -1 }] },
      { staffSignature: "M0 0C1 1 2 2 3 3" },
      { signedAt: "2027-02-30T10:00:00.000Z" },
      { signedAt: "2000-01-01T00:00:00.000Z" },
      { clientId: scenario.neighbor.id },
    ]) {
      assert.equal((await postHandover(scenario, fields)).status, 422, JSON.stringify(fields));
    }
  });

  test("another user's photo rolls back the whole submission", async (t) => {
    const scenario = await startScenario(t);
    const fileKey = await scenario.neighbor.uploadFile(await createJpeg(), "photo.jpg");
    const defects = [TWO_DEFECTS[0], { ...TWO_DEFECTS[1], fileKeys: [fileKey] }];
    assert.equal((await postHandover(scenario, { defects })).status, 404);
    assert.deepEqual(await scenario.manager.getItems("/cases"), []);
  });

  test("another unit's appointment is not found", async (t) => {
    const scenario = await startScenario(t);
    const { id } = await bookDelivery(scenario, scenario.neighbor);
    assert.equal((await postHandover(scenario, { appointmentId: id })).status, 404);
  });
});

describe("reach", () => {
  const getReadStatuses = async (user, { id, certificate }) => [
    (await user.get(`/handovers/${id}`)).status,
    (await user.get(`/files/${certificate.fileKey}`)).status,
  ];

  test("a client cannot submit a handover", async (t) => {
    const scenario = await startScenario(t);
    assert.equal((await postHandover(scenario, {}, scenario.client)).status, 403);
  });

  test("a manager of another project cannot submit a handover", async (t) => {
    const scenario = await startScenario(t);
    const otherManager = await scenario.server.createUser("manager");
    assert.equal((await postHandover(scenario, {}, otherManager)).status, 404);
  });

  test("a co-owner reads the handover, and a neighbor does not", async (t) => {
    const scenario = await startScenario(t);
    const handover = await completeHandover(scenario);
    const coOwner = await scenario.server.createUser("client", { unitIds: [scenario.unit.id] });
    assert.deepEqual(await getReadStatuses(coOwner, handover), [200, 200]);
    assert.deepEqual(await getReadStatuses(scenario.neighbor, handover), [404, 404]);
  });

  test("after a resale only staff read the handover", async (t) => {
    const scenario = await startScenario(t);
    const { admin, manager, client: seller, neighbor: buyer, unit } = scenario;
    const handover = await completeHandover(scenario);
    await admin.patchBody(`/units/${unit.id}`, { ownerIds: [buyer.id] });
    assert.deepEqual(await getReadStatuses(buyer, handover), [404, 404]);
    assert.deepEqual(await getReadStatuses(seller, handover), [404, 404]);
    assert.deepEqual(await getReadStatuses(manager, handover), [200, 200]);
  });

  test("a representative reads the checklist but cannot replace it", async (t) => {
    const { representative, project } = await startScenario(t);
    const path = `/projects/${project.id}/checklist`;
    assert.equal((await representative.put(path, await representative.getBody(path))).status, 404);
  });
});
