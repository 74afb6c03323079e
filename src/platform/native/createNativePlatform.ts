import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance, Linking } from 'react-native';

import type { AppConfig, Platform } from '@/platform';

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

function getConfigValue(key: keyof AppConfig): string {
  const value: unknown = Constants.expoConfig?.extra?.[key];
  if (typeof value !== 'string') {
    throw new Error(`extra.${key} is missing: build with API_URL set, or run "npm run dev:phone"`);
  }
  return value;
}

function getReleaseConfig(): AppConfig {
  return {
    apiUrl: getConfigValue('apiUrl'),
    privacyPolicyUrl: getConfigValue('privacyPolicyUrl'),
    supportEmail: getConfigValue('supportEmail'),
  };
}

export function createNativePlatform(config = getReleaseConfig()): Platform {
  return {
    ...config,
    appVersion: Constants.expoConfig?.version ?? '',
    createUuid: randomUUID,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    openSqlConnection: () => openDatabaseAsync(DATABASE_NAME),
    async clearImageMemoryCache() {
      await Image.clearMemoryCache();
    },
    openUrl: (url) => Linking.openURL(url),
    setSystemAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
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
