import {
  buildPhotoFile,
  fillField,
  findButton,
  findText,
  pickFiles,
  pressButton,
} from "./actions.js";
import { expect, test } from "./fixtures.js";

test("a client sees news published, edited and deleted without refreshing", async ({
  scenario: { client, manager },
  openApp,
}) => {
  const clientPage = await openApp(client, "/news");
  await expect(findText(clientPage, "No news yet")).toBeVisible();
  const managerPage = await openApp(manager, "/news");

  await test.step("publish with a photo", async () => {
    await pressButton(managerPage, "Write news");
    await fillField(managerPage, "Title", "Topping out");
    await fillField(managerPage, "Text", "The frame is complete.");
    await pressButton(managerPage, "Add a photo");
    await pickFiles(managerPage, "Gallery", [await buildPhotoFile("frame.jpg")]);
    await pressButton(managerPage, "Publish");
    await pressButton(clientPage, /^Topping out/);
    await expect(findButton(clientPage, "Open photo: Topping out").locator("img")).toHaveJSProperty(
      "naturalWidth",
      640,
    );
  });

  await test.step("edit", async () => {
    await pressButton(managerPage, /^Topping out/);
    await pressButton(managerPage, "Edit");
    await fillField(managerPage, "Text", "The frame has passed its inspection.");
    await pressButton(managerPage, "Save");
    await expect(findText(clientPage, "The frame has passed its inspection.")).toBeVisible();
  });

  await test.step("delete", async () => {
    await pressButton(managerPage, "Delete");
    await pressButton(managerPage.getByRole("dialog"), "Delete");
    await expect(findText(managerPage, "No news yet")).toBeVisible();
    await expect(findText(clientPage, /^This item was removed/)).toBeVisible();
  });
});
