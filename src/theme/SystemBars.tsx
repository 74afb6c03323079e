import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useTheme } from './useTheme';

/** Colors the icons of the status bar and Android's navigation bar. The last one mounted applies. */
export function SystemBars(): ReactNode {
  const iconStyle = useTheme().colorScheme === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
}
