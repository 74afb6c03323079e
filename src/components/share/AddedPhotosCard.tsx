import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { useShareUpload } from '@/hooks/share/useShareUpload';
import { useTranslation } from '@/i18n';
import type { ShareOverview } from '@/services/sharing/shareOverview';
import { SPACING } from '@/theme';

import { UploadProgress } from './UploadProgress';

interface AddedPhotosCardProps {
  projectId: string;
  overview: ShareOverview;
}

/** The upload of photos that were added to an active share. */
export function AddedPhotosCard({ projectId, overview }: AddedPhotosCardProps): ReactNode {
  const { t } = useTranslation();
  const { isInterrupted, interruptionMessage, canResume, resume, cancellation } =
    useShareUpload(projectId);

  return (
    <Card>
      <Text role="heading" variant="label">
        {t(isInterrupted ? 'share.upload.interruptedTitle' : 'share.addPhotos.uploading')}
      </Text>
      {interruptionMessage !== null && (
        <Text variant="small" color="warningText">
          {interruptionMessage}
        </Text>
      )}
      <UploadProgress overview={overview} isInterrupted={isInterrupted} />
      <View style={styles.actions}>
        {isInterrupted && (
          <Button
            size="small"
            label={t('share.upload.resume')}
            isDisabled={!canResume}
            onPress={resume.runAction}
            style={styles.action}
          />
        )}
        <Button
          size="small"
          variant="secondary"
          label={t('share.addPhotos.stop')}
          isLoading={cancellation.isPending}
          onPress={cancellation.runAction}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
