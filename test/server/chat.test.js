import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { startConversation } from "../support/chat.js";
import { startScenario } from "../support/scenario.js";

const listContactIds = async (user, query = "") =>
  (await user.getItems(`/conversations/contacts${query}`)).map(({ id }) => id);
const listContactNames = async (user, query = "") =>
  (await user.getItems(`/conversations${query}`)).map(({ contact }) => contact.fullName);

describe("starting a conversation", () => {
  test("a client's contacts are their project's manager and their representative", async (t) => {
    const { client, manager, representative } = await startScenario(t);
    assert.deepEqual(await listContactIds(client), [manager.id, representative.id]);
  });

  test("a staff member's contacts are the clients in reach", async (t) => {
    const { client, neighbor, manager, representative } = await startScenario(t);
    assert.deepEqual(await listContactIds(manager), [client.id, neighbor.id]);
    assert.deepEqual(await listContactIds(representative), [client.id]);
  });

  test("contact search ignores diacritics", async (t) => {
    const { client, manager } = await startScenario(t);
    assert.deepEqual(await listContactIds(manager, "?q=nunez"), [client.id]);
  });

  test("both sides get the same conversation", async (t) => {
    const { client, manager } = await startScenario(t);
    const [first, second] = await Promise.all([
      startConversation(client, manager),
      startConversation(manager, client),
    ]);
    assert.equal(first.id, second.id);
  });

  for (const [userKey, targetKey] of [
    ["client", "client"],
    ["client", "neighbor"],
    ["client", "admin"],
    ["neighbor", "representative"],
    ["representative", "neighbor"],
    ["admin", "manager"],
  ]) {
    test(`${userKey} cannot start one with ${targetKey}`, async (t) => {
      const { [userKey]: user, [targetKey]: target } = await startScenario(t);
      assert.equal((await user.post("/conversations", { withUserId: target.id })).status, 404);
    });
  }

  test("a client whose role lacks chat.use is not a contact", async (t) => {
    const { server, manager, unit } = await startScenario(t);
    const owner = await server.createUser(["project.view"], { unitIds: [unit.id] });
    assert.equal((await manager.post("/conversations", { withUserId: owner.id })).status, 404);
  });

  test("a client can answer an administrator who started the conversation", async (t) => {
    const { admin, client } = await startScenario(t);
    const { messagesPath } = await startConversation(admin, client);
    assert.equal((await client.post(messagesPath, { text: "Hello" })).status, 201);
  });
});

describe("the conversation list", () => {
  test("an empty conversation is listed only for its creator", async (t) => {
    const { client, manager } = await startScenario(t);
    await startConversation(manager, client);
    assert.deepEqual(await listContactNames(manager), [client.fullName]);
    assert.deepEqual(await listContactNames(client), []);
  });

  test("it is ordered by last message, with that message and the unread count", async (t) => {
    const { client, neighbor, manager } = await startScenario(t);
    const first = await startConversation(client, manager);
    const second = await startConversation(neighbor, manager);
    await client.postBody(first.messagesPath, { text: "One" });
    await neighbor.postBody(second.messagesPath, { text: "Two" });
    await client.postBody(first.messagesPath, { text: "Three" });
    const conversations = await manager.getItems("/conversations");
    assert.deepEqual(
      conversations.map(({ lastMessage, unreadCount }) => `${lastMessage.text}: ${unreadCount}`),
      ["Three: 2", "Two: 1"],
    );
  });

  test("search matches the other participant only", async (t) => {
    const { client, neighbor, manager } = await startScenario(t);
    await startConversation(manager, client);
    await startConversation(manager, neighbor);
    assert.deepEqual(await listContactNames(manager, "?q=nico"), [neighbor.fullName]);
    assert.deepEqual(await listContactNames(manager, "?q=marta"), []);
  });
});

describe("a closed conversation", () => {
  const startWithDeactivatedContact = async (t) => {
    const scenario = await startScenario(t);
    const { admin, client, representative } = scenario;
    const conversation = await startConversation(representative, client);
    await representative.postBody(conversation.messagesPath, { text: "Goodbye" });
    await admin.patchBody(`/admin/users/${representative.id}`, { active: false });
    return { ...scenario, conversation };
  };

  test("it stays readable after the contact is deactivated", async (t) => {
    const { client, conversation } = await startWithDeactivatedContact(t);
    assert.equal((await client.getBody(conversation.path)).closed, true);
    assert.equal((await client.getItems(conversation.messagesPath))[0].text, "Goodbye");
  });

  test("its unread count clears", async (t) => {
    const { client, conversation } = await startWithDeactivatedContact(t);
    await client.postBody(`${conversation.path}/read`);
    assert.equal((await client.getBody("/me")).badges.chat, 0);
  });

  test("it refuses a new message", async (t) => {
    const { client, conversation } = await startWithDeactivatedContact(t);
    const { status, body } = await client.post(conversation.messagesPath, { text: "Hello?" });
    assert.deepEqual([status, body.error], [409, "conversation_closed"]);
  });

  test("a manager removed from the project can no longer write to its clients", async (t) => {
    const { admin, client, manager, project } = await startScenario(t);
    const { messagesPath } = await startConversation(manager, client);
    await admin.patchBody(`/projects/${project.id}`, { managerIds: [] });
    assert.equal((await manager.post(messagesPath, { text: "Hello" })).status, 409);
  });
});
