import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { resolveSwipe, SWIPE_DIRECTIONS, type SwipeDecision } from './pagerGeometry';
import type { StackMotionControl } from './useStackMotion';

const ACTIVATION_DISTANCE = 8;

interface SwipeOptions {
  photoCount: number;
  viewportWidth: number;
  isZoomActive: DerivedValue<boolean>;
  /** Needs a stable identity. */
  onSwipe: (index: number, decision: SwipeDecision) => void;
}

export function useSwipeGesture(
  motionControl: StackMotionControl,
  { photoCount, viewportWidth, isZoomActive, onSwipe }: SwipeOptions,
): PanGesture {
  const canDecide = useSharedValue(false);

  return useMemo(() => {
    const { activeIndex, dragCard, releaseCard, dismissCard } = motionControl;
    return Gesture.Pan()
      .withTestId('swipe')
      .maxPointers(1)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onStart(() => {
        canDecide.set(!isZoomActive.get());
      })
      .onUpdate(({ translationX }) => {
        // A pinch that starts during the drag cancels it, even if it returns to scale 1.
        canDecide.set(canDecide.get() && !isZoomActive.get());
        dragCard(canDecide.get() ? translationX : 0);
      })
      .onEnd(({ translationX, velocityX }, isCompleted) => {
        const index = activeIndex.get();
        const decision = resolveSwipe(translationX, velocityX, viewportWidth);
        if (decision && isCompleted && canDecide.get() && index < photoCount) {
          dismissCard(index, SWIPE_DIRECTIONS[decision]);
          scheduleOnRN(onSwipe, index, decision);
        } else {
          releaseCard();
        }
      });
  }, [motionControl, photoCount, viewportWidth, isZoomActive, canDecide, onSwipe]);
}
