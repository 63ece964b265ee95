<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tare API</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/docs/viewer.css" />
    <link rel="stylesheet" href="/docs/page.css" />
    <script src="/docs/viewer.js" defer></script>
    <script src="/docs/page.js" type="module"></script>
  </head>
  <body>
    <main id="reference">
      <p class="waiting">
        Loading the reference. If it does not appear, reload, or read
        <a href="/openapi.json">openapi.json</a>.
      </p>
    </main>
  </body>
</html>
