import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { MAX_MESSAGE_LENGTH } from "../../rules/chat.js";
import { insertMessages, startConversation } from "../support/chat.js";
import { createJpeg, createPdf } from "../support/sampleFiles.js";
import { startScenario } from "../support/scenario.js";
import { openSocketProbe } from "../support/socketProbe.js";
import { TEST_INSTANT } from "../support/testServer.js";

const startWithConversation = async (t) => {
  const scenario = await startScenario(t);
  const conversation = await startConversation(scenario.client, scenario.manager);
  const { path, messagesPath } = conversation;
  return { ...scenario, conversation, messagesPath, readPath: `${path}/read` };
};

describe("sending a message", () => {
  test("the response equals the message that the list returns", async (t) => {
    const { client, manager, messagesPath } = await startWithConversation(t);
    const fileKey = await client.uploadFile(await createPdf(), "plan.pdf");
    const message = await client.postBody(messagesPath, { text: "The plan", fileKey });
    assert.equal(message.attachment.name, "plan.pdf");
    assert.deepEqual(await manager.getItems(messagesPath), [message]);
  });

  test("message.new reaches both participants and nobody else", async (t) => {
    const { server, client, manager, representative, admin, messagesPath } =
      await startWithConversation(t);
    const probes = await Promise.all(
      [client, manager, representative, admin].map((user) => openSocketProbe(server, user)),
    );
    const message = await client.postBody(messagesPath, { text: "Hello" });
    const events = await Promise.all(probes.map((probe) => probe.listEvents("message.new")));
    assert.deepEqual(events, [[message], [message], [], []]);
  });

  test("the recipient gets a notification that links to the conversation", async (t) => {
    const { client, manager, conversation, messagesPath } = await startWithConversation(t);
    const fileKey = await client.uploadFile(await createJpeg(), "leak.jpg");
    await client.postBody(messagesPath, { fileKey });
    const [{ title, body, link }] = await manager.getItems("/notifications");
    assert.deepEqual(
      [title, body, link],
      ["Message from Clara Núñez", "Photo", `/chat/${conversation.id}`],
    );
  });

  test("a repeated id stores one message", async (t) => {
    const { client, messagesPath } = await startWithConversation(t);
    const input = { id: randomUUID(), text: "Hello" };
    await Promise.all([client.postBody(messagesPath, input), client.postBody(messagesPath, input)]);
    assert.equal((await client.getItems(messagesPath)).length, 1);
  });

  test("another sender's id is a conflict", async (t) => {
    const { client, manager, messagesPath } = await startWithConversation(t);
    const { id } = await client.postBody(messagesPath, { text: "Hello" });
    assert.equal((await manager.post(messagesPath, { id, text: "Hello" })).status, 409);
  });

  test("empty, oversized and mistyped input is refused", async (t) => {
    const { client, messagesPath } = await startWithConversation(t);
    const oversizedText = "a".repeat(MAX_MESSAGE_LENGTH + 1);
    for (const input of [
      {},
      { text: " " },
      { text: oversizedText },
      { text: [5] },
      { fileKey: [] },
    ]) {
      assert.equal((await client.post(messagesPath, input)).status, 422);
    }
  });

  test("a file that someone else uploaded cannot be attached", async (t) => {
    const { client, neighbor, messagesPath } = await startWithConversation(t);
    const fileKey = await neighbor.uploadFile(await createJpeg(), "private.jpg");
    assert.equal((await client.post(messagesPath, { fileKey })).status, 404);
  });
});

describe("reading a conversation", () => {
  test("pages run newest first without gaps while new messages arrive", async (t) => {
    const { server, client, conversation, messagesPath } = await startWithConversation(t);
    await insertMessages(server, conversation, 70);
    const firstPage = await client.getBody(messagesPath);
    await client.postBody(messagesPath, { text: "Newer" });
    const secondPage = await client.getBody(`${messagesPath}?cursor=${firstPage.next}`);
    assert.deepEqual(
      [...firstPage.items, ...secondPage.items].map(({ text }) => text),
      Array.from({ length: 70 }, (_item, index) => `Message ${70 - index}`),
    );
  });

  test("the Chat badge counts unread messages", async (t) => {
    const { client, manager, messagesPath } = await startWithConversation(t);
    for (const text of ["One", "Two", "Three"]) await manager.postBody(messagesPath, { text });
    assert.equal((await client.getBody("/me")).badges.chat, 3);
  });

  test("only the messages that the reader received are marked read", async (t) => {
    const { client, manager, messagesPath, readPath } = await startWithConversation(t);
    await client.postBody(messagesPath, { text: "Question" });
    await manager.postBody(messagesPath, { text: "Answer" });
    await client.postBody(readPath);
    const messages = await manager.getItems(messagesPath);
    assert.deepEqual(
      messages.map(({ readAt }) => readAt),
      [TEST_INSTANT, null],
    );
  });

  test("the sender gets one message.read, also when the request is repeated", async (t) => {
    const { server, client, manager, messagesPath, readPath } = await startWithConversation(t);
    const probe = await openSocketProbe(server, manager);
    await manager.postBody(messagesPath, { text: "Hello" });
    const receipt = await client.postBody(readPath);
    await client.postBody(readPath);
    assert.deepEqual(await probe.listEvents("message.read"), [receipt]);
  });

  test("its notification is marked read too", async (t) => {
    const { client, manager, messagesPath, readPath } = await startWithConversation(t);
    await manager.postBody(messagesPath, { text: "Hello" });
    await client.postBody(readPath);
    assert.equal((await client.getItems("/notifications"))[0].readAt, TEST_INSTANT);
  });
});

describe("privacy", () => {
  for (const outsiderKey of ["neighbor", "representative", "admin"]) {
    test(`a chat attachment is 404 for ${outsiderKey}`, async (t) => {
      const {
        client,
        manager,
        messagesPath,
        [outsiderKey]: outsider,
      } = await startWithConversation(t);
      const fileKey = await client.uploadFile(await createJpeg(), "leak.jpg");
      await client.postBody(messagesPath, { fileKey });
      assert.equal((await manager.get(`/files/${fileKey}`)).status, 200);
      assert.equal((await outsider.get(`/files/${fileKey}`)).status, 404);
    });

    test(`every route of the conversation is 404 for ${outsiderKey}`, async (t) => {
      const {
        conversation,
        messagesPath,
        readPath,
        [outsiderKey]: outsider,
      } = await startWithConversation(t);
      const responses = await Promise.all([
        outsider.get(conversation.path),
        outsider.get(messagesPath),
        outsider.post(messagesPath, { text: "Hello" }),
        outsider.post(readPath),
      ]);
      assert.deepEqual(
        responses.map(({ status }) => status),
        [404, 404, 404, 404],
      );
    });
  }
});
