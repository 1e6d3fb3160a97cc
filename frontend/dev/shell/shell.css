html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}

.preview {
  --page: light-dark(#f3ede4, #0d0c12);
  --surface: light-dark(#ffffff, #1f1c28);
  --border: light-dark(#e0d7c8, #332e40);
  --text-muted: light-dark(#686270, #a9a2b6);
  --primary: light-dark(#4b3fd6, #a59dff);
  color-scheme: light dark;
  color: light-dark(#1d1a26, #f5f2fa);
  font:
    14px/1.45 Inter_400Regular,
    system-ui,
    sans-serif;
}

.preview :where(h1, h2, p) {
  margin: 0;
}

.preview :where(h1, h2, strong) {
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  font-synthesis: none;
}

.preview :where(h2, p) {
  color: var(--text-muted);
}

.preview h1 {
  font-size: 22px;
}

.preview h2 {
  margin-top: 16px;
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

:where(.preview button) {
  width: 100%;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}

.preview button:disabled {
  color: var(--text-muted);
  cursor: default;
}

.preview-page {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4vw;
  background: var(--page);
}

.preview-phone {
  padding: 12px;
  border-radius: 38px;
  background: #1d1a26;
  box-shadow:
    0 0 0 2px #454050,
    0 24px 60px #1d1a2640;
}

.preview-phone iframe {
  display: block;
  border: 0;
  border-radius: 26px;
  background: light-dark(#fbf7f1, #14121a);
}

.preview-panel {
  display: flex;
  flex-direction: column;
  gap: 8px;
  width: 330px;
  height: min(844px, 92vh);
}

.preview-card {
  box-sizing: border-box;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.preview-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 48px;
  padding: 0 16px;
  cursor: pointer;
}

.preview-row + .preview-row {
  border-top: 1px solid var(--border);
}

button.preview-row {
  color: var(--primary);
}

.preview-row input {
  appearance: none;
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, var(--surface) 9px, transparent 10px) left / 24px no-repeat
    #9a94a3;
  transition: background 150ms;
  cursor: inherit;
}

.preview-row input:checked {
  background-color: var(--primary);
  background-position: right;
}

.preview-events {
  display: grid;
  gap: 8px;
  overflow-y: auto;
}

.preview-empty {
  padding: 28px 24px;
  border: 1px dashed var(--border);
  border-radius: 16px;
  text-align: center;
}

.preview-event {
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  overflow-wrap: anywhere;
}

button.preview-event:enabled:hover {
  border-color: var(--primary);
}

.preview-event-header {
  display: flex;
  justify-content: space-between;
  color: var(--text-muted);
  font-size: 12px;
}

.preview-event-text {
  white-space: pre-wrap;
}

.preview-event img {
  max-width: 100%;
  max-height: 180px;
  margin-top: 4px;
  border-radius: 8px;
}

.preview-banner {
  position: fixed;
  z-index: 10000;
  top: 8px;
  right: 56px;
  left: 56px;
  filter: drop-shadow(0 6px 16px #1d1a2640);
  pointer-events: none;
  animation: preview-banner 4s both;
}

.preview-banner button {
  pointer-events: auto;
}

.preview-banner :is(.preview-event-text, img) {
  max-height: 3lh;
  overflow: hidden;
}

@keyframes preview-banner {
  0%,
  100% {
    opacity: 0;
  }
  5%,
  95% {
    opacity: 1;
  }
}
