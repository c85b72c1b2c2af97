<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=8"
    />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; font-src data:; img-src data: blob:"
    />
    <style>
      body {
        max-width: 900px;
        margin: 0 auto;
        padding: 12px 12px 36px;
      }
      section {
        position: relative;
        margin-bottom: 12px;
        background: white;
        box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
      }
      canvas {
        position: absolute;
        width: 100%;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <!-- scripts -->
  </body>
</html>
