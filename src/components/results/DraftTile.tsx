import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AssetImage } from '@/components/photo/AssetImage';
import { PhotoTile } from '@/components/photo/PhotoTile';
import { TallyPill } from '@/components/photo/TallyPill';
import { Icon, Text, Touchable } from '@/components/ui';
import { usePhotoLabel } from '@/hooks/photo/usePhotoLabel';
import { usePhoto } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import { countVotes } from '@/services/results/classification';
import type { DraftReason } from '@/services/results/draftReasons';
import { createThemedStyles, RADII, SIZES, SPACING } from '@/theme';

/** Widens the grid's own gap between tiles. */
export const DRAFT_TILE_MARGIN = 3;

interface DraftTileProps {
  photoId: string;
  /** Undefined for a photo that the draft does not change. */
  reason: DraftReason | undefined;
  isInShortlist: boolean;
  onToggle: (photoId: string) => void;
  onShowDetails: (photoId: string) => void;
}

export const DraftTile = memo(function DraftTile({
  photoId,
  reason,
  isInShortlist,
  onToggle,
  onShowDetails,
}: DraftTileProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const photo = usePhoto(photoId);
  const photoLabel = usePhotoLabel(photoId);
  const caption = t(reason ? `results.draft.reasons.${reason}` : 'results.draft.details');
  const reasonColor = reason === 'fills_target' ? 'warningText' : 'text';

  return (
    <View style={styles.cell}>
      <PhotoTile
        label={photoLabel}
        isSelected={isInShortlist}
        badge={
          countVotes(photo) > 0 && (
            <TallyPill isCompact keepCount={photo.keepVoteCount} skipCount={photo.skipVoteCount} />
          )
        }
        onPress={() => onToggle(photoId)}
        onLongPress={() => onShowDetails(photoId)}
        style={styles.tile}
      >
        <AssetImage assetId={photo.assetId} size="thumbnail" />
        {!isInShortlist && <View style={styles.scrim} />}
      </PhotoTile>
      <Touchable
        aria-label={`${photoLabel}, ${caption}`}
        feedback="opacity"
        onPress={() => onShowDetails(photoId)}
        style={styles.captionButton}
      >
        <Text
          variant="caption"
          weight="medium"
          color={reason ? reasonColor : 'textSecondary'}
          style={styles.caption}
        >
          {caption}
        </Text>
        <Icon name="information-circle-outline" size={15} color="textSecondary" />
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { marginHorizontal: DRAFT_TILE_MARGIN },
  tile: { borderRadius: RADII.tile },
  scrim: { position: 'absolute', inset: 0, opacity: 0.35, backgroundColor: colors.background },
  captionButton: {
    flexDirection: 'row',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingVertical: 6,
  },
  caption: { flex: 1 },
}));
