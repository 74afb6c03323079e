import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { DecisionBadge } from '@/components/photo/DecisionBadge';
import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';
import { Icon, Touchable } from '@/components/ui';
import type { Photo } from '@/database/photoRepository';
import { useTranslation } from '@/i18n';
import type { FramePair } from '@/services/hints/framePair';
import { createThemedStyles, RADII, SPACING } from '@/theme';

const THUMBNAIL_SIZE = 44;
const THUMBNAIL_RADIUS = 9;

interface FrameStripProps {
  photos: readonly Photo[];
  pair: FramePair;
  onSelect: (photoId: string) => void;
}

/** Every frame of a group. The two shown frames have an outline. */
export function FrameStrip({ photos, pair, onSelect }: FrameStripProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <FlatList
      horizontal
      data={photos}
      extraData={pair}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.cells}
      renderItem={({ item: photo }) => (
        <Touchable
          aria-label={t('review.pager.showPhoto', { position: photo.sortIndex + 1 })}
          onPress={() => onSelect(photo.id)}
          style={[
            styles.cell,
            pair.photoIds.includes(photo.id) && styles.shownCell,
            pair.chosenPhotoId === photo.id && styles.chosenCell,
          ]}
        >
          <PhotoThumbnail photoId={photo.id} style={styles.thumbnail}>
            <DecisionBadge decision={photo.decision} size={15} />
            {photo.hint?.suggestion === 'keep' && (
              <View style={styles.suggestionMark}>
                <Icon name="sparkles" size={10} color="onAccent" />
              </View>
            )}
          </PhotoThumbnail>
        </Touchable>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  cells: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.md },
  cell: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: THUMBNAIL_RADIUS + 4,
  },
  shownCell: { borderColor: colors.text },
  chosenCell: { borderColor: colors.keep },
  thumbnail: { width: THUMBNAIL_SIZE, borderRadius: THUMBNAIL_RADIUS },
  suggestionMark: {
    position: 'absolute',
    left: 2,
    bottom: 2,
    padding: 3,
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
}));
