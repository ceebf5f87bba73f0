<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Cargo Transport Ride</title>
    <link rel="icon" href="../assets/logo.png" />
    <link rel="stylesheet" href="./pay/pay.css" />
  </head>
  <body>
    <main></main>
    <script type="module" src="./pay/main.ts"></script>
  </body>
</html>
