<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#14502c" />
    <meta name="referrer" content="no-referrer" />
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Lawn Calculator</title>
    <style>
      @import './page.css';
    </style>
  </head>
  <body>
    <div id="root">
      <p class="opening"><b>Lawn Calculator</b> Opening…</p>
    </div>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
