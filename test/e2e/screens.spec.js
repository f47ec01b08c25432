import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { createI18n } from "../../locales/index.js";
import { findDefects } from "../screens/findDefects.js";
import { createScreenDriver, VIEWPORTS } from "../screens/screenDriver.js";
import { listScreens } from "../screens/screenTable.js";
import { visitSignInScreens } from "../screens/signInScreens.js";
import { readDemoRecords, saveDemoSnapshot } from "../support/demoSnapshot.js";
import { expect, test as baseTest } from "./fixtures.js";

const FAILING_IMPACTS = ["serious", "critical"];
const SCREENS = listScreens();

// Spanish has the longer strings, so it is paired with the narrowest viewport.
const VARIANTS = [
  { language: "es", viewport: VIEWPORTS[320] },
  { language: "en", viewport: VIEWPORTS[1280] },
];

const test = baseTest.extend({
  snapshotDirectory: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const snapshotDirectory = await mkdtemp(path.join(tmpdir(), "lintel-demo-"));
      await saveDemoSnapshot(snapshotDirectory);
      await provide(snapshotDirectory);
      await rm(snapshotDirectory, { recursive: true });
    },
    { scope: "worker" },
  ],
  serverOptions: ({ snapshotDirectory }, provide) => provide({ snapshotDirectory }),
  demo: async ({ server }, provide) => provide(await readDemoRecords(server)),
});

const findAxeViolations = async (page) => {
  // Legacy mode runs the same rules without opening a second page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter((violation) => FAILING_IMPACTS.includes(violation.impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
};

const expectNoDefects = async ({ name, page, t }) =>
  expect
    .soft([...(await findDefects(page, t)), ...(await findAxeViolations(page))], name)
    .toEqual([]);

test("findDefects reports a locale key, an overflow and a split word", async ({ page }) => {
  await page.setContent(`
    <p>cases.title</p>
    <p style="position: fixed; left: 99vw">Saliente</p>
    <p style="width: 3em; overflow-wrap: anywhere">Notificaciones</p>`);

  expect(await findDefects(page, createI18n().t)).toEqual([
    "raw text: cases.title",
    "overflow: Saliente",
    "split word: Notificaciones",
  ]);
});

for (const variant of VARIANTS) {
  test.describe(`in ${variant.language} at ${variant.viewport.width} wide`, () => {
    test("the sign-in screens are accessible, translated and fit", async ({ browser, demo }) => {
      await visitSignInScreens({ browser, demo, ...variant }, expectNoDefects);
    });

    // Each screen is checked once, as the first of its roles.
    for (const role of new Set(SCREENS.map((screen) => screen.roles[0]))) {
      test(`the ${role}'s screens are accessible, translated and fit`, async ({
        browser,
        demo,
      }) => {
        test.slow();
        const { page, t, showScreen, close } = await createScreenDriver({
          browser,
          demo,
          role,
          ...variant,
        });
        for (const screen of SCREENS.filter(({ roles }) => roles[0] === role)) {
          await showScreen(screen);
          await expectNoDefects({ name: screen.name, page, t });
        }
        await close();
      });
    }
  });
}
