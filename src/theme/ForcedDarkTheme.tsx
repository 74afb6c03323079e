import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';

import { ColorSchemeContext } from './useTheme';

/** Renders a screen, its status bar, its sheets and its dialogs dark in either appearance. */
export function ForcedDarkTheme({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      {children}
    </ColorSchemeContext>
  );
}
