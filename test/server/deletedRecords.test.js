import assert from "node:assert/strict";
import { test } from "node:test";
import { startScenario } from "../support/scenario.js";

const listNotificationLinks = async (user) =>
  (await user.getItems("/notifications")).map(({ link }) => link);

test("deleting a news item removes only its own unread notifications", async (t) => {
  const { client, manager, project } = await startScenario(t);
  const input = { projectId: project.id, title: "Open day", body: "Saturday at 10:00." };
  const keptItem = await manager.postBody("/news", input);
  const deletedItem = await manager.postBody("/news", input);

  await manager.delete(`/news/${deletedItem.id}`);

  assert.deepEqual(await listNotificationLinks(client), [`/news/${keptItem.id}`]);
});

test("deleting a phase removes its unread notifications", async (t) => {
  const { client, manager, project } = await startScenario(t);
  const { id } = await manager.postBody("/phases", {
    projectId: project.id,
    name: "Structure",
    plannedStart: "2027-01-01",
    plannedEnd: "2027-06-30",
  });
  await manager.patchBody(`/phases/${id}`, { percent: 40 });
  assert.deepEqual(await listNotificationLinks(client), [`/phases/${id}`]);

  await manager.delete(`/phases/${id}`);

  assert.deepEqual(await listNotificationLinks(client), []);
});
