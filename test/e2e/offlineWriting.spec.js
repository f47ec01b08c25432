import { HEARTBEAT_INTERVAL_MS } from "../../rules/realtime.js";
import { startConversation } from "../support/chat.js";
import {
  buildPhotoFile,
  fillField,
  findButton,
  findField,
  findText,
  pickFiles,
  pressButton,
  signInWithCode,
} from "./actions.js";
import {
  expect,
  submitRequest,
  test,
  waitForServiceWorker,
  waitUntilStored,
} from "./offlineFixtures.js";

const listCaseTitles = async (user) => (await user.getItems("/cases")).map(({ title }) => title);

const attachPhoto = async (page, name) => {
  await pressButton(page, "Add a photo or file");
  await pickFiles(page, "Gallery", [await buildPhotoFile(name)]);
  await expect(findButton(page, `Remove ${name}`)).toBeVisible();
};

test("a photo and two texts queued offline survive a reload and arrive once each, in order", async ({
  scenario,
  openApp,
  setOffline,
}) => {
  const { client, manager } = scenario;
  const conversation = await startConversation(client, manager);
  const page = await openApp(client, `/chat/${conversation.id}`);
  await waitUntilStored(page, '"messages"');
  await waitForServiceWorker(page);
  await setOffline(page, true);

  await attachPhoto(page, "wall.jpg");
  for (const [index, text] of ["", "First", "Second"].entries()) {
    await fillField(page, "Write a message", text);
    await pressButton(page, "Send");
    await expect(findText(page, "Pending")).toHaveCount(index + 1);
  }
  await page.reload();
  await expect(findText(page, "Offline. 3 items will be sent later.")).toBeVisible();
  await expect(findText(page, "Pending")).toHaveCount(3);

  await setOffline(page, false);
  await expect(findText(page, "Pending")).toHaveCount(0);
  const messages = (await manager.getItems(conversation.messagesPath)).reverse();
  expect(messages.map(({ text, attachment }) => attachment?.name ?? text)).toEqual([
    "wall.jpg",
    "First",
    "Second",
  ]);
});

test("a case whose response is lost gets one number and one notification", async ({
  scenario,
  openApp,
  faults,
}) => {
  const { client, manager } = scenario;
  const page = await openApp(client, "/cases");
  faults.selectFault = ({ path }) => path === "/cases" && "lostResponse";
  await submitRequest(page, "Extra key");
  await expect(findText(page, "Pending")).toBeVisible();
  await expect.poll(() => manager.getItems("/notifications")).toHaveLength(1);

  const retry = page.waitForResponse(
    (response) => response.request().method() === "POST" && response.url().endsWith("/cases"),
  );
  faults.selectFault = () => null;
  await retry;
  await expect(findButton(page, /PQR-\d{4}-0001/)).toBeVisible();
  expect(await listCaseTitles(manager)).toEqual(["Extra key"]);
  expect(await manager.getItems("/notifications")).toHaveLength(1);
});

test("a conversation catches up after its socket dies silently", async ({ scenario, openApp }) => {
  const { server, client, manager } = scenario;
  const conversation = await startConversation(client, manager);
  const page = await openApp(client);
  await page.clock.install();
  const connections = [];
  await page.routeWebSocket(/\/ws/, (socket) => {
    const connection = { isDead: false, frameCount: 0 };
    connections.push(connection);
    socket.connectToServer().onMessage((frame) => {
      connection.frameCount += 1;
      if (!connection.isDead) socket.send(frame);
    });
  });
  await page.goto(`${server.url}/app/chat/${conversation.id}`);
  await expect(async () => {
    await manager.postBody(conversation.messagesPath, { text: "Delivered" });
    expect(connections[0].frameCount).toBeGreaterThan(0);
  }).toPass();
  await expect(findText(page, "Delivered").first()).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);

  connections[0].isDead = true;
  await manager.postBody(conversation.messagesPath, { text: "Missed" });
  // The first heartbeat sends a ping, and the second finds that no pong arrived.
  await page.clock.fastForward(HEARTBEAT_INTERVAL_MS);
  await page.clock.fastForward(HEARTBEAT_INTERVAL_MS);
  await expect(findText(page, "Missed")).toBeVisible({ timeout: 3 * HEARTBEAT_INTERVAL_MS });
  expect(connections).toHaveLength(2);
});

