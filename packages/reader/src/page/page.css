html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  touch-action: none;
}

iframe {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
  border: 0;
  transform-origin: 0 0;
}

.spread {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
}

.spread > div {
  position: relative;
  overflow: hidden;
  background: white;
}

.zoom {
  position: fixed;
  inset: 0;
  overflow: hidden;
}

.zoom:has(img) {
  background: var(--paper);
}

.zoom img {
  background: white;
}

.zoom-close {
  position: fixed;
  top: 8px;
  right: 12px;
  width: 44px;
  height: 44px;
  border: 0;
  border-radius: 50%;
  background: var(--ink);
  color: var(--paper);
  font: 26px/1 system-ui;
}
