const { version } = require("./package.json");
const englishStrings = require("./locales/en/native.json");

// Each builder publishes under its own identifier. See docs/phone-builds.md.
const APP_ID = process.env.APP_ID ?? "com.lintelhomes.lintel";
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? "1";

const INK_COLOR = "#1B2529";
const TEAL_COLOR = "#2F6F6B";
const MARK_IMAGE = "./assets/icons/foreground.png";
const LOCALE_FILES = { en: "./locales/en/native.json", es: "./locales/es/native.json" };

module.exports = {
  name: "Lintel",
  slug: "lintel",
  scheme: "lintel",
  version,
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icons/icon.png",
  locales: LOCALE_FILES,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...englishStrings.ios, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: MARK_IMAGE,
      monochromeImage: MARK_IMAGE,
      backgroundColor: INK_COLOR,
    },
    // The template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", themeColor: INK_COLOR },
  experiments: { baseUrl: "/app" },
  plugins: [
    ["expo-calendar", { remindersPermission: false }],
    "expo-image-picker",
    "expo-local-authentication",
    ["expo-localization", { supportedLocales: Object.keys(LOCALE_FILES) }],
    [
      "expo-notifications",
      { icon: "./assets/icons/notification.png", color: TEAL_COLOR, defaultChannel: "default" },
    ],
    // Its backup rules also keep files out of a device-to-device transfer, which ignores allowBackup.
    "expo-secure-store",
    ["expo-splash-screen", { image: MARK_IMAGE, imageWidth: 240, backgroundColor: INK_COLOR }],
    "expo-video",
  ],
};
