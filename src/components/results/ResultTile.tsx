import { memo, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AssetImage } from '@/components/photo/AssetImage';
import { PhotoTile } from '@/components/photo/PhotoTile';
import { TallyPill } from '@/components/photo/TallyPill';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { usePhoto } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import { countVotes } from '@/services/results/classification';
import type { ResultSection } from '@/services/results/resultSections';

interface ResultTileProps {
  photoId: string;
  /** The photos that the tile opens in the pager. */
  section: ResultSection | 'shortlist';
  style?: StyleProp<ViewStyle>;
}

export const ResultTile = memo(function ResultTile({
  photoId,
  section,
  style,
}: ResultTileProps): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenProjectRoute();
  const photo = usePhoto(photoId);
  const counts = { keepCount: photo.keepVoteCount, skipCount: photo.skipVoteCount };
  const hasVotes = countVotes(photo) > 0;
  const photoLabel = t('review.photoLabel', {
    position: photo.sortIndex + 1,
    decision: t(`review.decision.${photo.decision}`),
  });

  return (
    <PhotoTile
      label={hasVotes ? `${photoLabel}, ${t('results.votes.ratio', counts)}` : photoLabel}
      decision={section === 'shortlist' ? undefined : photo.decision}
      badge={hasVotes && <TallyPill isCompact {...counts} />}
      onPress={() => openRoute('results/pager', { section, photoId })}
      style={style}
    >
      <AssetImage assetId={photo.assetId} size="thumbnail" />
    </PhotoTile>
  );
});
