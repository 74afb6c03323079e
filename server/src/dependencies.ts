import type { Logger } from 'pino';

import type { PhotoAnalyzer } from './ai/photoAnalyzer';
import { createAnalyzerPool } from './ai/pool/analyzerPool';
import { connectDatabase, type Database } from './database/database';
import { createStoreClients } from './entitlements/stores/createStoreClients';
import type { StoreClients } from './entitlements/stores/storeClients';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import type { Settings } from './settings';
import { createFileStorage, type FileStorage } from './storage/fileStorage';

/** Everything that the API and the worker use from outside the process. */
export interface ServerDependencies {
  settings: Settings;
  logger: Logger;
  database: Database;
  storage: FileStorage;
  mailer: Mailer;
  storeClients: StoreClients;
  photoAnalyzer: PhotoAnalyzer;
  getCurrentTime(): Date;
}

export async function createDependencies(
  settings: Settings,
  logger: Logger,
): Promise<ServerDependencies> {
  return {
    settings,
    logger,
    database: connectDatabase(settings, logger),
    storage: await createFileStorage(settings),
    mailer: createSmtpMailer(settings),
    storeClients: await createStoreClients(settings),
    photoAnalyzer: createAnalyzerPool({ threadCount: settings.AI_THREAD_COUNT, logger }),
    getCurrentTime: () => new Date(),
  };
}
