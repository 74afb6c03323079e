import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CardFanArt, IconCircle, type IconName } from '@/components/ui';
import { ART_COLORS, createThemedStyles, FLOATING_SHADOW, RADII, SPACING } from '@/theme';

const CARD_HEIGHT_FRACTION = 0.27;
const CARD_ASPECT_RATIO = 3 / 4;

/** From the back of the fan to its front. `side` is -1 for the left card and 1 for the right one. */
const CARD_SLOTS = [
  { photoIndex: 1, side: -1, backgroundColor: ART_COLORS.leftCard.fill },
  { photoIndex: 2, side: 1, backgroundColor: ART_COLORS.rightCard.fill },
  { photoIndex: 0, side: 0, backgroundColor: ART_COLORS.frame },
];

interface PhotoCardFanProps {
  photoIds: readonly string[];
  icon: IconName;
  /** Defaults to a fraction of the window's height. */
  cardHeight?: number;
  /** Returns an image that fills its parent. */
  renderImage: (photoId: string) => ReactNode;
}

/** Decoration: the first three of `photoIds` as a fan of cards. */
export function PhotoCardFan({
  photoIds,
  icon,
  cardHeight,
  renderImage,
}: PhotoCardFanProps): ReactNode {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const height = cardHeight ?? windowHeight * CARD_HEIGHT_FRACTION;
  const width = height * CARD_ASPECT_RATIO;

  if (photoIds.length === 0) {
    return <CardFanArt icon={icon} width={height} />;
  }
  return (
    <View aria-hidden style={[styles.fan, { height }]}>
      {CARD_SLOTS.map(({ photoIndex, side, backgroundColor }) => {
        const photoId = photoIds[photoIndex];
        const transform = [
          { translateX: (side * width) / 2 },
          { rotate: `${side * 10}deg` },
          { scale: side === 0 ? 1 : 0.8 },
        ];
        return (
          <View key={side} style={[styles.card, { width, height, backgroundColor, transform }]}>
            {photoId !== undefined && renderImage(photoId)}
          </View>
        );
      })}
      <View style={styles.icon}>
        <IconCircle icon={icon} size={48} color="onAccent" background="accent" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fan: { alignItems: 'center', marginBottom: SPACING.xxxl },
  card: {
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: 3,
    borderColor: colors.onDarkOverlay,
    borderRadius: RADII.cover,
    boxShadow: FLOATING_SHADOW,
  },
  icon: { position: 'absolute', bottom: -SPACING.xl },
}));
