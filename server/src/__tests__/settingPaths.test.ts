import { fileURLToPath } from 'node:url';

import { expect, it } from 'vitest';

import { checkSettingPaths } from '../settingPaths';

// No user can open or create a path below a regular file.
const UNUSABLE_PATH = `${fileURLToPath(import.meta.url)}/child`;
const SETTINGS_WITHOUT_PATHS = { STORAGE_DRIVER: 's3', APP_STORE_ROOT_CERTIFICATE_FILES: [] };

it.each([
  ['STORAGE_DIRECTORY', { STORAGE_DRIVER: 'disk', STORAGE_DIRECTORY: UNUSABLE_PATH }],
  ['APP_STORE_ROOT_CERTIFICATE_FILES', { APP_STORE_ROOT_CERTIFICATE_FILES: [UNUSABLE_PATH] }],
  ['GOOGLE_PLAY_KEY_FILE', { GOOGLE_PLAY_KEY_FILE: UNUSABLE_PATH }],
])('names %s when its path is unusable', async (settingName, overrides) => {
  await expect(checkSettingPaths({ ...SETTINGS_WITHOUT_PATHS, ...overrides })).rejects.toThrow(
    `${settingName}: expected`,
  );
});

it('ignores STORAGE_DIRECTORY with the s3 driver', async () => {
  const settings = { ...SETTINGS_WITHOUT_PATHS, STORAGE_DIRECTORY: UNUSABLE_PATH };

  await expect(checkSettingPaths(settings)).resolves.toBeUndefined();
});
