import { createI18n } from "../../locales/index.js";
import { buildContextOptions } from "./screenDriver.js";

/** Awaits `onScreen({name, page, t})` on the welcome screen and on each hosted sign-in step. */
export const visitSignInScreens = async ({ browser, demo, language, viewport }, onScreen) => {
  const { t } = createI18n(language);
  const context = await browser.newContext(buildContextOptions(demo, language, viewport));
  const page = await context.newPage();

  await page.goto(`${demo.url}/app/`);
  const signInButton = page.getByRole("button", { name: t("signIn.action"), exact: true });
  await signInButton.waitFor();
  await onScreen({ name: "Welcome", page, t });

  await signInButton.click();
  const emailField = page.locator("input[type=email]");
  await emailField.waitFor();
  await onScreen({ name: "SignInEmail", page, t });

  // Code requests are rate-limited per address.
  await emailField.fill(`${language}${viewport.width}@example.com`);
  await emailField.press("Enter");
  await page.locator("input[name=code]").waitFor();
  await onScreen({ name: "SignInCode", page, t });
  await context.close();
};
