import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { summarizeError } from "../support/admin.js";
import { startScenario } from "../support/scenario.js";

const DELEGATED_PERMISSIONS = ["admin.users", "admin.roles", "admin.assignments", "admin.activity"];
const NOT_PERMITTED = [403, "not_permitted"];

describe("a role with reach.all and some admin permissions", () => {
  const startWithDelegate = async (t) => {
    const scenario = await startScenario(t);
    const delegate = await scenario.server.createUser([...DELEGATED_PERMISSIONS, "reach.all"]);
    return { ...scenario, delegate };
  };

  const REFUSED_REQUESTS = {
    "create an administrator": ({ delegate, admin }) =>
      delegate.post("/admin/users", {
        fullName: "Eve",
        email: "eve@example.com",
        roleId: admin.roleId,
      }),
    "promote its holder": ({ delegate, admin }) =>
      delegate.patch(`/admin/users/${delegate.id}`, { roleId: admin.roleId }),
    "change an administrator's address": ({ delegate, admin }) =>
      delegate.patch(`/admin/users/${admin.id}`, { email: "eve@example.com" }),
    "deactivate a manager": ({ delegate, manager }) =>
      delegate.patch(`/admin/users/${manager.id}`, { active: false }),
    "transfer a representative's cases": ({ delegate, representative, manager }) =>
      delegate.post(`/admin/users/${representative.id}/transfer`, { toUserId: manager.id }),
    "create a role with a permission that it lacks": ({ delegate }) =>
      delegate.post("/admin/roles", { name: "Agent", permissions: ["case.manage"] }),
    "add a permission to itself": ({ delegate }) =>
      delegate.patch(`/admin/roles/${delegate.roleId}`, { permissions: ["admin.projects"] }),
    "remove a permission that it lacks from a role": ({ delegate, manager }) =>
      delegate.patch(`/admin/roles/${manager.roleId}`, { permissions: [] }),
  };
  for (const [description, sendRequest] of Object.entries(REFUSED_REQUESTS)) {
    test(`cannot ${description}`, async (t) => {
      const response = await sendRequest(await startWithDelegate(t));
      assert.deepEqual(summarizeError(response), NOT_PERMITTED);
    });
  }

  test("can create a client without holding client permissions", async (t) => {
    const { delegate, client } = await startWithDelegate(t);
    const input = { fullName: "Nora", email: "nora@example.com", roleId: client.roleId };
    assert.equal((await delegate.post("/admin/users", input)).status, 201);
  });
});

describe("a role with admin permissions and no reach.all", () => {
  /** `delegate` manages a second project, in which `client` also owns `managedUnit`. */
  const startWithDelegate = async (t) => {
    const scenario = await startScenario(t);
    const { server, admin, client } = scenario;
    const delegate = await server.createUser(DELEGATED_PERMISSIONS);
    const managedProject = await admin.postBody("/projects", {
      name: "Altos",
      city: "Cali",
      timeZone: "America/Bogota",
      managerIds: [delegate.id],
    });
    const managedUnit = await admin.postBody("/units", {
      projectId: managedProject.id,
      code: "A-1",
      ownerIds: [client.id],
    });
    return { ...scenario, delegate, managedUnit };
  };

  test("lists only its holder and their clients", async (t) => {
    const { delegate, client } = await startWithDelegate(t);
    const users = await delegate.getItems("/admin/users");
    assert.deepEqual(
      users.map((user) => user.id),
      [client.id, delegate.id],
    );
  });

  test("selects only its holder's clients", async (t) => {
    const { delegate, client } = await startWithDelegate(t);
    assert.deepEqual(await delegate.getBody("/clients/ids"), { clientIds: [client.id] });
  });

  for (const path of ["/admin/users", "/clients"]) {
    test(`does not see a client's other units in ${path}`, async (t) => {
      const { delegate } = await startWithDelegate(t);
      const [listedClient] = await delegate.getItems(path);
      assert.deepEqual(
        listedClient.units.map((unit) => unit.code),
        ["A-1"],
      );
    });
  }

  test("keeps a client's other units when it saves unitIds", async (t) => {
    const { delegate, client, unit } = await startWithDelegate(t);
    await delegate.patchBody(`/admin/users/${client.id}`, { unitIds: [] });
    assert.deepEqual((await client.getBody("/me")).user.unitIds, [unit.id]);
  });

  test("reads only its holder's activity", async (t) => {
    const { delegate, client } = await startWithDelegate(t);
    await delegate.patchBody(`/admin/users/${client.id}`, { fullName: "Clara N." });
    const entries = await delegate.getItems("/admin/activity");
    assert.deepEqual(
      entries.map((entry) => entry.actorId),
      [delegate.id],
    );
  });

  const OUT_OF_REACH_REQUESTS = {
    "editing a user": ({ delegate, neighbor }) =>
      delegate.patch(`/admin/users/${neighbor.id}`, { active: false }),
    "taking a unit": ({ delegate, unit }) =>
      delegate.patch(`/admin/users/${delegate.id}`, { unitIds: [unit.id] }),
    "representing a client": ({ delegate, neighbor }) =>
      delegate.post("/admin/assignments", { clientIds: [neighbor.id], repUserId: delegate.id }),
    "inviting a user": ({ delegate, neighbor }) =>
      delegate.post("/admin/invitations", { userId: neighbor.id }),
    "inviting a project": ({ delegate, project }) =>
      delegate.post("/admin/invitations", { projectId: project.id }),
  };
  for (const [description, sendRequest] of Object.entries(OUT_OF_REACH_REQUESTS)) {
    test(`gets 404 for ${description} out of reach`, async (t) => {
      assert.equal((await sendRequest(await startWithDelegate(t))).status, 404);
    });
  }
});

test("a manager is refused every admin route", async (t) => {
  const { server, manager } = await startScenario(t);
  const routes = server.areas
    .flatMap((area) => area.routes)
    .filter(({ path }) => path.startsWith("/admin/"));
  assert.ok(routes.length > 0);
  for (const { method, path } of routes) {
    const response = await manager.sendRequest(method.toUpperCase(), path);
    assert.deepEqual(summarizeError(response), NOT_PERMITTED, `${method} ${path}`);
  }
});
