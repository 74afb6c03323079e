import { createApiClient, type ApiClient } from '@/api/client';
import type { Database } from '@/database/database';
import { MIGRATIONS } from '@/database/migrations';
import { openDatabase } from '@/database/openDatabase';
import type { Platform } from '@/platform';
import { createDeviceStatusStore, type DeviceStatusStore } from '@/store/deviceStatusStore';

import { createDecisionService, type DecisionService } from './decisionService';
import { createPreferenceService, type PreferenceService } from './preferenceService';
import { createProjectStoreCache, type ProjectStoreCache } from './projectStoreCache';

/** The dependencies that the services of every area share. */
export interface CoreServices {
  platform: Platform;
  /** Returns epoch milliseconds. */
  getTime: () => number;
  database: Database;
  apiClient: ApiClient;
  deviceStatus: DeviceStatusStore;
  preferences: PreferenceService;
  projectStores: ProjectStoreCache;
  decisions: DecisionService;
}

export async function createCoreServices(
  platform: Platform,
  getTime: () => number = () => Date.now(),
): Promise<CoreServices> {
  const database = await openDatabase(await platform.openSqlConnection(), MIGRATIONS);
  return {
    platform,
    getTime,
    database,
    apiClient: createApiClient(platform.apiUrl),
    deviceStatus: createDeviceStatusStore(platform),
    preferences: await createPreferenceService(database),
    projectStores: createProjectStoreCache(database),
    decisions: createDecisionService(database, getTime),
  };
}
