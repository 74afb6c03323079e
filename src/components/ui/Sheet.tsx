import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProjectStoreContext } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import {
  ColorSchemeContext,
  createThemedStyles,
  RADII,
  SCREEN_MARGIN,
  SPACING,
  useTheme,
} from '@/theme';

import { IconButton } from './IconButton';
import { RetainedContent } from './RetainedContent';
import { Text } from './Text';
import { IsInsideSheetContext } from './ThemedTextInput';
import { useSheetPresentation } from './useSheetPresentation';

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Must set `isOpen` to false, unless `isDismissible` is false. */
  onClose: () => void;
  /** When false, only the close button and Android's back button call `onClose`. */
  isDismissible?: boolean;
  children: ReactNode;
}

// The library's default background and handle are announced in English as adjustable controls.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} />;
}

function SheetBackdrop(
  backdropProps: BottomSheetBackdropProps & { pressBehavior?: number },
): ReactNode {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        accessible={false}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        {...backdropProps}
      />
    </View>
  );
}

/** A press snaps to the current index. With `none`, it would reach the screen behind. */
function BlockingSheetBackdrop(backdropProps: BottomSheetBackdropProps): ReactNode {
  return <SheetBackdrop pressBehavior={0} {...backdropProps} />;
}

/**
 * Fits its content and scrolls when that is taller than the window. The content renders in a
 * portal at the root, so of the screen's contexts it receives only the theme and the project store.
 */
export function Sheet({
  isOpen,
  title,
  onClose,
  isDismissible = true,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { t } = useTranslation();
  const projectStore = use(ProjectStoreContext);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { sheetRef, handleDismiss } = useSheetPresentation(isOpen, onClose);

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      backdropComponent={isDismissible ? SheetBackdrop : BlockingSheetBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      handleComponent={null}
      enablePanDownToClose={isDismissible}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      maxDynamicContentSize={windowHeight - insets.top - SPACING.xxl}
      stackBehavior="push"
      topInset={insets.top}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <ColorSchemeContext value={colorScheme}>
          <ProjectStoreContext value={projectStore}>
            <IsInsideSheetContext value>
              <RetainedContent isOpen={isOpen}>
                <View
                  role="dialog"
                  aria-modal
                  aria-label={title}
                  // A flattened view would not receive VoiceOver's escape gesture.
                  collapsable={false}
                  onAccessibilityEscape={onClose}
                  style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
                >
                  <View style={styles.handle} />
                  <View style={styles.header}>
                    <Text role="heading" variant="heading" style={styles.title}>
                      {title}
                    </Text>
                    <IconButton
                      icon="close"
                      color="textSecondary"
                      label={t('common.close')}
                      onPress={onClose}
                    />
                  </View>
                  <View style={styles.body}>{children}</View>
                </View>
              </RetainedContent>
            </IsInsideSheetContext>
          </ProjectStoreContext>
        </ColorSchemeContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADII.cover,
    borderTopRightRadius: RADII.cover,
    backgroundColor: colors.sheetBackground,
    pointerEvents: 'none',
  },
  content: { paddingHorizontal: SCREEN_MARGIN },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: colors.skip,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -10,
    marginBottom: SPACING.sm,
  },
  title: { flex: 1, paddingVertical: SPACING.sm, fontSize: 20, lineHeight: 26 },
  body: { gap: SPACING.lg },
}));
