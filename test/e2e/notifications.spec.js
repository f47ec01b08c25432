import { buildCaseInput } from "../support/scenario.js";
import { fillField, findButton, findText, pressButton } from "./actions.js";
import { expect, test } from "./fixtures.js";

const publishNews = ({ manager, project }, title) =>
  manager.postBody("/news", { projectId: project.id, title, body: `All about: ${title}` });

/** Opens the app and waits for its socket, because a banner is not replayed after connecting. */
const openConnectedApp = async ({ openApp, server }, user) => {
  const page = await openApp(user, "/notifications");
  let isConnected = false;
  page.on("websocket", (socket) => socket.on("framereceived", () => (isConnected = true)));
  await page.reload();
  await expect(() => {
    server.sockets.sendEvent([user.id], "pong", null);
    expect(isConnected).toBe(true);
  }).toPass();
  return page;
};

test("acceptance check 11: with news published disabled, publishing creates no notification", async ({
  scenario,
  openApp,
}) => {
  const { admin, manager, client } = scenario;
  await publishNews(scenario, "The crane is up");
  const adminPage = await openApp(admin, "/admin");
  await pressButton(adminPage, /^Notification settings/);
  await expect(findText(adminPage, "Push is not set up on this server")).toBeVisible();
  const ruleSaved = adminPage.waitForResponse("**/admin/notification-rules/news.published");
  await adminPage.getByRole("switch", { name: "News published" }).click();
  await ruleSaved;

  const managerPage = await openApp(manager, "/news");
  await pressButton(managerPage, "Write news");
  await fillField(managerPage, "Title", "The roof is on");
  await fillField(managerPage, "Text", "The last slab was poured today.");
  await pressButton(managerPage, "Publish");
  await expect.poll(() => client.getItems("/news")).toHaveLength(2);

  const clientPage = await openApp(client, "/notifications");
  await expect(findButton(clientPage, /The crane is up/)).toBeVisible();
  await expect(findButton(clientPage, /The roof is on/)).toHaveCount(0);
});

test("an administrator changes a rule's channels and roles", async ({ scenario, openApp }) => {
  const page = await openApp(scenario.admin, "/admin/notifications");
  await pressButton(page, /^Case overdue/);
  await page.getByRole("checkbox", { name: /^E-mail/ }).click();
  await page.getByRole("checkbox", { name: "Client" }).click();
  await pressButton(page, "Save");
  const ruleCard = findButton(page, /^Case overdue/);
  await expect(ruleCard.getByText("In-app · Push", { exact: true })).toBeVisible();
  await expect(ruleCard).toContainText("Project manager, Customer service representative");
});

test("a banner opens its record and clears the count in the tab title", async ({
  scenario,
  server,
  openApp,
}) => {
  const { client, manager, unit } = scenario;
  const page = await openConnectedApp({ openApp, server }, manager);
  const { description } = await client.postBody("/cases", buildCaseInput(unit));
  await expect(page).toHaveTitle("(1) Lintel");
  await pressButton(page.getByRole("status"), /^New case CTG/);
  await expect(findText(page, description)).toBeVisible();
  await expect(page).toHaveTitle("Lintel");
});

test("a banner appears below the header", async ({ scenario, server, openApp }) => {
  const page = await openConnectedApp({ openApp, server }, scenario.client);
  const backBox = await findButton(page, "Back").boundingBox();
  await publishNews(scenario, "The crane is up, and the first slab will be poured next week");
  const banner = page.getByRole("status").filter({ hasText: "crane" });
  await expect
    .poll(async () => (await banner.boundingBox()).y)
    .toBeGreaterThanOrEqual(backBox.y + backBox.height);
});

test("a notification for deleted news says that the item was removed", async ({
  scenario,
  openApp,
}) => {
  const { id } = await publishNews(scenario, "The crane is up");
  // Deleting news also deletes its unread notifications.
  await scenario.client.postBody("/notifications/read-all");
  await scenario.manager.delete(`/news/${id}`);
  const page = await openApp(scenario.client, "/notifications");
  await pressButton(page, /The crane is up/);
  await expect(findText(page, /was removed/)).toBeVisible();
});

test("Mark all read clears every unread marker", async ({ scenario, openApp }) => {
  await publishNews(scenario, "The crane is up");
  await publishNews(scenario, "The roof is on");
  const page = await openApp(scenario.client, "/notifications");
  await expect(findText(page, "New")).toHaveCount(2);
  await pressButton(page, "Mark all read");
  await expect(findText(page, "New")).toHaveCount(0);
});
