import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { AssetImage } from '@/components/photo/AssetImage';
import { GridSkeleton } from '@/components/photo/GridSkeleton';
import { PhotoTile } from '@/components/photo/PhotoTile';
import { Button, EmptyState, LoadStateView, Screen, TopBar } from '@/components/ui';
import { usePhotoLabel } from '@/hooks/photo/usePhotoLabel';
import { useUnsharedPhotos } from '@/hooks/share/useUnsharedPhotos';
import { usePhoto, useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';

import { CaptionedGrid } from './CaptionedGrid';

interface SelectableTileProps {
  photoId: string;
  isSelected: boolean;
  onPress: () => void;
}

function SelectableTile({ photoId, ...tileProps }: SelectableTileProps): ReactNode {
  const { assetId } = usePhoto(photoId);
  const label = usePhotoLabel(photoId);
  return (
    <PhotoTile label={label} {...tileProps}>
      <AssetImage assetId={assetId} size="thumbnail" />
    </PhotoTile>
  );
}

function EverythingSharedState(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const projectId = useProjectState((state) => state.project.id);
  return (
    <EmptyState
      icon="images"
      hasCheckmark
      title={t('share.addPhotos.emptyTitle')}
      message={t('share.addPhotos.emptyMessage')}
    >
      <Button
        icon="add"
        label={t('share.addPhotos.openLibrary')}
        onPress={() => router.navigate(`/projects/${projectId}/add-photos`)}
      />
    </EmptyState>
  );
}

export function AddSharedPhotosScreen(): ReactNode {
  const { t } = useTranslation();
  const { loadState, photoIds, selectedIds, togglePhoto, toggleAll, submission } =
    useUnsharedPhotos();
  const hasPhotos = photoIds.length > 0;
  const hasSelection = selectedIds.size > 0;
  const toggleAllAction = {
    label: t(hasSelection ? 'share.addPhotos.selectNone' : 'share.addPhotos.selectAll'),
    onPress: toggleAll,
  };
  const submitLabel = hasSelection
    ? t('share.addPhotos.submit', { count: selectedIds.size })
    : t('share.addPhotos.nothingSelected');

  function renderTile(photoId: string): ReactNode {
    return (
      <SelectableTile
        photoId={photoId}
        isSelected={selectedIds.has(photoId)}
        onPress={() => togglePhoto(photoId)}
      />
    );
  }

  return (
    <Screen
      header={
        <TopBar
          title={t('share.addPhotos.title')}
          action={hasPhotos ? toggleAllAction : undefined}
        />
      }
      footer={
        hasPhotos && (
          <Button
            label={submitLabel}
            isDisabled={!hasSelection}
            isLoading={submission.isPending}
            onPress={submission.runAction}
          />
        )
      }
    >
      <LoadStateView state={loadState} skeleton={<GridSkeleton />}>
        {() =>
          hasPhotos ? (
            <CaptionedGrid
              caption={t('share.addPhotos.instructions')}
              photoIds={photoIds}
              renderTile={renderTile}
            />
          ) : (
            <EverythingSharedState />
          )
        }
      </LoadStateView>
    </Screen>
  );
}
