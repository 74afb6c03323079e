import { useStore } from 'zustand';

import type { Preferences } from '@/services/core/preferenceService';

import { useServices } from './useServices';

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(useServices().preferences.store, (preferences) => preferences[key]);
}
