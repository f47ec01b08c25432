import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { createI18n } from "../../locales/index.js";
import { LANGUAGES } from "../../rules/languages.js";
import { NOTIFICATION_EVENTS } from "../../rules/notifications.js";
import { sendNotification } from "../../server/notifications/send.js";
import { addProjectClients } from "../support/audience.js";
import { startRestoredApp } from "../support/restoredApp.js";
import { buildCaseInput, startScenario } from "../support/scenario.js";
import { openSocketProbe } from "../support/socketProbe.js";

const RULES_PATH = "/admin/notification-rules";
const STATUS_RULE_PATH = `${RULES_PATH}/case.status_changed`;

const listEvents = async (user) =>
  (await user.getItems("/notifications")).map(({ event }) => event);

const listMailTo = async ({ scheduler, mailer }, { email }) => {
  await scheduler.runJob("deliverMail");
  return mailer.inbox.filter((mail) => mail.to === email);
};

/** A scenario with `rule` applied to "case.status_changed", which `changeStatus` causes. */
const startWithRule = async (t, rule = {}) => {
  const scenario = await startScenario(t);
  const { admin, client, manager, unit } = scenario;
  await admin.patchBody(STATUS_RULE_PATH, rule);
  const { id } = await client.postBody("/cases", buildCaseInput(unit));
  const changeStatus = () => manager.postBody(`/cases/${id}/status`, { status: "in_review" });
  return { ...scenario, caseId: id, changeStatus };
};

describe("rules", () => {
  test("every event has a label in every language", () => {
    const i18n = createI18n();
    const unlabelledEvents = Object.keys(NOTIFICATION_EVENTS).filter((event) =>
      LANGUAGES.some(
        (language) => !i18n.getResource(language, "translation", `notificationEvents.${event}`),
      ),
    );
    assert.deepEqual(unlabelledEvents, []);
  });

  test("news defaults to in-app and push for every role but Administrator", async (t) => {
    const { admin, client, manager, representative } = await startScenario(t);
    const rules = await admin.getItems(RULES_PATH);
    assert.deepEqual(
      rules.find(({ event }) => event === "news.published"),
      {
        event: "news.published",
        enabled: true,
        push: true,
        inApp: true,
        email: false,
        recipientRoleIds: [client.roleId, manager.roleId, representative.roleId],
      },
    );
  });

  test("a role created after a rule was saved is a recipient", async (t) => {
    const { server, admin } = await startWithRule(t, { recipientRoleIds: [] });
    const { roleId } = await server.createUser(["case.manage"]);
    assert.deepEqual((await admin.patchBody(STATUS_RULE_PATH, {})).recipientRoleIds, [roleId]);
  });

  test("a manager can neither read nor change rules", async (t) => {
    const { manager } = await startScenario(t);
    assert.equal((await manager.get(RULES_PATH)).status, 403);
    assert.equal((await manager.patch(STATUS_RULE_PATH, { enabled: false })).status, 403);
  });

  test("an unknown event gives 404", async (t) => {
    const { admin } = await startScenario(t);
    assert.equal((await admin.patch(`${RULES_PATH}/constructor`, {})).status, 404);
  });

  test("an unknown role gives 422", async (t) => {
    const { admin } = await startScenario(t);
    const response = await admin.patch(STATUS_RULE_PATH, { recipientRoleIds: [randomUUID()] });
    assert.equal(response.status, 422);
  });
});

describe("recipients", () => {
  test("with Client ticked, the case's client is told and no neighbour is", async (t) => {
    const { client, neighbor, changeStatus } = await startWithRule(t);
    await changeStatus();
    assert.deepEqual(await listEvents(client), ["case.status_changed"]);
    assert.deepEqual(await listEvents(neighbor), []);
  });

  test("with only Administrator ticked, administrators are told and the client is not", async (t) => {
    const { admin, client, changeStatus } = await startWithRule(t);
    await admin.patchBody(STATUS_RULE_PATH, { recipientRoleIds: [admin.roleId] });
    await changeStatus();
    assert.deepEqual(await listEvents(admin), ["case.status_changed"]);
    assert.deepEqual(await listEvents(client), []);
  });

  test("an assigned administrator is told although no role is ticked", async (t) => {
    const { admin, caseId, changeStatus } = await startWithRule(t, { recipientRoleIds: [] });
    await admin.postBody(`/cases/${caseId}/assign`, { assigneeId: admin.id });
    await changeStatus();
    assert.deepEqual(await listEvents(admin), ["case.status_changed"]);
  });

  test("a co-owner who was never invited gets no mail", async (t) => {
    const { server, admin, client, unit, changeStatus } = await startWithRule(t);
    const coOwner = { fullName: "Olga", email: "olga@example.com", roleId: client.roleId };
    await admin.postBody("/admin/users", { ...coOwner, unitIds: [unit.id] });
    await changeStatus();
    assert.deepEqual(await listMailTo(server, coOwner), []);
  });
});

