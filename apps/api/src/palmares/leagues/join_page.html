<!doctype html>
<html lang="$language">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta property="og:site_name" content="Palmarés" />
    <meta property="og:title" content="$title" />
    <meta property="og:url" content="$public_url/$path" />
    <title>$title · Palmarés</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #f8f6f1;
        --surface: #ffffff;
        --text: #1a1b20;
        --text-muted: #62656e;
        --accent: #b08d4f;
        --accent-text: #7a5f2c;
        --serif: Marcellus, Palatino, "Noto Serif", Georgia, serif;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #111a2c;
          --surface: #1a2540;
          --text: #f1ede3;
          --text-muted: #a3aab9;
          --accent: #c9a665;
          --accent-text: #d9b878;
        }
      }
      body {
        display: grid;
        min-height: 100dvh;
        margin: 0;
        background: var(--background);
        color: var(--text);
        font:
          0.875rem/1.6 "IBM Plex Mono",
          ui-monospace,
          monospace;
        text-align: center;
      }
      main {
        display: grid;
        gap: 24px;
        max-width: 22rem;
        margin: auto;
        padding: 32px 20px;
      }
      h1,
      p {
        margin: 0;
      }
      h1 {
        font: 1.875rem/1.2 var(--serif);
        text-wrap: balance;
      }
      svg {
        justify-self: center;
        fill: var(--accent);
      }
      .label {
        color: var(--accent-text);
        letter-spacing: 0.2em;
        text-transform: uppercase;
      }
      .code {
        padding: 28px 8px;
        border: 1px solid var(--accent);
        border-radius: 4px;
        outline: 1px solid var(--accent);
        outline-offset: -6px;
        background: var(--surface);
        font-size: clamp(1.5rem, 10vw, 2.5rem);
        letter-spacing: 0.2em;
        text-indent: 0.2em;
        -webkit-user-select: all;
        user-select: all;
      }
      .code:empty {
        display: none;
      }
      a {
        padding: 16px;
        border-radius: 4px;
        background: var(--text);
        color: var(--background);
        letter-spacing: 0.12em;
        text-decoration: none;
        text-transform: uppercase;
      }
      a:active {
        opacity: 0.8;
      }
      .help {
        color: var(--text-muted);
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="112" height="112" viewBox="0 0 100 100" aria-hidden="true"><path d="M24.9 20.1A39 39 0 1 0 75.1 20.1" fill="none" stroke="var(--accent)"/><path d="M39.3 87.5Q32.2 84.3 25.8 91.3Q35 94 39.3 87.5ZM60.8 87.5Q65 94 74.2 91.3Q67.8 84.3 60.8 87.5ZM28.4 82.4Q22.6 77.2 14.4 82Q22.3 87.3 28.4 82.4ZM71.7 82.4Q77.7 87.3 85.6 82Q77.4 77.2 71.7 82.4ZM19.5 74.3Q15.6 67.6 6.3 69.7Q12.3 77.1 19.5 74.3ZM80.5 74.3Q87.7 77.1 93.7 69.7Q84.4 67.6 80.5 74.3ZM13.6 63.9Q11.9 56.3 2.4 55.4Q5.8 64.3 13.6 63.9ZM86.4 63.9Q94.2 64.3 97.6 55.4Q88.1 56.3 86.4 63.9ZM11.1 52.1Q11.8 44.4 3 40.7Q3.5 50.2 11.1 52.1ZM88.9 52.1Q96.5 50.2 97 40.7Q88.2 44.4 88.9 52.1ZM12.3 40.2Q15.3 33.1 8.1 26.8Q5.7 36.1 12.3 40.2ZM87.8 40.2Q94.3 36.1 91.9 26.8Q84.7 33.1 87.8 40.2ZM17 29.2Q22.1 23.3 17.1 15.2Q12 23.3 17 29.2ZM83 29.2Q88 23.3 82.9 15.2Q77.9 23.3 83 29.2ZM24.9 20.1Q31.5 16.1 29.3 6.8Q21.9 13 24.9 20.1ZM75.1 20.1Q78 13 70.7 6.8Q68.5 16.1 75.1 20.1ZM39.3 87.5Q38.3 80.4 29.6 78.8Q32.1 87.3 39.3 87.5ZM60.8 87.5Q67.9 87.3 70.4 78.8Q61.7 80.4 60.8 87.5ZM28.4 82.4Q29.6 75.4 21.8 71.2Q21.6 80.1 28.4 82.4ZM71.7 82.4Q78.4 80.1 78.2 71.2Q70.4 75.4 71.7 82.4ZM19.5 74.3Q22.9 68 16.7 61.6Q13.8 70 19.5 74.3ZM80.5 74.3Q86.3 70 83.3 61.6Q77.1 68 80.5 74.3ZM13.6 63.9Q18.7 58.9 14.7 50.9Q9.4 58 13.6 63.9ZM86.4 63.9Q90.6 58 85.3 50.9Q81.3 58.9 86.4 63.9ZM11.1 52.1Q17.5 48.9 16.1 40.2Q8.9 45.3 11.1 52.1ZM88.9 52.1Q91.1 45.3 83.9 40.2Q82.5 48.9 88.9 52.1ZM12.3 40.2Q19.4 39.1 20.7 30.3Q12.3 33 12.3 40.2ZM87.8 40.2Q87.8 33 79.3 30.3Q80.6 39.1 87.8 40.2ZM17 29.2Q24.1 30.3 28.1 22.3Q19.2 22.3 17 29.2ZM83 29.2Q80.8 22.3 71.9 22.3Q75.9 30.3 83 29.2ZM24.9 20.1Q31.4 23.3 37.5 17Q29.1 14.3 24.9 20.1ZM75.1 20.1Q70.9 14.3 62.5 17Q68.6 23.3 75.1 20.1Z"/><path d="M50 33c-4.2 0-6.6 3.6-6.2 8.8C38 43.4 32.8 46.2 32.8 49.2c0 3 4.2 3 8.2 3.2-2.4 4.6-6.4 8.4-6.4 12.4 0 1.2.8 1.8 2 1.8h7c2.4 0 3.4-7.2 6.4-7.2s4 7.2 6.4 7.2h7c1.2 0 2-.6 2-1.8 0-4-4-7.8-6.4-12.4 4-.2 8.2-.2 8.2-3.2 0-3-5.2-5.8-11-7.4C56.6 36.6 54.2 33 50 33Z" fill="var(--text)"/></svg>
      <p class="label">Palmarés</p>
      <h1>$title</h1>
      <p class="code">$code</p>
      <a href="palmares://$path">$action</a>
      <p class="help">$help</p>
    </main>
  </body>
</html>
