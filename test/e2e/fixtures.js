import { test as baseTest, expect } from "@playwright/test";
import { buildStorageState } from "../support/browserSession.js";
import { seedScenario } from "../support/scenario.js";
import { startTestServer } from "../support/testServer.js";

export { expect };

export const test = baseTest.extend({
  /** Options for `startTestServer`; override with `test.use`. */
  serverOptions: [{}, { option: true }],

  /** An empty server with one administrator, on the system clock. */
  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({ now: null, ...serverOptions });
    await provide(server);
    await server.close();
  },

  scenario: async ({ server }, provide) => provide(await seedScenario(server)),

  /**
   * `openApp(user, path, contextOptions)` opens the built app in a new browser context, signed in
   * unless `user` is null. An uncaught error in any such page fails the test.
   */
  openApp: async ({ browser, server }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async (user, path = "/", contextOptions = {}) => {
      const storageState = user ? await buildStorageState(server.url, user) : undefined;
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => pageErrors.push(error.stack || error.message));
      await page.goto(`${server.url}/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
