const { mkdirSync, readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const RESOURCE_PATHS = [
  "./page.css",
  "./page.js",
  "./viewer.js",
  "pdfjs-dist/legacy/build/pdf.min.mjs",
  "pdfjs-dist/legacy/build/pdf.worker.min.mjs",
  "pdfjs-dist/legacy/web/pdf_viewer.css",
  "pdfjs-dist/legacy/web/pdf_viewer.mjs",
  "pdfjs-dist/standard_fonts/FoxitDingbats.pfb",
  "pdfjs-dist/standard_fonts/FoxitSymbol.pfb",
  "pdfjs-dist/wasm/jbig2.wasm",
  "pdfjs-dist/wasm/openjpeg.wasm",
].map((specifier) => require.resolve(specifier));

const MIME_TYPES = {
  ".css": "text/css",
  ".js": "text/javascript",
  ".mjs": "text/javascript",
  ".pfb": "application/octet-stream",
  ".wasm": "application/wasm",
};

const writeOutput = (filename, content) => {
  mkdirSync(path.dirname(filename), { recursive: true });
  writeFileSync(filename, content);
};

/**
 * Writes the viewer page in two forms. Browsers get separate files, because the app's
 * Content-Security-Policy forbids inline scripts. Phones get one file with every resource inlined
 * as a data URL, because Android's WebView loads no modules from file URLs.
 */
const buildPdfViewer = (projectRoot) => {
  const browserDirectory = path.join(projectRoot, "public/pdf-viewer");
  const html = readFileSync(require.resolve("./index.html"), "utf8");
  let inlinedHtml = html;

  for (const resourcePath of RESOURCE_PATHS) {
    const { base: name, ext: extension } = path.parse(resourcePath);
    const content = readFileSync(resourcePath);
    writeOutput(path.join(browserDirectory, name), content);
    const dataUrl = `data:${MIME_TYPES[extension]};base64,${content.toString("base64")}`;
    inlinedHtml = inlinedHtml.replace(`"./${name}"`, `"${dataUrl}"`);
  }

  writeOutput(path.join(browserDirectory, "index.html"), html);
  writeOutput(path.join(projectRoot, "assets/generated/pdfViewer.html"), inlinedHtml);
};

module.exports = { buildPdfViewer };
