import { useLocalSearchParams } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';

import { AssetImage } from '@/components/photo/AssetImage';
import { GridSkeleton } from '@/components/photo/GridSkeleton';
import { PhotoTile } from '@/components/photo/PhotoTile';
import { Badge, LoadStateView, Screen, TopBar } from '@/components/ui';
import { usePhotoLabel } from '@/hooks/photo/usePhotoLabel';
import { useShareOverview } from '@/hooks/share/useShareOverview';
import { usePhoto, useProjectPhotos } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import { filterPhotosByScope, PHOTO_SCOPES } from '@/services/sharing/photoScopes';

import { CaptionedGrid } from './CaptionedGrid';
import { HostHintSheet } from './HostHintSheet';

interface HintTileProps {
  photoId: string;
  onPress: (photoId: string) => void;
}

const HintTile = memo(function HintTile({ photoId, onPress }: HintTileProps): ReactNode {
  const { t } = useTranslation();
  const { assetId, hostHint } = usePhoto(photoId);
  const photoLabel = usePhotoLabel(photoId);
  const hasHint = hostHint !== '';
  const labelKey = hasHint ? 'share.hints.editLabel' : 'share.hints.addLabel';

  return (
    <PhotoTile
      label={t(labelKey, { photo: photoLabel, hint: hostHint })}
      badge={hasHint && <Badge tone="accent" icon="chatbox-ellipses" label={hostHint} />}
      onPress={() => onPress(photoId)}
    >
      <AssetImage assetId={assetId} size="thumbnail" />
    </PhotoTile>
  );
});

export function HostHintsScreen(): ReactNode {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ scope?: string }>();
  const projectPhotos = useProjectPhotos();
  const overviewState = useShareOverview();
  const [editedPhotoId, setEditedPhotoId] = useState<string | null>(null);
  const scope = PHOTO_SCOPES.find((candidate) => candidate === parameters.scope);
  const scopedPhotoIds = scope && filterPhotosByScope(projectPhotos, scope).map(({ id }) => id);

  return (
    <Screen header={<TopBar title={t('share.hints.title')} />}>
      <LoadStateView state={overviewState} skeleton={<GridSkeleton />}>
        {(overview) => (
          <CaptionedGrid
            caption={t('share.hints.instructions')}
            photoIds={scopedPhotoIds ?? overview.photoIds}
            renderTile={(photoId) => <HintTile photoId={photoId} onPress={setEditedPhotoId} />}
          />
        )}
      </LoadStateView>
      <HostHintSheet photoId={editedPhotoId} onClose={() => setEditedPhotoId(null)} />
    </Screen>
  );
}
