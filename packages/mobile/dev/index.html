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
      #root:empty::after {
        content: 'Building the preview…';
        margin: auto;
        font: 16px Inter-Medium;
        color: #7b818c;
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
        height: min(844px, 100vh - 24px);
        border: 6px solid #14161a;
        border-radius: 44px;
        box-shadow: 0 12px 40px #00000033;
      }
      /* A page cannot set env(safe-area-inset-*), so this overrides the padding that reads it. */
      .in-frame [style*='safe-area-inset'] {
        padding: 40px 0 20px !important;
      }
      .system-toast {
        position: fixed;
        inset: 104px 24px auto;
        z-index: 10001;
        padding: 12px 16px;
        border-radius: 14px;
        font: 14px/20px Inter-Medium;
        color: white;
        background: #3c4048;
        white-space: pre-line;
        overflow-wrap: anywhere;
        pointer-events: none;
      }
      #status-bar {
        display: none;
      }
      /* The blend mode gives the bars contrast in either appearance. */
      .in-frame #status-bar {
        position: fixed;
        inset: 0 0 auto;
        z-index: 1000;
        display: flex;
        justify-content: space-between;
        padding: 14px 30px 0 40px;
        font: 15px/18px Inter-SemiBold;
        color: white;
        mix-blend-mode: difference;
        pointer-events: none;
      }
      .in-frame::after {
        content: '';
        position: fixed;
        z-index: 10000;
        inset: auto 33% 7px;
        height: 5px;
        border-radius: 3px;
        background: white;
        mix-blend-mode: difference;
        pointer-events: none;
      }
      @media (prefers-color-scheme: dark) {
        body.framed {
          background: #303238;
        }
        body.in-frame {
          background: #0f1012;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="status-bar" aria-hidden="true">
      <time></time>
      <svg width="52" height="18" fill="currentColor">
        <path d="M0 11h3v4H0zM5 9h3v6H5zM10 6h3v9h-3zM15 3h3v12h-3z" />
        <rect x="26" y="3.5" width="22" height="11" rx="3" />
        <rect x="49" y="7" width="2" height="4" rx="1" />
      </svg>
    </div>
    <script>
      function updateClock() {
        document.querySelector('time').textContent = new Date()
          .toTimeString()
          .slice(0, 5);
      }

      if (location.pathname === '/frame') {
        document.body.className = 'in-frame';
        updateClock();
        setInterval(updateClock, 10_000);
      }
      // A wide window loads this page again in a phone-sized iframe, which contains the modals.
      if (window.innerWidth > 500 && window === window.top) {
        const frame = document.createElement('iframe');
        frame.title = 'Vozi';
        frame.src = `/frame${location.search}`;
        document.body.className = 'framed';
        document.body.replaceChildren(frame);
      } else {
        const script = document.createElement('script');
        script.src = '/dev/browserEntry.bundle?platform=web&dev=%IS_DEV%';
        document.body.append(script);
      }
    </script>
  </body>
</html>
