<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="api-url" content="%API_URL%" />
    <title>Vozi</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-Medium;
        src: url(/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/fonts/Inter-Bold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        font-synthesis: none;
      }
      #root {
        display: flex;
      }
      /* A phone has no focus ring on inputs and scrims, no scrollbar and no shrinking icon. */
      input,
      textarea,
      [tabindex='-1'],
      [role='dialog'] button:empty {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      svg {
        flex-shrink: 0;
      }
      /* A phone keeps a covered screen laid out. At size 0, sheets collapse and lists mount every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      body.framed {
        display: grid;
        place-items: center;
        background: #dde1e8;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 32px);
        border: 6px solid #14161a;
        border-radius: 28px;
        box-shadow: 0 12px 40px #00000033;
      }
      @media (prefers-color-scheme: dark) {
        body.framed {
          background: #303238;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // A wide window loads this page again in a phone-sized iframe, which contains the modals.
      if (window.innerWidth > 500 && window === window.top) {
        const frame = document.createElement('iframe');
        frame.title = 'Vozi';
        frame.src = `/frame${location.search}`;
        document.body.className = 'framed';
        document.body.replaceChildren(frame);
      } else {
        const script = document.createElement('script');
        script.src = '/dev/browserEntry.bundle?platform=web&dev=true';
        document.body.append(script);
      }
    </script>
  </body>
</html>
