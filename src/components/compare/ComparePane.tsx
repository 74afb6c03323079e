import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import type { Size, Zoom } from '@/components/pager/pagerGeometry';
import { Badge, Icon, Touchable } from '@/components/ui';
import type { PhotoHint } from '@/database/photoRepository';
import { usePhoto } from '@/hooks/useProjectStore';
import { useTranslation, type Translate } from '@/i18n';
import { createThemedStyles, RADII, SIZES, SPACING } from '@/theme';

import { ZoomableFrame } from './ZoomableFrame';

const OUTLINE_WIDTH = 2;
const OUTLINE_INSET = 2 * OUTLINE_WIDTH;
const PANE_MARGIN = SPACING.sm;
const MARK_SIZE = 26;
/** A panorama needs more than its own height for the labels and for zooming. */
const MAX_ASPECT_RATIO = 16 / 9;

interface ComparePaneProps {
  photoId: string;
  isChosen: boolean;
  zoom: SharedValue<Zoom>;
  onChoose: () => void;
}

function describeHint(t: Translate, hint: PhotoHint | null): string | null {
  if (!hint?.reason) {
    return null;
  }
  const reason = t(`hints.reasons.${hint.reason}`);
  return hint.suggestion === 'keep' ? t('hints.compare.suggested', { reason }) : reason;
}

/** Returns the height at which a photo of `imageSize` fills the pane's width. */
function computeMaxHeight(imageSize: Size | null, windowWidth: number): number | undefined {
  if (!imageSize?.width || !imageSize.height) {
    return undefined;
  }
  const aspectRatio = Math.min(imageSize.width / imageSize.height, MAX_ASPECT_RATIO);
  const imageWidth = windowWidth - 2 * (PANE_MARGIN + OUTLINE_INSET);
  return imageWidth / aspectRatio + 2 * OUTLINE_INSET;
}

export function ComparePane({ photoId, isChosen, zoom, onChoose }: ComparePaneProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { assetId, width, height, sortIndex, decision, hint } = usePhoto(photoId);
  const [imageSize, setImageSize] = useState<Size | null>({ width, height });
  const maxHeight = computeMaxHeight(imageSize, useWindowDimensions().width);
  const labelStyle = useAnimatedStyle(() => ({
    opacity: withTiming(zoom.get().scale > 1 ? 0 : 1),
  }));
  const isSuggested = hint?.suggestion === 'keep';
  const hintLabel = describeHint(t, hint);
  const decisionLabel = t(`review.decision.${decision}`);
  const photoLabel = t('review.photoLabel', { position: sortIndex + 1, decision: decisionLabel });

  return (
    <View style={[styles.outline, isChosen && styles.chosenOutline, { maxHeight }]}>
      <View style={styles.pane}>
        <ZoomableFrame
          assetId={assetId}
          imageSize={imageSize}
          zoom={zoom}
          onImageSizeChange={setImageSize}
          onTap={onChoose}
        />
        <Animated.View aria-hidden style={[styles.labels, labelStyle]}>
          {imageSize && hintLabel !== null && (
            <Badge
              label={hintLabel}
              tone={isSuggested ? 'accent' : 'darkOverlay'}
              icon={isSuggested ? 'sparkles' : 'eye-outline'}
            />
          )}
          {decision !== 'undecided' && <Badge label={decisionLabel} tone="darkOverlay" />}
        </Animated.View>
        <Touchable
          role="radio"
          aria-checked={isChosen}
          aria-label={hintLabel === null ? photoLabel : `${photoLabel}, ${hintLabel}`}
          onPress={() => onChoose()}
          style={styles.radio}
        >
          <View style={[styles.mark, isChosen && styles.chosenMark]}>
            {isChosen && <Icon name="checkmark-sharp" size={18} color="onKeep" />}
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    flex: 1,
    marginHorizontal: PANE_MARGIN,
    padding: OUTLINE_INSET - OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.transparent,
    borderRadius: RADII.card + OUTLINE_INSET,
  },
  chosenOutline: { borderColor: colors.keep },
  pane: { flex: 1, overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.surface },
  labels: {
    position: 'absolute',
    inset: SPACING.sm,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  radio: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
  },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderWidth: 2,
    borderColor: colors.onDarkOverlay,
    borderRadius: RADII.full,
    backgroundColor: colors.darkOverlay,
  },
  chosenMark: { borderColor: colors.keep, backgroundColor: colors.keep },
}));
