<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#3E1315" />
    <title>Gym Gamification</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        background: #0d0d0d;
        color-scheme: dark;
        scrollbar-width: thin;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        background: linear-gradient(#791a1f73, #791a1f1f 40%, #791a1f00);
      }
    </style>
  </head>
  <body>
    <div id="splash"></div>
    <main id="root"></main>
  </body>
</html>
