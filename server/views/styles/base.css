@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('/site-fonts/inter.woff2');
}
@font-face {
  font-family: Fraunces;
  font-weight: 100 900;
  font-display: swap;
  src: url('/site-fonts/fraunces.woff2');
}
@font-face {
  font-family: Indic;
  font-weight: 100 900;
  font-display: swap;
  src: url('/site-fonts/devanagari.woff2');
  unicode-range: U+0900-097F, U+200C-200D, U+20B9;
}
@font-face {
  font-family: Indic;
  font-weight: 100 900;
  font-display: swap;
  src: url('/site-fonts/gujarati.woff2');
  unicode-range: U+0A80-0AFF, U+200C-200D;
}

:root {
  --ground: #fff;
  --surface: #fff;
  --ink: #16202e;
  --muted: #4b5768;
  --line: #e2e8f0;
  --accent: var(--brand);
  --on-accent: #fff;
  --badge: var(--pale);
  --radius: 16px;
  --control-radius: 12px;
  --heading-leading: 1.12;
  --heading-tracking: -0.025em;
  --label-tracking: 0.1em;
}
:lang(hi),
:lang(gu) {
  --heading-leading: 1.4;
  --heading-tracking: 0;
  --label-tracking: 0;
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  background: var(--ground);
  color: var(--ink);
  font:
    400 1.0625rem / 1.65 Inter,
    Indic,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3 {
  line-height: var(--heading-leading);
  letter-spacing: var(--heading-tracking);
  text-wrap: balance;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
a {
  color: inherit;
  text-decoration: none;
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 3px;
}
@media (prefers-reduced-motion: no-preference) {
  html {
    scroll-behavior: smooth;
  }
}

.container {
  max-width: 1160px;
  margin-inline: auto;
  padding-inline: 20px;
}
.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
}
.label {
  color: var(--muted);
  font-size: 0.875rem;
}
.badge {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--control-radius);
  background: var(--badge);
  color: var(--accent);
  font-size: 1.15rem;
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  min-height: 52px;
  padding: 8px 24px;
  border: 1.5px solid var(--accent);
  border-radius: var(--control-radius);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.button-primary {
  background: var(--accent);
  color: var(--on-accent);
}
.button-plain {
  padding-inline: 12px;
  border-color: transparent;
}
.button:hover,
.button:active {
  opacity: 0.88;
}
.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}
@media (min-width: 900px) {
  .container {
    padding-inline: 40px;
  }
}
