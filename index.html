<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Measure a plan, price it and send the bid, offline."
    />
    <meta
      name="theme-color"
      content="#FAFBFC"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#0F172A"
      media="(prefers-color-scheme: dark)"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="./assets/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-maskable-512.png" />
    <title>Tallyrod</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./desktop/main.ts"></script>
  </body>
</html>
