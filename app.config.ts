import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import englishStrings from './locales/en.json';

type PrivacyManifest = NonNullable<NonNullable<ExpoConfig['ios']>['privacyManifests']>;

const APPLICATION_ID = 'com.shortroll.app';

const locales = {
  en: './locales/en.json',
  es: './locales/es.json',
  de: './locales/de.json',
  ko: './locales/ko.json',
};

/** What the server stores after the user signs in, shares, joins a review or unlocks Pro. */
const COLLECTED_DATA_TYPES = [
  'NSPrivacyCollectedDataTypeEmailAddress',
  'NSPrivacyCollectedDataTypeName',
  'NSPrivacyCollectedDataTypeUserID',
  'NSPrivacyCollectedDataTypeDeviceID',
  'NSPrivacyCollectedDataTypePhotosorVideos',
  'NSPrivacyCollectedDataTypeOtherUserContent',
  'NSPrivacyCollectedDataTypePurchaseHistory',
];

/** The union of the reasons in the native modules' own privacy manifests. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const privacyManifests: PrivacyManifest = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: dataType,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([apiType, reasons]) => ({
    NSPrivacyAccessedAPIType: apiType,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

/** Everything that does not depend on the environment. The dev entry points import it. */
export const baseConfig: ExpoConfig = {
  name: 'Shortroll',
  slug: 'shortroll',
  scheme: 'shortroll',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    privacyManifests,
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // MediaStore ids identify other photos on another phone, so a restored database would be wrong.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#FF6B57',
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      // expo-secure-store depends on androidx.biometric, whose manifest declares these two.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    'expo-router',
    'expo-iap',
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    [
      'expo-media-library',
      {
        photosPermission: englishStrings.ios.NSPhotoLibraryUsageDescription,
        savePhotosPermission: false,
        granularPermissions: ['photo'],
        // Without it, Android removes the GPS tags from originals that the app exports.
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    // With enforced contrast, the three-button bar would stay light below the dark screens.
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F9F8F6',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#121211' },
      },
    ],
  ],
};

function parseApiUrl(value = ''): URL {
  const url = URL.canParse(value) ? new URL(value) : null;
  // Both operating systems verify link association only at the root of port 443.
  if (!url || url.href !== `https://${url.hostname}/`) {
    throw new Error(
      `API_URL must be an HTTPS origin without port or path, such as https://shortroll.example.com, received "${value}"`,
    );
  }
  return url;
}

function parsePrivacyPolicyUrl(value = ''): string {
  if (!z.url({ protocol: /^https$/ }).safeParse(value).success) {
    throw new Error(`PRIVACY_POLICY_URL must be an HTTPS URL, received "${value}"`);
  }
  return value;
}

function parseSupportEmail(value = ''): string {
  if (!z.email().safeParse(value).success) {
    throw new Error(`SUPPORT_EMAIL must be an email address, received "${value}"`);
  }
  return value;
}

function createReleaseConfig(apiUrl: URL): ExpoConfig {
  return {
    ...baseConfig,
    extra: {
      apiUrl: apiUrl.origin,
      privacyPolicyUrl: parsePrivacyPolicyUrl(process.env.PRIVACY_POLICY_URL),
      supportEmail: parseSupportEmail(process.env.SUPPORT_EMAIL),
    },
    ios: { ...baseConfig.ios, associatedDomains: [`applinks:${apiUrl.hostname}`] },
    android: {
      ...baseConfig.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: { scheme: 'https', host: apiUrl.hostname, pathPrefix: '/r/' },
        },
      ],
    },
  };
}

/** Expo CLI sets `NODE_ENV` to `production` for a release bundle, which then requires `API_URL`. */
export default function createConfig(): ExpoConfig {
  if (!process.env.API_URL && process.env.NODE_ENV !== 'production') {
    return baseConfig;
  }
  return createReleaseConfig(parseApiUrl(process.env.API_URL));
}
