import { runScript, startProductionServer } from "../support/productionServer.js";
import { startSmtpServer } from "../support/smtpServer.js";
import {
  buildPhotoFile,
  chooseOption,
  fillField,
  findButton,
  findText,
  pickFiles,
  pressButton,
  signInWithCode,
  toggleOptions,
} from "./actions.js";
import { test as baseTest, expect } from "./fixtures.js";

const test = baseTest.extend({
  /** Signs in to a production server that has only the administrator made by `npm run admin`. */
  signInAs: async ({ browser }, provide, testInfo) => {
    const smtpServer = await startSmtpServer();
    const environment = { DATA_DIR: testInfo.outputPath("data"), SMTP_URL: smtpServer.url };
    await runScript("admin", ["ada@example.com", "Ada Admin"], environment);
    const server = await startProductionServer(environment);
    const pages = [];
    await provide(async (email) => {
      const page = await browser.newPage();
      pages.push(page);
      await page.goto(server.url);
      await signInWithCode(page, smtpServer.inbox, email);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
    await server.stop();
    await smtpServer.close();
  },
});

const fillUserForm = async (page, { fullName, email, role }) => {
  await fillField(page, "Full name", fullName);
  await fillField(page, "E-mail", email);
  await chooseOption(page, "Role", role);
};

test("a defect goes from an empty production server to resolved", async ({ signInAs }) => {
  test.slow();
  const admin = await signInAs("ada@example.com");

  await test.step("the administrator creates a manager, a project, its phases and a unit", async () => {
    await pressButton(admin, /^Create your first user/);
    await fillUserForm(admin, {
      fullName: "Marta Mejía",
      email: "marta@example.com",
      role: "Project manager",
    });
    await pressButton(admin, "Save");
    await expect(findButton(admin, "Send invitation")).toBeVisible();
    await pressButton(admin, "Back");

    await pressButton(admin, /^Create a project/);
    await fillField(admin, "Name", "Mirador del Río");
    await fillField(admin, "City", "Medellín");
    await pressButton(admin, /^Time zone: /);
    await admin.getByRole("searchbox").fill("bogotá");
    await admin.getByRole("radio", { name: "America / Bogota" }).click();
    await toggleOptions(admin, "Managers", ["Marta Mejía"]);
    await pressButton(admin, "Save");

    await pressButton(admin, "New unit");
    await fillField(admin, "Unit code", "T2-804");
    await pressButton(admin, "Save");

    await pressButton(admin, "Phases");
    await pressButton(admin, "Use the usual phases");
    await admin.getByLabel("Planned start").fill("2026-02-01");
    await admin.getByLabel("Planned end").fill("2028-02-01");
    await pressButton(admin, "Save");
    await expect(findText(admin, "Foundations")).toBeVisible();
  });

  await test.step("the administrator creates a client with that unit", async () => {
    await admin.goto(new URL("/app/admin/users", admin.url()).href);
    await pressButton(admin, "New user");
    await fillUserForm(admin, {
      fullName: "Clara Núñez",
      email: "clara@example.com",
      role: "Client",
    });
    await toggleOptions(admin, "Units", ["T2-804"]);
    await pressButton(admin, "Save");
    await expect(findText(admin, "Clara Núñez")).toBeVisible();
  });

  const manager = await signInAs("marta@example.com");
  await manager.getByRole("tab", { name: "Case queue" }).click();
  await expect(findText(manager, "The queue is clear")).toBeVisible();
  const client = await signInAs("Clara@Example.com");

  await test.step("the client sees progress and reports a leak with two photos", async () => {
    await pressButton(client, "See progress");
    await expect(findText(client, "Foundations")).toBeVisible();
    await client.getByRole("tab", { name: "Cases" }).click();
    await client.getByRole("tab", { name: "Technical issues" }).click();
    await pressButton(client, "New case");
    await fillField(client, "Title", "Leak under the sink");
    await fillField(client, "Description", "The cabinet floor is wet.");
    await chooseOption(client, "Location", "Kitchen");
    await chooseOption(client, "Category", "Plumbing");
    await pressButton(client, "Add a photo or file");
    await pickFiles(client, "Gallery", [
      await buildPhotoFile("a.jpg"),
      await buildPhotoFile("b.jpg"),
    ]);
    await pressButton(client, "Send case");
    await pressButton(client, /CTG-\d{4}-0001/);
  });

  await test.step("the manager sees it arrive and resolves it", async () => {
    await pressButton(manager, /^CTG-.*Leak under the sink/);
    await expect(manager.getByRole("button", { name: /^Photo \d of 2$/ })).toHaveCount(2);
    await pressButton(manager, "Start review");
    await pressButton(manager, "Start work");
    await pressButton(manager, "Mark resolved");
    await pressButton(manager.getByRole("dialog"), "Mark resolved");
  });

  await expect(client.getByRole("listitem").filter({ hasText: "Resolved" })).toBeVisible();
});
