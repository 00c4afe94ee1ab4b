<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#B64D1A" />
    <title>Cafe Finder</title>
    <style>
      html, body, #root { height: 100%; }
      body { font-synthesis: none; margin: 0; overflow: hidden; background: #fffcf8; }
      #root { display: flex; }
      @media (prefers-color-scheme: dark) { body { background: #17120f; } }
    </style>
  </head>
  <body>
    <noscript>Cafe Finder needs JavaScript. ご利用には JavaScript が必要です。</noscript>
    <div id="root"></div>
  </body>
</html>
