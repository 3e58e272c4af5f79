<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Rowan's outside world</title>
    <style>
      :root {
        color-scheme: light dark;
        --accent: light-dark(#1f6b45, #7fd1a2);
        --wash: light-dark(#e4f1e9, #1d3628);
        --muted: light-dark(#59616b, #a8adb5);
      }
      body {
        max-width: 80rem;
        margin: 0 auto;
        padding: 1rem 1.5rem;
        font:
          15px/1.45 system-ui,
          sans-serif;
        background: light-dark(#f5f7f8, #121314);
      }
      main {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(18rem, 1fr));
        gap: 1.5rem;
      }
      main[inert] {
        opacity: 0.6;
      }
      article {
        margin-bottom: 0.75rem;
        padding: 1rem;
        border: 1px solid #8883;
        border-radius: 12px;
        background: light-dark(#fff, #222426);
      }
      h1 {
        margin-bottom: 0;
      }
      h3 {
        display: flex;
        justify-content: space-between;
        align-items: center;
        gap: 1rem;
        margin: 0;
        font-size: 1rem;
      }
      article p {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        gap: 0.5rem;
        margin: 0.75rem 0 0;
      }
      small,
      pre {
        color: var(--muted);
        font:
          13px/1.45 system-ui,
          sans-serif;
      }
      pre {
        margin: 0.5rem 0 0;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      code {
        font-size: 1.25rem;
        user-select: all;
      }
      a {
        color: var(--accent);
      }
      button,
      mark {
        padding: 0.4rem 0.75rem;
        border: 0;
        border-radius: 8px;
        background: var(--wash);
        color: var(--accent);
        font:
          600 13px system-ui,
          sans-serif;
      }
      mark {
        background: #8882;
        color: inherit;
      }
      button {
        cursor: pointer;
      }
      button[aria-pressed='true'] {
        background: var(--accent);
        color: Canvas;
      }
      [role='alert'] {
        color: light-dark(#b3261e, #ffb4ab);
      }
    </style>
    <script type="module" src="/dev/page.js"></script>
  </head>
  <body>
    <header>
      <h1>Rowan's outside world</h1>
      <p>
        Play the post, the shipper, the lab, the bank and the calendar. A second answer from the lab
        is a correction. GPs work in the <a href="/console/" target="console">staff console</a>.
      </p>
      <p role="alert"></p>
    </header>
    <main></main>
  </body>
</html>
