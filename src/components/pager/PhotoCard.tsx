import type { ImageLoadEventData } from 'expo-image';
import { memo, useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { Badge } from '@/components/ui';
import type { Decision } from '@/database/photoRepository';
import { useTranslation } from '@/i18n';
import { createThemedStyles, RADII, SPACING } from '@/theme';

import { getCardPose, type StackMotion } from './cardPose';
import { DecisionStamp } from './DecisionStamp';
import { fitImage, reconcileImageSize, type Size } from './pagerGeometry';
import { DOUBLE_TAP_SCALE } from './useZoomGestures';

/** The tilt of a card that has moved by the width of the viewport. */
const MAX_TILT_DEGREES = 16;

/** expo-image decodes at its layout size, so a zoomed image is laid out larger and scaled back. */
export const HIGH_RESOLUTION_FRAME: ViewStyle = {
  width: `${DOUBLE_TAP_SCALE * 100}%`,
  height: `${DOUBLE_TAP_SCALE * 100}%`,
  transformOrigin: 'left top',
  transform: [{ scale: 1 / DOUBLE_TAP_SCALE }],
};

/** Renders an image that fills its parent without cropping, and passes it both callbacks. */
export type RenderImage = (
  photoId: string,
  onLoad: (event: ImageLoadEventData) => void,
  onError: () => void,
) => ReactNode;

interface PhotoCardProps {
  photoId: string;
  index: number;
  isCurrent: boolean;
  isZoomed: boolean;
  isFullScreen: boolean;
  decision: Decision;
  viewport: Size;
  motion: DerivedValue<StackMotion>;
  currentCardSize: SharedValue<Size | null>;
  renderImage: RenderImage;
  getImageSize?: (photoId: string) => Size | undefined;
}

export const PhotoCard = memo(function PhotoCard(props: PhotoCardProps): ReactNode {
  const { photoId, index, isCurrent, isZoomed, isFullScreen, decision, viewport } = props;
  const { motion, currentCardSize, renderImage, getImageSize } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const [{ imageSize, hasLoaded }, setImageState] = useState(() => ({
    imageSize: getImageSize?.(photoId),
    hasLoaded: false,
  }));
  const image = useMemo(
    () =>
      renderImage(
        photoId,
        ({ source }) =>
          setImageState((state) => ({
            imageSize: reconcileImageSize(state.imageSize, source),
            hasLoaded: true,
          })),
        // Without an image size the card fills the viewport, which leaves room for the message.
        () => setImageState({ imageSize: undefined, hasLoaded: false }),
      ),
    [renderImage, photoId],
  );

  const viewportWidth = viewport.width;
  const { width, height } = fitImage(imageSize, {
    width: isFullScreen ? viewportWidth : viewportWidth - 2 * SPACING.sm,
    height: viewport.height,
  });

  useEffect(() => {
    if (isCurrent && hasLoaded) {
      currentCardSize.set({ width, height });
      return () => currentCardSize.set(null);
    }
  }, [isCurrent, hasLoaded, width, height, currentCardSize]);

  // The stamps are transparent at rest, so they mount after the photo.
  const hasStamps = useDeferredValue(true, false);
  const tiltPerPoint = useReducedMotion() ? 0 : MAX_TILT_DEGREES / viewportWidth;
  const pose = useDerivedValue(() => getCardPose(index, motion.get(), viewportWidth));
  const poseStyle = useAnimatedStyle(() => {
    const { translateX, scale, opacity } = pose.get();
    const rotate = `${translateX * tiltPerPoint}deg`;
    return { opacity, transform: [{ translateX }, { rotate }, { scale }] };
  });

  return (
    <View
      testID={isCurrent ? 'current-card' : undefined}
      collapsable={false}
      aria-hidden={!isCurrent}
      style={[styles.slot, !isCurrent && styles.inactive]}
    >
      <Animated.View style={[{ width, height }, poseStyle]}>
        <View style={[styles.clip, !isFullScreen && styles.rounded]}>
          <View collapsable={false} style={[styles.imageFrame, isZoomed && HIGH_RESOLUTION_FRAME]}>
            {image}
          </View>
        </View>
        {decision !== 'undecided' && !isZoomed && (
          <Badge
            aria-hidden
            label={t(`review.decision.${decision}`)}
            tone="darkOverlay"
            icon={decision === 'keep' ? 'checkmark-circle' : 'close-circle'}
            iconColor={decision === 'keep' ? 'keep' : 'onDarkOverlay'}
            style={styles.decisionLabel}
          />
        )}
        {hasStamps && (
          <>
            <DecisionStamp decision="keep" pose={pose} viewportWidth={viewportWidth} />
            <DecisionStamp decision="skip" pose={pose} viewportWidth={viewportWidth} />
          </>
        )}
      </Animated.View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  slot: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  inactive: { pointerEvents: 'none' },
  clip: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  rounded: { borderRadius: RADII.card },
  imageFrame: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
  decisionLabel: { position: 'absolute', top: SPACING.md, right: SPACING.md },
}));
