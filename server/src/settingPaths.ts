import { access, constants, mkdir } from 'node:fs/promises';

import type { Settings } from './settings';

async function checkReadableFile(settingName: keyof Settings, path: string): Promise<void> {
  await access(path, constants.R_OK).catch((cause: unknown) => {
    throw new Error(`${settingName}: expected a readable file, received "${path}"`, { cause });
  });
}

async function prepareStorageDirectory(path: string): Promise<void> {
  try {
    await mkdir(path, { recursive: true });
    await access(path, constants.W_OK);
  } catch (cause) {
    throw new Error(`STORAGE_DIRECTORY: expected a writable directory, received "${path}"`, {
      cause,
    });
  }
}

/** Rejects with the name of a setting whose path is unusable. Creates `STORAGE_DIRECTORY`. */
export async function checkSettingPaths(settings: Settings): Promise<void> {
  if (settings.STORAGE_DRIVER === 'disk') {
    await prepareStorageDirectory(settings.STORAGE_DIRECTORY);
  }
  for (const path of settings.APP_STORE_ROOT_CERTIFICATE_FILES) {
    await checkReadableFile('APP_STORE_ROOT_CERTIFICATE_FILES', path);
  }
  if (settings.GOOGLE_PLAY_KEY_FILE !== undefined) {
    await checkReadableFile('GOOGLE_PLAY_KEY_FILE', settings.GOOGLE_PLAY_KEY_FILE);
  }
}
