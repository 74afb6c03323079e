import { useEffect, useImperativeHandle, useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Decision } from '@/database/photoRepository';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { NO_ZOOM, type Size, type SwipeDecision } from './pagerGeometry';
import { PhotoAccessibilityTarget } from './PhotoAccessibilityTarget';
import { PhotoCard, type RenderImage } from './PhotoCard';
import { useCardDecisions } from './useCardDecisions';
import { useMountedCards, type Card } from './useMountedCards';
import { useStackMotion } from './useStackMotion';
import { useSwipeGesture } from './useSwipeGesture';
import { useZoomGestures } from './useZoomGestures';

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
  const cards = useMountedCards(photoIds, currentIndex);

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

  function renderCard({ photoId, index }: Card): ReactNode {
    const isCurrent = index === currentIndex;
    return (
      <PhotoCard
        key={photoId}
        photoId={photoId}
        index={index}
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
    );
  }

  return (
    <View
      // Otherwise Fabric creates this view when `isZoomed` clips it, which cancels the pinch.
      collapsable={false}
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
            {cards.map(renderCard)}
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
