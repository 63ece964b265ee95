<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="style-nonce" nonce="STYLE_NONCE" />
    <link rel="icon" href="/console/files/logo.svg" />
    <link rel="stylesheet" href="/console/files/main.css" />
    <script type="module" src="/console/files/main.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
