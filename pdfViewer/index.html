<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>PDF</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./pdf_viewer.css" />
    <link rel="stylesheet" href="./page.css" />
    <!-- The scripts take every URL from this table, so that build.js can inline the resources. -->
    <script id="resources" type="application/json">
      {
        "viewer": "./viewer.js",
        "library": "./pdf.min.mjs",
        "worker": "./pdf.worker.min.mjs",
        "components": "./pdf_viewer.mjs",
        "FoxitDingbats.pfb": "./FoxitDingbats.pfb",
        "FoxitSymbol.pfb": "./FoxitSymbol.pfb",
        "jbig2.wasm": "./jbig2.wasm",
        "openjpeg.wasm": "./openjpeg.wasm"
      }
    </script>
    <script type="module" src="./page.js"></script>
  </head>
  <body>
    <div id="container" tabindex="0"><div class="pdfViewer"></div></div>
  </body>
</html>
