import { DarkTheme, DefaultTheme, Stack, ThemeProvider, useSegments } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useOverlayStore } from '@/hooks/useOverlayStore';
import { useTheme } from '@/theme';

/** These routes rise from the bottom. A native modal would cover the sheets and the toasts. */
const MODAL_ROUTE_PATTERN = /^(new-project|join|sign-in|pro|pro\/index)$/;

/** These screens disable swipe-back in their own stack, and this stack would then take the swipe. */
const PAGER_PATH_PATTERN =
  /^(projects|reviews)\/[^/]+(\/(compare|results\/pager|shortlist-photo))?$/;

export function RootStack(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isSheetOpen = useStore(useOverlayStore(), (state) => state.openSheetCount > 0);
  const isPagerShown = PAGER_PATH_PATTERN.test(useSegments().join('/'));

  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors.background]);

  return (
    <ThemeProvider value={navigationTheme}>
      <View
        collapsable={false}
        accessibilityElementsHidden={isSheetOpen}
        importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
        style={styles.stack}
      >
        <Stack
          screenOptions={({ route }) => {
            const animation = MODAL_ROUTE_PATTERN.test(route.name)
              ? 'slide_from_bottom'
              : 'default';
            return {
              headerShown: false,
              animation: isMotionReduced ? 'fade' : animation,
              gestureEnabled: !isPagerShown,
            };
          }}
        />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ stack: { flex: 1 } });
