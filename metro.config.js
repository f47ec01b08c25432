const { getDefaultConfig } = require("expo/metro-config");
const { buildPdfViewer } = require("./pdfViewer/build.js");

// Every way of bundling the app loads this file: the dev server, exports and native builds.
buildPdfViewer(__dirname);

module.exports = getDefaultConfig(__dirname);
