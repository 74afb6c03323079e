import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, ScreenWakeLock, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { ShareOverview } from '@/services/sharing/shareOverview';
import { SPACING } from '@/theme';

interface UploadProgressProps {
  overview: ShareOverview;
  isInterrupted: boolean;
}

export function UploadProgress({ overview, isInterrupted }: UploadProgressProps): ReactNode {
  const { t, formatPercent } = useTranslation();
  const { uploadedCount } = overview;
  const totalCount = overview.photoIds.length;
  const fraction = uploadedCount / totalCount;

  return (
    <View style={styles.progress}>
      {!isInterrupted && <ScreenWakeLock />}
      <ProgressBar
        label={t('share.upload.title')}
        fraction={fraction}
        color={isInterrupted ? 'skip' : 'accent'}
      />
      <View style={styles.figures}>
        <Text variant="small" weight="semibold">
          {t('share.upload.progress', { uploadedCount, totalCount })}
        </Text>
        <Text variant="small" color="textSecondary">
          {formatPercent(fraction)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
});
