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
      :focus-visible {
        outline: 2px solid #007aff;
        outline-offset: 2px;
      }
      /* What scrolls reaches the edge of its pane, which would cut a ring off. */
      div:not([role]):focus-visible,
      aside:focus-visible {
        outline-offset: -2px;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #8a8a9e80 transparent;
      }
      @media (hover: hover) {
        :is(button, [role='tab'], [role='radio'], [role='checkbox']):not([aria-disabled]):hover {
          filter: brightness(0.97);
        }
        nav [tabindex]:hover {
          box-shadow: inset 0 0 0 99px #8a8a9e1a;
        }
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
