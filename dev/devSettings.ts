import type { LibraryPermission } from '@/platform';

import type { FakeBillingOutcome } from './fakes/fakeBilling';

/** The state of the phone that dev/browser simulates. The dev panel and the tests change it. */
export interface DevSettings {
  apiUrl: string;
  libraryUrl: string;
  /** Makes `apiUrl` unreachable and reports the phone as offline. The page can still reload. */
  isOffline: boolean;
  /** Loads imported photos and the face model into memory while the app is idle. */
  isIdlePreloadEnabled: boolean;
  isInBackground: boolean;
  permission: LibraryPermission;
  /** The answer to the prompt that appears while `permission` is `undetermined`. */
  permissionAnswer: Exclude<LibraryPermission, 'undetermined'>;
  /** Truncates or repeats the library to this many assets. Null lists each file once. */
  libraryAssetCount: number | null;
  /** How many of the newest assets `limited` permission allows. */
  limitedAssetCount: number;
  missingAssetIds: string[];
  cloudAssetIds: string[];
  unreadableAssetIds: string[];
  /** Reading one of these waits until it is removed from the list. */
  stalledAssetIds: string[];
  decodeDelayMs: number;
  freeByteCount: number;
  billingOutcome: FakeBillingOutcome;
  safeAreaInsets: { top: number; bottom: number };
  /** Statements that match this case-insensitive regular expression reject. */
  failingSqlPattern: string | null;
  /** Statements that match this case-insensitive regular expression wait until it is cleared. */
  stalledSqlPattern: string | null;
  sqlDelayMs: number;
}

export const SETTINGS_STORAGE_KEY = 'shortroll-dev-settings';

/** Not an HTTP URL, so that a request to it fails without opening a socket. */
export const UNREACHABLE_URL = 'unreachable://server';

export const DEFAULT_SETTINGS: DevSettings = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? UNREACHABLE_URL,
  libraryUrl: process.env.EXPO_PUBLIC_LIBRARY_URL ?? UNREACHABLE_URL,
  isOffline: false,
  isIdlePreloadEnabled: true,
  isInBackground: false,
  permission: 'undetermined',
  permissionAnswer: 'granted',
  libraryAssetCount: null,
  limitedAssetCount: 6,
  missingAssetIds: [],
  cloudAssetIds: [],
  unreadableAssetIds: [],
  stalledAssetIds: [],
  decodeDelayMs: 0,
  freeByteCount: 64e9,
  billingOutcome: 'purchased',
  safeAreaInsets: { top: 47, bottom: 34 },
  failingSqlPattern: null,
  stalledSqlPattern: null,
  sqlDelayMs: 0,
};
