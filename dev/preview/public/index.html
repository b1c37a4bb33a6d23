<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Without this, a swipe between tabs navigates back in the browser. */
      html,
      body {
        overflow: hidden;
        overscroll-behavior-x: none;
      }
      #root {
        display: flex;
      }
      /* The app draws the focus on a field's frame, and a phone shows no scroll track. */
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
