import { isBlurry } from '@shortroll/analysis';

import type { Photo } from '@/database/photoRepository';

export const PHOTO_FILTERS = [
  'all',
  'undecided',
  'kept',
  'skipped',
  'blurry',
  'similar',
  'hasNotes',
] as const;

export type PhotoFilter = (typeof PHOTO_FILTERS)[number];

export type FilterCounts = Readonly<Record<PhotoFilter, number>>;

export const EMPTY_FILTER_COUNTS: FilterCounts = {
  all: 0,
  undecided: 0,
  kept: 0,
  skipped: 0,
  blurry: 0,
  similar: 0,
  hasNotes: 0,
};

export const FILTER_PREDICATES: Record<PhotoFilter, (photo: Photo) => boolean> = {
  all: () => true,
  undecided: ({ decision }) => decision === 'undecided',
  kept: ({ decision }) => decision === 'keep',
  skipped: ({ decision }) => decision === 'skip',
  blurry: ({ hint }) => hint !== null && isBlurry(hint.blurScore),
  similar: ({ hint }) => hint !== null && hint.similarGroup !== null,
  hasNotes: ({ noteCount }) => noteCount > 0,
};

export function adjustFilterCounts(
  counts: FilterCounts,
  removedPhotos: readonly Photo[],
  addedPhotos: readonly Photo[],
): FilterCounts {
  const adjustedCounts = { ...counts };
  for (const filter of PHOTO_FILTERS) {
    const predicate = FILTER_PREDICATES[filter];
    adjustedCounts[filter] +=
      addedPhotos.filter(predicate).length - removedPhotos.filter(predicate).length;
  }
  return adjustedCounts;
}
