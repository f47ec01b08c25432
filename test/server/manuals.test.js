import assert from "node:assert/strict";
import { test } from "node:test";
import { createJpeg, createPdf } from "../support/sampleFiles.js";
import { startScenario } from "../support/scenario.js";

const startWithManual = async (t) => {
  const scenario = await startScenario(t);
  const pdf = await createPdf();
  const fileKey = await scenario.manager.uploadFile(pdf, "manual.pdf");
  const input = { projectId: scenario.project.id, title: "Owner's manual", fileKey };
  const { id } = await scenario.manager.postBody("/manuals", input);
  return { ...scenario, pdf, input, manualPath: `/manuals/${id}`, filePath: `/files/${fileKey}` };
};

test("a client of the project lists and downloads its manual", async (t) => {
  const { client, project, pdf } = await startWithManual(t);
  const [manual] = await client.getItems(`/manuals?projectId=${project.id}`);
  assert.equal(manual.bytes, pdf.length);
  assert.deepEqual(await client.getBody(`/files/${manual.fileKey}`), pdf);
});

test("a client outside the project gets neither the manual nor its file", async (t) => {
  const { server, filePath } = await startWithManual(t);
  const outsider = await server.createUser("client");
  assert.deepEqual(await outsider.getItems("/manuals"), []);
  assert.equal((await outsider.get(filePath)).status, 404);
});

test("a manager outside the project cannot add, rename or delete its manuals", async (t) => {
  const { server, input, pdf, manualPath } = await startWithManual(t);
  const outsider = await server.createUser("manager");
  const fileKey = await outsider.uploadFile(pdf, "manual.pdf");
  assert.equal((await outsider.post("/manuals", { ...input, fileKey })).status, 404);
  assert.equal((await outsider.patch(manualPath, { title: "Other" })).status, 404);
  assert.equal((await outsider.delete(manualPath)).status, 404);
});

test("a client may not delete a manual", async (t) => {
  const { client, manualPath } = await startWithManual(t);
  assert.equal((await client.delete(manualPath)).status, 403);
});

test("a picture is refused as a manual", async (t) => {
  const { manager, input } = await startWithManual(t);
  const fileKey = await manager.uploadFile(await createJpeg(), "manual.pdf");
  assert.equal((await manager.post("/manuals", { ...input, fileKey })).status, 415);
});

test("another user's upload cannot become a manual", async (t) => {
  const { admin, input } = await startWithManual(t);
  assert.equal((await admin.post("/manuals", input)).body.error, "file_not_found");
});

test("the list stays in title order after a rename", async (t) => {
  const { manager, input, manualPath } = await startWithManual(t);
  await manager.postBody("/manuals", { ...input, title: "Boiler" });
  await manager.patchBody(manualPath, { title: "Áreas comunes" });
  const titles = (await manager.getItems("/manuals")).map((manual) => manual.title);
  assert.deepEqual(titles, ["Áreas comunes", "Boiler"]);
});

test("deleting a manual ends clients' access to its file", async (t) => {
  const { manager, client, manualPath, filePath } = await startWithManual(t);
  await manager.delete(manualPath);
  assert.equal((await client.get(filePath)).status, 404);
});
