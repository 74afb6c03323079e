import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Platform } from '@/platform';

export interface DeviceStatus {
  isOnline: boolean;
  isForeground: boolean;
}

export type DeviceStatusStore = StoreApi<DeviceStatus>;

export function createDeviceStatusStore(platform: Platform): DeviceStatusStore {
  const store = createStore<DeviceStatus>(() => ({ isOnline: true, isForeground: true }));
  platform.networkMonitor.addListener((isOnline) => store.setState({ isOnline }));
  platform.foregroundMonitor.addListener((isForeground) => store.setState({ isForeground }));
  return store;
}
