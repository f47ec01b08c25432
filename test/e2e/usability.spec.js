import { DESK_VIEWPORT } from "../support/browserSession.js";
import { buildCaseInput } from "../support/scenario.js";
import { findButton, findText, pressButton } from "./actions.js";
import { expect, test } from "./fixtures.js";

const isNewsUrl = (url) => url.pathname === "/news";

/** Opens News with a response whose title is an object, which makes React throw while rendering. */
const openCrashedScreen = async (openApp, user) => {
  const page = await openApp(user);
  await page.route(isNewsUrl, (route) =>
    route.fulfill({ json: { items: [{ id: "malformed", title: {} }], next: null } }),
  );
  await pressButton(page, "News");
  await expect(findText(page, "This screen stopped working")).toBeVisible();
  return page;
};

test("a screen that crashes offers a way back to Home", async ({ scenario, openApp }) => {
  const page = await openCrashedScreen(openApp, scenario.client);

  await pressButton(page, "Go to Home");

  await expect(page.getByRole("heading", { name: scenario.client.fullName })).toBeVisible();
});

test("Cases opens on the tab of the client's newest case", async ({ scenario, openApp }) => {
  const { client, unit } = scenario;
  const { title } = await client.postBody("/cases", buildCaseInput(unit));

  const page = await openApp(client, "/cases");

  await expect(page.getByRole("tab", { name: "Technical issues", selected: true })).toBeVisible();
  await expect(findText(page, title)).toBeVisible();
});

test("a client who finds no open times is led to the chat", async ({ scenario, openApp }) => {
  const page = await openApp(scenario.client, "/appointments/book");

  await pressButton(page, "Start a chat");

  await expect(findText(page, scenario.representative.fullName)).toBeVisible();
});

test("a list's primary action is in the header on a desk", async ({ scenario, openApp }) => {
  const page = await openApp(scenario.client, "/cases", { viewport: DESK_VIEWPORT });

  const buttonBox = await findButton(page, "New case").boundingBox();
  const tabsBox = await page.getByRole("tablist").boundingBox();

  expect(buttonBox.y + buttonBox.height).toBeLessThan(tabsBox.y);
});

test("a picker reopens without its previous search", async ({ server, openApp }) => {
  const page = await openApp(server.admin, "/admin/projects/new");
  await pressButton(page, /^Time zone/);
  await page.getByRole("searchbox").fill("Bogota");
  await pressButton(page, "Close");

  await pressButton(page, /^Time zone/);

  await expect(page.getByRole("searchbox")).toHaveValue("");
});
