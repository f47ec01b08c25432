import { readFile } from "node:fs/promises";
import { buildCaseInput, resolveCase } from "../support/scenario.js";
import {
  buildPhotoFile,
  chooseOption,
  fillField,
  findButton,
  findText,
  pickFiles,
  pressButton,
} from "./actions.js";
import { expect, test } from "./fixtures.js";

const createCase = ({ client, unit }, fields) =>
  client.postBody("/cases", buildCaseInput(unit, fields));

test("staff open an urgent case for a unit's owner and find it in the queue", async ({
  scenario,
  openApp,
}) => {
  const page = await openApp(scenario.manager, `/cases/new?unitId=${scenario.unit.id}`);
  await page.getByRole("checkbox", { name: "This is urgent" }).click();
  await fillField(page, "Title", "Smell of gas");
  await fillField(page, "Description", "Reported by phone.");
  await chooseOption(page, "Location", "Kitchen");
  await chooseOption(page, "Category", "Gas");
  await pressButton(page, "Send case");

  await expect(page).toHaveURL(/\/queue\?unitId=/);
  await expect(findButton(page, /CTG-.*Urgent.*Smell of gas/)).toBeVisible();
  expect(await scenario.client.getItems("/cases")).toHaveLength(1);
});

test("the case form offers the emergency number offline", async ({ scenario, openApp }) => {
  const { admin, client, project } = scenario;
  await admin.patchBody(`/projects/${project.id}`, { emergencyPhone: "+57 604 555 0178" });
  const page = await openApp(client);
  await expect(findText(page, new RegExp(project.name)).first()).toBeVisible();
  await page.waitForLoadState("networkidle");
  await page.context().setOffline(true);

  await page.getByRole("tab", { name: "Cases" }).click();
  await page.getByRole("tab", { name: "Technical issues" }).click();
  await pressButton(page, "New case");
  await page.getByRole("checkbox", { name: "This is urgent" }).click();
  await expect(findButton(page, "Call +57 604 555 0178")).toBeEnabled();
});

test("an internal note stays off the client's timeline", async ({ scenario, openApp }) => {
  const { id } = await createCase(scenario);
  const page = await openApp(scenario.manager, `/cases/${id}`);
  await page.getByRole("tab", { name: "Internal note" }).click();
  await fillField(page, "Add a note for staff only", "Charge it to the contractor.");
  await pressButton(page, "Send");

  await expect(page.getByRole("listitem").last()).toContainText(
    /Internal note.*Hidden from the client/,
  );
  expect((await scenario.client.getBody(`/cases/${id}`)).events).toHaveLength(1);
});

test("staff assign and move several cases together", async ({ scenario, openApp }) => {
  await createCase(scenario);
  await createCase(scenario);
  const page = await openApp(scenario.manager, "/queue");
  const selectAllCases = async () => {
    await pressButton(page, "Select cases");
    await page.getByRole("checkbox", { name: "All shown" }).click();
  };

  await expect(findButton(page, /CTG-/)).toHaveCount(2);
  await selectAllCases();
  await chooseOption(page, "Assign", "Marta Mejía");
  await selectAllCases();
  await pressButton(page, "Change status");
  await pressButton(page, "Start review (2)");
  await pressButton(page.getByRole("dialog", { name: "Start review (2)" }), "Start review (2)");
  await expect(findButton(page, /CTG-.*In review.*· You/)).toHaveCount(2);
});

test("a repair with an after-photo is confirmed, rated and counted in Reports", async ({
  scenario,
  openApp,
}) => {
  const { admin, client, manager } = scenario;
  const { id } = await createCase(scenario);
  await manager.postBody(`/cases/${id}/status`, { status: "in_review" });
  const staffPage = await openApp(manager, `/cases/${id}`);
  await pressButton(staffPage, "Start work");
  await pressButton(staffPage, "Mark resolved");
  await pressButton(staffPage, "Add a photo");
  await pickFiles(staffPage, "Gallery", [await buildPhotoFile("after.jpg")]);
  await expect(findButton(staffPage, "Remove after.jpg")).toBeVisible();
  await pressButton(staffPage.getByRole("dialog"), "Mark resolved");

  const clientPage = await openApp(client, `/cases/${id}`);
  await expect(
    clientPage.getByRole("listitem").filter({ hasText: "Resolved" }).locator("img"),
  ).toBeVisible();
  await pressButton(clientPage, "Fixed");
  await clientPage.getByRole("radio", { name: "4 stars" }).click();
  await pressButton(clientPage, "Send rating");
  await expect(clientPage.getByRole("img", { name: "4 stars" })).toBeVisible();

  await expect(
    findButton(await openApp(admin, "/admin/reports"), "Client rating 4 / 5"),
  ).toBeVisible();
});

test("Not fixed reopens the case", async ({ scenario, openApp }) => {
  const { id } = await createCase(scenario);
  await resolveCase(scenario.manager, id);
  const page = await openApp(scenario.client, `/cases/${id}`);
  await pressButton(page, "Not fixed");
  await pressButton(page, "Reopen case");
  await expect(findText(page, "Reopened")).toBeVisible();
});

test("a report figure opens and exports exactly its cases", async ({ scenario, openApp }) => {
  await createCase(scenario);
  await createCase(scenario, { type: "complaint", title: "=1+1" });
  const page = await openApp(scenario.admin, "/admin/reports");
  await chooseOption(page, "Period", "All time");
  await pressButton(page, "Complaint: 1");
  await expect(findButton(page, /^(PQR|CTG)-/)).toHaveText([/=1\+1/]);

  const download = page.waitForEvent("download");
  await pressButton(page, "Export");
  const csv = await readFile(await (await download).path(), "utf8");
  expect(csv.trim().split("\r\n").slice(1)).toEqual([expect.stringContaining(`"'=1+1"`)]);
});
