<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Gestión de LIO</title>
    <link rel="icon" href="../app/web/icon.svg" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./src/entry/browser.tsx"></script>
  </body>
</html>
