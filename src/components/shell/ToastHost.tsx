import { useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon, Text, TextLink } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOverlayStore } from '@/hooks/useOverlayStore';
import { useTabBarPadding } from '@/hooks/useTabBarLayout';
import { useTranslation } from '@/i18n';
import { COLORS, ColorSchemeContext, FLOATING_SHADOW, RADII, SPACING } from '@/theme';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
const MAX_SHORT_MESSAGE_LENGTH = 40;

/** Keeps a toast clear of an open sheet, the tab bar and the screen's footer. */
function useToastPosition(): { top: number } | { bottom: number } {
  const { openSheetCount, footerHeight } = useStore(useOverlayStore());
  const insets = useSafeAreaInsets();
  const tabBarPadding = useTabBarPadding();
  const [rootSegment] = useSegments();

  if (openSheetCount > 0) {
    return { top: insets.top + SPACING.sm };
  }
  if (rootSegment === '(tabs)') {
    return { bottom: tabBarPadding };
  }
  return { bottom: Math.max(footerHeight, insets.bottom) + SPACING.sm };
}

/** Shows the current toast, which is dark in either appearance. */
export function ToastHost(): ReactNode {
  const { t } = useTranslation();
  const overlayStore = useOverlayStore();
  const toast = useStore(overlayStore, (state) => state.toast);
  const position = useToastPosition();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const isLongMessage = toast.message.length > MAX_SHORT_MESSAGE_LENGTH;
    const durationMs =
      isLongMessage || toast.onUndo || toast.tone === 'danger'
        ? LONG_DURATION_MS
        : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => overlayStore.setState({ toast: null }), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, overlayStore]);

  function handleUndo(): void {
    overlayStore.setState({ toast: null });
    toast?.onUndo?.();
  }

  return (
    <ColorSchemeContext value="dark">
      <KeyboardStickyView
        pointerEvents="box-none"
        enabled={'bottom' in position}
        style={[styles.host, position]}
      >
        {toast && (
          <Animated.View
            role="status"
            entering={FadeInDown.duration(200)}
            exiting={FadeOut.duration(150)}
            style={[styles.toast, !toast.onUndo && styles.passThrough]}
          >
            {toast.tone === 'success' && (
              <Icon name="checkmark-circle" size={20} color="keepText" />
            )}
            {toast.tone === 'danger' && <Icon name="alert-circle" size={20} color="dangerText" />}
            <Text variant="small" weight="medium" style={styles.message}>
              {toast.message}
            </Text>
            {toast.onUndo && (
              <TextLink label={t('common.undo')} size="small" onPress={handleUndo} />
            )}
          </Animated.View>
        )}
      </KeyboardStickyView>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: COLORS.dark.border,
    borderRadius: RADII.cover,
    backgroundColor: COLORS.dark.fill,
    boxShadow: FLOATING_SHADOW,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
});
