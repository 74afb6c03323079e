import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AssetImage } from '@/components/photo/AssetImage';
import { PhotoTile } from '@/components/photo/PhotoTile';
import { Badge } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { LibraryAsset } from '@/platform';
import type { PhotoPicker } from '@/services/projects/photoPicker';

interface LibraryTileProps {
  picker: PhotoPicker;
  asset: LibraryAsset;
}

export const LibraryTile = memo(function LibraryTile({
  picker,
  asset,
}: LibraryTileProps): ReactNode {
  const { t, formatTime } = useTranslation();
  const isSelected = useStore(picker.selection.store, ({ assetsById }) => assetsById.has(asset.id));
  const isInProject = picker.selection.projectAssetIds.has(asset.id);
  const labelParts = [
    asset.filename,
    asset.takenAt !== null && formatTime(asset.takenAt),
    isInProject && t('library.alreadyAdded'),
  ];

  return (
    <PhotoTile
      label={labelParts.filter(Boolean).join(', ')}
      isSelected={isSelected}
      isDisabled={isInProject}
      badge={
        isInProject && (
          <Badge tone="darkOverlay" icon="checkmark" label={t('library.alreadyAdded')} />
        )
      }
      onPress={() => picker.toggleAsset(asset)}
    >
      <AssetImage assetId={asset.id} size="thumbnail" />
    </PhotoTile>
  );
});
