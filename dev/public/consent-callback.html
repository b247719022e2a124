<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Returning to Sliprow</title>
  </head>
  <body>
    <script>
      window.opener.postMessage({ consentQuery: location.search }, location.origin);
    </script>
  </body>
</html>
