import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Platform } from '@/platform';

import { createBilling } from './billing';
import { createForegroundMonitor, createNetworkMonitor } from './deviceMonitors';
import { createFileStore } from './fileStore';
import { createFileTransfer } from './fileTransfer';
import { createImageProcessor } from './imageProcessor';
import { createModelRunner } from './modelRunner';
import { createPhotoLibrary } from './photoLibrary';
import { createClipboard, createHaptics, createShareSheet } from './systemUi';
import { createTokenStore } from './tokenStore';

const DATABASE_NAME = 'shortroll.db';

function getConfiguredApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') {
    throw new Error('extra.apiUrl is missing: build with API_URL set, or run `npm run dev:phone`');
  }
  return apiUrl;
}

export function createNativePlatform(apiUrl = getConfiguredApiUrl()): Platform {
  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    createUuid: randomUUID,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    openSqlConnection: () => openDatabaseAsync(DATABASE_NAME),
    async clearImageMemoryCache() {
      await Image.clearMemoryCache();
    },
    billing: createBilling(),
    clipboard: createClipboard(),
    fileStore: createFileStore(),
    fileTransfer: createFileTransfer(),
    foregroundMonitor: createForegroundMonitor(),
    haptics: createHaptics(),
    imageProcessor: createImageProcessor(),
    modelRunner: createModelRunner(),
    networkMonitor: createNetworkMonitor(),
    photoLibrary: createPhotoLibrary(),
    shareSheet: createShareSheet(),
    tokenStore: createTokenStore(),
  };
}
