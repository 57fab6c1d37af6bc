<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="mobile-web-app-capable" content="yes" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f5f7fb;
      }
      #root {
        display: flex;
      }
      /* Before Safari 18, the keyboard would reach the screens behind the open one. */
      @supports not (content-visibility: hidden) {
        [aria-hidden='true'] :is(main, nav) {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <noscript>
      <p lang="sv">Inhopp behöver JavaScript.</p>
      <p lang="en">Inhopp needs JavaScript.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
