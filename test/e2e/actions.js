import { expect } from "@playwright/test";
import { createJpeg } from "../support/sampleFiles.js";

/** Screens below the current one stay mounted, so only text that is exposed to users is matched. */
export const findText = (scope, text) =>
  scope
    .getByText(text, { exact: true })
    .and(scope.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });

export const findButton = (scope, name) => scope.getByRole("button", { name, exact: true });

export const pressButton = (scope, name) => findButton(scope, name).click();

export const findField = (scope, name) => scope.getByRole("textbox", { name, exact: true });

export const fillField = (scope, name, text) => findField(scope, name).fill(text);

/** Opens the picker whose label starts with `label`, and chooses one option. */
export const chooseOption = async (page, label, optionName) => {
  await pressButton(page, new RegExp(`^${label}(:|$)`));
  const sheet = page.getByRole("dialog", { name: label, exact: true });
  await sheet.getByRole("radio", { name: optionName }).click();
  await expect(sheet).toBeHidden();
};

/** Opens a multiple-choice picker and toggles each of `optionNames`. */
export const toggleOptions = async (page, label, optionNames) => {
  await pressButton(page, new RegExp(`^${label}(:|$)`));
  const sheet = page.getByRole("dialog", { name: label, exact: true });
  for (const name of optionNames) await sheet.getByRole("checkbox", { name }).click();
  await pressButton(sheet, "Done");
  await expect(sheet).toBeHidden();
};

/** Presses `sourceName` in the open attach sheet, and picks `files` as `{name, mimeType, buffer}`. */
export const pickFiles = async (page, sourceName, files) => {
  const chooser = page.waitForEvent("filechooser");
  await pressButton(page, sourceName);
  await (await chooser).setFiles(files);
};

export const buildPhotoFile = async (name, options) => ({
  name,
  mimeType: "image/jpeg",
  buffer: await createJpeg(options),
});

/** Signs in through the hosted page. `inbox` is the list in which mails arrive. */
export const signInWithCode = async (page, inbox, email) => {
  await pressButton(page, "Sign in");
  await page.getByLabel("E-mail address").fill(email);
  await pressButton(page, "Send code");
  await expect(page.getByRole("heading", { name: "Check your e-mail" })).toBeVisible();
  const codeMail = inbox.findLast(
    (mail) => mail.to === email.toLowerCase() && /^\d{6} /.test(mail.subject),
  );
  await page.getByLabel("Code").fill(codeMail.subject.slice(0, 6));
  await pressButton(page, "Continue");
};
