import assert from "node:assert/strict";
import { once } from "node:events";
import { describe, test } from "node:test";
import { SESSION_ENDED_CLOSE_CODE } from "../../rules/realtime.js";
import { findSystemRoleId } from "../../server/admin/roleStore.js";
import { summarizeError } from "../support/admin.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";
import { openSocketProbe } from "../support/socketProbe.js";

const patchUser = (actor, user, changes) => actor.patch(`/admin/users/${user.id}`, changes);

const changeRole = ({ admin, server }, user, systemKey) =>
  patchUser(admin, user, { roleId: findSystemRoleId(server.db, systemKey) });

describe("e-mail addresses", () => {
  test("a second user whose address differs only in capitals is refused", async (t) => {
    const { admin, client } = await startScenario(t);
    const email = ` ${client.email.toUpperCase()} `;
    const response = await admin.post("/admin/users", {
      fullName: "Twin",
      email,
      roleId: client.roleId,
    });
    assert.deepEqual(summarizeError(response), [409, "email_taken"]);
  });

  test("an edit cannot take another user's address", async (t) => {
    const { admin, client, neighbor } = await startScenario(t);
    const response = await patchUser(admin, neighbor, { email: client.email.toUpperCase() });
    assert.deepEqual(summarizeError(response), [409, "email_taken"]);
  });

  test("retyping an address in capitals keeps the session", async (t) => {
    const { admin, client } = await startScenario(t);
    await patchUser(admin, client, { email: client.email.toUpperCase() });
    assert.equal((await client.get("/me")).status, 200);
  });

  test("a change ends the user's sessions", async (t) => {
    const { admin, client } = await startScenario(t);
    await patchUser(admin, client, { email: "new@example.com" });
    assert.equal((await client.get("/me")).status, 401);
  });

  test("a change is mailed to the old address in the user's language", async (t) => {
    const { server, admin, client } = await startScenario(t);
    await client.patchBody("/me", { language: "es" });
    await patchUser(admin, client, { email: "new@example.com" });
    await server.scheduler.runJob("deliverMail");
    assert.deepEqual(
      server.mailer.inbox.map((mail) => [mail.to, mail.subject]),
      [[client.email, "Se cambió tu correo de Lintel"]],
    );
  });
});

describe("the last administrator", () => {
  test("cannot be deactivated", async (t) => {
    const { admin } = await startScenario(t);
    assert.deepEqual(summarizeError(await patchUser(admin, admin, { active: false })), [
      409,
      "last_administrator",
    ]);
    assert.equal((await admin.get("/me")).status, 200);
  });

  test("cannot be demoted", async (t) => {
    const scenario = await startScenario(t);
    const response = await changeRole(scenario, scenario.admin, "manager");
    assert.deepEqual(summarizeError(response), [409, "last_administrator"]);
  });

  test("remains when two administrators deactivate each other concurrently", async (t) => {
    const { server, admin } = await startScenario(t);
    const secondAdmin = await server.createUser("administrator");
    const responses = await Promise.all([
      patchUser(admin, secondAdmin, { active: false }),
      patchUser(secondAdmin, admin, { active: false }),
    ]);
    assert.equal(responses.filter(({ status }) => status === 200).length, 1);
  });
});

describe("deactivation", () => {
  test("closes the user's sockets", async (t) => {
    const { server, admin, representative } = await startScenario(t);
    const { socket } = await openSocketProbe(server, representative);
    const closing = once(socket, "close");
    await patchUser(admin, representative, { active: false });
    assert.equal((await closing)[0], SESSION_ENDED_CLOSE_CODE);
  });

  test("revokes tokens permanently, also after a reactivation", async (t) => {
    const { admin, client } = await startScenario(t);
    await patchUser(admin, client, { active: false });
    await patchUser(admin, client, { active: true });
    assert.equal((await client.get("/me")).status, 401);
  });

  test("keeps the user's name in lists", async (t) => {
    const { admin, client, representative, unit } = await startScenario(t);
    await client.postBody("/cases", buildCaseInput(unit));
    await patchUser(admin, representative, { active: false });
    const [caseRecord] = await admin.getItems("/cases");
    assert.equal(caseRecord.assigneeName, "Rafael Ruiz");
    assert.equal((await admin.getBody(`/admin/users/${client.id}`)).repName, "Rafael Ruiz");
  });
});

describe("staff demoted to client", () => {
  const startWithDemotedStaff = async (t) => {
    const scenario = await startScenario(t);
    await scenario.client.postBody("/cases", buildCaseInput(scenario.unit));
    await changeRole(scenario, scenario.representative, "client");
    await changeRole(scenario, scenario.manager, "client");
    return scenario;
  };

  for (const path of ["/cases", "/units", "/projects"]) {
    test(`lose their former ${path}`, async (t) => {
      const { representative, manager } = await startWithDemotedStaff(t);
      assert.deepEqual(await representative.getItems(path), []);
      assert.deepEqual(await manager.getItems(path), []);
    });
  }

  test("leave open cases that need reassigning", async (t) => {
    const { admin } = await startWithDemotedStaff(t);
    const [caseRecord] = await admin.getItems("/cases?view=unassigned");
    assert.equal(caseRecord.needsReassigning, true);
  });

  test("are not assigned their former client's new case", async (t) => {
    const { client, unit } = await startWithDemotedStaff(t);
    assert.equal((await client.postBody("/cases", buildCaseInput(unit))).assigneeId, null);
  });

  test("get no case events on a socket that was already open", async (t) => {
    const scenario = await startScenario(t);
    const probe = await openSocketProbe(scenario.server, scenario.representative);
    await changeRole(scenario, scenario.representative, "client");
    await scenario.client.postBody("/cases", buildCaseInput(scenario.unit));
    assert.deepEqual(await probe.listEvents("case.updated"), []);
  });
});
