import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme';

/** Forwards every prop, because on Android a scroll view passes itself in as `children`. */
export function ThemedRefreshControl(props: RefreshControlProps): ReactNode {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.textSecondary}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
