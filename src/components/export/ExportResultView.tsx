import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProjectPhotoFan } from '@/components/photo/ProjectPhotoFan';
import { Button, IconCircle, Notice, Screen } from '@/components/ui';
import { useFileSharing, type FileSharing } from '@/hooks/export/useFileSharing';
import { useGoBack } from '@/hooks/useGoBack';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { useTranslation } from '@/i18n';
import type { ExportFile } from '@/services/export/exportJob';
import type { ExportResult } from '@/services/export/exportService';
import { SPACING } from '@/theme';

import { ExportFileList } from './ExportFileList';
import { ExportHeading } from './ExportHeading';
import { ExportTopBar } from './ExportTopBar';
import { OmissionList } from './OmissionList';

interface ExportResultViewProps {
  result: ExportResult;
  /** Returns to the choice of formats. */
  onBack: () => void;
}

function ResultFooter({
  files,
  sharing,
}: {
  files: ExportFile[];
  sharing: FileSharing;
}): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const nextFile = files.find((file) => !sharing.openedFiles.includes(file));
  if (!nextFile) {
    return <Button label={t('common.done')} onPress={goBack} />;
  }
  const part = { partNumber: files.indexOf(nextFile) + 1, partCount: files.length };
  return (
    <Button
      label={files.length > 1 ? t('export.result.sharePart', part) : t('export.result.share')}
      icon="share-outline"
      onPress={() => sharing.shareFile(nextFile)}
    />
  );
}

function NothingExportedView({ result, onBack }: ExportResultViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable
      header={<ExportTopBar onBack={onBack} />}
      footer={<Button label={t('export.result.back')} onPress={onBack} />}
    >
      <View style={styles.icon}>
        <IconCircle icon="alert" size={64} color="warningText" background="warningFill" />
      </View>
      <ExportHeading
        title={t('export.result.noneTitle')}
        message={t('export.result.noneMessage')}
      />
      <OmissionList omissions={result.omissions} />
    </Screen>
  );
}

function SuccessView({ result, onBack }: ExportResultViewProps): ReactNode {
  const { t } = useTranslation();
  const sharing = useFileSharing();
  const { format, exportedPhotoIds, omissions } = result;
  const count = exportedPhotoIds.length;
  const files = format === 'album' ? [] : result.files;
  const hasRoomForPhotos = !useIsCompactWindow() && omissions.length === 0 && files.length <= 1;
  const message =
    format === 'album'
      ? t('export.result.album', { count, title: result.albumTitle })
      : t(`export.result.${format}`, { count });

  return (
    <Screen
      isScrollable
      header={<ExportTopBar onBack={onBack} />}
      footer={<ResultFooter files={files} sharing={sharing} />}
      contentStyle={hasRoomForPhotos && styles.centered}
    >
      {hasRoomForPhotos ? (
        <ProjectPhotoFan photoIds={exportedPhotoIds} icon="checkmark" />
      ) : (
        <View style={styles.icon}>
          <IconCircle icon="checkmark" size={64} color="onKeep" background="keep" />
        </View>
      )}
      <ExportHeading title={t(`export.formats.${format}.done`)} message={message} />
      {format !== 'album' && <ExportFileList output={result} sharing={sharing} />}
      {format === 'album' && result.addedCount < count && (
        <Notice message={t('export.result.alreadyInAlbum', { count: count - result.addedCount })} />
      )}
      {omissions.length > 0 && (
        <Notice tone="warning" message={t('export.omissions.title', { count: omissions.length })} />
      )}
      <OmissionList omissions={omissions} />
    </Screen>
  );
}

export function ExportResultView(props: ExportResultViewProps): ReactNode {
  useHardwareBack(true, props.onBack);
  return props.result.exportedPhotoIds.length > 0 ? (
    <SuccessView {...props} />
  ) : (
    <NothingExportedView {...props} />
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  icon: { alignSelf: 'center', marginTop: SPACING.md },
});
