import { MAX_FILE_BYTES } from "../../rules/files.js";
import { createPdf } from "../support/sampleFiles.js";
import { buildCaseInput } from "../support/scenario.js";
import {
  buildPhotoFile,
  chooseOption,
  fillField,
  findButton,
  findField,
  findText,
  pickFiles,
  pressButton,
} from "./actions.js";
import { expect, test } from "./fixtures.js";

const SHORT_VIEWPORT = { width: 390, height: 400 };

const buildPdfFile = (name, buffer) => ({ name, mimeType: "application/pdf", buffer });

test("acceptance check 5: a technical issue with 2 photos gets a CTG number and notifies staff", async ({
  scenario,
  openApp,
}) => {
  const managerPage = await openApp(scenario.manager, "/notifications");
  const page = await openApp(scenario.client, "/cases/new?type=technical", { timezoneId: "UTC" });
  await fillField(page, "Title", "Damp wall");
  await fillField(page, "Description", "A stain is spreading.");
  await chooseOption(page, "Location", "Bedroom");
  await chooseOption(page, "Category", "Damp");
  await pressButton(page, "Add a photo or file");
  await pickFiles(page, "Gallery", [await buildPhotoFile("a.jpg"), await buildPhotoFile("b.jpg")]);
  await pressButton(page, "Send case");

  await expect(findButton(page, /CTG-\d{4}-0001.*Open.*Damp wall.*Due in 5 days/)).toBeVisible();
  await pressButton(managerPage, /New case CTG-\d{4}-0001.*New$/);
  await expect(findButton(managerPage, /^Photo \d of 2$/)).toHaveCount(2);
});

test("acceptance check 6: an open case offers staff no move to closed, and the server refuses one", async ({
  scenario,
  openApp,
}) => {
  const { client, manager, unit } = scenario;
  const { id } = await client.postBody("/cases", buildCaseInput(unit));
  const page = await openApp(manager, `/cases/${id}`);
  await expect(findButton(page, "Start review")).toBeVisible();
  await expect(findButton(page, "Close case")).toBeHidden();

  await page.route(`**/cases/${id}/status`, (route) =>
    route.continue({ postData: { status: "closed" } }),
  );
  await pressButton(page, "Start review");
  await expect(
    findText(page, "The case cannot move to that status from its current one."),
  ).toBeVisible();
});

test("a refused form scrolls to its first invalid field", async ({ scenario, openApp }) => {
  const page = await openApp(scenario.client, "/cases/new", { viewport: SHORT_VIEWPORT });
  await fillField(page, "Title", "Damp wall");
  await fillField(page, "Description", "A stain is spreading.");
  await page.getByRole("radio", { name: "Request" }).scrollIntoViewIfNeeded();

  await pressButton(page, "Send case");

  await expect(findButton(page, "Location")).toBeInViewport();
});

test("a comment's attachment shows by name to its author and to staff", async ({
  scenario: { client, manager, unit },
  openApp,
}) => {
  const { id } = await client.postBody("/cases", buildCaseInput(unit));
  const managerPage = await openApp(manager, `/cases/${id}`);
  const page = await openApp(client, `/cases/${id}`, { viewport: SHORT_VIEWPORT });
  await pressButton(page, "Add a photo or file");
  await pickFiles(page, "File", [buildPdfFile("Garantía ß 50%.pdf", await createPdf())]);
  await pressButton(page, "Send");
  await expect(findButton(page, /^Garantía ß 50%\.pdf/)).toBeInViewport();
  await expect(findText(managerPage, "Garantía ß 50%.pdf")).toBeVisible();
});

const REFUSED_PICKS = {
  "large.pdf: The file is larger than 20 MB.": () => [
    buildPdfFile("large.pdf", Buffer.alloc(MAX_FILE_BYTES + 1)),
  ],
  "logo.svg: Only photos, videos and PDFs can be attached.": () => [
    { name: "logo.svg", mimeType: "image/svg+xml", buffer: Buffer.from("<svg/>") },
  ],
  "You can attach up to 5 files.": () =>
    Promise.all([..."abcdef"].map((name) => buildPhotoFile(`${name}.jpg`))),
};

for (const [expectedMessage, buildFiles] of Object.entries(REFUSED_PICKS)) {
  test(`the form keeps its text after "${expectedMessage}"`, async ({ scenario, openApp }) => {
    const page = await openApp(scenario.client, "/cases/new");
    await fillField(page, "Title", "Damp wall");
    await pressButton(page, "Add a photo or file");
    await pickFiles(page, "File", await buildFiles());
    await expect(findText(page, expectedMessage)).toBeVisible();
    await pressButton(page, "Close");
    await expect(findField(page, "Title")).toHaveValue("Damp wall");
  });
}
