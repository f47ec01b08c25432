import { createPdf } from "../support/sampleFiles.js";
import { buildCaseInput } from "../support/scenario.js";
import {
  chooseOption,
  fillField,
  findButton,
  findField,
  findText,
  pressButton,
} from "./actions.js";
import { expect, test } from "./fixtures.js";

const DESK = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };

const findRailItem = (page, name) => page.getByRole("navigation").getByLabel(name);

const findHeading = (page, name) => page.getByRole("heading", { name, exact: true, level: 1 });

test("back and forward retrace the side rail and the screens opened from it", async ({
  scenario,
  openApp,
}) => {
  const page = await openApp(scenario.admin, "/units", DESK);
  await pressButton(page, /T2-804/);
  await findRailItem(page, "Admin").click();
  await pressButton(page, /^Users/);
  await pressButton(page, /^Clara Núñez/);
  await expect(page).toHaveURL(new RegExp(`/app/admin/users/${scenario.client.id}$`));

  for (const title of ["Users", "Admin", "T2-804", "Units"]) {
    await page.goBack();
    await expect(findHeading(page, title)).toBeVisible();
  }
  await page.goForward();
  await expect(findHeading(page, "T2-804")).toBeVisible();
});

test("the side rail asks before it leaves an unsaved form", async ({ server, openApp }) => {
  const page = await openApp(server.admin, "/admin/users/new", DESK);
  await fillField(page, "Full name", "Nora");
  await findRailItem(page, "Units").click();
  await pressButton(page, "Discard");
  await expect(findHeading(page, "Units")).toBeVisible();
});

test("a reload keeps a table's filter", async ({ scenario, openApp }) => {
  const page = await openApp(scenario.admin, "/admin/users", DESK);
  await chooseOption(page, "Role", "Project manager");
  await page.reload();
  await expect(findButton(page, /@example\.com/)).toHaveText([/Marta Mejía/]);
});

test("the queue opens its first case beside it, under a link that can be copied", async ({
  scenario,
  openApp,
}) => {
  const { client, manager, admin, unit } = scenario;
  const { id, description } = await client.postBody("/cases", buildCaseInput(unit));
  const page = await openApp(manager, "/queue", DESK);
  await expect(page).toHaveURL(new RegExp(id));

  const colleaguePage = await openApp(admin, page.url().split("/app")[1], DESK);
  await expect(findText(colleaguePage, description)).toBeVisible();
  await expect(findHeading(colleaguePage, "Case queue")).toBeVisible();
});

test("a new case replaces the one that was open beside the list", async ({ scenario, openApp }) => {
  const { client, unit } = scenario;
  const olderCase = await client.postBody("/cases", buildCaseInput(unit, { type: "request" }));
  const page = await openApp(client, "/cases", DESK);
  await expect(findHeading(page, olderCase.number)).toBeVisible();

  await pressButton(page, "New case");
  await fillField(page, "Title", "Spare key");
  await fillField(page, "Description", "One more key for the storeroom.");
  await pressButton(page, "Send case");

  await expect(findHeading(page, /^PQR-\d+-0002$/)).toBeVisible();
});

test("a newer case of another type does not switch the tab beside an open case", async ({
  scenario,
  openApp,
}) => {
  const { client, manager, unit } = scenario;
  const { number } = await client.postBody("/cases", buildCaseInput(unit, { type: "request" }));
  const page = await openApp(client, "/cases", DESK);
  await expect(findHeading(page, number)).toBeVisible();

  await manager.postBody("/cases", buildCaseInput(unit, { clientId: client.id }));

  await expect(page.getByRole("tab", { name: "Technical issues, 1 unread" })).toBeVisible();
  await expect(page.getByRole("tab", { selected: true })).toHaveText("Requests");
});

test("the side rail keeps the section that a document was opened from", async ({
  scenario,
  openApp,
}) => {
  const { client, manager, project } = scenario;
  const fileKey = await manager.uploadFile(await createPdf(["Welcome"]), "manual.pdf");
  await manager.postBody("/manuals", { projectId: project.id, title: "Home guide", fileKey });
  const page = await openApp(client, "/manuals", DESK);

  await pressButton(page, /Home guide/);

  await expect(findHeading(page, "Home guide")).toBeVisible();
  await expect(findRailItem(page, "Manuals")).toHaveAttribute("aria-current", "page");
});

test("a form is completed with Tab, Space and Enter, under a visible focus ring", async ({
  server,
  openApp,
}) => {
  const page = await openApp(server.admin, "/admin/roles", DESK);
  await findButton(page, "New role").press("Enter");
  await fillField(page, "Name", "Tenant");
  await page.keyboard.press("Tab");
  const checkbox = page.getByRole("checkbox", { name: "See construction progress" });
  await expect(checkbox).toBeFocused();
  await expect(checkbox).not.toHaveCSS("outline-style", "none");
  await page.keyboard.press("Space");
  await expect(checkbox).not.toBeChecked();
  await page.keyboard.press("Shift+Tab");
  await page.keyboard.press("Enter");
  await expect(findButton(page, /Tenant/)).toContainText("7 permissions");
});

test("Enter submits a sheet's form", async ({ server, openApp }) => {
  const page = await openApp(server.admin, "/admin/departments", DESK);
  await findButton(page, "New department").press("Enter");
  await fillField(page, "Name", "Sales");
  await findField(page, "Name").press("Enter");
  await expect(findButton(page, /Sales/)).toBeVisible();
});

test("Escape closes a sheet and returns the focus to its button", async ({ server, openApp }) => {
  const page = await openApp(server.admin, "/admin/users", DESK);
  await findButton(page, "Role").press("Space");
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(findButton(page, "Role")).toBeFocused();
});
