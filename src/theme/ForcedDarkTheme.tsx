import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { SystemBars } from './SystemBars';
import { ColorSchemeContext } from './useTheme';

/** Renders a screen, the system bars, its sheets and its dialogs dark in either appearance. */
export function ForcedDarkTheme({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <SystemBars />}
      {children}
    </ColorSchemeContext>
  );
}
