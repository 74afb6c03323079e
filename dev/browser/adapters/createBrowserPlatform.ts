import Constants from 'expo-constants';

import type { Platform, TokenStore } from '@/platform';

import { EXAMPLE_CONTACTS } from '../../fakes/exampleContacts';
import { createFakeBilling } from '../../fakes/fakeBilling';
import type { SystemNotices } from '../phone/systemNotices';
import type { SettingsStore } from '../settingsStore';
import { createBrowserForegroundMonitor, createBrowserNetworkMonitor } from './deviceMonitors';
import { createBrowserFileStore } from './fileStore';
import { createBrowserFileTransfer } from './fileTransfer';
import { createBrowserImageProcessor } from './imageProcessor';
import type { LibraryClient } from './libraryClient';
import { createBrowserModelRunner } from './modelRunner';
import { createBrowserPhotoLibrary } from './photoLibrary';
import { createBrowserShareSheet } from './shareSheet';
import { openBrowserSqlConnection } from './sqlConnection';

function createBrowserTokenStore(): TokenStore {
  return {
    getToken: async (key) => localStorage.getItem(`keychain:${key}`),
    setToken: async (key, token) => localStorage.setItem(`keychain:${key}`, token),
    deleteToken: async (key) => localStorage.removeItem(`keychain:${key}`),
  };
}

export function createBrowserPlatform(
  settingsStore: SettingsStore,
  libraryClient: LibraryClient,
  systemNotices: SystemNotices,
): Platform {
  const { apiUrl, libraryUrl } = settingsStore.getSettings();
  const createUuid = (): string => crypto.randomUUID();
  const fileStore = createBrowserFileStore(settingsStore);
  const photoLibrary = createBrowserPhotoLibrary(settingsStore, libraryClient, systemNotices);
  const tokenStore = createBrowserTokenStore();

  return {
    ...EXAMPLE_CONTACTS,
    apiUrl,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    createUuid,
    getLanguageTags: () => [...navigator.languages],
    openSqlConnection: () => openBrowserSqlConnection(settingsStore),
    // expo-image has no cache of its own in a browser.
    clearImageMemoryCache: async () => {},
    openUrl: async (url) => systemNotices.showNotice({ title: 'Link', text: url }),
    setSystemAppearance() {},
    billing: createFakeBilling({
      tokenStore,
      createUuid,
      getOutcome: () => settingsStore.getSettings().billingOutcome,
    }),
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: (text) => navigator.clipboard.writeText(text),
    },
    fileStore,
    fileTransfer: createBrowserFileTransfer(fileStore),
    foregroundMonitor: createBrowserForegroundMonitor(settingsStore),
    haptics: { playEffect() {} },
    imageProcessor: createBrowserImageProcessor(settingsStore, photoLibrary, fileStore),
    modelRunner: createBrowserModelRunner(libraryUrl),
    networkMonitor: createBrowserNetworkMonitor(settingsStore),
    photoLibrary,
    shareSheet: createBrowserShareSheet(fileStore, systemNotices),
    tokenStore,
  };
}
