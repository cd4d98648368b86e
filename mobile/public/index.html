<!doctype html>
<html lang="ar">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #000;
      }
      #root {
        display: flex;
      }
      /* The splash screen, which a slow connection shows for many seconds. */
      #root:empty::before {
        content: 'بين المدن\A Intercity';
        margin: auto;
        color: #7dd3fc;
        font:
          bold 26px/1.6 system-ui,
          sans-serif;
        text-align: center;
        white-space: pre;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
