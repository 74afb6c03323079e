:root {
  --system-font: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif;
}

/* Phones draw no focus ring around a text field, and their scrollbars take no space. */
.phone-document :is(input, textarea) {
  outline: none;
}

.phone-document * {
  scrollbar-width: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 24px 0 32px;
  overflow: hidden;
}

.status-bar::before {
  content: '9:41';
  font: 600 15px var(--system-font);
}

.connection-icons {
  opacity: var(--connection-opacity);
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: currentColor;
}

.system-notice {
  position: fixed;
  inset: calc(var(--inset-top) + 4px) 12px auto;
  z-index: 100000;
  padding: 12px 16px;
  border-radius: 16px;
  background: #3a3937;
  box-shadow: 0 8px 24px #0005;
  color: white;
  font: 14px/20px var(--system-font);
  overflow-wrap: anywhere;
  white-space: pre-line;
  pointer-events: none;
}

.system-notice::before {
  content: 'Simulated: ' attr(data-title);
  display: block;
  font-weight: 600;
}

.system-notice::after {
  content: attr(data-text);
}

.second-tab-message {
  position: fixed;
  inset: 0;
  align-content: center;
  padding: 32px;
  background: #f9f8f6;
  color: #272625;
  font: 16px/24px var(--system-font);
  text-align: center;
}

.second-tab-message h1 {
  font-size: 24px;
  line-height: 30px;
}
