import { useEffect, useRef } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { useStableCallback } from '@/hooks/useStableCallback';

import { EXIT_WIDTH_FRACTION } from './cardPose';
import { SWIPE_DIRECTIONS, type SwipeDecision } from './pagerGeometry';
import type { StackMotionControl } from './useStackMotion';

interface CardDecisionOptions {
  photoIds: readonly string[];
  currentIndex: number;
  viewportWidth: number;
  onDecide: (index: number, decision: SwipeDecision) => void;
}

interface CardDecisions {
  /** Reports a card that the UI thread has already dismissed. */
  commitDecision: (index: number, decision: SwipeDecision) => void;
  decideCurrentCard: (decision: SwipeDecision) => void;
}

/** Keeps the UI thread's active card and React's `currentIndex` consistent. */
export function useCardDecisions(
  { dismissCard, activateCard }: StackMotionControl,
  { photoIds, currentIndex, viewportWidth, onDecide }: CardDecisionOptions,
): CardDecisions {
  // Ahead of `currentIndex` until the next render, so that rapid decisions reach distinct photos.
  const activeIndexRef = useRef(currentIndex);
  const exitsRef = useRef<{ photoId: string | undefined; direction: number }[]>([]);
  const currentPhotoId = photoIds[currentIndex];

  useEffect(() => {
    if (currentIndex === activeIndexRef.current) {
      return;
    }
    activeIndexRef.current = currentIndex;
    const exits = exitsRef.current;
    // A return to the last dismissed photo, as on Undo, reverses its exit.
    const reversedExit = exits.at(-1)?.photoId === currentPhotoId ? exits.pop() : undefined;
    const startX = (reversedExit?.direction ?? 0) * viewportWidth * EXIT_WIDTH_FRACTION;
    scheduleOnUI(activateCard, currentIndex, startX);
  }, [currentIndex, currentPhotoId, viewportWidth, activateCard]);

  const commitDecision = useStableCallback((index: number, decision: SwipeDecision) => {
    activeIndexRef.current = index + 1;
    exitsRef.current.push({ photoId: photoIds[index], direction: SWIPE_DIRECTIONS[decision] });
    onDecide(index, decision);
  });

  const decideCurrentCard = useStableCallback((decision: SwipeDecision) => {
    const index = activeIndexRef.current;
    if (index < photoIds.length) {
      scheduleOnUI(dismissCard, index, SWIPE_DIRECTIONS[decision]);
      commitDecision(index, decision);
    }
  });

  return { commitDecision, decideCurrentCard };
}
