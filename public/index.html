<!doctype html>
<html lang="en">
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
        background: var(--page);
      }
      #root {
        display: flex;
        max-width: 560px;
        margin: auto;
      }
      /* A covered screen keeps its layout. Without one its rows measure 0, and its list draws them all. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Denne app kræver JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
