import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { createJpeg } from "../support/sampleFiles.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";
import { openSocketProbe } from "../support/socketProbe.js";

/** `coOwner` is an administrator who owns the unit together with the case's client. */
const startWithStaffCoOwner = async (t) => {
  const scenario = await startScenario(t);
  const { server, client, manager, unit } = scenario;
  const coOwner = await server.createUser("administrator", { unitIds: [unit.id] });
  const casePath = `/cases/${(await client.postBody("/cases", buildCaseInput(unit))).id}`;
  const addNote = (fields) =>
    manager.postBody(`${casePath}/comments`, { text: "Bill them", internal: true, ...fields });
  return { ...scenario, coOwner, casePath, addNote };
};

const countNotes = async (user, casePath) =>
  (await user.getBody(casePath)).events.filter((event) => event.internal).length;

describe("a co-owner who is an administrator", () => {
  test("reads the case without its internal notes", async (t) => {
    const { coOwner, admin, casePath, addNote } = await startWithStaffCoOwner(t);
    await addNote();
    assert.deepEqual(
      [await countNotes(coOwner, casePath), await countNotes(admin, casePath)],
      [0, 1],
    );
  });

  test("cannot download a note's file", async (t) => {
    const { coOwner, manager, addNote } = await startWithStaffCoOwner(t);
    const fileKey = await manager.uploadFile(await createJpeg(), "invoice.jpg");
    await addNote({ fileKeys: [fileKey] });
    assert.equal((await coOwner.get(`/files/${fileKey}`)).status, 404);
  });

  test("gets no socket event for a note", async (t) => {
    const { server, coOwner, addNote } = await startWithStaffCoOwner(t);
    const probe = await openSocketProbe(server, coOwner);
    await addNote();
    assert.deepEqual(await probe.listEvents("case.updated"), []);
  });

  test("is not notified of a note by a rule that adds all administrators", async (t) => {
    const { admin, coOwner, addNote } = await startWithStaffCoOwner(t);
    await admin.patchBody("/admin/notification-rules/case.commented", {
      recipientRoleIds: [admin.roleId],
    });
    await addNote();
    const isNotified = async (user) =>
      (await user.getItems("/notifications")).some(({ event }) => event === "case.commented");
    assert.deepEqual([await isNotified(coOwner), await isNotified(admin)], [false, true]);
  });

  test("cannot write a note", async (t) => {
    const { coOwner, casePath } = await startWithStaffCoOwner(t);
    const { status } = await coOwner.post(`${casePath}/comments`, { text: "Mine", internal: true });
    assert.equal(status, 403);
  });
});

test("a manager who sold their unit reads no note on the case that they opened", async (t) => {
  const { admin, manager, client, unit } = await startScenario(t);
  await admin.patchBody(`/units/${unit.id}`, { ownerIds: [manager.id] });
  const casePath = `/cases/${(await manager.postBody("/cases", buildCaseInput(unit))).id}`;
  await admin.postBody(`${casePath}/comments`, { text: "Bill them", internal: true });
  await admin.patchBody(`/units/${unit.id}`, { ownerIds: [client.id] });
  assert.equal(await countNotes(manager, casePath), 0);
});

test("a case whose only tied staff is its own client goes to the administrators", async (t) => {
  const { admin, manager, unit } = await startScenario(t);
  await admin.patchBody(`/units/${unit.id}`, { ownerIds: [manager.id] });
  await manager.postBody("/cases", buildCaseInput(unit));
  assert.equal((await admin.getItems("/notifications"))[0].event, "case.created");
});
