import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { HOUR_MS } from "../../rules/time.js";
import { createNewsItem } from "../../server/news/news.js";
import { BATCH_SIZE } from "../../server/notifications/batches.js";
import { deleteOwnership } from "../../server/projects/unitStore.js";
import { addProjectClients } from "../support/audience.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";
import { openSocketProbe } from "../support/socketProbe.js";

/** Each `reader` is tied to the client's case until `revoke`. */
const REVOCATIONS = {
  "a seller": {
    reader: "client",
    revoke: ({ admin, unit }) => admin.patchBody(`/units/${unit.id}`, { ownerIds: [] }),
  },
  "a co-owner who stays when the case's client leaves": {
    reader: "coOwner",
    revoke: ({ admin, client }) => admin.patchBody(`/admin/users/${client.id}`, { unitIds: [] }),
  },
  "a former assignee": {
    reader: "assignee",
    revoke: ({ admin, casePath }) => admin.postBody(`${casePath}/assign`, { assigneeId: null }),
  },
  "a former manager": {
    reader: "manager",
    revoke: ({ admin, project }) => admin.patchBody(`/projects/${project.id}`, { managerIds: [] }),
  },
  "a former representative": {
    reader: "representative",
    revoke: ({ admin, client }) =>
      admin.postBody("/admin/assignments", { clientIds: [client.id], repUserId: null }),
  },
  "a representative whose work was transferred": {
    reader: "representative",
    revoke: ({ admin, representative, manager }) =>
      admin.postBody(`/admin/users/${representative.id}/transfer`, { toUserId: manager.id }),
  },
  "a manager who became a client": {
    reader: "manager",
    revoke: ({ admin, manager, client }) =>
      admin.patchBody(`/admin/users/${manager.id}`, { roleId: client.roleId }),
  },
  "a client whose role lost the permission": {
    reader: "client",
    revoke: ({ admin, client }) =>
      admin.patchBody(`/admin/roles/${client.roleId}`, { permissions: ["notification.view"] }),
  },
};

const startWithCase = async (t) => {
  const scenario = await startScenario(t);
  const { server, admin, client, unit } = scenario;
  const coOwner = await server.createUser("client", { unitIds: [unit.id] });
  const assignee = await server.createUser("representative");
  const casePath = `/cases/${(await client.postBody("/cases", buildCaseInput(unit))).id}`;
  await admin.postBody(`${casePath}/assign`, { assigneeId: assignee.id });
  const addComment = (fields) =>
    admin.postBody(`${casePath}/comments`, { text: "Text", ...fields });
  return { ...scenario, coOwner, assignee, casePath, addComment };
};

/** Runs `task` during an SMTP outage, and resolves to the addresses that get mail afterwards. */
const listDelayedRecipients = async (t, { mailer, scheduler, clock }, task) => {
  await scheduler.runJob("deliverMail");
  const outage = t.mock.method(mailer, "sendMail", () => Promise.reject(new Error("Outage")));
  await task();
  await scheduler.runJob("deliverMail");
  outage.mock.restore();
  mailer.inbox.length = 0;
  clock.advanceBy(HOUR_MS);
  await scheduler.runJob("deliverMail");
  return mailer.inbox.map((mail) => mail.to);
};

for (const [description, { reader, revoke }] of Object.entries(REVOCATIONS)) {
  describe(description, () => {
    test("loses the case's notifications", async (t) => {
      const scenario = await startWithCase(t);
      assert.notDeepEqual(await scenario[reader].getItems("/notifications"), []);
      await revoke(scenario);
      assert.deepEqual(await scenario[reader].getItems("/notifications"), []);
    });

    test("gets no more events on a socket that is already open", async (t) => {
      const scenario = await startWithCase(t);
      const probe = await openSocketProbe(scenario.server, scenario[reader]);
      await scenario.addComment();
      await revoke(scenario);
      await scenario.addComment();
      assert.equal((await probe.listEvents("case.updated")).length, 1);
    });

    test("gets none of the mail that was still queued", async (t) => {
      const scenario = await startWithCase(t);
      const recipients = await listDelayedRecipients(t, scenario.server, async () => {
        await scenario.addComment();
        await revoke(scenario);
      });
      assert.notDeepEqual(recipients, []);
      assert.ok(!recipients.includes(scenario[reader].email));
    });
  });
}

test("a former assignee who manages the project keeps the case's notifications", async (t) => {
  const { admin, manager, casePath } = await startWithCase(t);
  await admin.postBody(`${casePath}/assign`, { assigneeId: manager.id });
  const expected = await manager.getItems("/notifications");
  await admin.postBody(`${casePath}/assign`, { assigneeId: null });
  assert.deepEqual(await manager.getItems("/notifications"), expected);
});

test("a notification does not quote an internal note", async (t) => {
  const { manager, addComment } = await startWithCase(t);
  await addComment({ internal: true });
  assert.equal((await manager.getItems("/notifications"))[0].body, "Internal note");
});

test("a deactivated user gets none of the mail that was still queued", async (t) => {
  const { server, admin, client } = await startScenario(t);
  const recipients = await listDelayedRecipients(t, server, async () => {
    await admin.postBody("/admin/invitations", { userId: client.id });
    await admin.patchBody(`/admin/users/${client.id}`, { active: false });
  });
  assert.deepEqual(recipients, []);
});

test("a replaced address gets only the notice of the change", async (t) => {
  const { server, admin, client, addComment } = await startWithCase(t);
  const recipients = await listDelayedRecipients(t, server, async () => {
    await addComment();
    await admin.patchBody(`/admin/users/${client.id}`, { email: "corrected@example.com" });
  });
  assert.equal(recipients.filter((address) => address === client.email).length, 1);
});

test("a seller is left out of a notice that was queued in batches before the sale", async (t) => {
  const { server, manager, client, neighbor, project, unit } = await startScenario(t);
  await addProjectClients(server, project, BATCH_SIZE);
  await server.db.write(() => {
    createNewsItem(
      server.context,
      { ...manager, permissions: [] },
      { projectId: project.id, title: "Title", body: "Text" },
    );
    deleteOwnership(server.db, { unitId: unit.id, userId: client.id });
  });
  await server.scheduler.runJob("deliverNotificationBatches");
  assert.equal((await neighbor.getItems("/notifications")).length, 1);
  assert.deepEqual(await client.getItems("/notifications"), []);
});
