<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #2c2b29;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
      }
      /* The app draws its own focus border, as on a phone. */
      input,
      textarea {
        outline: none;
      }
      .system-banner {
        position: fixed;
        top: 8px;
        left: 50%;
        translate: -50%;
        width: min(360px, 92vw);
        padding: 12px 16px;
        border: 0;
        border-radius: 16px;
        background: #333;
        color: #fff;
        font: 14px system-ui;
        text-align: left;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
