import { cp, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import express from "express";
import { DAY_MS } from "../../rules/time.js";
import { createBrowserAppRouter } from "../../server/http/browserApp.js";
import { startConversation } from "../support/chat.js";
import { createJpeg, createPdf } from "../support/sampleFiles.js";
import { buildCaseInput } from "../support/scenario.js";
import { findButton, findText, pressButton } from "./actions.js";
import {
  dumpIndexedDb,
  expect,
  OFFLINE_TEXT,
  test,
  waitForServiceWorker,
  waitUntilStored,
} from "./offlineFixtures.js";

/** Opens a case with one photo, and waits until both are stored. */
const openStoredCase = async ({ client, unit }, openApp) => {
  const fileKeys = [await client.uploadFile(await createJpeg(), "leak.jpg")];
  const caseRecord = await client.postBody("/cases", buildCaseInput(unit, { fileKeys }));
  const page = await openApp(client, `/cases/${caseRecord.id}`);
  await waitUntilStored(page, "leak.jpg");
  await waitUntilStored(page, '"blob"');
  await waitForServiceWorker(page);
  return { page, caseRecord };
};

/** Gives the client one record in each area. */
const seedClientRecords = async ({ admin, manager, client, project, unit }) => {
  const projectId = project.id;
  const date = new Date(Date.now() + 7 * DAY_MS).toISOString().slice(0, 10);
  await admin.postBody("/phases", {
    projectId,
    name: "Roofing",
    plannedStart: "2020-01-01",
    plannedEnd: date,
  });
  await admin.postBody("/news", { projectId, title: "The crane is up", body: "Since Monday." });
  await admin.postBody("/warranties", {
    unitId: unit.id,
    component: "Boiler",
    months: 12,
    startDate: date,
  });
  await client.postBody("/cases", buildCaseInput(unit, { type: "request", title: "Extra key" }));
  const slots = await admin.postBody("/slots", {
    projectId,
    type: "visit",
    date,
    startTime: "09:30",
    endTime: "10:30",
    minutes: 60,
    capacity: 1,
  });
  await client.postBody("/appointments", { slotId: slots.items[0].id });
  const conversation = await startConversation(manager, client);
  await manager.postBody(conversation.messagesPath, { text: "Good morning" });
  const fileKey = await admin.uploadFile(await createPdf(["Stopcock"]), "guide.pdf");
  const manual = await admin.postBody("/manuals", { projectId, title: "Home guide", fileKey });
  return { conversation, manual };
};

test("a cold start with no network shows every screen as last loaded", async ({
  scenario,
  openApp,
  setOffline,
}) => {
  test.slow();
  const { server, client, project } = scenario;
  const { conversation, manual } = await seedClientRecords(scenario);
  // Each row is a link, text that its screen shows, and part of the key of the query behind it.
  const screens = [
    ["/", project.name, '["projects",'],
    ["/projects", "Roofing", '["phases",'],
    ["/cases", "Extra key", '["cases",{"type"'],
    ["/news", "The crane is up", '["news",'],
    ["/warranties", "Boiler", '["warranties",'],
    ["/appointments", "9:30", '["appointments",{"view":"upcoming"'],
    ["/manuals", "Home guide", '["manuals",'],
    [`/chat/${conversation.id}`, "Good morning", '"messages",{'],
  ];
  const expectScreen = async (page, link, text) => {
    await page.goto(`${server.url}/app${link}`);
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  };
  const expectManual = async (page) => {
    await page.goto(`${server.url}/app/documents/${manual.fileKey}?keep=true`);
    await expect(page.frameLocator("iframe").getByText("Stopcock")).toBeAttached();
  };

  const onlinePage = await openApp(client);
  for (const [link, text, queryKey] of screens) {
    await expectScreen(onlinePage, link, text);
    await waitUntilStored(onlinePage, queryKey);
  }
  await expectManual(onlinePage);
  await waitForServiceWorker(onlinePage);
  await onlinePage.close();

  await setOffline(onlinePage, true);
  const offlinePage = await onlinePage.context().newPage();
  for (const [link, text] of screens) await expectScreen(offlinePage, link, text);
  await expectManual(offlinePage);
  await expect(findText(offlinePage, OFFLINE_TEXT)).toBeVisible();
});

test("a case and its photo still show offline 100 days later", async ({
  scenario,
  openApp,
  setOffline,
}) => {
  const { page, caseRecord } = await openStoredCase(scenario, openApp);
  await setOffline(page, true);
  await page.clock.setSystemTime(Date.now() + 100 * DAY_MS);
  await page.reload();
  await expect(findText(page, caseRecord.title)).toBeVisible();
  const image = findButton(page, "Photo 1 of 1").locator("img");
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
});

test("a server that stops responding counts as offline until it responds again", async ({
  scenario,
  openApp,
  faults,
}) => {
  const { page, caseRecord } = await openStoredCase(scenario, openApp);
  faults.selectFault = () => "noResponse";
  await page.reload();
  await expect(findText(page, caseRecord.title)).toBeVisible();
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await expect(findText(page, OFFLINE_TEXT)).toBeVisible({ timeout: 45_000 });
  await expect(findText(page, caseRecord.title)).toBeVisible();

  faults.selectFault = () => null;
  await expect(findText(page, OFFLINE_TEXT)).toBeHidden({ timeout: 45_000 });
});

test("a seller's stored cases are deleted once the unit is no longer theirs", async ({
  scenario,
  openApp,
}) => {
  const { server, admin, unit, neighbor } = scenario;
  const { page, caseRecord } = await openStoredCase(scenario, openApp);
  await page.goto("about:blank");
  await admin.patchBody(`/units/${unit.id}`, { ownerIds: [neighbor.id] });
  await page.goto(`${server.url}/app/`);
  await expect.poll(() => dumpIndexedDb(page)).not.toContain(caseRecord.title);
});

test("signing out in one tab signs out the other and leaves nothing stored", async ({
  scenario,
  openApp,
}) => {
  const { page: otherTab } = await openStoredCase(scenario, openApp);
  const page = await otherTab.context().newPage();
  await page.goto(`${scenario.server.url}/app/profile`);
  // Offline, the server cannot tell the other tab.
  await page.context().setOffline(true);
  await pressButton(page, "Sign out");
  await pressButton(page.getByRole("dialog"), "Sign out");

  await expect(findButton(otherTab, "Sign in")).toBeVisible();
  await expect.poll(() => dumpIndexedDb(page)).toBe("[]");
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("session-");
});

test.describe("with a build that can be replaced", () => {
  const getBuildDirectory = () => test.info().outputPath("dist");
  test.use({
    serverOptions: async ({ faults }, provide) => {
      await cp(path.join(import.meta.dirname, "../../dist"), getBuildDirectory(), {
        recursive: true,
      });
      const router = express.Router().use("/app", createBrowserAppRouter(getBuildDirectory()));
      await provide({ adapters: { middleware: [faults.middleware, router] } });
    },
  });

  test("a new release downloads during one start and runs at the next, also offline", async ({
    server,
    openApp,
    setOffline,
  }) => {
    const page = await openApp(server.admin);
    await waitForServiceWorker(page);
    const indexPath = path.join(getBuildDirectory(), "index.html");
    const html = await readFile(indexPath, "utf8");
    await writeFile(indexPath, html.replace("<title>Lintel", "<title>Second release"));

    await page.reload();
    await expect(page).toHaveTitle("Lintel");
    const isUpdateActive = async () => {
      const cacheCount = (await caches.keys()).length;
      const { installing, waiting } = await navigator.serviceWorker.ready;
      return cacheCount === 2 && !installing && !waiting;
    };
    await expect.poll(() => page.evaluate(isUpdateActive)).toBe(true);
    await setOffline(page, true);
    await page.reload();
    await expect(page).toHaveTitle("Second release");
  });
});
