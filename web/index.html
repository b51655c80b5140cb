<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#EEEFF7" />
    <meta name="referrer" content="no-referrer" />
    <meta
      name="description"
      content="A private mood journal: name a feeling and watch the year fill with colour."
    />
    <title>Huefelt</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>Huefelt needs JavaScript. It runs on this device alone.</noscript>
    <script type="module" src="./boot.ts"></script>
  </body>
</html>
