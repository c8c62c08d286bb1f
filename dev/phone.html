<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>Adit</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./index.jsx"></script>
  </body>
</html>
