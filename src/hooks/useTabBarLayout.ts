import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/theme';

/** The distance from the bottom of the window to the floating tab bar. */
export function useTabBarOffset(): number {
  const { bottom } = useSafeAreaInsets();
  // The iOS inset includes a margin above the home indicator; Android's navigation bar has none.
  return Math.max(Platform.OS === 'android' ? bottom + SPACING.sm : bottom, SPACING.lg);
}

/** The bottom padding that lets the content of a tab scroll clear of the tab bar. */
export function useTabBarPadding(): number {
  return useTabBarOffset() + SIZES.tabBar + SPACING.lg;
}
