import { defineConfig } from "@playwright/test";
import { PHONE_VIEWPORT } from "../support/browserSession.js";
import { getLaunchOptions } from "../support/chromium.js";

export default defineConfig({
  outputDir: "../../test-results",
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    locale: "en-GB",
    // Precaching the whole app in every context is slow. The offline tests allow it.
    serviceWorkers: "block",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
