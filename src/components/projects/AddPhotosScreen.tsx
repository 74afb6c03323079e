import { MAX_PHOTOS_PER_PROJECT } from '@shortroll/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { LibraryPermissionGate } from '@/components/library/LibraryPermissionGate';
import { PhotoPickerView } from '@/components/library/PhotoPickerView';
import { Button, EmptyState, Screen, TopBar } from '@/components/ui';
import { usePhotoPicker } from '@/hooks/library/usePhotoPicker';
import { useAddPhotosForm } from '@/hooks/projects/useAddPhotosForm';
import { useProjectPhotos } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';

function FullProjectView(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen header={<TopBar title={t('projects.addPhotos.title')} backIcon="close" />}>
      <EmptyState
        icon="albums"
        title={t('projects.addPhotos.fullTitle')}
        message={t('projects.addPhotos.fullMessage', { limit: MAX_PHOTOS_PER_PROJECT })}
      >
        <Button
          label={t('common.tabs.newProject')}
          icon="add"
          onPress={() => router.replace('/new-project')}
        />
      </EmptyState>
    </Screen>
  );
}

function AddPhotosForm({ isLimited }: { isLimited: boolean }): ReactNode {
  const { t } = useTranslation();
  const projectPhotos = useProjectPhotos();
  const picker = usePhotoPicker(projectPhotos.map((photo) => photo.assetId));
  const { selectedCount, discardGuard, submission } = useAddPhotosForm(picker);

  if (picker.selection.capacity === 0) {
    return <FullProjectView />;
  }
  return (
    <PhotoPickerView
      picker={picker}
      screenTitle={t('projects.addPhotos.title')}
      isLimited={isLimited}
      discardGuard={discardGuard}
      submitLabel={
        selectedCount === 0
          ? t('projects.addPhotos.prompt')
          : t('projects.addPhotos.confirm', { count: selectedCount })
      }
      isSubmitting={submission.isPending}
      onSubmit={submission.runAction}
    />
  );
}

export function AddPhotosScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LibraryPermissionGate screenTitle={t('projects.addPhotos.title')}>
      {(isLimited) => <AddPhotosForm isLimited={isLimited} />}
    </LibraryPermissionGate>
  );
}
