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
      html {
        height: 100%;
        overflow: hidden;
        color-scheme: light dark;
      }
      /* On a touch screen, a body as tall as a stack makes React Navigation write an inline style. */
      body {
        min-height: 1px;
        margin: 0;
        background: #1e3a5f;
      }
      #root {
        position: absolute;
        inset: 0;
        display: flex;
      }
      noscript {
        display: block;
        padding: 24px;
        color: white;
        font-family: sans-serif;
      }
    </style>
    <style id="react-native-stylesheet">
      /* React Native for Web adds its rules to this sheet, which the policy allows by its hash. */
    </style>
  </head>
  <body>
    <noscript>Counselhall needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
