import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { ALL_PERMISSIONS } from "../../rules/permissions.js";
import { startConversation } from "../support/chat.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";

/** `delegate` manages a second project, in which `client` and `localClient` own `managedUnit`. */
const startWithDelegate = async (t) => {
  const scenario = await startScenario(t);
  const { server, admin, client } = scenario;
  const delegate = await server.createUser(ALL_PERMISSIONS.filter((name) => name !== "reach.all"));
  const { id: projectId } = await admin.postBody("/projects", {
    name: "Altos",
    city: "Cali",
    timeZone: "America/Bogota",
    managerIds: [delegate.id],
  });
  const managedUnit = await admin.postBody("/units", {
    projectId,
    code: "A-1",
    ownerIds: [client.id],
  });
  const localClient = await server.createUser("client", { unitIds: [managedUnit.id] });
  const giveUnit = (user, { id }) => admin.patchBody(`/admin/users/${user.id}`, { unitIds: [id] });
  return { ...scenario, delegate, managedUnit, localClient, giveUnit };
};

const changeEmail = (delegate, { id }) =>
  delegate.patch(`/admin/users/${id}`, { email: "new@example.com" });
const representClient = (delegate, { id }) =>
  delegate.post("/admin/assignments", { clientIds: [id], repUserId: delegate.id });

const REFUSED_REQUESTS = {
  "change the address of a client with a unit elsewhere": ({ delegate, client }) =>
    changeEmail(delegate, client),
  "represent a client with a unit elsewhere": ({ delegate, client }) =>
    representClient(delegate, client),
  "change the address of a colleague who owns a managed unit": async ({
    delegate,
    manager,
    managedUnit,
    giveUnit,
  }) => {
    await giveUnit(manager, managedUnit);
    return changeEmail(delegate, manager);
  },
  "take over a colleague's client with a unit elsewhere": async ({
    delegate,
    representative,
    managedUnit,
    giveUnit,
  }) => {
    await giveUnit(representative, managedUnit);
    return delegate.post(`/admin/users/${representative.id}/transfer`, { toUserId: delegate.id });
  },
  "become manager of a project in which it owns a unit": async ({
    delegate,
    project,
    unit,
    giveUnit,
  }) => {
    await giveUnit(delegate, unit);
    return delegate.patch(`/projects/${project.id}`, { managerIds: [delegate.id] });
  },
  "become owner of a unit whose case it is assigned": async ({
    delegate,
    admin,
    neighbor,
    neighborUnit,
  }) => {
    const { id } = await neighbor.postBody("/cases", buildCaseInput(neighborUnit));
    await admin.postBody(`/cases/${id}/assign`, { assigneeId: delegate.id });
    return delegate.patch(`/units/${neighborUnit.id}`, { ownerIds: [neighbor.id, delegate.id] });
  },
};

const ALLOWED_REQUESTS = {
  "change the address of a client of its own project": ({ delegate, localClient }) =>
    changeEmail(delegate, localClient),
  "represent a client of its own project": ({ delegate, localClient }) =>
    representClient(delegate, localClient),
  "add a manager to its own project": ({ delegate, manager, managedUnit }) =>
    delegate.patch(`/projects/${managedUnit.projectId}`, { managerIds: [manager.id] }),
  "add an owner in its own project": ({ delegate, managedUnit }) =>
    delegate.patch(`/units/${managedUnit.id}`, { ownerIds: [delegate.id] }),
};

describe("a role with every permission but reach.all", () => {
  for (const [description, sendRequest] of Object.entries(REFUSED_REQUESTS)) {
    test(`cannot ${description}`, async (t) => {
      assert.equal((await sendRequest(await startWithDelegate(t))).status, 403);
    });
  }

  for (const [description, sendRequest] of Object.entries(ALLOWED_REQUESTS)) {
    test(`can ${description}`, async (t) => {
      assert.equal((await sendRequest(await startWithDelegate(t))).status, 200);
    });
  }

  for (const path of ["/clients", "/clients/ids", "/admin/users"]) {
    test(`cannot filter ${path} by a project or unit out of reach`, async (t) => {
      const { delegate, project, unit } = await startWithDelegate(t);
      assert.equal((await delegate.get(`${path}?projectId=${project.id}`)).status, 404);
      assert.equal((await delegate.get(`${path}?unitId=${unit.id}`)).status, 404);
    });
  }

  for (const path of ["/conversations", "/conversations/contacts", "/conversations/:id"]) {
    test(`does not see a client's other units in ${path}`, async (t) => {
      const { delegate, client } = await startWithDelegate(t);
      const { id } = await startConversation(delegate, client);
      const text = JSON.stringify(await delegate.getBody(path.replace(":id", id)));
      assert.match(text, /A-1/);
      assert.doesNotMatch(text, /T2-804/);
    });
  }
});
