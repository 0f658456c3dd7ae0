<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /*
       * A phone resolves textAlign "start" and "end" against the direction style. react-native-web
       * resolves them as left to right, so these rules swap them back in right-to-left text.
       */
      [style*='direction: rtl'][style*='text-align: left'] {
        text-align: right !important;
      }
      [style*='direction: rtl'][style*='text-align: right'] {
        text-align: left !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
