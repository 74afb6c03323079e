import { useDeferredValue, useMemo } from 'react';

/** The mounted cards relative to the current one, from the bottom of the stack to its top. */
const CARD_OFFSETS = [2, 1, 0, -1];

export interface Card {
  photoId: string;
  index: number;
}

export function listNearbyCards(photoIds: readonly string[], currentIndex: number): Card[] {
  return CARD_OFFSETS.flatMap((offset) => {
    const index = currentIndex + offset;
    const photoId = photoIds[index];
    return photoId === undefined ? [] : [{ photoId, index }];
  });
}

/**
 * Returns the current card and those that are mounted already. When the current card is one of
 * these, the next card is included too, because a rapid swipe may reveal it at any moment.
 */
export function selectUrgentCards(
  cards: readonly Card[],
  mountedCards: readonly Card[],
  currentIndex: number,
): Card[] {
  const mountedPhotoIds = new Set(mountedCards.map((card) => card.photoId));
  const isCurrentMounted = cards.some(
    ({ photoId, index }) => index === currentIndex && mountedPhotoIds.has(photoId),
  );
  const urgentIndexes = isCurrentMounted ? [currentIndex, currentIndex + 1] : [currentIndex];
  return cards.filter(
    ({ photoId, index }) => urgentIndexes.includes(index) || mountedPhotoIds.has(photoId),
  );
}

/** A card that only preloads its image mounts in a deferred render, after the current photo. */
export function useMountedCards(photoIds: readonly string[], currentIndex: number): Card[] {
  const cards = useMemo(() => listNearbyCards(photoIds, currentIndex), [photoIds, currentIndex]);
  return selectUrgentCards(cards, useDeferredValue(cards, []), currentIndex);
}
