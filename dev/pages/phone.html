<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Landau</title>
    <link rel="icon" href="/mark.svg" />
  </head>
  <body>
    <div id="root"></div>
    <script>
      // A phone has the fonts installed, so its first screen never waits for them.
      document.fonts.forEach(font => font.load());
    </script>
    <script type="module" src="./phone.entry.tsx"></script>
  </body>
</html>
