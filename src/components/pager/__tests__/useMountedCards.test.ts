import { listNearbyCards, selectUrgentCards } from '../useMountedCards';

const PHOTO_IDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];

function listUrgentPhotoIds(previousIndex: number, currentIndex: number) {
  const cards = listNearbyCards(PHOTO_IDS, currentIndex);
  const mountedCards = listNearbyCards(PHOTO_IDS, previousIndex);
  return selectUrgentCards(cards, mountedCards, currentIndex).map((card) => card.photoId);
}

it('mounts only the current card after a jump', () => {
  expect(listUrgentPhotoIds(0, 5)).toEqual(['f']);
});

it('mounts no new card after one swipe', () => {
  expect(listUrgentPhotoIds(0, 1)).toEqual(['c', 'b', 'a']);
});

it('mounts the next card when a second swipe precedes the deferred render', () => {
  expect(listUrgentPhotoIds(0, 2)).toEqual(['d', 'c', 'b']);
});

it('keeps the preloaded cards after an undo', () => {
  expect(listUrgentPhotoIds(3, 2)).toEqual(['e', 'd', 'c']);
});
