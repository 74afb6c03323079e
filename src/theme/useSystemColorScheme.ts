import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import type { ColorScheme } from './colors';

function addAppearanceListener(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function getSystemColorScheme(): ColorScheme {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

/** The device's appearance. It is light when the device reports none. */
export function useSystemColorScheme(): ColorScheme {
  return useSyncExternalStore(addAppearanceListener, getSystemColorScheme);
}
