:root {
  --status-bar-height: 36px;
  --home-bar-height: 20px;
  font-synthesis: none;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
  /* The closed drawer lies beside the screen and must not make the page scrollable. */
  overflow: clip;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-safe-area-context measures an element padded by env(safe-area-inset-*), which is 0 on a desktop. */
body > [style*='safe-area-inset-top'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--home-bar-height) !important;
}

/* The system bars are masks over a filter, so they are black on light content and white on dark content. */
html::before,
html::after {
  content: '';
  position: fixed;
  left: 0;
  right: 0;
  z-index: 100000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) blur(4px) contrast(100);
}

html::before {
  top: 0;
  height: var(--status-bar-height);
  mask:
    url('./status-time.svg') left 24px center no-repeat,
    url('./status-icons.svg') right 20px center no-repeat;
}

html::after {
  bottom: 7px;
  width: 112px;
  height: 4px;
  margin: auto;
  border-radius: 2px;
}

.system-dialog {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0008;
  font: 16px Inter-Medium;
}

.system-dialog form {
  width: 240px;
  padding: 24px 24px 12px;
  border-radius: 28px;
  background: #fff;
  color: #1e293b;
  text-align: right;
}

.system-dialog label {
  display: grid;
  gap: 16px;
  margin-bottom: 12px;
  text-align: left;
}

.system-dialog input {
  padding: 12px;
  border: 1px solid #8391a7;
  border-radius: 8px;
  font: inherit;
}

.system-dialog button {
  min-width: 64px;
  height: 48px;
  border: 0;
  background: none;
  color: #047857;
  font: inherit;
}

.system-slider {
  width: 100%;
  height: 48px;
  margin: 0;
  appearance: none;
  background: linear-gradient(
      to right,
      var(--active-color) var(--active-length),
      var(--track-color) var(--active-length)
    )
    center / 100% 4px no-repeat;
}

.system-slider::-webkit-slider-thumb {
  width: 20px;
  height: 20px;
  border-radius: 50%;
  appearance: none;
  background: var(--active-color);
}

.system-pdf canvas {
  display: block;
  width: 100%;
  margin-bottom: 10px;
}

.system-video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

/* A phone keeps the layout of a covered screen. Without one, a FlashList measures its rows as 0 and mounts all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
