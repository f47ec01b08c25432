import { createFaultInjector } from "../support/faultInjector.js";
import { fillField, pressButton } from "./actions.js";
import { test as baseTest, expect } from "./fixtures.js";

export { expect };

export const OFFLINE_TEXT = "Offline. Showing what was last loaded.";

export const test = baseTest.extend({
  serviceWorkers: "allow",
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  faults: ({}, provide) => provide(createFaultInjector()),
  serverOptions: ({ faults }, provide) =>
    provide({ adapters: { middleware: [faults.middleware] } }),

  /** The server drops requests too, because Chromium's emulation can miss a service worker's. */
  setOffline: ({ faults }, provide) =>
    provide((page, isOffline) => {
      faults.selectFault = () => isOffline && "lostRequest";
      return page.context().setOffline(isOffline);
    }),
});

export const waitForServiceWorker = (page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe("activated");

/** Resolves to the JSON of every value in every IndexedDB database of the page's origin. */
export const dumpIndexedDb = (page) =>
  page.evaluate(async () => {
    const awaitRequest = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const values = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await awaitRequest(indexedDB.open(name));
      const store = database.transaction("entries").objectStore("entries");
      values.push(...(await awaitRequest(store.getAll())));
      database.close();
    }
    return JSON.stringify(values);
  });

export const waitUntilStored = (page, text) =>
  expect.poll(() => dumpIndexedDb(page)).toContain(text);

/** Submits a request from the case list. */
export const submitRequest = async (page, title) => {
  await pressButton(page, "New case");
  await fillField(page, "Title", title);
  await fillField(page, "Description", "As discussed at the office.");
  await pressButton(page, "Send case");
};
