import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import type { Settings } from '../../settings';
import type { AppStoreClient, GooglePlayClient, StoreClients } from './storeClients';

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

async function readServiceAccount(path: string): Promise<{ email: string; key: string }> {
  const json = await readFile(path, 'utf8');
  try {
    const serviceAccount = serviceAccountSchema.parse(JSON.parse(json));
    return { email: serviceAccount.client_email, key: serviceAccount.private_key };
  } catch {
    // The parser's own message can quote the private key.
    throw new Error('GOOGLE_PLAY_KEY_FILE must be JSON with client_email and private_key');
  }
}

async function loadAppStoreClient(settings: Settings): Promise<AppStoreClient | null> {
  const paths = settings.APP_STORE_ROOT_CERTIFICATE_FILES;
  if (paths.length === 0) {
    return null;
  }
  const rootCertificates = await Promise.all(paths.map((path) => readFile(path)));
  const { createAppStoreClient } = await import('./appStoreClient');
  return createAppStoreClient(settings, rootCertificates);
}

async function loadGooglePlayClient(settings: Settings): Promise<GooglePlayClient | null> {
  if (settings.GOOGLE_PLAY_KEY_FILE === undefined) {
    return null;
  }
  const serviceAccount = await readServiceAccount(settings.GOOGLE_PLAY_KEY_FILE);
  const { createGooglePlayClient } = await import('./googlePlayClient');
  return createGooglePlayClient(settings.ANDROID_PACKAGE_NAME, serviceAccount);
}

/** Loads a store's library only when the store is configured, and sends no request. */
export async function createStoreClients(settings: Settings): Promise<StoreClients> {
  return {
    app_store: await loadAppStoreClient(settings),
    google_play: await loadGooglePlayClient(settings),
  };
}
