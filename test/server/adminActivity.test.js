import assert from "node:assert/strict";
import { test } from "node:test";
import { startScenario } from "../support/scenario.js";

const getLatestEntry = async (admin, query = "") =>
  (await admin.getItems(`/admin/activity?${query}`))[0];

test("an e-mail change is logged with its author and both addresses", async (t) => {
  const { admin, client } = await startScenario(t);
  await admin.patchBody(`/admin/users/${client.id}`, { email: "new@example.com" });
  const { actorName, action, details } = await getLatestEntry(admin, `subjectId=${client.id}`);
  assert.deepEqual([actorName, action], ["Ada Admin", "userUpdated"]);
  assert.deepEqual(details.changes, [
    { field: "emailAddress", from: client.email, to: "new@example.com" },
  ]);
});

test("a deactivation is logged", async (t) => {
  const { admin, client } = await startScenario(t);
  await admin.patchBody(`/admin/users/${client.id}`, { active: false });
  assert.equal((await getLatestEntry(admin)).action, "userDeactivated");
});

test("a save without changes and a refused change are not logged", async (t) => {
  const { admin, client, unit } = await startScenario(t);
  const expected = await getLatestEntry(admin);
  await admin.patchBody(`/admin/users/${client.id}`, {
    fullName: client.fullName,
    unitIds: [unit.id],
  });
  await admin.patch(`/admin/users/${admin.id}`, { active: false });
  assert.deepEqual(await getLatestEntry(admin), expected);
});

test("a resale is logged with the seller and the buyer", async (t) => {
  const { admin, neighbor, unit } = await startScenario(t);
  await admin.patchBody(`/units/${unit.id}`, { ownerIds: [neighbor.id] });
  const { subjectName, details } = await getLatestEntry(admin, "category=ownership");
  assert.equal(subjectName, "T2-804 (Mirador del Río)");
  assert.deepEqual([details.addedNames, details.removedNames], [["Nico Vega"], ["Clara Núñez"]]);
});

test("a role's entries remain after its deletion", async (t) => {
  const { admin } = await startScenario(t);
  const role = await admin.postBody("/admin/roles", { name: "Auditor", permissions: [] });
  await admin.patchBody(`/admin/roles/${role.id}`, { permissions: ["report.view"] });
  await admin.delete(`/admin/roles/${role.id}`);
  const entries = await admin.getItems("/admin/activity?category=roles");
  assert.deepEqual(
    entries.map((entry) => entry.action),
    ["roleDeleted", "roleUpdated", "roleCreated"],
  );
});

test("a changed notification rule is logged", async (t) => {
  const { admin } = await startScenario(t);
  await admin.patchBody("/admin/notification-rules/news.published", { enabled: false });
  const { subjectId, details } = await getLatestEntry(admin, "category=rules");
  assert.equal(subjectId, "news.published");
  assert.deepEqual(details.changes, [{ field: "enabled", from: true, to: false }]);
});

test("an administrator created by the command has no author", async (t) => {
  const { admin } = await startScenario(t);
  const { action, actorId } = await getLatestEntry(admin, `subjectId=${admin.id}`);
  assert.deepEqual([action, actorId], ["userCreated", null]);
});
