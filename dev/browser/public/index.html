<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Quadside</title>
    <style>
      html {
        height: 100%;
        color-scheme: light dark;
        background: light-dark(#e9e6f3, #07050f);
      }
      /* The transform confines fixed-position modals to the phone-width column. */
      body {
        max-width: 430px;
        height: 100%;
        margin: 0 auto;
        overflow: clip;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: none;
      }
      /* Text inputs draw their own focus border. */
      input,
      textarea {
        outline: none;
      }
      /* A multiline input grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      /* react-native-web ignores `thumbColor` while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      /* With `display: none`, FlashList measures its items as 0 points high and mounts them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
