<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="./manifest.json" />
    <link rel="apple-touch-icon" href="./icons/apple.png" />
    <meta name="apple-mobile-web-app-title" content="Proofbook" />
  </head>
  <body>
    <noscript>Proofbook needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
