import { clampValue, COMMIT_WIDTH_FRACTION } from './pagerGeometry';

/** The state of the card stack on the UI thread. */
export interface StackMotion {
  activeIndex: number;
  dragX: number;
  /** Where the card before the active one was released, and its direction (-1 or 1). */
  exit: { startX: number; direction: number };
  /** Runs from 0 to 1 during an exit, and is 1 otherwise. */
  exitProgress: number;
}

export interface CardPose {
  translateX: number;
  scale: number;
  opacity: number;
}

/** Far enough for the corners of a tilted card to leave the viewport. */
export const EXIT_WIDTH_FRACTION = 1.3;

const REVEAL_WIDTH_FRACTION = 0.75;
const NEXT_CARD_SCALE = 0.94;

function interpolateValue(start: number, end: number, progress: number): number {
  'worklet';
  return start + (end - start) * progress;
}

function getRevealProgress(dragX: number, viewportWidth: number): number {
  'worklet';
  return Math.min(Math.abs(dragX) / (viewportWidth * REVEAL_WIDTH_FRACTION), 1);
}

function createPose(translateX: number, revealProgress: number): CardPose {
  'worklet';
  const scale = interpolateValue(NEXT_CARD_SCALE, 1, revealProgress);
  return { translateX, scale, opacity: revealProgress };
}

/** The next card is transparent at rest, so that it never shows around a card of another shape. */
export function getCardPose(index: number, motion: StackMotion, viewportWidth: number): CardPose {
  'worklet';
  const { activeIndex, dragX, exit, exitProgress } = motion;
  if (index === activeIndex) {
    const initialReveal = getRevealProgress(exit.startX, viewportWidth);
    return createPose(dragX, interpolateValue(initialReveal, 1, exitProgress));
  }
  if (index === activeIndex + 1) {
    return createPose(0, getRevealProgress(dragX, viewportWidth));
  }
  if (index === activeIndex - 1 && exitProgress < 1) {
    const endX = exit.direction * viewportWidth * EXIT_WIDTH_FRACTION;
    return createPose(interpolateValue(exit.startX, endX, exitProgress), 1);
  }
  return createPose(0, 0);
}

/** The stamp is opaque from the distance at which a release commits. */
export function getStampOpacity(outwardDistance: number, viewportWidth: number): number {
  'worklet';
  return clampValue(outwardDistance / (viewportWidth * COMMIT_WIDTH_FRACTION), 0, 1);
}
