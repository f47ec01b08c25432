<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" type="image/png" href="/app/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/app/icons/icon-180.png" />
    <!-- The root layout that react-native-web requires. -->
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #1b2529;
      }
      #root {
        display: flex;
        flex: 1;
      }
      noscript {
        color: #fdfdfd;
      }
    </style>
  </head>
  <body>
    <noscript>Lintel needs JavaScript. <span lang="es">Lintel necesita JavaScript.</span></noscript>
    <div id="root"></div>
  </body>
</html>
