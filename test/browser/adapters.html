<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="/assets/icon.svg" />
    <title>The browser adapters, with no app around them</title>
  </head>
  <body></body>
</html>
