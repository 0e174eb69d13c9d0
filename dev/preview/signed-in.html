<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Signed in</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <p>Returning to Draybook…</p>
    <script>
      new BroadcastChannel('signed-in').postMessage(location.href);
      window.close();
    </script>
  </body>
</html>
