const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const APP_PATHS = [
  "App.js",
  "index.js",
  "navigation",
  "screens",
  "components",
  "hooks",
  "context",
  "services",
  "styles",
  "utils",
];
const SHARED_PATHS = ["rules", "locales"];
const UNSHIPPED_PATHS = ["dev", "test", "bench"];
const APP_FILES = APP_PATHS.map((entry) => (entry.endsWith(".js") ? entry : `${entry}/**/*.js`));

const DEVICE_PACKAGES = [
  "@react-native-async-storage/*",
  "@react-native-community/*",
  "expo-*",
  "idb-keyval",
  "react-native-webview",
  // These only render, and do so on every platform.
  "!expo-font",
  "!expo-image",
  "!expo-status-bar",
  "!expo-video",
];

// Node.js and Chromium have these built-ins, so no test would fail on one.
const HERMES_RESTRICTIONS = [
  "MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|withResolvers)$/]",
  "MemberExpression[property.name=/^(union|intersection|difference|isSubsetOf|isSupersetOf)$/]",
  "MemberExpression[object.name='Intl']",
  // Iterator helpers, such as map.values().filter().
  "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
].map((selector) => ({ selector, message: "Hermes lacks this built-in, or part of it." }));

// The web globals that React Native and Expo provide on a phone.
const PHONE_GLOBALS = [
  "AbortController",
  "FormData",
  "URL",
  "URLSearchParams",
  "WebSocket",
  "cancelAnimationFrame",
  "cancelIdleCallback",
  "clearInterval",
  "clearTimeout",
  "console",
  "performance",
  "queueMicrotask",
  "requestAnimationFrame",
  "requestIdleCallback",
  "setInterval",
  "setTimeout",
  "structuredClone",
];
const BROWSER_ONLY_GLOBALS = Object.keys(globals.browser).filter(
  (name) => !PHONE_GLOBALS.includes(name),
);

// Files under `target` cannot import from `from`.
const IMPORT_ZONES = [
  { target: [...APP_PATHS, ...SHARED_PATHS, "server"], from: UNSHIPPED_PATHS },
  { target: [...APP_PATHS, ...SHARED_PATHS], from: "server" },
  { target: [...SHARED_PATHS, "server"], from: APP_PATHS },
  { target: "rules", from: "locales" },
  {
    target: ["screens", "components", "hooks", "context", "services", "utils"],
    from: "navigation",
  },
  { target: ["components", "hooks", "context", "services", "utils"], from: "screens" },
  { target: "context", from: "services/queries" },
  { target: ["services/*.js", "services/!(queries)/**"], from: ["context", "services/queries"] },
  { target: ["components/common", "styles", "utils"], from: ["context", "services"] },
];

module.exports = defineConfig([
  globalIgnores([
    "dist",
    "data",
    ".expo",
    "ios",
    "android",
    "test-results",
    "screenshots",
    "public/pdf-viewer",
  ]),
  expoConfig,
  {
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
      // The plugin's resolver does not read package exports. Node and Metro check those imports.
      "import/no-unresolved": ["error", { ignore: ["^[^.]"] }],
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: [
      "server/**/*.js",
      "dev/**/*.js",
      "test/**/*.js",
      "bench/**/*.js",
      "*.config.js",
      "pdfViewer/build.js",
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["server/**/*.js"],
    ignores: ["server/*/index.js"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [{ regex: "[rR]outes\\.js$", message: "Only an area's index imports routes." }],
        },
      ],
    },
  },
  {
    files: ["rules/**/*.js"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(?!\\./|yup$|date-fns/)", message: "rules/ performs no I/O." }] },
      ],
      "no-restricted-syntax": [
        "error",
        ...HERMES_RESTRICTIONS,
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], " +
            "MemberExpression[object.name='Date'][property.name='now']",
          message: "rules/ takes the current time as a parameter.",
        },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: ["services/device/**", "hooks/useTranslation.js"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [{ group: DEVICE_PACKAGES, message: "Use an adapter in services/device/." }],
          paths: [
            {
              name: "react-native",
              importNames: ["Alert", "AppState", "Linking", "Share"],
              message: "Use a sheet, or an adapter in services/device/.",
            },
            {
              name: "date-fns",
              message: "Import date-fns/<function>: Metro bundles whole modules.",
            },
            { name: "react-i18next", message: "Use hooks/useTranslation." },
            { name: "@expo/vector-icons", message: "Use components/icons/Icon." },
          ],
        },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: ["services/device/browser/**"],
    rules: {
      "no-restricted-globals": ["error", ...BROWSER_ONLY_GLOBALS],
    },
  },
  {
    files: [...APP_FILES, "locales/**/*.js"],
    rules: { "no-restricted-syntax": ["error", ...HERMES_RESTRICTIONS] },
  },
  // Nothing imports a test file, and the rule would walk the whole import graph again for each.
  { files: ["test/**/*.{test,spec}.js"], rules: { "import/no-cycle": "off" } },
  { files: ["test/app/**/*.js"], languageOptions: { globals: globals.jest } },
]);
