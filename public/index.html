<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        /* A hidden toast waits below the page, where focus could otherwise scroll to it. */
        overflow: clip;
      }
      /* A covered screen keeps its size. At zero height FlashList mounts every row and loses its place. */
      div[aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Adtiller needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
