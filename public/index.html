<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#f8fafc"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#020617"
      media="(prefers-color-scheme: dark)"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background-color: #f8fafc;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background-color: #020617;
        }
      }
      /* Screens scroll in their own ScrollView. */
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
      noscript p {
        margin: 16px;
        font-family: system-ui, sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Activez JavaScript pour utiliser cette application.</p>
      <p lang="en">Turn on JavaScript to use this app.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
