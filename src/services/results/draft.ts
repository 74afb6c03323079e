import type { DecisionChange } from '@/database/photoRepository';

import { rankCandidates, TIERS, type DraftPhoto } from './draftRanking';
import { getAdditionReason, getRemovalReason, type DraftReason } from './draftReasons';

export interface DraftInput {
  photos: readonly DraftPhoto[];
  targetCount: number;
  reviewerCount: number;
}

export interface Draft {
  /** The decision of every change: `keep` adds undecided photos, and `skip` removes kept ones. */
  decision: 'keep' | 'skip';
  /** The most certain change comes first. */
  changes: { photoId: string; reason: DraftReason }[];
  /** The other photos that `decision` can apply to, starting with the next best change. */
  alternativeIds: string[];
}

function draftAdditions(input: DraftInput, keptPhotos: readonly DraftPhoto[]): Draft {
  const undecidedPhotos = input.photos.filter((photo) => photo.decision === 'undecided');
  const candidates = rankCandidates(undecidedPhotos, { ...input, fixedPhotos: keptPhotos });
  const additions = candidates
    .filter(({ tier }) => tier !== TIERS.duplicate)
    .slice(0, input.targetCount - keptPhotos.length);

  return {
    decision: 'keep',
    changes: additions.map((candidate) => ({
      photoId: candidate.photo.id,
      reason: getAdditionReason(candidate),
    })),
    alternativeIds: candidates.slice(additions.length).map(({ photo }) => photo.id),
  };
}

function draftRemovals(input: DraftInput, keptPhotos: readonly DraftPhoto[]): Draft {
  const candidates = rankCandidates(keptPhotos, { ...input, fixedPhotos: [] });
  const remainingPhotos = candidates.slice(0, input.targetCount).map(({ photo }) => photo);
  const coveredScenes = new Set(remainingPhotos.map((photo) => photo.sceneIndex));
  const removals = candidates.slice(input.targetCount).reverse();

  return {
    decision: 'skip',
    changes: removals.map((candidate) => ({
      photoId: candidate.photo.id,
      reason: getRemovalReason(candidate, coveredScenes),
    })),
    alternativeIds: remainingPhotos.map((photo) => photo.id).reverse(),
  };
}

/** Proposes the changes that bring the kept photos to `targetCount`. See docs/results.md. */
export function createDraft(input: DraftInput): Draft {
  const keptPhotos = input.photos.filter((photo) => photo.decision === 'keep');
  return keptPhotos.length > input.targetCount
    ? draftRemovals(input, keptPhotos)
    : draftAdditions(input, keptPhotos);
}

/** For each photo that the host has toggled, whether its decision changes. */
export type DraftAdjustments = ReadonlyMap<string, boolean>;

/** Drops the photo's entry when the toggle returns it to what `draft` proposes. */
export function toggleAdjustment(
  draft: Draft,
  adjustments: DraftAdjustments,
  photoId: string,
): DraftAdjustments {
  const isProposed = draft.changes.some((change) => change.photoId === photoId);
  const isChanged = !(adjustments.get(photoId) ?? isProposed);
  const nextAdjustments = new Map(adjustments);
  if (isChanged === isProposed) {
    nextAdjustments.delete(photoId);
  } else {
    nextAdjustments.set(photoId, isChanged);
  }
  return nextAdjustments;
}

export function listAdjustedChanges(
  { decision, changes, alternativeIds }: Draft,
  adjustments: DraftAdjustments,
): DecisionChange[] {
  return [
    ...changes.map(({ photoId }) => photoId).filter((photoId) => adjustments.get(photoId) ?? true),
    ...alternativeIds.filter((photoId) => adjustments.get(photoId) ?? false),
  ].map((photoId) => ({ photoId, decision }));
}
