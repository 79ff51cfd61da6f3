<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <link rel="icon" href="./assets/icon.svg" />
    <title>Tallyrod</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./desktop/main.tsx"></script>
  </body>
</html>
