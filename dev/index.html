<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Pehchaan</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #splash {
        position: fixed;
        inset: 0;
        z-index: 1;
        background: #047857;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"></div>
    <script type="module" src="./preview/bootstrap.ts"></script>
  </body>
</html>
