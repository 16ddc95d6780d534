<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0f172a" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html {
        color-scheme: light dark;
        background-color: light-dark(#f8fafc, #0f172a);
      }
      html,
      body,
      #root {
        height: 100%;
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Two tones, inside the control: visible on any fill, and never clipped by a scroll view. */
      :focus-visible:not([tabindex="-1"]) {
        outline: 2px solid CanvasText;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px Canvas;
      }
      [tabindex="-1"] {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>ClassCourt needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
