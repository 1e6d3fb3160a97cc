<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dibsbook preview</title>
    <link rel="icon" href="/assets/?unstable_path=./assets/splash-icon.png" />
  </head>
  <body>
    <div id="root"></div>
    <script
      src="/frontend/dev/index.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes"
      defer
    ></script>
  </body>
</html>
