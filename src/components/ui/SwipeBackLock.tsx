import { Stack } from 'expo-router';
import { memo, type ReactNode } from 'react';

const SCREEN_OPTIONS = { gestureEnabled: false };

/**
 * Disables swipe-back, which starts anywhere on the screen since iOS 26 and would compete with
 * horizontal gestures. The route must also match `PAGER_PATH_PATTERN` in `RootStack.tsx`.
 */
export const SwipeBackLock = memo(function SwipeBackLock(): ReactNode {
  return <Stack.Screen options={SCREEN_OPTIONS} />;
});
