import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import type { ForegroundMonitor, NetworkMonitor } from '@/platform';

export function createNetworkMonitor(): NetworkMonitor {
  // On iOS, NetInfo polls clients3.google.com by default. With that request disabled,
  // `isInternetReachable` is always false there, so only `isConnected` is read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    addListener: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}

/** iOS reports `inactive` while a system prompt or the app switcher covers the running app. */
function isForeground(status: AppStateStatus): boolean {
  return status !== 'background';
}

export function createForegroundMonitor(): ForegroundMonitor {
  return {
    addListener(listener) {
      listener(isForeground(AppState.currentState));
      const subscription = AppState.addEventListener('change', (status) =>
        listener(isForeground(status)),
      );
      return () => subscription.remove();
    },
  };
}
