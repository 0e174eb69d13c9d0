<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Draybook</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./phone/phone.css" />
  </head>
  <body>
    <div id="app"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
