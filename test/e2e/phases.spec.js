import {
  buildPhotoFile,
  fillField,
  findButton,
  findField,
  findText,
  pickFiles,
  pressButton,
} from "./actions.js";
import { test as baseTest, expect } from "./fixtures.js";

const test = baseTest.extend({
  /** The manager's edit form for the first of two phases. */
  editPage: async ({ scenario: { manager, project }, openApp }, provide) => {
    const fields = { projectId: project.id, plannedStart: "2026-01-01", plannedEnd: "2027-06-01" };
    await manager.postBody("/phases", { ...fields, name: "Structure" });
    await manager.postBody("/phases", { ...fields, name: "Finishes" });
    const page = await openApp(manager, "/projects");
    await pressButton(page, /Structure/);
    await pressButton(page, "Edit");
    await provide(page);
  },
});

test("acceptance check 10: a phase set to 100 shows done and the project percent is recalculated", async ({
  scenario,
  openApp,
  editPage,
}) => {
  const page = await openApp(scenario.client, "/projects");
  await expect(findButton(page, /Structure 0% Not started/)).toBeVisible();
  await fillField(editPage, "Percent complete", "100");
  await pressButton(editPage, "Save");

  await expect(findButton(page, /Structure 100% Done/)).toBeVisible();
  await expect(findText(page, "50%")).toBeVisible();
});

test("percent 101 is refused at the field, and the notes are kept", async ({ editPage }) => {
  await fillField(editPage, "Notes", "Top floor poured.");
  await fillField(editPage, "Percent complete", "101");
  await pressButton(editPage, "Save");
  await expect(findText(editPage, "Enter a whole number from 0 to 100.")).toBeVisible();
  await expect(findField(editPage, "Notes")).toHaveValue("Top floor poured.");
});

test("leaving a form with changes asks first", async ({ editPage }) => {
  await fillField(editPage, "Notes", "Unsaved");
  await pressButton(editPage, "Back");
  await pressButton(editPage, "Discard");
  await expect(findText(editPage, "No photos yet")).toBeVisible();
});

test("a captioned photo is resized and opens in the gallery", async ({ editPage }) => {
  await pressButton(editPage, "Add photos");
  await pickFiles(editPage, "Gallery", [
    await buildPhotoFile("slab.jpg", { width: 2400, height: 600 }),
  ]);
  await fillField(editPage, "Caption", "Eighth floor slab");
  await pressButton(editPage, "Save");
  await pressButton(editPage, "Eighth floor slab");
  await expect(
    editPage.getByRole("dialog").getByRole("img", { name: "Eighth floor slab" }),
  ).toHaveJSProperty("naturalWidth", 2048);
});

test("Home still shows build progress on the evening before delivery", async ({
  scenario: { admin, client, unit },
  openApp,
}) => {
  await admin.patchBody(`/units/${unit.id}`, { deliveredAt: "2040-03-02" });
  const page = await openApp(client, "/", { timezoneId: "America/Bogota" });
  await page.clock.setFixedTime("2040-03-01T21:00:00-05:00");
  await page.reload();

  await expect(findText(page, "Mirador del Río · T2-804")).toBeVisible();
  await expect(findText(page, "0% built")).toBeVisible();
});
