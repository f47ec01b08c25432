import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { promisify } from "node:util";

const PLATFORMS = ["ios", "android"];

const outputDirectory = await mkdtemp(path.join(tmpdir(), "lintel-bundles-"));
after(() => rm(outputDirectory, { recursive: true }));

// Hermes ships no compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";
await promisify(execFile)(
  "npx",
  [
    "expo",
    "export",
    "--source-maps",
    "--output-dir",
    outputDirectory,
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
  ],
  { env: { ...process.env, EXPO_PUBLIC_API_URL: "https://lintel.example" } },
);

const listBundledSources = async (platform) => {
  const directory = path.join(outputDirectory, "_expo/static/js", platform);
  const mapName = (await readdir(directory)).find((name) => name.endsWith(".map"));
  return JSON.parse(await readFile(path.join(directory, mapName), "utf8")).sources;
};

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle holds only the fonts and the icon set in use`, async () => {
    const sources = await listBundledSources(platform);
    const fontSources = sources.filter((source) => /\.[ot]tf$/.test(source));
    assert.deepEqual(fontSources.map((source) => path.basename(source)).sort(), [
      "Ionicons.ttf",
      "Jost-Bold.ttf",
      "Jost-Medium.ttf",
    ]);
  });

  test(`the ${platform} bundle holds the phone adapters`, async () => {
    assert.ok((await listBundledSources(platform)).includes("/services/device/phone/index.js"));
  });

  test(`the ${platform} bundle holds no dev, test, server or browser code`, async () => {
    const sources = await listBundledSources(platform);
    assert.deepEqual(
      sources.filter((source) =>
        /^\/(dev|test|bench|server|services\/device\/browser)\//.test(source),
      ),
      [],
    );
  });
}
