import { createUninvitedClient } from "../support/admin.js";
import { buildCaseInput, resolveCase } from "../support/scenario.js";
import {
  chooseOption,
  fillField,
  findButton,
  findText,
  pressButton,
  signInWithCode,
  toggleOptions,
} from "./actions.js";
import { expect, test } from "./fixtures.js";

test("acceptance check 12: deleting a role that has users is refused", async ({
  server,
  openApp,
}) => {
  const page = await openApp(server.admin, "/admin/roles");
  await pressButton(page, "New role");
  await fillField(page, "Name", "Site inspector");
  await page.getByRole("checkbox", { name: "Hand over units" }).click();
  await pressButton(page, "Save");
  await pressButton(page, /Site inspector/);
  const role = (await server.admin.getItems("/admin/roles")).at(-1);
  await server.createUser("client", { roleId: role.id });

  await pressButton(page, "Delete role");
  await pressButton(page, "Delete");
  await expect(page.getByRole("dialog").getByRole("alert")).toHaveText(
    "One user still has this role. Give them another role first.",
  );
  await page.reload();
  await expect(page.getByRole("checkbox", { name: "Hand over units" })).toBeChecked();
});

test("a changed role changes its holder's menu without a new sign-in", async ({
  scenario,
  openApp,
}) => {
  const clientPage = await openApp(scenario.client);
  await expect(clientPage.getByRole("tab", { name: "Cases" })).toBeVisible();
  const adminPage = await openApp(scenario.admin, `/admin/roles/${scenario.client.roleId}`);
  await adminPage.getByRole("checkbox", { name: "Open and follow cases" }).click();
  await pressButton(adminPage, "Save");
  await expect(clientPage.getByRole("tab", { name: "Cases" })).toBeHidden();
  await expect(clientPage.getByRole("tab", { name: "My Project" })).toBeVisible();
});

test("a new department and position can be given to a user", async ({ scenario, openApp }) => {
  const page = await openApp(scenario.admin, "/admin/positions");
  await pressButton(page, "Add a department first");
  await pressButton(page, "New department");
  await fillField(page, "Name", "Construction");
  await pressButton(page, "Save");
  await pressButton(page, "Back");
  await pressButton(page, "New position");
  await chooseOption(page, "Department", "Construction");
  await fillField(page, "Name", "Site engineer");
  await pressButton(page, "Save");
  await expect(findButton(page, /Site engineer/)).toBeVisible();

  await page.goto(`${scenario.server.url}/app/admin/users/${scenario.manager.id}`);
  await pressButton(page, "Edit");
  await chooseOption(page, "Department", "Construction");
  await chooseOption(page, "Position", "Site engineer");
  await pressButton(page, "Save");
  await expect(findButton(page, "Edit")).toBeVisible();
  await expect(findText(page, "Site engineer")).toBeVisible();
});

test("deactivation signs the user out and offers to transfer their work", async ({
  scenario,
  openApp,
}) => {
  const { admin, client, manager, representative, unit } = scenario;
  const caseRecord = await client.postBody("/cases", buildCaseInput(unit));
  const representativePage = await openApp(representative);
  const page = await openApp(admin, `/admin/users/${representative.id}`);
  await pressButton(page, "Deactivate");
  await pressButton(page.getByRole("dialog"), "Deactivate");
  await expect(findButton(representativePage, "Sign in")).toBeVisible();

  await page.getByRole("radio", { name: "Marta Mejía" }).click();
  await pressButton(page, "Pass clients and cases");
  await expect(findButton(page, "Reactivate")).toBeVisible();
  expect((await admin.getBody(`/cases/${caseRecord.id}`)).assigneeId).toBe(manager.id);
  expect((await client.getBody("/me")).user.repUserId).toBe(manager.id);
});

test("Select all assigns the clients beyond the first page too", async ({ scenario, openApp }) => {
  const { server, admin, manager } = scenario;
  await Promise.all(
    Array.from({ length: 60 }, (_item, index) =>
      createUninvitedClient(server, `buyer${index}@example.com`),
    ),
  );
  const page = await openApp(admin, "/admin/assignments");
  await chooseOption(page, "Representative", "None");
  await pressButton(page, "Select all");
  await pressButton(page, "Assign");
  await page.getByRole("radio", { name: "Marta Mejía" }).click();
  await pressButton(page.getByRole("dialog"), "Assign");
  await expect(findText(page, "61 clients updated")).toBeVisible();
  expect((await admin.getBody(`/admin/users/${manager.id}/workload`)).clientCount).toBe(61);
});

test("an owner invited with their project signs in from the mail's link", async ({
  scenario,
  openApp,
}) => {
  const { server, admin, unit } = scenario;
  const { inbox } = server.mailer;
  await createUninvitedClient(server, "nora@example.com", { unitIds: [unit.id] });
  const adminPage = await openApp(admin, "/admin/invitations");
  await pressButton(adminPage, "Invite owners");
  await pressButton(adminPage, "Send 1 invitation");
  await expect.poll(() => inbox.length).toBe(1);

  const page = await openApp(null);
  await page.goto(inbox[0].text.match(/http\S+/)[0]);
  await signInWithCode(page, inbox, "nora@example.com");
  await expect(page.getByRole("tab", { name: "My Project" })).toBeVisible();
});

test("a unit's page keeps its history through a resale, open cases first", async ({
  scenario,
  openApp,
}) => {
  const { admin, client, unit } = scenario;
  await client.postBody("/cases", buildCaseInput(unit, { title: "Open leak" }));
  await resolveCase(
    admin,
    (await client.postBody("/cases", buildCaseInput(unit, { title: "Fixed door" }))).id,
  );
  await admin.postBody("/warranties", {
    unitId: unit.id,
    component: "Windows",
    months: 12,
    startDate: "2026-01-15",
  });
  const page = await openApp(admin, "/units");
  await page.getByRole("searchbox").fill("nunez");
  await expect(findButton(page, /T2-805/)).toBeHidden();
  await pressButton(page, /T2-804/);

  await pressButton(page, "Change owner");
  await toggleOptions(page, "Owners", ["Clara Núñez"]);
  await pressButton(page, "New client");
  await fillField(page, "Full name", "Nora Paz");
  await fillField(page, "E-mail", "nora@example.com");
  await pressButton(page, "Add client");
  await expect(findButton(page, "Owners: Nora Paz")).toBeVisible();
  await expect(page.getByText(/^Clara Núñez will lose this unit/)).toBeVisible();
  await pressButton(page, "Save");
  await expect(findButton(page, "Open Nora Paz")).toBeVisible();
  await expect(findButton(page, /CTG-/)).toHaveText([/Open leak/, /Fixed door/]);
  await expect(findText(page, "Windows")).toBeVisible();
  await pressButton(page, /See who changed what/);
  await expect(findText(page, "Removed: Clara Núñez")).toBeVisible();
});
