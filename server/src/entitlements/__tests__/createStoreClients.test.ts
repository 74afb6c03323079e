import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { parseSettings } from '../../settings';
import { createStoreClients } from '../stores/createStoreClients';
import { listConfiguredStores } from '../stores/storeClients';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://shortroll.invalid/shortroll',
  PUBLIC_URL: 'https://shortroll.invalid',
  SECRET_KEY: 'x'.repeat(32),
  SMTP_URL: 'smtp://shortroll.invalid',
  MAIL_FROM: 'hello@shortroll.invalid',
};

async function createSettingsWithKeyFile(content: string) {
  const directory = await mkdtemp(join(tmpdir(), 'shortroll-google-play-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const keyFile = join(directory, 'key.json');
  await writeFile(keyFile, content);
  return parseSettings({ ...ENVIRONMENT, GOOGLE_PLAY_KEY_FILE: keyFile });
}

it('configures Google Play from GOOGLE_PLAY_KEY_FILE', async () => {
  const serviceAccount = { client_email: 'verifier@shortroll.invalid', private_key: 'unused' };
  const settings = await createSettingsWithKeyFile(JSON.stringify(serviceAccount));

  expect(listConfiguredStores(await createStoreClients(settings))).toEqual(['google_play']);
});

it('names a malformed GOOGLE_PLAY_KEY_FILE without quoting it', async () => {
  const settings = await createSettingsWithKeyFile('private text');

  await expect(createStoreClients(settings)).rejects.toThrow(
    /^GOOGLE_PLAY_KEY_FILE must be JSON with client_email and private_key$/,
  );
});

it('requires APP_STORE_APPLE_ID beside the root certificates', () => {
  const environment = { ...ENVIRONMENT, APP_STORE_ROOT_CERTIFICATE_FILES: 'root.cer' };

  expect(() => parseSettings(environment)).toThrow('APP_STORE_APPLE_ID is required');
});
