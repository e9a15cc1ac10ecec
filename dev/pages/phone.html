<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Landau</title>
    <link rel="icon" href="/mark.svg" />
    <!-- A phone has the fonts installed with the app. -->
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../../app/assets/fonts/Inter-Regular.ttf"
    />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../../app/assets/fonts/Inter-Medium.ttf"
    />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../../app/assets/fonts/Inter-SemiBold.ttf"
    />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../../app/assets/fonts/Inter-Bold.ttf"
    />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf"
    />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone.entry.tsx"></script>
  </body>
</html>
