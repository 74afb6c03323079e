import type { ReactNode } from 'react';

import { Button, Card, Notice, ProgressBar, Text } from '@/components/ui';
import { useOfflineDownload } from '@/hooks/reviewer/useOfflineDownload';
import { useServices } from '@/hooks/useServices';
import { getErrorMessage, useTranslation } from '@/i18n';

interface OfflineDownloadPanelProps {
  shareId: string;
  photoCount: number;
  onDone: () => void;
}

export function OfflineDownloadPanel({
  shareId,
  photoCount,
  onDone,
}: OfflineDownloadPanelProps): ReactNode {
  const { t } = useTranslation();
  const { startDownload, cancelDownload } = useServices().joinedReviews.offlineDownloads;
  const { isRunning, isComplete, storedCount, error } = useOfflineDownload(shareId, photoCount);
  const progressLabel = t('reviewer.download.progress', { storedCount, photoCount });

  function renderAction(): ReactNode {
    if (isComplete) {
      return <Button label={t('common.done')} onPress={onDone} />;
    }
    if (isRunning) {
      return (
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={() => cancelDownload(shareId)}
        />
      );
    }
    return (
      <Button
        label={t('reviewer.download.start', { count: photoCount - storedCount })}
        icon="arrow-down"
        onPress={() => startDownload(shareId)}
      />
    );
  }

  return (
    <>
      <Text color="textSecondary">{t('reviewer.download.message')}</Text>
      <Card>
        <Text weight="semibold">{progressLabel}</Text>
        <ProgressBar
          label={progressLabel}
          fraction={storedCount / photoCount}
          color={isComplete ? 'keep' : 'accent'}
        />
      </Card>
      {error !== null && !isComplete && (
        <Notice
          tone="danger"
          title={t('reviewer.download.failedTitle')}
          message={getErrorMessage(t, error)}
        />
      )}
      {renderAction()}
    </>
  );
}
