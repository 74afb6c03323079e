import { router } from 'expo-router';
import {
  useEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useServices } from '@/hooks/useServices';
import { registerApp } from '@/registerApp';

import { createBrowserPlatform } from '../adapters/createBrowserPlatform';
import { createLibraryClient } from '../adapters/libraryClient';
import type { SettingsStore } from '../settingsStore';
import { installBrowserWorkarounds } from './browserWorkarounds';
import { preloadForOffline, startIdlePreload } from './offlinePreload';
import { installOfflineSwitch } from './offlineSwitch';
import './phone.css';
import type { PreviewControls } from './previewControls';
import { showSystemBars } from './systemBars';
import { createSystemNotices } from './systemNotices';
import { acquireTabLock } from './tabLock';

/** Runs the app in this document, which stands in for the phone's screen. */
export async function startPhone(settingsStore: SettingsStore): Promise<void> {
  const libraryClient = createLibraryClient(settingsStore);
  const systemNotices = createSystemNotices();

  function Wrapper({ children }: PropsWithChildren): ReactNode {
    const services = useServices();
    const { top, bottom } = useSyncExternalStore(
      settingsStore.addListener,
      () => settingsStore.getSettings().safeAreaInsets,
    );
    const insets = useMemo(() => ({ top, bottom, left: 0, right: 0 }), [top, bottom]);

    useEffect(() => {
      window.services = services;
      const { isIdlePreloadEnabled } = settingsStore.getSettings();
      return isIdlePreloadEnabled ? startIdlePreload(services, libraryClient) : undefined;
    }, [services]);

    return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
  }

  window.preview = {
    getSettings: settingsStore.getSettings,
    updateSettings: settingsStore.updateSettings,
    listSystemNotices: systemNotices.listNotices,
    preloadForOffline: () => preloadForOffline(window.services, libraryClient),
    pushRoute: (path) => router.push(path),
  } satisfies PreviewControls;

  document.documentElement.classList.add('phone-document');
  installBrowserWorkarounds();
  installOfflineSwitch(settingsStore);
  showSystemBars(settingsStore);
  await acquireTabLock();
  registerApp(createBrowserPlatform(settingsStore, libraryClient, systemNotices), { Wrapper });
}
