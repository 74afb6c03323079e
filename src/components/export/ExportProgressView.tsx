import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProjectPhotoFan } from '@/components/photo/ProjectPhotoFan';
import { Button, Card, Dialog, ProgressBar, Screen, ScreenWakeLock, Text } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/i18n';
import type { ExportFormat, ExportProgress } from '@/services/export/exportJob';
import { SPACING } from '@/theme';

import { ExportHeading } from './ExportHeading';
import { ExportTopBar } from './ExportTopBar';
import { FORMAT_ICONS } from './formatIcons';

interface ExportProgressViewProps {
  photoIds: readonly string[];
  format: ExportFormat;
  progress: ExportProgress;
  remainingMs: number | null;
  onCancel: () => void;
}

function LeaveDialog(): ReactNode {
  const { t } = useTranslation();
  const guard = useDiscardGuard(true);
  return (
    <Dialog
      isOpen={guard.isConfirming}
      isDestructive
      icon="stop-circle-outline"
      title={t('export.leave.title')}
      message={t('export.leave.message')}
      confirmLabel={t('export.leave.confirm')}
      cancelLabel={t('export.leave.cancel')}
      onConfirm={guard.confirmDiscard}
      onCancel={guard.cancelDiscard}
    />
  );
}

export function ExportProgressView({
  photoIds,
  format,
  progress,
  remainingMs,
  onCancel,
}: ExportProgressViewProps): ReactNode {
  const { t, formatDuration, formatPercent } = useTranslation();
  const { phase, processedCount, totalCount } = progress;
  const fraction = processedCount / totalCount;
  const isOpeningOriginals = format === 'zip' && phase === 'checking';
  const title = t(
    isOpeningOriginals ? 'export.progress.checking' : `export.formats.${format}.running`,
  );

  return (
    <Screen
      isScrollable
      header={<ExportTopBar />}
      footer={<Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />}
      contentStyle={styles.content}
    >
      <ScreenWakeLock />
      <ProjectPhotoFan photoIds={photoIds} icon={FORMAT_ICONS[format]} />
      <ExportHeading title={title} message={t('export.progress.stayOpen')} />
      <Card>
        <ProgressBar label={title} fraction={fraction} />
        <View style={styles.figures}>
          <Text variant="small" weight="semibold">
            {t('export.progress.count', { processedCount, totalCount })}
          </Text>
          <Text variant="small" color="textSecondary">
            {remainingMs === null
              ? formatPercent(fraction)
              : t('export.progress.remaining', { duration: formatDuration(remainingMs) })}
          </Text>
        </View>
      </Card>
      <LeaveDialog />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