describe("channels", () => {
  test("the mail is in the recipient's language and links to the record", async (t) => {
    const { server, client, caseId, changeStatus } = await startWithRule(t);
    await client.patchBody("/me", { language: "es" });
    await changeStatus();
    const [mail] = await listMailTo(server, client);
    assert.equal(mail.subject, "CTG-2027-0001: En revisión");
    assert.ok(mail.text.endsWith(`Abrir en Lintel: ${server.url}/app/cases/${caseId}`), mail.text);
  });

  const CHANNEL_CASES = [
    [{}, { listItems: 1, banners: 1, mails: 1 }],
    [{ enabled: false }, { listItems: 0, banners: 0, mails: 0 }],
    [{ inApp: false }, { listItems: 0, banners: 1, mails: 1 }],
    [{ push: false }, { listItems: 1, banners: 0, mails: 1 }],
    [{ email: false }, { listItems: 1, banners: 1, mails: 0 }],
  ];
  for (const [rule, expected] of CHANNEL_CASES) {
    test(`the rule ${JSON.stringify(rule)} gives ${JSON.stringify(expected)}`, async (t) => {
      const { server, client, changeStatus } = await startWithRule(t, rule);
      const probe = await openSocketProbe(server, client);
      await changeStatus();
      const actual = {
        listItems: (await listEvents(client)).length,
        banners: (await probe.listEvents("notification.banner")).length,
        mails: (await listMailTo(server, client)).length,
      };
      assert.deepEqual(actual, expected);
    });
  }

  test("live screens update although the rule is off", async (t) => {
    const { server, client, changeStatus } = await startWithRule(t, { enabled: false });
    const probe = await openSocketProbe(server, client);
    await changeStatus();
    assert.equal((await probe.listEvents("case.updated")).length, 1);
  });
});

describe("a burst of chat messages", () => {
  const startWithBurst = async (t, rule = {}) => {
    const scenario = await startScenario(t);
    const { admin, manager, client } = scenario;
    await admin.patchBody(`${RULES_PATH}/message.new`, rule);
    const { id } = await manager.postBody("/conversations", { withUserId: client.id });
    const sendMessage = (text) => manager.postBody(`/conversations/${id}/messages`, { text });
    for (const text of ["One", "Two", "Three"]) await sendMessage(text);
    return { ...scenario, conversationId: id, sendMessage };
  };

  test("it gives one list item, with the latest text", async (t) => {
    const { client } = await startWithBurst(t);
    assert.deepEqual(
      (await client.getItems("/notifications")).map(({ body }) => body),
      ["Three"],
    );
  });

  test("a further message moves its item to the top", async (t) => {
    const { server, manager, client, unit, sendMessage } = await startWithBurst(t);
    await manager.postBody("/cases", buildCaseInput(unit, { clientId: client.id }));
    server.clock.advanceBy(1);
    await sendMessage("Four");
    assert.deepEqual(await listEvents(client), ["message.new", "case.created"]);
  });

  for (const inApp of [true, false]) {
    test(`with inApp ${inApp} it gives one mail until it is read`, async (t) => {
      const { server, client, conversationId, sendMessage } = await startWithBurst(t, { inApp });
      assert.equal((await listMailTo(server, client)).length, 1);
      await client.postBody(`/conversations/${conversationId}/read`);
      await sendMessage("Four");
      assert.equal((await listMailTo(server, client)).length, 2);
    });
  }

  test("with in-app off it is neither listed nor counted", async (t) => {
    const { client } = await startWithBurst(t, { inApp: false });
    assert.deepEqual(await listEvents(client), []);
    assert.equal((await client.getBody("/me")).badges.notifications, 0);
  });

  test("ticking Administrator adds nobody", async (t) => {
    const { admin, sendMessage } = await startWithBurst(t);
    await admin.patchBody(`${RULES_PATH}/message.new`, { recipientRoleIds: [admin.roleId] });
    await sendMessage("Four");
    assert.deepEqual(await listEvents(admin), []);
  });
});

describe("a large audience", () => {
  const AUDIENCE_SIZE = 250;
  const countNotifications = (db) =>
    db.getRow("SELECT count(*) AS total, count(DISTINCT userId) AS users FROM notifications");

  const notifyAudience = async (t) => {
    const { server, project, client } = await startScenario(t);
    await client.patchBody("/me", { language: "es" });
    const ownerIds = await addProjectClients(server, project, AUDIENCE_SIZE - 1);
    await server.db.write(() =>
      sendNotification(server.context, {
        event: "news.published",
        tiedUserIds: [...ownerIds, client.id],
        link: "/news",
        composeText: (translate) => ({ title: translate("notifications.title"), body: "" }),
      }),
    );
    return { server, client };
  };

  test("the causing write notifies nobody itself", async (t) => {
    const { server } = await notifyAudience(t);
    assert.equal(countNotifications(server.db).total, 0);
  });

  test("each person is notified in their language", async (t) => {
    const { server, client } = await notifyAudience(t);
    await server.scheduler.runJob("deliverNotificationBatches");
    assert.equal((await client.getItems("/notifications"))[0].title, "Notificaciones");
  });

  test("a restart after the first batch notifies everyone exactly once", async (t) => {
    const { server } = await notifyAudience(t);
    while (countNotifications(server.db).total === 0) await server.db.write(() => {});
    const { db, scheduler } = await startRestoredApp(t, server);
    assert.ok(countNotifications(db).total < AUDIENCE_SIZE);
    await scheduler.runJob("deliverNotificationBatches");
    assert.deepEqual(countNotifications(db), { total: AUDIENCE_SIZE, users: AUDIENCE_SIZE });
  });
});

test("unread notifications are counted by the type of their case", async (t) => {
  const { client, caseId, changeStatus } = await startWithRule(t);
  await changeStatus();
  assert.deepEqual(await client.getBody("/notifications/case-counts"), { technical: 1 });
  await client.postBody("/notifications/read-link", { link: `/cases/${caseId}` });
  assert.deepEqual(await client.getBody("/notifications/case-counts"), {});
});
