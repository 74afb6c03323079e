import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/platform';

import type { SettingsStore } from '../settingsStore';
import { simulateDelay } from './simulateDelay';

function matchesPattern(sql: string, pattern: string | null): boolean {
  return pattern !== null && new RegExp(pattern, 'i').test(sql);
}

/** Opens expo-sqlite's wasm build, and applies the database faults in `settingsStore`. */
export async function openBrowserSqlConnection(
  settingsStore: SettingsStore,
): Promise<SqlConnection> {
  const database = await openDatabaseAsync('shortroll.db');

  async function injectFaults(sql: string): Promise<void> {
    await settingsStore.waitUntil((settings) => !matchesPattern(sql, settings.stalledSqlPattern));
    const { sqlDelayMs, failingSqlPattern } = settingsStore.getSettings();
    await simulateDelay(sqlDelayMs);
    if (matchesPattern(sql, failingSqlPattern)) {
      throw new Error(`Statement matches failingSqlPattern "${failingSqlPattern}"`);
    }
  }

  return {
    async execAsync(sql) {
      await injectFaults(sql);
      return database.execAsync(sql);
    },
    async runAsync(sql, parameters) {
      await injectFaults(sql);
      return database.runAsync(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      await injectFaults(sql);
      return database.getAllAsync(sql, parameters);
    },
  };
}
