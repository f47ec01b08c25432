import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { test } from "node:test";

const readJson = (filename) => JSON.parse(readFileSync(filename, "utf8"));

const config = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"]),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

const listUsageKeys = (entries) =>
  Object.keys(entries)
    .filter((key) => key.endsWith("UsageDescription"))
    .sort();

/** Gradle merges the libraries' manifests into the app's, which introspection does not. */
const listLibraryPermissions = () =>
  Object.keys(readJson("package-lock.json").packages)
    .map((directory) => `./${directory}/android/src/main/AndroidManifest.xml`)
    .filter((filename) => existsSync(filename))
    .flatMap((filename) => [
      ...readFileSync(filename, "utf8").matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);

test("Android asks only for the permissions in use", () => {
  const entries = manifest["uses-permission"].map((entry) => entry.$);
  const names = new Set(listLibraryPermissions());
  for (const { "android:name": name, "tools:node": mergeRule } of entries) {
    if (mergeRule === "remove") names.delete(name);
    else names.add(name);
  }
  assert.deepEqual([...names].map((name) => name.replace("android.permission.", "")).sort(), [
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "READ_CALENDAR",
    "READ_EXTERNAL_STORAGE",
    "USE_BIOMETRIC",
    "USE_FINGERPRINT",
    "VIBRATE",
    "WRITE_CALENDAR",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("iOS describes only the permissions in use", () => {
  assert.deepEqual(listUsageKeys(ios.infoPlist), [
    "NSCalendarsFullAccessUsageDescription",
    "NSCalendarsUsageDescription",
    "NSCameraUsageDescription",
    "NSFaceIDUsageDescription",
    "NSMicrophoneUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
});

test("every usage string is the app's own, in English and in Spanish", () => {
  const englishStrings = readJson(config.locales.en).ios;
  const spanishStrings = readJson(config.locales.es).ios;
  for (const key of listUsageKeys(ios.infoPlist)) {
    assert.equal(ios.infoPlist[key], englishStrings[key]);
    assert.match(spanishStrings[key], /^Lintel /);
    assert.notEqual(spanishStrings[key], englishStrings[key]);
  }
});

test("Android's cloud backup is off", () => {
  assert.equal(application.$["android:allowBackup"], "false");
});

test("Android's device transfer includes no files or databases", () => {
  const resourcePath = application.$["android:dataExtractionRules"].slice(1);
  const rules = readFileSync(
    `node_modules/expo-secure-store/android/src/main/res/${resourcePath}.xml`,
    "utf8",
  );
  const transferRules = rules.slice(rules.indexOf("<device-transfer>"));
  assert.deepEqual(transferRules.match(/(?<=<include domain=")\w+/g), ["sharedpref"]);
});

test("both platforms register the lintel scheme", () => {
  const androidSchemes = application.activity[0]["intent-filter"]
    .flatMap((filter) => filter.data ?? [])
    .map((data) => data.$["android:scheme"]);
  assert.deepEqual(androidSchemes, ["lintel"]);
  assert.ok(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes("lintel"));
});

test("the icon, splash and notification images exist", () => {
  const filenames = new Set(JSON.stringify(config).match(/\.\/assets\/[^"]+/g));
  assert.equal([...filenames].filter((filename) => existsSync(filename)).length, 3);
});
