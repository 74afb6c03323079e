import {
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useMemo,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Decision } from '@/database/photoRepository';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { NO_ZOOM, type Size, type SwipeDecision } from './pagerGeometry';
import { PhotoAccessibilityTarget } from './PhotoAccessibilityTarget';
import { PhotoCard, type RenderImage } from './PhotoCard';
import { useCardDecisions } from './useCardDecisions';
import { useStackMotion } from './useStackMotion';
import { useSwipeGesture } from './useSwipeGesture';
import { useZoomGestures } from './useZoomGestures';

/** The mounted cards relative to the current one, from the bottom of the stack to its top. */
const CARD_OFFSETS = [2, 1, 0, -1];
/** The bottom card only preloads its image, so it mounts in a deferred render. */
const URGENT_CARD_OFFSETS = CARD_OFFSETS.slice(1);

export interface CardStackHandle {
  decideCurrentCard: (decision: SwipeDecision) => void;
}

interface CardStackProps {
  ref: Ref<CardStackHandle>;
  photoIds: readonly string[];
  /** Equals the number of photos after the last one has left. */
  currentIndex: number;
  currentDecision: Decision;
  isFullScreen: boolean;
  renderImage: RenderImage;
  getImageSize?: (photoId: string) => Size | undefined;
  onDecide: (index: number, decision: SwipeDecision) => void;
  onIndexChange: (index: number) => void;
  /** Needs a stable identity. */
  onToggleFullScreen: () => void;
}

/** The cards with their swipe, zoom and tap gestures. Fills its parent. */
export function CardStack({ ref, ...props }: CardStackProps): ReactNode {
  const { photoIds, currentIndex, currentDecision, onDecide, onToggleFullScreen } = props;
  const [viewport, handleLayout] = useLayoutSize();
  const currentPhotoId = photoIds[currentIndex];
  const isUrgentRender = useDeferredValue(currentIndex, -1) !== currentIndex;

  const motionControl = useStackMotion(currentIndex);
  const { commitDecision, decideCurrentCard } = useCardDecisions(motionControl, {
    photoIds,
    currentIndex,
    viewportWidth: viewport.width,
    onDecide,
  });
  useImperativeHandle(ref, () => ({ decideCurrentCard }), [decideCurrentCard]);

  const zoom = useSharedValue(NO_ZOOM);
  useEffect(() => zoom.set(NO_ZOOM), [zoom, currentPhotoId]);
  const { isZoomActive, isZoomed, cardSize, gestures } = useZoomGestures({
    zoom,
    viewport,
    onSingleTap: onToggleFullScreen,
  });
  const swipe = useSwipeGesture(motionControl, {
    photoCount: photoIds.length,
    viewportWidth: viewport.width,
    isZoomActive,
    onSwipe: commitDecision,
  });
  const gesture = useMemo(
    () =>
      Gesture.Race(
        Gesture.Simultaneous(swipe, gestures.pinch, gestures.pan),
        Gesture.Exclusive(gestures.doubleTap, gestures.singleTap),
      ),
    [swipe, gestures],
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function renderCard(offset: number): ReactNode {
    const photoId = photoIds[currentIndex + offset];
    const isCurrent = offset === 0;
    return (
      photoId !== undefined && (
        <PhotoCard
          key={photoId}
          photoId={photoId}
          index={currentIndex + offset}
          isCurrent={isCurrent}
          isZoomed={isCurrent && isZoomed}
          isFullScreen={props.isFullScreen}
          decision={isCurrent ? currentDecision : 'undecided'}
          viewport={viewport}
          motion={motionControl.motion}
          currentCardSize={cardSize}
          renderImage={props.renderImage}
          getImageSize={props.getImageSize}
        />
      )
    );
  }

  return (
    <View
      onLayout={handleLayout}
      style={[
        StyleSheet.absoluteFill,
        isZoomed && styles.clipped,
        !currentPhotoId && styles.inactive,
      ]}
    >
      {currentPhotoId !== undefined && (
        <PhotoAccessibilityTarget
          index={currentIndex}
          photoCount={photoIds.length}
          decision={currentDecision}
          onDecide={decideCurrentCard}
          onIndexChange={props.onIndexChange}
          onToggleFullScreen={onToggleFullScreen}
        />
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            {(isUrgentRender ? URGENT_CARD_OFFSETS : CARD_OFFSETS).map(renderCard)}
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  inactive: { pointerEvents: 'none' },
});
