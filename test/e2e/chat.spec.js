import { readSiteVideo } from "../../dev/demo/chat.js";
import { insertMessages, startConversation } from "../support/chat.js";
import { fillField, findButton, findField, findText, pickFiles, pressButton } from "./actions.js";
import { expect, test } from "./fixtures.js";

const WIDE_SCREEN = { viewport: { width: 1280, height: 860 } };

const sendText = async (page, text) => {
  await fillField(page, "Write a message", text);
  await pressButton(page, "Send");
};

test("acceptance check 8: a manager's video appears for the client and plays", async ({
  scenario: { client, manager },
  openApp,
}) => {
  const { id } = await startConversation(client, manager);
  const clientPage = await openApp(client, `/chat/${id}`);
  await expect(findText(clientPage, "No messages yet")).toBeVisible();

  const managerPage = await openApp(manager, `/chat/${id}`);
  await pressButton(managerPage, "Add a photo or file");
  await pickFiles(managerPage, "Gallery", [
    { name: "site.mp4", mimeType: "video/mp4", buffer: await readSiteVideo() },
  ]);
  await pressButton(managerPage, "Send");

  await expect(findText(clientPage, "0:04")).toBeVisible();
  await pressButton(clientPage, "Play site.mp4");
  const getPlayPosition = () => clientPage.locator("video").evaluate((video) => video.currentTime);
  await expect.poll(getPlayPosition).toBeGreaterThan(0.5);
});

test("acceptance check 9: an offline message is pending, then delivered", async ({
  scenario: { client, manager },
  openApp,
}) => {
  const { id, messagesPath } = await startConversation(client, manager);
  const page = await openApp(client, `/chat/${id}`);
  await expect(findField(page, "Write a message")).toBeVisible();

  await page.context().setOffline(true);
  await sendText(page, "Is the lift working?");
  await expect(findText(page, "Pending")).toBeVisible();
  expect(await manager.getItems(messagesPath)).toEqual([]);

  await page.context().setOffline(false);
  await expect(findText(page, /· Sent$/)).toBeVisible();
  expect(await manager.getItems(messagesPath)).toMatchObject([{ text: "Is the lift working?" }]);
});

test("a client's first message goes from unread to read on both screens", async ({
  scenario: { client, representative },
  openApp,
}) => {
  const staffPage = await openApp(representative, "/chat");
  await expect(findText(staffPage, "No conversations yet")).toBeVisible();
  const clientPage = await openApp(client, "/chat");
  await pressButton(clientPage, /^Rafael Ruiz/);
  await sendText(clientPage, "Good morning");
  await expect(findText(clientPage, /· Sent$/)).toBeVisible();
  await expect(staffPage.getByLabel("Chat, 1 unread")).toBeVisible();

  await pressButton(staffPage, /^Clara Núñez, 1 unread.*Good morning/);
  await expect(findText(clientPage, /· Read$/)).toBeVisible();
  await pressButton(staffPage, "Back");
  await expect(staffPage.getByLabel(/unread/)).toHaveCount(0);
});

test("on a wide screen Enter sends, and Shift+Enter adds a line", async ({
  scenario: { manager },
  openApp,
}) => {
  const page = await openApp(manager, "/chat", WIDE_SCREEN);
  await pressButton(page, "New chat");
  await page.getByRole("radio", { name: "Nico Vega" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  const field = findField(page, "Write a message");
  await field.pressSequentially("Hello");
  await field.press("Shift+Enter");
  await field.pressSequentially("Nico");
  await field.press("Enter");

  await expect(findButton(page, /^Nico Vega.*You: Hello/)).toBeVisible();
  expect(await manager.getItems("/conversations")).toMatchObject([
    { lastMessage: { text: "Hello\nNico" } },
  ]);
});

test("a long conversation opens at its newest message and loads older ones on scroll", async ({
  scenario: { server, client, manager },
  openApp,
}) => {
  const conversation = await startConversation(client, manager);
  await insertMessages(server, conversation, 10_000);
  const page = await openApp(client, `/chat/${conversation.id}`);
  await expect(findText(page, "Message 10000")).toBeInViewport();

  await findText(page, "Message 10000").hover();
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(findText(page, "Message 9940")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await pressButton(page, "Go to the latest message");
  await expect(findText(page, "Message 10000")).toBeInViewport();
  await manager.postBody(conversation.messagesPath, { text: "One more" });
  await expect(findText(page, "One more")).toBeInViewport();
});

test("a conversation with a deactivated person says whom to write to now", async ({
  scenario: { admin, client, representative },
  openApp,
}) => {
  const { messagesPath } = await startConversation(representative, client);
  await representative.postBody(messagesPath, { text: "Today is my last day." });
  await admin.patchBody(`/admin/users/${representative.id}`, { active: false });

  const page = await openApp(client, "/chat");
  await pressButton(page, /^Rafael Ruiz, 1 unread/);
  await expect(findText(page, "Today is my last day.")).toBeVisible();
  await expect.poll(async () => (await client.getBody("/me")).badges.chat).toBe(0);
  await pressButton(page, "Write to Marta Mejía");
  await expect(page.getByRole("heading", { name: "Marta Mejía" })).toBeVisible();
});
