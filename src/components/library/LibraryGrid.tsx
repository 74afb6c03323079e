import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { PhotoGrid } from '@/components/photo/PhotoGrid';
import { groupAssetsByDay, type LibraryDay } from '@/services/projects/libraryDays';
import type { PhotoPicker } from '@/services/projects/photoPicker';

import { LibraryDayHeader } from './LibraryDayHeader';
import { LibraryTile } from './LibraryTile';

interface LibraryGridProps {
  picker: PhotoPicker;
  header: ReactElement | null;
  footer: ReactElement | null;
}

export function LibraryGrid({ picker, header, footer }: LibraryGridProps): ReactNode {
  const { assets, hasNextPage } = useStore(picker.loader.store);
  const assetsById = useMemo(() => new Map(assets.map((asset) => [asset.id, asset])), [assets]);
  const sections = useMemo(
    () =>
      groupAssetsByDay(assets, hasNextPage).map((day) => ({
        ...day,
        key: String(day.startTime),
        photoIds: day.assets.map((asset) => asset.id),
      })),
    [assets, hasNextPage],
  );

  const renderTile = useCallback(
    (assetId: string) => {
      const asset = assetsById.get(assetId);
      return asset && <LibraryTile picker={picker} asset={asset} />;
    },
    [picker, assetsById],
  );
  const renderHeader = useCallback(
    (day: LibraryDay) => <LibraryDayHeader picker={picker} day={day} />,
    [picker],
  );

  return (
    <PhotoGrid
      sections={sections}
      renderTile={renderTile}
      renderHeader={renderHeader}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyboardDismissMode="on-drag"
      onEndReached={picker.loader.loadNextPage}
    />
  );
}
