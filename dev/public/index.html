<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/favicon.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f8f5f0, #141312);
      }
      #root {
        display: flex;
        overflow: clip;
      }
      /* A wide window shows the app at a phone's width. */
      @media (min-width: 600px) and (orientation: landscape) {
        body {
          display: grid;
          place-items: center;
          background: light-dark(#ded9d1, #2b2825);
        }
        #root {
          width: 390px;
          height: min(844px, 100vh);
          border-radius: 28px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
