@font-face {
  font-family: Outfit;
  font-weight: 100 900;
  font-display: swap;
  src: url('/fonts/outfit.woff2');
}

@font-face {
  font-family: Unbounded;
  font-weight: 500;
  font-display: swap;
  src: url('/fonts/unbounded-500.woff2');
}

:root {
  --background: #edf0f5;
  --glows:
    radial-gradient(75% 18vh at 4% 0, #ffffff, transparent),
    radial-gradient(85% 34vh at 100% 20vh, #7a94c473, transparent),
    radial-gradient(95% 36vh at 0 56vh, #7a94c466, transparent);
  --surface: #ffffff;
  --card: #ffffff;
  --outline: #dce1eb;
  --on-surface: #1b2940;
  --on-surface-variant: #424f68;
  --primary: #2d4263;
  --on-primary: #ffffff;
  --primary-container: #e0e7f2;
  --success: #13704f;
  --success-container: #ddf3e9;
  --warning: #7a5b0c;
  --warning-container: #f6edd3;
  --error: #b23e26;
  --error-container: #f9e4de;
  --metrics-card: linear-gradient(150deg, #1e2e47, #2d4263 55%, #445c87);
  --metrics-card-outline: transparent;
  --shadow: #1b294029;
  --body-font: Outfit, system-ui, sans-serif;
  --display-font: Unbounded, system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #04050a;
    --glows:
      radial-gradient(90% 32vh at 10% 2vh, #2d4263cc, transparent),
      radial-gradient(80% 26vh at 100% 20vh, #4a63905c, transparent);
    --surface: #0e1118;
    --card: #151922;
    --outline: #2a3040;
    --on-surface: #eff1f5;
    --on-surface-variant: #a6acba;
    --primary: #ecdfc4;
    --on-primary: #10131b;
    --primary-container: #2d2e30;
    --success: #7fddb4;
    --success-container: #14322a;
    --warning: #e8c46a;
    --warning-container: #3a3320;
    --error: #f5876b;
    --error-container: #3a2622;
    --metrics-card: #181c26;
    --metrics-card-outline: #2a3040;
    --shadow: #00000080;
  }
}

* { box-sizing: border-box; margin: 0; }

html {
  background: var(--glows), var(--background);
  color: var(--on-surface);
  font: 100% / 1.45 var(--body-font);
  overflow-wrap: anywhere;
  word-break: auto-phrase;
}

body, header, main, section, .voucher, .actions { display: flex; flex-direction: column; gap: 8px; }
body { gap: 0; max-width: 560px; min-height: 100dvh; margin: auto; }
header { padding: 24px 22px; }
main { flex: 1; gap: 24px; padding: 22px 22px 32px; border-radius: 36px 36px 0 0; background: var(--surface); }

@media (min-width: 560px) {
  body { justify-content: center; max-width: 480px; padding-bottom: 48px; }
  main { flex: none; padding-bottom: 22px; border-radius: 36px; box-shadow: 0 16px 48px var(--shadow); }
}

h1 { font: 500 clamp(1.25rem, 6.9vw, 1.6875rem) / 1.3 var(--display-font); }
h1:lang(ja), h1:lang(zh) { font-weight: 600; font-family: var(--body-font); }
h1.long { font: 600 clamp(1.125rem, 5.6vw, 1.375rem) / 1.3 var(--body-font); }
h2 { font-size: 1.1875rem; font-weight: 600; line-height: 1.26; text-wrap: balance; }
header h1, .brand { hyphens: auto; hyphenate-limit-chars: 16; }

.wordmark { font: 500 1.125rem var(--display-font); }
.wordmark + * { margin-top: 16px; }
.eyebrow, .description, .message p, dt { color: var(--on-surface-variant); }
.multiline { white-space: pre-line; }
.figure { font: 500 min(9.2vw, 2.375rem) / 1.26 var(--display-font); }
.figure.long { font-size: min(7vw, 2rem); }
.figure.longest { font-size: min(6vw, 1.75rem); }
.code { font: 500 min(6.4vw, 1.6875rem) / 1.3 var(--display-font); letter-spacing: 0.06em; }
.code, dd { -webkit-user-select: all; user-select: all; }

.badge { align-self: start; padding: 4px 12px; border-radius: 99px; font-size: 0.8125rem; font-weight: 600; }

.primary { background: var(--primary-container); color: var(--primary); }
.success { background: var(--success-container); color: var(--success); }
.warning { background: var(--warning-container); color: var(--warning); }
.error { background: var(--error-container); color: var(--error); }

.card, .front-card { border: 1px solid var(--outline); border-radius: 22px; background: var(--card); }
.card { padding: 14px 16px; }
dl { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 8px; font-size: 0.9375rem; }
dd { font-weight: 600; }

.actions { gap: 12px; margin-top: auto; }

.button {
  display: grid;
  place-items: center;
  min-height: 56px;
  padding: 8px 24px;
  border: 0;
  border-radius: 99px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;
}

.button.secondary { background: var(--primary-container); color: var(--primary); }
.button:active { opacity: 0.8; }
.button:focus-visible { outline: 2px solid currentColor; outline-offset: -5px; }
.button[hidden] { display: none; }

/* A computer cannot open the app. */
@media (min-width: 560px) and (pointer: fine) {
  .app-link, .actions:has(> .app-link:only-child) { display: none; }
}

.step { gap: 12px; counter-increment: step; }
.step h2 { display: flex; align-items: center; gap: 12px; font-size: 1.0625rem; }

.step h2::before, .icon, .logo { display: grid; flex: none; place-items: center; aspect-ratio: 1; }

.step h2::before {
  content: counter(step);
  width: 1.75rem;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 0.875rem;
}

.message, .voucher { align-items: center; text-align: center; text-wrap: balance; }
.message { flex: 1; justify-content: center; padding: 16px 0; }

.voucher, .back-card {
  border: 1px solid var(--metrics-card-outline);
  background: var(--metrics-card) border-box;
  print-color-adjust: exact;
}

.voucher { padding: 20px 16px; border-radius: 26px; color: #ffffff; }
.voucher .caption { color: #dce1eb; font-size: 0.875rem; }
.voucher .button { min-width: 132px; min-height: 44px; margin-top: 8px; background: #ffffff24; color: inherit; }

/* Scanners need dark modules on white, with a margin, in either colour scheme. */
.qr-code {
  width: min(220px, 58vw);
  margin: 8px 0;
  padding: min(24px, 6.4vw);
  border-radius: 22px;
  background: #ffffff;
  fill: #04050a;
  shape-rendering: crispEdges;
}

.brand { display: flex; align-items: center; gap: 12px; margin-bottom: 4px; font-size: 0.9375rem; font-weight: 500; line-height: 1.3; }
.logo { width: 44px; border-radius: 14px; background: #ffffff; color: #ffffff; font: 500 18px var(--display-font); object-fit: cover; }
.logo.app { background: #1d5fc7; }
.logo.product { background: #15803d; }
.logo.service { background: #6d3fc0; }
.logo.subscription { background: #b45309; }
.logo.local { background: #a81d5b; }

.illustration { width: 188px; margin-bottom: 20px; }
.back-card { width: 156px; height: 80px; padding: 16px 20px; border-radius: 22px; transform: rotate(-6deg); }

.front-card {
  display: grid;
  grid-template-columns: 40px 1fr;
  gap: 8px 12px;
  width: 164px;
  margin: -34px 0 0 auto;
  padding: 12px;
  box-shadow: 0 10px 24px var(--shadow);
  transform: rotate(3deg);
}

.back-card::before, .front-card::before, .front-card::after { content: ''; display: block; height: 8px; border-radius: 4px; background: var(--outline); }
.back-card::before { width: 55%; background: #ffffff2e; }
.front-card::before { align-self: end; }
.front-card::after { width: 60%; }
.icon { grid-area: 1 / 1 / 3; width: 40px; border-radius: 50%; }
.icon svg { width: 22px; fill: currentColor; }
