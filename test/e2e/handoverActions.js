import { expect } from "@playwright/test";
import { buildPhotoFile, fillField, findButton, pickFiles, pressButton } from "./actions.js";

export const findStep = (page, name) => page.getByRole("heading", { name, exact: true });

/** Records a defect with a note and one photo on an item of the current room. */
export const recordDefect = async (page, itemName, note) => {
  await pressButton(page, `Defect: ${itemName}`);
  await fillField(page, "What is wrong?", note);
  await pressButton(page, "Add a photo");
  await pickFiles(page, "Gallery", [await buildPhotoFile("defect.jpg")]);
  await expect(findButton(page, "Remove defect.jpg")).toBeVisible();
  await pressButton(page, "Done");
};

/** Marks the unchecked items of each room as OK, and moves to the step after the last. */
export const completeRooms = async (page, roomNames) => {
  for (const roomName of roomNames) {
    await expect(findStep(page, roomName)).toBeVisible();
    await pressButton(page, "The rest are OK");
    await pressButton(page, /^Next( room)?$/);
  }
};

export const drawSignature = async (page, signerName) => {
  const pad = page.getByRole("img", { name: `Signature of ${signerName}` });
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * 0.2, y + height * 0.2, { steps: 6 });
  await page.mouse.move(x + width * 0.8, y + height * 0.7, { steps: 6 });
  await page.mouse.up();
  await expect(findButton(page, "Clear")).toBeEnabled();
};

/** Completes both signature steps as the scenario's client and manager, and submits the walk. */
export const signAndFinish = async (page, { client, manager }) => {
  await drawSignature(page, client.fullName);
  await pressButton(page, "Next");
  await drawSignature(page, manager.fullName);
  await pressButton(page, "Finish");
};
