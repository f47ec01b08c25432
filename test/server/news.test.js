import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { createJpeg, createPdf } from "../support/sampleFiles.js";
import { startScenario } from "../support/scenario.js";
import { openSocketProbe } from "../support/socketProbe.js";

const startWithNews = async (t) => {
  const scenario = await startScenario(t);
  const { manager, project } = scenario;
  const input = { projectId: project.id, title: "Topping out", body: "The frame is complete." };
  const imageKey = await manager.uploadFile(await createJpeg(), "frame.jpg");
  const newsItem = await manager.postBody("/news", { ...input, imageKey });
  return {
    ...scenario,
    input,
    newsItem,
    newsPath: `/news/${newsItem.id}`,
    imagePath: `/files/${imageKey}`,
  };
};

describe("publishing news", () => {
  test("the feed lists the newest item first", async (t) => {
    const { client, manager, input, newsItem } = await startWithNews(t);
    const newerItem = await manager.postBody("/news", { ...input, title: "Open day" });
    assert.deepEqual(await client.getItems("/news"), [newerItem, newsItem]);
  });

  test("an owner of two units in the project gets the item once", async (t) => {
    const { server, unit, neighborUnit } = await startWithNews(t);
    const investor = await server.createUser("client", { unitIds: [unit.id, neighborUnit.id] });
    assert.equal((await investor.getItems("/news")).length, 1);
  });

  test("the project's clients are notified, and its staff are not", async (t) => {
    const { client, neighbor, representative, newsPath } = await startWithNews(t);
    const listLinks = async (user) =>
      (await user.getItems("/notifications")).map(({ link }) => link);
    assert.deepEqual(await Promise.all([client, neighbor, representative].map(listLinks)), [
      [newsPath],
      [newsPath],
      [],
    ]);
  });

  test("the item and its image are 404 outside the project", async (t) => {
    const { server, client, newsPath, imagePath } = await startWithNews(t);
    const outsider = await server.createUser("client");
    for (const path of [newsPath, imagePath]) {
      assert.equal((await client.get(path)).status, 200);
      assert.equal((await outsider.get(path)).status, 404);
    }
  });

  for (const [role, expectedStatus] of [
    ["client", 403],
    ["representative", 403],
    ["manager", 404],
  ]) {
    test(`every write by a ${role} outside the project is ${expectedStatus}`, async (t) => {
      const { server, input, newsPath } = await startWithNews(t);
      const user = await server.createUser(role);
      assert.equal((await user.post("/news", input)).status, expectedStatus);
      assert.equal((await user.patch(newsPath, { title: "Edited" })).status, expectedStatus);
      assert.equal((await user.delete(newsPath)).status, expectedStatus);
    });
  }

  test("a PDF is refused as the image", async (t) => {
    const { manager, input } = await startWithNews(t);
    const imageKey = await manager.uploadFile(await createPdf(), "plan.pdf");
    assert.equal((await manager.post("/news", { ...input, imageKey })).status, 415);
  });
});

describe("editing and deleting news", () => {
  test("another editor can keep an image that they did not upload", async (t) => {
    const { admin, newsItem, newsPath } = await startWithNews(t);
    const editedItem = { ...newsItem, title: "Edited" };
    assert.deepEqual(await admin.patchBody(newsPath, editedItem), editedItem);
  });

  test("a blank title is refused at the field", async (t) => {
    const { manager, newsPath } = await startWithNews(t);
    const { status, body } = await manager.patch(newsPath, { title: " " });
    assert.deepEqual([status, Object.keys(body.fields)], [422, ["title"]]);
  });

  test("an edit sends no second notification", async (t) => {
    const { client, manager, newsPath } = await startWithNews(t);
    await manager.patchBody(newsPath, { title: "Edited" });
    assert.equal((await client.getItems("/notifications")).length, 1);
  });

  test("a removed image is no longer readable", async (t) => {
    const { client, manager, newsPath, imagePath } = await startWithNews(t);
    await manager.patchBody(newsPath, { imageKey: null });
    assert.equal((await client.get(imagePath)).status, 404);
  });

  test("a deleted item and its image are 404", async (t) => {
    const { client, manager, newsPath, imagePath } = await startWithNews(t);
    await manager.delete(newsPath);
    assert.equal((await client.get(newsPath)).status, 404);
    assert.equal((await client.get(imagePath)).status, 404);
  });

  test("readers get each change over the socket", async (t) => {
    const { server, client, manager, newsPath } = await startWithNews(t);
    const probe = await openSocketProbe(server, client);
    const editedItem = await manager.patchBody(newsPath, { title: "Edited" });
    await manager.delete(newsPath);
    assert.deepEqual(await probe.listEvents("news.updated"), [editedItem]);
    assert.deepEqual(await probe.listEvents("news.deleted"), [{ id: editedItem.id }]);
  });
});
