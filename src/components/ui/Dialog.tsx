import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { createThemedStyles, RADII, SPACING } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Notice } from './Notice';
import { RetainedContent } from './RetainedContent';
import { Text } from './Text';

interface DialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Shows a spinner on the confirm button and prevents cancellation. */
  isPending?: boolean;
  errorMessage?: string | null;
  /** Extra content below the message. A form belongs in a `Sheet`. */
  children?: ReactNode;
}

export function Dialog({
  isOpen,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  icon,
  isDestructive = false,
  isPending = false,
  errorMessage,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  // A native modal would otherwise cover a screen that a deep link opens.
  const isVisible = useIsFocused() && isOpen;

  function requestClose(): void {
    if (!isPending) {
      onCancel();
    }
  }

  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={requestClose}
    >
      <RetainedContent isOpen={isOpen}>
        <View style={styles.backdrop}>
          <View
            // A flattened view would not receive VoiceOver's escape gesture.
            collapsable={false}
            onAccessibilityEscape={requestClose}
            style={styles.dialog}
          >
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              {icon && (
                <View style={styles.icon}>
                  <IconCircle
                    icon={icon}
                    size={52}
                    color={isDestructive ? 'dangerText' : 'accentText'}
                    background={isDestructive ? 'dangerFill' : 'accentFill'}
                  />
                </View>
              )}
              <Text role="heading" variant="heading" align="center" style={styles.title}>
                {title}
              </Text>
              <Text color="textSecondary" align="center">
                {message}
              </Text>
              {children}
              {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
            </ScrollView>
            <View style={styles.actions}>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                isLoading={isPending}
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="text"
                isDisabled={isPending}
                onPress={onCancel}
              />
            </View>
          </View>
        </View>
      </RetainedContent>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '92%',
    borderRadius: RADII.cover,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingTop: SPACING.xxl },
  icon: { alignSelf: 'center' },
  title: { fontSize: 20, lineHeight: 26 },
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
}));
