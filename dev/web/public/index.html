<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wonderpip</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="/preview.css" />
    <script defer src="/canvaskit/canvaskit.js"></script>
    <script defer src="/dev/web/index.bundle?platform=web"></script>
  </head>
  <body>
    <div id="root">
      <p class="loading-message">
        Loading Wonderpip. The first build takes a minute or two; the terminal
        shows its progress and any error.
      </p>
    </div>
  </body>
</html>
