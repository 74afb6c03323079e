.desktop-preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(16px, 4vw, 56px);
  padding: 0 16px;
  background: light-dark(#eceae6, #1a1918);
  color: light-dark(#272625, #f9f8f6);
  color-scheme: light dark;
  font:
    14px/20px -apple-system,
    'Segoe UI',
    Roboto,
    system-ui;
}

.phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 0;
  border-radius: 44px;
  box-shadow:
    0 0 0 8px light-dark(#272625, #3a3937),
    0 24px 64px #0004;
}

.dev-panel {
  display: grid;
  gap: 12px;
  width: 320px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}

.dev-panel h1 {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  margin: 0 4px;
  font-size: 20px;
  line-height: 32px;
  letter-spacing: -0.3px;
}

.dev-panel h2 {
  margin: 0 0 6px;
  font-size: 15px;
}

.dev-panel :is(p, small) {
  margin: 0;
  color: light-dark(#686662, #b0aea9);
  font-size: 14px;
  font-weight: 400;
  overflow-wrap: anywhere;
}

.dev-panel section {
  padding: 16px;
  border-radius: 16px;
  background: light-dark(#ffffff, #232221);
}

.dev-panel a,
.sign-in-code {
  color: light-dark(#c03e2b, #ff8f7f);
  font-weight: 600;
}

.sign-in-code {
  display: block;
  font-size: 32px;
  line-height: 40px;
  letter-spacing: 4px;
  user-select: all;
}

.setting-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 38px;
}

.setting-row select {
  width: 148px;
  padding: 5px 8px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#eceae6, #2e2d2b);
  color: inherit;
  font: inherit;
}

.setting-row input {
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, white 9px, transparent 10px) 0 / 24px no-repeat
    light-dark(#b0aea9, #686662);
  cursor: pointer;
  transition: background 150ms;
}

.setting-row input:checked {
  background-color: #ff6b57;
  background-position: 100%;
}
