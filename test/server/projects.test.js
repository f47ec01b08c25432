import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { createJpeg } from "../support/sampleFiles.js";
import { startScenario } from "../support/scenario.js";

const startWithPhases = async (t) => {
  const scenario = await startScenario(t);
  const schedule = { plannedStart: "2026-01-01", plannedEnd: "2028-01-01" };
  const { items } = await scenario.manager.postBody(
    `/projects/${scenario.project.id}/standard-phases`,
    schedule,
  );
  return { ...scenario, phases: items, phasePath: `/phases/${items[0].id}` };
};

describe("projects and units", () => {
  test("an unknown time zone is refused at the field", async (t) => {
    const { admin, project } = await startScenario(t);
    const { body } = await admin.patch(`/projects/${project.id}`, { timeZone: "Mars/Olympus" });
    assert.deepEqual(Object.keys(body.fields), ["timeZone"]);
  });

  test("a project carries its current UTC offset", async (t) => {
    const { client } = await startScenario(t);
    const [project] = await client.getItems("/projects");
    assert.equal(project.utcOffsetMinutes, -300);
  });

  test("a client cannot be made a manager", async (t) => {
    const { admin, client, project } = await startScenario(t);
    assert.equal(
      (await admin.patch(`/projects/${project.id}`, { managerIds: [client.id] })).status,
      422,
    );
  });

  test("a unit code is unique in its project, whatever its case", async (t) => {
    const { admin, project } = await startScenario(t);
    assert.equal(
      (await admin.post("/units", { projectId: project.id, code: "t2-804" })).status,
      409,
    );
  });

  test("units are listed in numeric order", async (t) => {
    const { admin, project } = await startScenario(t);
    await admin.postBody("/units", { projectId: project.id, code: "T2-1001" });
    assert.deepEqual(
      (await admin.getItems("/units")).map((unit) => unit.code),
      ["T2-804", "T2-805", "T2-1001"],
    );
  });

  test("malformed JSON gets 400", async (t) => {
    const { server, admin } = await startScenario(t);
    const headers = { Authorization: `Bearer ${admin.token}`, "Content-Type": "application/json" };
    const response = await fetch(`${server.url}/projects`, {
      method: "POST",
      headers,
      body: '{"name":',
    });
    assert.deepEqual([response.status, (await response.json()).error], [400, "malformed"]);
  });
});

describe("phases", () => {
  test("the standard phases cover the whole schedule", async (t) => {
    const { phases } = await startWithPhases(t);
    assert.deepEqual(
      [phases[0].plannedStart, phases.at(-1).plannedEnd],
      ["2026-01-01", "2028-01-01"],
    );
  });

  test("100 percent sets actualEnd to today in the project's time zone", async (t) => {
    const { server, manager, phasePath } = await startWithPhases(t);
    server.clock.setInstant("2027-01-12T03:00:00Z");
    assert.equal((await manager.patchBody(phasePath, { percent: 100 })).actualEnd, "2027-01-11");
  });

  test("a start after the stored end is refused", async (t) => {
    const { manager, phasePath } = await startWithPhases(t);
    assert.equal((await manager.patch(phasePath, { plannedStart: "2027-06-01" })).status, 422);
  });

  test("progress notifies a client in their own language", async (t) => {
    const { client, manager, phasePath } = await startWithPhases(t);
    await client.patchBody("/me", { language: "es" });
    await manager.patchBody(phasePath, { percent: 60 });
    const [notification] = await client.getItems("/notifications");
    assert.equal(notification.body, "Mirador del Río lleva un 10 % de avance.");
  });

  test("reordering changes the order of the list", async (t) => {
    const { client, manager, project, phases } = await startWithPhases(t);
    const phaseIds = phases.map((phase) => phase.id).reverse();
    await manager.putBody(`/projects/${project.id}/phase-order`, { phaseIds });
    assert.deepEqual(
      (await client.getItems("/phases")).map((phase) => phase.id),
      phaseIds,
    );
  });

  test("a photo is readable until its phase is deleted", async (t) => {
    const { client, manager, phasePath } = await startWithPhases(t);
    const fileKey = await manager.uploadFile(await createJpeg(), "site.jpg");
    await manager.postBody(`${phasePath}/photos`, { fileKey });
    assert.equal((await client.get(`/files/${fileKey}`)).status, 200);
    await manager.delete(phasePath);
    assert.equal((await client.get(`/files/${fileKey}`)).status, 404);
  });
});
