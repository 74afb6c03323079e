import { MAX_PHOTOS_PER_PROJECT } from '@shortroll/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Notice, Text, type ButtonProps } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

interface PhotoPickerFooterProps extends ButtonProps {
  isLimitReached: boolean;
}

export function PhotoPickerFooter({
  isLimitReached,
  ...buttonProps
}: PhotoPickerFooterProps): ReactNode {
  const { t } = useTranslation();
  const limitMessage = t('library.limit.message', { limit: MAX_PHOTOS_PER_PROJECT });
  useAnnouncement(isLimitReached ? limitMessage : null);

  return (
    <>
      {isLimitReached && (
        <Notice tone="warning" title={t('library.limit.title')} message={limitMessage} />
      )}
      <Button {...buttonProps} />
      <View style={styles.privacyNote}>
        <Icon name="lock-closed" size={12} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.privacyText}>
          {t('library.privacyNote')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  privacyText: { flexShrink: 1 },
});
