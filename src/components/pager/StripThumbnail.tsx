import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { createThemedStyles, SIZES } from '@/theme';

export const STRIP_CELL_WIDTH = SIZES.touchTarget;
export const STRIP_HEIGHT = 60;

export const THUMBNAIL_SIZE = 40;
const CURRENT_SCALE = 1.25;
const CURRENT_OUTLINE_SIZE = 58;
/** How far the other thumbnails move away from the enlarged one. */
const CURRENT_MARGIN = 9;

interface StripThumbnailProps {
  photoId: string;
  index: number;
  /** -1 before the current photo, 0 for it, and 1 after it. */
  side: number;
  renderThumbnail: (photoId: string) => ReactNode;
  onSelect: (index: number) => void;
}

export const StripThumbnail = memo(function StripThumbnail({
  photoId,
  index,
  side,
  renderThumbnail,
  onSelect,
}: StripThumbnailProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCurrent = side === 0;

  return (
    <Touchable
      aria-label={t('review.pager.showPhoto', { position: index + 1 })}
      onPress={() => onSelect(index)}
      style={[styles.cell, { left: index * STRIP_CELL_WIDTH + side * CURRENT_MARGIN }]}
    >
      <View style={[styles.thumbnail, isCurrent && styles.current]}>
        {renderThumbnail(photoId)}
      </View>
      {isCurrent && <View style={styles.outline} />}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: STRIP_CELL_WIDTH,
    height: STRIP_HEIGHT,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: colors.fill,
  },
  current: { transform: [{ scale: CURRENT_SCALE }] },
  outline: {
    position: 'absolute',
    width: CURRENT_OUTLINE_SIZE,
    height: CURRENT_OUTLINE_SIZE,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: 14,
  },
}));
