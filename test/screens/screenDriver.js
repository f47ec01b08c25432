import { expect } from "@playwright/test";
import { createI18n } from "../../locales/index.js";
import { buildStorageState } from "../support/browserSession.js";
import { createLinkResolver } from "./demoLinks.js";

const IDLE_POLL_OPTIONS = { intervals: [10], timeout: 30_000 };

export const VIEWPORTS = {
  320: { width: 320, height: 720 },
  390: { width: 390, height: 844 },
  1280: { width: 1280, height: 860 },
};

export const buildContextOptions = (demo, language, viewport) => ({
  viewport,
  locale: language === "es" ? "es-CO" : "en-GB",
  timezoneId: demo.timeZone,
  reducedMotion: "reduce",
  serviceWorkers: "block",
});

const trackPendingRequests = (page) => {
  const requests = new Set();
  page.on("request", (request) => requests.add(request));
  page.on("requestfinished", (request) => requests.delete(request));
  page.on("requestfailed", (request) => requests.delete(request));
  return requests;
};

/** Runs in the page. Resolves to whether it shows no spinner and stays unchanged for 4 frames. */
const isPageIdle = async (loadingLabel) => {
  let hasChanged = false;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
  observer.disconnect();
  return (
    !hasChanged &&
    document.querySelector("[role=heading]") !== null &&
    document.querySelector(`[aria-label="${loadingLabel}"]`) === null &&
    document.getAnimations().every((animation) => animation.playState !== "running")
  );
};

/** Opens one signed-in page, in which `showScreen` moves between screens without reloading. */
export const createScreenDriver = async ({ browser, demo, role, language, viewport }) => {
  const user = demo.users[role];
  await user.patchBody("/me", { language });
  const { t } = createI18n(language);
  const resolveLink = await createLinkResolver(demo, role);
  const context = await browser.newContext({
    ...buildContextOptions(demo, language, viewport),
    storageState: await buildStorageState(demo.url, user),
  });
  const page = await context.newPage();
  const pendingRequests = trackPendingRequests(page);

  const checkIdle = async () =>
    pendingRequests.size === 0 &&
    (await page.evaluate(isPageIdle, t("common.loading"))) &&
    pendingRequests.size === 0;
  const waitUntilIdle = () =>
    expect.poll(checkIdle, { ...IDLE_POLL_OPTIONS, message: `${page.url()} is idle` }).toBe(true);

  const showScreen = async (screen) => {
    await page.evaluate(
      (path) => {
        history.pushState(null, "", path);
        dispatchEvent(new PopStateEvent("popstate"));
      },
      `/app${resolveLink(screen)}`,
    );
    await waitUntilIdle();
    if (!screen.sheetButtonKey) return;
    await page
      .getByRole("button", { name: t(screen.sheetButtonKey) })
      .first()
      .click();
    await page.getByRole("dialog").last().waitFor();
    await waitUntilIdle();
  };

  await page.goto(`${demo.url}/app/`);
  await waitUntilIdle();
  return { page, t, showScreen, close: () => context.close() };
};
