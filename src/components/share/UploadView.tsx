import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Dialog, EmptyState, Notice, Screen, Text, TopBar } from '@/components/ui';
import type { Share } from '@/database/shareRepository';
import { useShareUpload } from '@/hooks/share/useShareUpload';
import { useTranslation } from '@/i18n';
import type { ShareOverview } from '@/services/sharing/shareOverview';
import { SPACING } from '@/theme';

import { UnreadablePhotosNotice } from './UnreadablePhotosNotice';
import { UploadGrid } from './UploadGrid';
import { UploadProgress } from './UploadProgress';

interface UploadViewProps {
  share: Share;
  overview: ShareOverview;
}

export function UploadView({ share, overview }: UploadViewProps): ReactNode {
  const { t } = useTranslation();
  const { isInterrupted, interruptionMessage, canResume, resume, cancellation } = useShareUpload(
    share.projectId,
  );
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const header = <TopBar title={t('share.title')} />;

  function confirmCancellation(): void {
    setIsDialogOpen(false);
    void cancellation.runAction();
  }

  if (overview.photoIds.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="image"
          tone="warning"
          title={t('share.upload.nothingReadableTitle')}
          message={t('share.upload.nothingReadableMessage')}
        >
          <Button
            label={t('share.upload.startOver')}
            isLoading={cancellation.isPending}
            onPress={cancellation.runAction}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable
      header={header}
      footer={
        <>
          {isInterrupted && (
            <Button
              icon="cloud-upload-outline"
              label={t('share.upload.resume')}
              isDisabled={!canResume}
              onPress={resume.runAction}
            />
          )}
          <Button
            variant="dangerText"
            label={t('share.upload.cancel')}
            isLoading={cancellation.isPending}
            onPress={() => setIsDialogOpen(true)}
          />
        </>
      }
    >
      <View collapsable={false} aria-live="polite" style={styles.heading}>
        <Text role="heading" variant="heading">
          {t(isInterrupted ? 'share.upload.interruptedTitle' : 'share.upload.title')}
        </Text>
        <Text color="textSecondary">
          {t(isInterrupted ? 'share.upload.interruptedMessage' : 'share.upload.message')}
        </Text>
      </View>
      {interruptionMessage !== null && <Notice tone="warning" message={interruptionMessage} />}
      <Card>
        <UploadProgress overview={overview} isInterrupted={isInterrupted} />
        <UploadGrid overview={overview} />
      </Card>
      <UnreadablePhotosNotice photoIds={overview.unreadablePhotoIds} />
      <Dialog
        isOpen={isDialogOpen}
        isDestructive
        icon="cloud-offline-outline"
        title={t('share.upload.cancelTitle')}
        message={t('share.upload.cancelMessage')}
        confirmLabel={t('share.upload.cancel')}
        cancelLabel={t('share.upload.keepUpload')}
        onConfirm={confirmCancellation}
        onCancel={() => setIsDialogOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.sm } });
