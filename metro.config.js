const { getDefaultConfig } = require("expo/metro-config");
const { buildPdfViewer } = require("./pdfViewer/build.js");

// Every way of bundling the app loads this file: the dev server, exports and native builds.
buildPdfViewer(__dirname);

const config = getDefaultConfig(__dirname);

// Leaves imports to Babel, because Metro's own import transform ignores `lazyImports`.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

// Metro keeps one core free, which halves its speed on a machine with two.
config.maxWorkers = Math.max(config.maxWorkers, 2);

module.exports = config;
