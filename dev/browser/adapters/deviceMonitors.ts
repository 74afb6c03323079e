import type { ForegroundMonitor, NetworkMonitor } from '@/platform';

import type { SettingsStore } from '../settingsStore';

/** Reports `getValue()` now, and whenever a setting or one of `eventNames` has changed it. */
function watchValue(
  settingsStore: SettingsStore,
  eventNames: string[],
  getValue: () => boolean,
  listener: (value: boolean) => void,
): () => void {
  let reportedValue: boolean | undefined;

  function reportChange(): void {
    if (getValue() !== reportedValue) {
      reportedValue = getValue();
      listener(reportedValue);
    }
  }

  reportChange();
  const removeSettingsListener = settingsStore.addListener(reportChange);
  eventNames.forEach((name) => window.addEventListener(name, reportChange));
  return () => {
    removeSettingsListener();
    eventNames.forEach((name) => window.removeEventListener(name, reportChange));
  };
}

export function createBrowserNetworkMonitor(settingsStore: SettingsStore): NetworkMonitor {
  const isOnline = (): boolean => navigator.onLine && !settingsStore.getSettings().isOffline;
  return {
    addListener: (listener) => watchValue(settingsStore, ['online', 'offline'], isOnline, listener),
  };
}

export function createBrowserForegroundMonitor(settingsStore: SettingsStore): ForegroundMonitor {
  const isForeground = (): boolean =>
    !document.hidden && !settingsStore.getSettings().isInBackground;
  return {
    addListener(listener) {
      const stopWatching = watchValue(settingsStore, ['visibilitychange'], isForeground, listener);
      // On a phone, the app leaves the foreground while the user changes a permission.
      const removePermissionListener = settingsStore.addListener((settings, previous) => {
        if (settings.permission !== previous.permission) {
          listener(false);
          setTimeout(() => listener(isForeground()));
        }
      });
      return () => {
        stopWatching();
        removePermissionListener();
      };
    },
  };
}
