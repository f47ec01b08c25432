import { DESK_VIEWPORT } from "../support/browserSession.js";
import {
  chooseOption,
  fillField,
  findButton,
  findText,
  pickFiles,
  pressButton,
  signInWithCode,
} from "./actions.js";
import { expect, test } from "./fixtures.js";

const buildCsvFile = (lines) => ({
  name: "owners.csv",
  mimeType: "text/csv",
  buffer: Buffer.from(lines.join("\n")),
});

test.use({ serverOptions: { onDisk: true } });

test.beforeEach(({ server }) =>
  server.admin.postBody("/projects", {
    name: "Los Cedros",
    city: "Cali",
    timeZone: "America/Bogota",
  }),
);

test("an office goes from a spreadsheet of 2,000 units to a client's case in Reports", async ({
  server,
  openApp,
}) => {
  test.slow();
  await server.createUser("representative", { fullName: "Rafael Ruiz" });
  const office = await openApp(server.admin, "/admin", { viewport: DESK_VIEWPORT });
  const { inbox } = server.mailer;

  await test.step("import the units", async () => {
    const rows = Array.from(
      { length: 2000 },
      (_row, index) => `Los Cedros,A-${index},Owner ${index},owner${index}@example.com`,
    );
    await pressButton(office, /Import owners/);
    await pickFiles(office, "Choose file", [buildCsvFile(["Project,Unit,Name,E-mail", ...rows])]);
    await expect(findText(office, "2,000")).toHaveCount(3);
    await pressButton(office, "Import");
    await expect(findText(office, "Import complete")).toBeVisible();
  });

  await test.step("assign a representative to everyone", async () => {
    await pressButton(office, "Assign representatives");
    await pressButton(office, "Select all");
    await pressButton(office, "Assign");
    await office.getByRole("radio", { name: "Rafael Ruiz" }).click();
    await pressButton(office.getByRole("dialog"), "Assign");
    await expect(findText(office, /^2,?000 clients updated$/)).toBeVisible();
  });

  await test.step("invite one client", async () => {
    await office.goto(`${server.url}/app/admin/users`);
    await office.getByRole("searchbox").fill("owner1999");
    await pressButton(office, /Owner 1999/);
    await pressButton(office, "Send invitation");
    await pressButton(office.getByRole("dialog"), "Send invitation");
    await expect.poll(() => inbox.map((mail) => mail.to)).toEqual(["owner1999@example.com"]);
  });

  await test.step("the client signs in and opens a case", async () => {
    const client = await openApp(null, "/cases/new?type=request");
    await signInWithCode(client, inbox, "owner1999@example.com");
    await fillField(client, "Title", "Copy of the floor plan");
    await fillField(client, "Description", "With measurements, please.");
    await pressButton(client, "Send case");
    await expect(findButton(client, /PQR-\d{4}-0001/)).toBeVisible();
  });

  await pressButton(office.getByRole("navigation"), "Reports");
  await pressButton(office, /^Rafael Ruiz/);
  await pressButton(office, /Copy of the floor plan/);
  await expect(findText(office, "With measurements, please.")).toBeVisible();
});

test("the import asks for an unknown column and the date order, then names the bad cells", async ({
  server,
  openApp,
}) => {
  const page = await openApp(server.admin, "/admin/import");
  const lines = [
    "Project,Ref,Name,E-mail,Delivered",
    "Los Cedros,A-1,,,03/04/2026",
    "Los Cerdos,A-2,,,",
    "Los Cerdos,A-3,,,",
  ];
  await pickFiles(page, "Choose file", [buildCsvFile(lines)]);
  await chooseOption(page, "Unit", "Ref");
  await pressButton(page, "Continue");
  await page.getByRole("radio", { name: "Day first" }).click();
  await pressButton(page, "Continue");
  await expect(page.getByRole("alert")).toContainText("Rows 3, 4 · Project");
});
