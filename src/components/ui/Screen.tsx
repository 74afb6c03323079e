import { useState, type ReactNode } from 'react';
import { View, type ScrollViewProps, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastClearance } from '@/hooks/useToastClearance';
import { createThemedStyles, SCREEN_MARGIN, SPACING } from '@/theme';

import { BottomFade } from './BottomFade';

/** Also the height of the fade above the footer, which therefore covers no content at the end. */
const SCROLL_END_PADDING = SPACING.lg;

interface ScreenProps {
  /** A `TopBar` or a `TabHeader`. */
  header?: ReactNode;
  /** Stays above the bottom inset and the keyboard. */
  footer?: ReactNode;
  /** Puts `children` in a keyboard-aware scroll view, with the screen margin and a gap. */
  isScrollable?: boolean;
  /** Lets a list run under the bottom inset. The list then adds the inset to its own padding. */
  isEdgeToEdge?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The root of every route. It owns the background and the safe-area insets. */
export function Screen({
  header,
  footer,
  isScrollable = false,
  isEdgeToEdge = false,
  refreshControl,
  contentStyle,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);
  const footerHeight = hasFooter ? measuredFooterHeight : 0;
  const contentInset = hasFooter || isEdgeToEdge ? 0 : Math.max(insets.bottom, SPACING.xs);
  const footerInset = Math.max(insets.bottom, SPACING.md);

  useToastClearance(footerHeight);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xxxl}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          refreshControl={refreshControl}
          style={styles.content}
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: contentInset + SCROLL_END_PADDING },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.content, { paddingBottom: contentInset }, contentStyle]}>
          {children}
        </View>
      )}
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: footerInset - SPACING.md }}>
          <View
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: footerInset }]}
          >
            {isScrollable && <BottomFade top={-SCROLL_END_PADDING} height={SCROLL_END_PADDING} />}
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    backgroundColor: colors.background,
  },
}));
