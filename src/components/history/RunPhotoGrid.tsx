import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AssetImage } from '@/components/photo/AssetImage';
import { GridSectionHeader } from '@/components/photo/GridSectionHeader';
import { PhotoGrid } from '@/components/photo/PhotoGrid';
import { PhotoTile } from '@/components/photo/PhotoTile';
import { Badge } from '@/components/ui';
import type { RunPhoto } from '@/database/historyRunRepository';
import { usePhotoLabel } from '@/hooks/photo/usePhotoLabel';
import { usePhoto } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import { isSuperseded, type PhotoRun, type RunDetails } from '@/services/history/runDetails';
import { SPACING } from '@/theme';

import { OutcomeBadge } from './OutcomeBadge';
import { RunPhotoSheet } from './RunPhotoSheet';
import { RunSummary } from './RunSummary';

interface RunTileProps {
  type: PhotoRun['type'];
  photo: RunPhoto;
  onPress: () => void;
}

function RunTile({ type, photo, onPress }: RunTileProps): ReactNode {
  const { t } = useTranslation();
  const { assetId } = usePhoto(photo.photoId);
  const label = `${usePhotoLabel(photo.photoId)}, ${t(`history.${type}.outcomes.${photo.outcome}`)}`;
  const changeLabel = isSuperseded(photo) ? t('history.run.changed') : null;
  return (
    <PhotoTile
      label={changeLabel ? `${label}, ${changeLabel}` : label}
      badge={changeLabel && <Badge label={changeLabel} tone="lightOverlay" />}
      onPress={onPress}
    >
      <AssetImage assetId={assetId} size="thumbnail" />
      <OutcomeBadge outcome={photo.outcome} />
    </PhotoTile>
  );
}

export function RunPhotoGrid({ run, sections, photosById }: RunDetails): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom;
  const [sheet, setSheet] = useState<{ photo: RunPhoto; isOpen: boolean } | null>(null);

  return (
    <>
      <PhotoGrid
        sections={sections}
        ListHeaderComponent={
          <View style={styles.summary}>
            <RunSummary run={run} />
          </View>
        }
        renderHeader={({ key, photoIds }) => (
          <GridSectionHeader
            title={t(`history.${run.type}.outcomes.${key}`)}
            detail={t('common.photoCount', { count: photoIds.length })}
          />
        )}
        renderTile={(photoId) => {
          const photo = photosById[photoId];
          return (
            photo && (
              <RunTile
                type={run.type}
                photo={photo}
                onPress={() => setSheet({ photo, isOpen: true })}
              />
            )
          );
        }}
        contentContainerStyle={{ paddingBottom }}
      />
      {sheet && (
        <RunPhotoSheet
          {...sheet}
          type={run.type}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
