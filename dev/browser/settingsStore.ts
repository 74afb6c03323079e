import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, SETTINGS_STORAGE_KEY, type DevSettings } from '../devSettings';

export interface SettingsStore {
  getSettings(): DevSettings;
  updateSettings(changes: Partial<DevSettings>): void;
  /** Returns the function that removes `listener`. */
  addListener(listener: (settings: DevSettings, previous: DevSettings) => void): () => void;
  waitUntil(predicate: (settings: DevSettings) => boolean): Promise<void>;
}

function readOverrides(): Partial<DevSettings> {
  return JSON.parse(localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}') as Partial<DevSettings>;
}

function readSettings(): DevSettings {
  return { ...DEFAULT_SETTINGS, ...readOverrides() };
}

/** Persists only the changed settings, because the default URLs may differ at the next start. */
export function createSettingsStore(): SettingsStore {
  const store = createStore(readSettings);
  // The dev panel and the app's iframe are separate documents that share localStorage.
  window.addEventListener('storage', () => store.setState(readSettings()));

  return {
    getSettings: store.getState,
    addListener: store.subscribe,
    updateSettings(changes) {
      localStorage.setItem(
        SETTINGS_STORAGE_KEY,
        JSON.stringify({ ...readOverrides(), ...changes }),
      );
      store.setState(changes);
    },
    async waitUntil(predicate) {
      if (predicate(store.getState())) {
        return;
      }
      await new Promise<void>((resolve) => {
        const removeListener = store.subscribe((settings) => {
          if (predicate(settings)) {
            removeListener();
            resolve();
          }
        });
      });
    },
  };
}
