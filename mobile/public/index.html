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
        margin: 0;
        overflow: hidden;
        background: #e9eef7;
        /* Korean breaks between words, not between syllables. */
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0e1018;
        }
      }
    </style>
  </head>
  <body>
    <noscript>JavaScript를 켜 주세요. This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