test("a refused message shows why, and can be edited and sent again", async ({
  scenario,
  openApp,
  faults,
}) => {
  const { client, manager } = scenario;
  const conversation = await startConversation(client, manager);
  const page = await openApp(client, `/chat/${conversation.id}`);
  faults.selectFault = ({ method }) => method === "POST" && "refusal";
  await fillField(page, "Write a message", "Helo");
  await pressButton(page, "Send");
  await expect(findText(page, "Injected refusal")).toBeVisible();
  await expect(findField(page, "Write a message")).toHaveValue("");

  faults.selectFault = () => null;
  await pressButton(page, "Edit");
  await expect(findField(page, "Write a message")).toHaveValue("Helo");
  await expect(findText(page, "Injected refusal")).toBeHidden();
  await fillField(page, "Write a message", "Hello");
  await pressButton(page, "Send");
  await expect
    .poll(() => manager.getItems(conversation.messagesPath))
    .toMatchObject([{ text: "Hello" }]);
});

test("a half-written case and its photo survive closing the app", async ({ scenario, openApp }) => {
  const page = await openApp(scenario.client, "/cases/new?type=request");
  await fillField(page, "Title", "Extra key");
  await attachPhoto(page, "door.jpg");
  await waitUntilStored(page, "door.jpg");

  await page.goto(`${scenario.server.url}/app/cases`);
  await pressButton(page, "Continue draft");
  await expect(findField(page, "Title")).toHaveValue("Extra key");
  await fillField(page, "Description", "For the storeroom.");
  await pressButton(page, "Send case");
  await expect(findButton(page, "New case")).toBeVisible();
  await pressButton(page, /PQR-\d{4}-0001/);
  await expect(findButton(page, "Photo 1 of 1")).toBeVisible();
});

test("a full device is reported and the form keeps its text", async ({ scenario, openApp }) => {
  const page = await openApp(scenario.client, "/cases");
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("Quota exceeded", "QuotaExceededError");
    };
  });
  await submitRequest(page, "Extra key");
  await expect(page.getByRole("alert")).toContainText("This device has no room");
  await expect(findField(page, "Title")).toHaveValue("Extra key");
});

test("two tabs keep each other's pending cases", async ({ scenario, openApp, setOffline }) => {
  const firstTab = await openApp(scenario.client, "/cases");
  await waitForServiceWorker(firstTab);
  await setOffline(firstTab, true);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(firstTab.url());
  await expect(findButton(secondTab, "New case")).toBeVisible();

  await submitRequest(firstTab, "First");
  await submitRequest(secondTab, "Second");
  await expect(findText(firstTab, "Pending")).toHaveCount(2);
  await setOffline(firstTab, false);
  await expect.poll(() => listCaseTitles(scenario.client)).toEqual(["Second", "First"]);
});

test("after a session expires, its pending case waits for the same user", async ({
  scenario,
  openApp,
  faults,
}) => {
  const { server, client, neighbor, manager } = scenario;
  const page = await openApp(client, "/cases");
  faults.selectFault = ({ method, path }) =>
    method === "POST" && path === "/cases" && "serverError";
  await submitRequest(page, "Extra key");
  await expect(findText(page, "Pending")).toBeVisible();
  await client.delete("/auth/session");
  await expect(findButton(page, "Sign in")).toBeVisible();
  faults.selectFault = () => null;

  await signInWithCode(page, server.mailer.inbox, neighbor.email);
  await page.getByRole("tab", { name: "Cases" }).click();
  await expect(findButton(page, "New case")).toBeVisible();
  await expect(findText(page, "Extra key")).toBeHidden();
  await page.goto(`${server.url}/app/profile`);
  await pressButton(page, "Sign out");
  await pressButton(page.getByRole("dialog"), "Sign out");
  expect(await listCaseTitles(manager)).toEqual([]);

  await signInWithCode(page, server.mailer.inbox, client.email);
  await expect.poll(() => listCaseTitles(manager)).toEqual(["Extra key"]);
});
