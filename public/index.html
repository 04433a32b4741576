<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Counselhall</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #1e3a5f;
      }
      #root {
        display: flex;
      }
      noscript {
        display: block;
        padding: 24px;
        color: white;
        font-family: sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Counselhall needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
