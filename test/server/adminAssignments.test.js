import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { buildCaseInput, resolveCase, startScenario } from "../support/scenario.js";

const assignClients = (admin, clients, representative) =>
  admin.post("/admin/assignments", {
    clientIds: clients.map((client) => client.id),
    repUserId: representative?.id ?? null,
  });

const getRepresentativeId = async (client) => (await client.getBody("/me")).user.repUserId;

describe("assigning a representative", () => {
  test("changes several clients at once", async (t) => {
    const { admin, client, neighbor, manager } = await startScenario(t);
    const { body } = await assignClients(admin, [client, neighbor], manager);
    assert.deepEqual(body, { changedCount: 2 });
    assert.equal(await getRepresentativeId(neighbor), manager.id);
  });

  test("moves the reach of the client's existing cases", async (t) => {
    const { admin, neighbor, neighborUnit, representative } = await startScenario(t);
    await neighbor.postBody("/cases", buildCaseInput(neighborUnit));
    await assignClients(admin, [neighbor], representative);
    assert.equal((await representative.getItems("/cases")).length, 1);
    await assignClients(admin, [neighbor], null);
    assert.equal((await representative.getItems("/cases")).length, 0);
  });

  test("one unknown client refuses the whole request", async (t) => {
    const { admin, neighbor, manager } = await startScenario(t);
    assert.equal(
      (await assignClients(admin, [neighbor, { id: randomUUID() }], manager)).status,
      404,
    );
    assert.equal(await getRepresentativeId(neighbor), null);
  });

  test("a client cannot be a representative", async (t) => {
    const { admin, client, neighbor } = await startScenario(t);
    assert.equal((await assignClients(admin, [neighbor], client)).status, 422);
  });

  test("deactivated staff cannot be a representative", async (t) => {
    const { admin, neighbor, manager } = await startScenario(t);
    await admin.patchBody(`/admin/users/${manager.id}`, { active: false });
    assert.equal((await assignClients(admin, [neighbor], manager)).status, 422);
  });

  test("staff without a unit cannot be represented", async (t) => {
    const { admin, manager, representative } = await startScenario(t);
    assert.equal((await assignClients(admin, [manager], representative)).status, 422);
  });

  test("hasRepresentative=false includes the clients of a deactivated representative", async (t) => {
    const { admin, representative } = await startScenario(t);
    const listNames = async () =>
      (await admin.getItems("/clients?hasRepresentative=false")).map((client) => client.fullName);
    assert.deepEqual(await listNames(), ["Nico Vega"]);
    await admin.patchBody(`/admin/users/${representative.id}`, { active: false });
    assert.deepEqual(await listNames(), ["Clara Núñez", "Nico Vega"]);
  });
});

describe("transferring a workload", () => {
  /** The deactivated representative has one client, two open cases and a resolved one. */
  const startWithWorkload = async (t) => {
    const scenario = await startScenario(t);
    const { server, admin, client, unit, representative } = scenario;
    const createCase = () => client.postBody("/cases", buildCaseInput(unit));
    const [openCase, resolvedCase] = await Promise.all([createCase(), createCase(), createCase()]);
    await resolveCase(representative, resolvedCase.id);
    const userPath = `/admin/users/${representative.id}`;
    await admin.patchBody(userPath, { active: false });
    const colleague = await server.createUser("representative");
    const transferTo = (user) => admin.post(`${userPath}/transfer`, { toUserId: user.id });
    return { ...scenario, openCase, resolvedCase, userPath, colleague, transferTo };
  };

  test("moves the clients and open cases that the workload counted", async (t) => {
    const { admin, userPath, colleague, transferTo } = await startWithWorkload(t);
    const expected = { clientCount: 1, openCaseCount: 2 };
    assert.deepEqual(await admin.getBody(`${userPath}/workload`), expected);
    await transferTo(colleague);
    assert.deepEqual(await admin.getBody(`/admin/users/${colleague.id}/workload`), expected);
  });

  test("adds an assignment to each open case's timeline", async (t) => {
    const { openCase, colleague, transferTo } = await startWithWorkload(t);
    await transferTo(colleague);
    const { events, needsReassigning } = await colleague.getBody(`/cases/${openCase.id}`);
    assert.equal(events.at(-1).kind, "assign");
    assert.equal(needsReassigning, false);
  });

  test("leaves finished cases with their assignee", async (t) => {
    const { admin, resolvedCase, representative, colleague, transferTo } =
      await startWithWorkload(t);
    await transferTo(colleague);
    assert.equal((await admin.getBody(`/cases/${resolvedCase.id}`)).assigneeId, representative.id);
  });

  test("notifies the colleague once", async (t) => {
    const { colleague, transferTo } = await startWithWorkload(t);
    await transferTo(colleague);
    const notifications = await colleague.getItems("/notifications");
    assert.deepEqual(
      notifications.map(({ body }) => body),
      ["Clients: 1 · Open cases: 2"],
    );
  });

  test("refuses a colleague who cannot handle cases", async (t) => {
    const { server, transferTo } = await startWithWorkload(t);
    assert.equal((await transferTo(await server.createUser(["news.manage"]))).status, 422);
  });
});
