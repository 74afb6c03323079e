import type { Language } from '@shortroll/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/database/database';
import { findSetting, saveSetting } from '@/database/settingRepository';

export interface Preferences {
  language: Language | 'system';
  appearance: 'light' | 'dark' | 'system';
  hasSeenSwipeTutorial: boolean;
  /** The name last used to join a review. */
  displayName: string;
}

export interface PreferenceService {
  store: StoreApi<Preferences>;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

const SETTING_KEY = 'preferences';

const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  appearance: 'system',
  hasSeenSwipeTutorial: false,
  displayName: '',
};

export async function createPreferenceService(database: Database): Promise<PreferenceService> {
  const storedPreferences = await findSetting<Partial<Preferences>>(database, SETTING_KEY);
  const store = createStore<Preferences>(() => ({ ...DEFAULT_PREFERENCES, ...storedPreferences }));

  return {
    store,
    async updatePreferences(changes) {
      store.setState(changes);
      await database.runTransaction((transaction) =>
        saveSetting(transaction, SETTING_KEY, store.getState()),
      );
    },
  };
}
