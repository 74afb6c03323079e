import { randomUUID } from 'node:crypto';

import type { Platform, SqlConnection } from '@/platform';

import { EXAMPLE_CONTACTS } from '../../dev/fakes/exampleContacts';
import { createFakeBilling } from '../../dev/fakes/fakeBilling';
import { createFakeFileStore } from './fakeFileStore';
import { createFakeImageProcessor } from './fakeImageProcessor';
import { createFakeMonitor } from './fakeMonitor';
import { createFakePhotoLibrary } from './fakePhotoLibrary';
import { createFakeTokenStore } from './fakeTokenStore';
import { createFetchFileTransfer } from './fetchFileTransfer';
import { openSqlJsConnection } from './sqlJsConnection';

const ANCHOR_COUNT = 48 * 48;

const EMPTY_FACE_MODEL_OUTPUT = {
  regressors: new Float32Array(ANCHOR_COUNT * 16),
  logits: new Float32Array(ANCHOR_COUNT).fill(-20),
};

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** One phone. To simulate a restart, create the services again from the same platform. */
export function createFakePlatform(overrides: Partial<Platform> = {}) {
  const fileStore = createFakeFileStore();
  const tokenStore = createFakeTokenStore();
  let connection: Promise<SqlConnection> | undefined;
  let clipboardText = '';

  const platform = {
    ...EXAMPLE_CONTACTS,
    // Not an HTTP URL, so that an unmocked request fails without opening a socket.
    apiUrl: 'unreachable://api',
    appVersion: '1.0.0',
    createUuid: () => randomUUID(),
    getLanguageTags: () => ['en-US'],
    openSqlConnection: () => (connection ??= openSqlJsConnection()),
    clearImageMemoryCache: async () => {},
    openUrl: async () => {},
    setSystemAppearance() {},
    billing: createFakeBilling({
      tokenStore,
      createUuid: randomUUID,
      getOutcome: () => 'purchased',
    }),
    clipboard: {
      getText: async () => clipboardText,
      async setText(text: string) {
        clipboardText = text;
      },
    },
    fileStore,
    fileTransfer: createFetchFileTransfer(fileStore),
    foregroundMonitor: createFakeMonitor(),
    haptics: { playEffect() {} },
    imageProcessor: createFakeImageProcessor(fileStore),
    modelRunner: {
      loadFaceModel: async () => ({ runInference: async () => EMPTY_FACE_MODEL_OUTPUT }),
    },
    networkMonitor: createFakeMonitor(),
    photoLibrary: createFakePhotoLibrary(),
    shareSheet: { shareText: async () => {}, shareFile: async () => {} },
    tokenStore,
  } satisfies Platform;
  return Object.assign(platform, overrides);
}
