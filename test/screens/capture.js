// Captures the built app with demo data into screenshots/<role>/<language>-<width>-<screen>.png.
// Usage: npm run screenshots -- [--role owner] [--language es] [--width 320] [--screen Home,Case]
import path from "node:path";
import { parseArgs } from "node:util";
import { chromium } from "@playwright/test";
import { seedDemoData } from "../../dev/demo/index.js";
import { LANGUAGES } from "../../rules/languages.js";
import { getLaunchOptions } from "../support/chromium.js";
import { startTestServer } from "../support/testServer.js";
import { findDefects } from "./findDefects.js";
import { createScreenDriver, VIEWPORTS } from "./screenDriver.js";
import { listScreens, ROLES } from "./screenTable.js";
import { visitSignInScreens } from "./signInScreens.js";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../screenshots");
const SIGNED_OUT_ROLE = "anonymous";
const SCREENS = listScreens();
const CHOICES = {
  role: [SIGNED_OUT_ROLE, ...ROLES],
  language: LANGUAGES,
  width: Object.keys(VIEWPORTS),
  screen: SCREENS.map((screen) => screen.name),
};

const { values: options } = parseArgs({
  options: Object.fromEntries(Object.keys(CHOICES).map((name) => [name, { type: "string" }])),
});

const parseOption = (name) => {
  const values = options[name]?.split(",") ?? CHOICES[name];
  const unknownValue = values.find((value) => !CHOICES[name].includes(value));
  if (unknownValue !== undefined) {
    throw new Error(`--${name} is "${unknownValue}"; expected ${CHOICES[name].join(", ")}`);
  }
  return values;
};

const screenNames = parseOption("screen");
const variants = parseOption("role").flatMap((role) =>
  parseOption("language").flatMap((language) =>
    parseOption("width").map((width) => ({ role, language, viewport: VIEWPORTS[width] })),
  ),
);

const captureVariant = async (variant) => {
  const { role, language, viewport } = variant;
  const capturePage = async ({ name, page, t }) => {
    const fileName = `${role}/${language}-${viewport.width}-${name}.png`;
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    for (const defect of await findDefects(page, t)) {
      console.error(`${fileName}: ${defect}`);
      process.exitCode = 1;
    }
  };
  if (role === SIGNED_OUT_ROLE) return visitSignInScreens(variant, capturePage);

  const { page, t, showScreen, close } = await createScreenDriver(variant);
  for (const screen of SCREENS) {
    if (!screen.roles.includes(role) || !screenNames.includes(screen.name)) continue;
    await showScreen(screen);
    await capturePage({ name: screen.name, page, t });
  }
  return close();
};

const server = await startTestServer({ now: null, onDisk: true });
const browser = await chromium.launch(getLaunchOptions());
try {
  const demo = await seedDemoData(server.context, server.url);
  for (const variant of variants) {
    console.log(`Capturing ${variant.role}, ${variant.language}, ${variant.viewport.width} wide`);
    await captureVariant({ browser, demo, ...variant });
  }
} finally {
  await browser.close();
  await server.close();
}
