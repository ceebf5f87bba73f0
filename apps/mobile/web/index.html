<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Cargo Transport Ride</title>
    <link rel="icon" href="../assets/logo.png" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="phone"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
