import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AssetImage } from '@/components/photo/AssetImage';
import { PhotoTile } from '@/components/photo/PhotoTile';
import { Badge } from '@/components/ui';
import { usePhoto } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

interface ProjectTileProps {
  photoId: string;
  isSelected: boolean | undefined;
  onOpen: (photoId: string) => void;
  onSelectedChange: (photoIds: readonly string[], isSelected: boolean) => void;
}

export const ProjectTile = memo(function ProjectTile({
  photoId,
  isSelected,
  onOpen,
  onSelectedChange,
}: ProjectTileProps): ReactNode {
  const { t, formatNumber } = useTranslation();
  const { assetId, sortIndex, decision, hint } = usePhoto(photoId);
  const similarCount = hint?.similarGroupSize ?? 0;
  const isInGroup = similarCount > 0;
  const photoLabel = t('review.photoLabel', {
    position: sortIndex + 1,
    decision: t(`review.decision.${decision}`),
  });

  return (
    <PhotoTile
      label={
        isInGroup
          ? `${photoLabel}, ${t('review.chips.similar', { count: similarCount })}`
          : photoLabel
      }
      decision={decision}
      isSelected={isSelected}
      badge={
        isInGroup && (
          <Badge
            label={formatNumber(similarCount)}
            icon="copy-outline"
            tone="darkOverlay"
            style={styles.groupBadge}
          />
        )
      }
      onPress={() =>
        isSelected === undefined ? onOpen(photoId) : onSelectedChange([photoId], !isSelected)
      }
      onLongPress={() => onSelectedChange([photoId], true)}
    >
      <AssetImage assetId={assetId} size="thumbnail" />
    </PhotoTile>
  );
});

const styles = StyleSheet.create({
  groupBadge: { minHeight: 24, paddingHorizontal: SPACING.sm },
});
