import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, IconCircle, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

interface PreviewFailureProps {
  hasThumbnail: boolean;
  onRetry: () => void;
}

export function PreviewFailure({ hasThumbnail, onRetry }: PreviewFailureProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (hasThumbnail) {
    return (
      <Badge
        tone="darkOverlay"
        icon="cloud-offline-outline"
        label={t('reviewer.image.lowResolution')}
        style={styles.badge}
      />
    );
  }
  return (
    <View style={styles.message}>
      <IconCircle icon="cloud-offline-outline" size={48} color="textSecondary" />
      <Text variant="label" align="center">
        {t(isOnline ? 'reviewer.image.failed' : 'reviewer.image.offlineTitle')}
      </Text>
      {isOnline ? (
        <Button label={t('common.retry')} variant="secondary" size="small" onPress={onRetry} />
      ) : (
        <Text variant="small" color="textSecondary" align="center">
          {t('reviewer.image.offlineMessage')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', bottom: SPACING.md, alignSelf: 'center' },
  message: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
});
