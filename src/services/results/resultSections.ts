import type { Photo } from '@/database/photoRepository';

import {
  classifyVotes,
  computeTally,
  countVotes,
  isDisagreement,
  type VoteClass,
} from './classification';

export const RESULT_SECTIONS = [
  'favorites',
  'split',
  'mostlySkipped',
  'needsVotes',
  'disagreements',
] as const;

export type ResultSection = (typeof RESULT_SECTIONS)[number];

export type PhotoIdsBySection = Record<ResultSection, string[]>;

export function parseResultSection(value: string | undefined): ResultSection {
  return RESULT_SECTIONS.find((section) => section === value) ?? 'favorites';
}

/** Returns the ids by descending `getSortKey`, then by vote count, then in project order. */
export function rankPhotos(
  photos: readonly Photo[],
  getSortKey: (photo: Photo) => number,
): string[] {
  return [...photos]
    .sort(
      (left, right) =>
        getSortKey(right) - getSortKey(left) ||
        countVotes(right) - countVotes(left) ||
        left.sortIndex - right.sortIndex,
    )
    .map((photo) => photo.id);
}

/** A photo that is not shared and has no vote is in no section. */
export function buildResultSections(
  photos: readonly Photo[],
  sharedPhotoIds: readonly string[],
  reviewerCount: number,
): PhotoIdsBySection {
  const sharedIds = new Set(sharedPhotoIds);
  const listedPhotos = photos.filter((photo) => sharedIds.has(photo.id) || countVotes(photo) > 0);
  const filterByClass = (voteClass: VoteClass): Photo[] =>
    listedPhotos.filter((photo) => classifyVotes(photo, reviewerCount) === voteClass);
  const disagreements = listedPhotos.filter((photo) =>
    isDisagreement(photo.decision, classifyVotes(photo, reviewerCount)),
  );

  return {
    favorites: rankPhotos(filterByClass('favorites'), computeTally),
    split: rankPhotos(filterByClass('split'), computeTally),
    mostlySkipped: rankPhotos(filterByClass('mostlySkipped'), (photo) => -computeTally(photo)),
    needsVotes: rankPhotos(filterByClass('needsVotes'), computeTally),
    disagreements: rankPhotos(disagreements, (photo) => Math.abs(computeTally(photo))),
  };
}
