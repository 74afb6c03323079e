import type { DevSettings } from '../../devSettings';
import type { SettingsStore } from '../settingsStore';

const SYSTEM_BARS_HTML = `
  <div class="status-bar" aria-hidden="true">
    <svg width="72" height="13" viewBox="0 0 72 13" fill="currentColor">
      <g class="connection-icons">
        <rect y="8" width="3" height="4" rx="1"/><rect x="5" y="6" width="3" height="6" rx="1"/>
        <rect x="10" y="3.5" width="3" height="8.5" rx="1"/>
        <rect x="15" y="1" width="3" height="11" rx="1"/>
        <path d="M32.5 12.3l-2.4-2.4a3.4 3.4 0 0 1 4.8 0z"/>
        <path d="M25.3 5a10.2 10.2 0 0 1 14.4 0M28.1 7.8a6.2 6.2 0 0 1 8.8 0"
          fill="none" stroke="currentColor" stroke-width="2"/>
      </g>
      <rect x="46.5" y="1" width="22" height="11" rx="3.5" fill="none" stroke="currentColor"/>
      <rect x="48.5" y="3" width="18" height="7" rx="2"/><path d="M70 4.5a2.1 2.1 0 0 1 0 4z"/>
    </svg>
  </div>
  <div class="home-indicator" aria-hidden="true"></div>`;

function applySettings({ safeAreaInsets, isOffline }: DevSettings): void {
  const { style } = document.documentElement;
  style.setProperty('--inset-top', `${safeAreaInsets.top}px`);
  style.setProperty('--inset-bottom', `${safeAreaInsets.bottom}px`);
  style.setProperty('--connection-opacity', isOffline ? '0.25' : '1');
}

/** Draws a status bar and a home indicator inside the simulated safe-area insets. */
export function showSystemBars(settingsStore: SettingsStore): void {
  document.body.insertAdjacentHTML('beforeend', SYSTEM_BARS_HTML);
  applySettings(settingsStore.getSettings());
  settingsStore.addListener(applySettings);
}
