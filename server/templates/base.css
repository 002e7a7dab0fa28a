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
  --gradient-left: #ffffff;
  --gradient-right: #7a94c473;
  --surface: #ffffff;
  --card: #ffffff;
  --surface-variant: #eef1f6;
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
  --display-font: Unbounded, system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #04050a;
    --gradient-left: #2d4263cc;
    --gradient-right: #4a63905c;
    --surface: #0e1118;
    --card: #151922;
    --surface-variant: #1d222e;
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
  }
}

* { box-sizing: border-box; margin: 0; }

html {
  background:
    radial-gradient(90% 45vh at 0 0, var(--gradient-left), transparent),
    radial-gradient(70% 40vh at 100% 22vh, var(--gradient-right), transparent), var(--background);
  color: var(--on-surface);
  font: 100% / 1.45 Outfit, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

body, header, main, section, .card, .actions { display: flex; flex-direction: column; gap: 12px; }
body { gap: 0; max-width: 480px; min-height: 100dvh; margin: auto; }
header { gap: 8px; padding: 24px 22px; }
main { flex: 1; padding: 22px 22px 40px; border-radius: 36px 36px 0 0; background: var(--surface); }

@media (min-width: 560px) {
  body { justify-content: center; padding-bottom: 48px; }
  main { flex: none; padding-bottom: 22px; border-radius: 36px; }
}

h1 { font: 500 clamp(1.25rem, 6.4vw, 1.6875rem) / 1.3 var(--display-font); text-wrap: balance; }
h1:lang(ja), h1:lang(zh) { font-weight: 600; word-break: auto-phrase; }
h2 { font-size: 1.1875rem; font-weight: 600; line-height: 1.26; }
main > * + h2 { margin-top: 12px; }

.wordmark { font: 500 1.125rem var(--display-font); }
.wordmark + * { margin-top: 16px; }
.eyebrow, .caption, .message p, dt { color: var(--on-surface-variant); }
.caption, dt { font-size: 0.875rem; }
.figure { font: 500 clamp(1.5rem, 8vw, 2.375rem) / 1.26 var(--display-font); }
.multiline { white-space: pre-line; }

.code {
  font: 500 clamp(1.25rem, 6.4vw, 1.6875rem) / 1.3 var(--display-font);
  letter-spacing: 0.06em;
  -webkit-user-select: all;
  user-select: all;
}

.badge {
  align-self: start;
  padding: 4px 12px;
  border-radius: 99px;
  background: var(--surface-variant);
  font-size: 0.8125rem;
  font-weight: 600;
}

.success { background: var(--success-container); color: var(--success); }
.warning { background: var(--warning-container); color: var(--warning); }
.error { background: var(--error-container); color: var(--error); }

.card, .details { border: 1px solid var(--outline); border-radius: 22px; background: var(--card); }
.card, .details > div { padding: 14px 16px; }
.details > div + div { border-top: 1px solid var(--outline); }
dd { font-weight: 500; }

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
}

.button.secondary { background: var(--primary-container); color: var(--primary); }
.button:active { opacity: 0.8; }

.message, .voucher { align-items: center; text-align: center; }
.message { margin: auto 0; padding: 24px 8px 32px; text-wrap: balance; }
.notice-icon { width: 128px; margin-bottom: 12px; color: var(--primary); fill: var(--primary-container); }

.brand { display: flex; align-items: center; gap: 12px; font-size: 1.0625rem; font-weight: 600; }

.logo {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 14px;
  background: #ffffff;
  color: #ffffff;
  font: 500 18px var(--display-font);
  object-fit: cover;
}

.logo.app { background: #1d5fc7; }
.logo.product { background: #15803d; }
.logo.service { background: #6d3fc0; }
.logo.subscription { background: #b45309; }
.logo.local { background: #a81d5b; }

.voucher { padding: 22px 16px; border-radius: 26px; background: var(--metrics-card); color: #ffffff; }
.voucher .caption { color: #dce1eb; text-wrap: balance; }

/* Scanners need dark modules on white, with a margin, in either colour scheme. */
.qr-code {
  width: 220px;
  margin: 4px 0;
  padding: 24px;
  border-radius: 22px;
  background: #ffffff;
  fill: #04050a;
  shape-rendering: crispEdges;
}
