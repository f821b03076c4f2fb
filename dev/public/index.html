<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Chocks</title>
    <style>
      /* nativewind reads this before its own stylesheet has loaded. */
      :root {
        --css-interop-darkMode: class dark;
      }

      html,
      body {
        height: 100%;
        overflow: hidden;
      }

      /* The transform keeps fixed elements inside it. */
      #root,
      [aria-modal='true'] {
        display: flex;
        height: 100%;

        transform: translateZ(0);
      }

      /* A field draws its own focus border. */
      input,
      textarea {
        outline: none;
      }

      /* The browser's switch turns its thumb teal. A phone's keeps our colour. */
      div:has(+ [role='switch']:checked) {
        background-color: white !important;
      }

      /* The browser's tabs float over the title. A phone's sit along the bottom. */
      #root [role='tablist'][aria-label='Main'] {
        position: static;
        flex: none;
        order: 1;
        gap: 8px;
        height: 60px;
        max-width: none;
        padding: 8px 20px;
        border-top: 1px solid var(--rule);
        border-radius: 0;
        background: var(--card);
        transform: none;
      }
      #root [role='tablist'][aria-label='Main'] > button {
        flex: 1;
        border-radius: 12px;
        --expo-router-tabs-font-size: 14px;
      }
      #root [role='tablist'][aria-label='Main'] > [data-state='active'] {
        background: var(--action-wash);
      }
      #root [role='tabpanel'] {
        min-height: 0;
        transform: translateZ(0);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
