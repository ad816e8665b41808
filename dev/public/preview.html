<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Evenside preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        background: #0b1330;
      }
      #root {
        display: flex;
      }
      /* Phones show no focus ring on text inputs; the app colors their border. */
      input:focus,
      textarea:focus {
        outline: none;
      }
      /* Expo's Fast Refresh badge would cover the footer. */
      .__expo_fast_refresh {
        display: none !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true&transform.reactCompiler=true"></script>
  </body>
</html>
