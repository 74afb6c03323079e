import { isBlurry } from '@shortroll/analysis';

import { computeTally } from './classification';
import { TIERS, type RankedCandidate } from './draftRanking';

type AdditionReason =
  | 'favorite'
  | 'more_keep_votes'
  | 'best_of_similar'
  | 'suggested_keep'
  | 'covers_scene'
  | 'sharp_with_faces'
  | 'sharp'
  | 'adds_variety'
  | 'fills_target';

type RemovalReason =
  | 'duplicate'
  | 'mostly_skipped'
  | 'blurry'
  | 'suggested_skip'
  | 'split_votes'
  | 'scene_covered'
  | 'ranked_lower';

export type DraftReason = AdditionReason | RemovalReason;

export function getAdditionReason(candidate: RankedCandidate): AdditionReason {
  const { photo, voteClass, tier, isFirstOfScene } = candidate;
  const { hint } = photo;
  if (voteClass === 'favorites') {
    return 'favorite';
  }
  if (tier > TIERS.neutral) {
    return 'fills_target';
  }
  if (computeTally(photo) > 0) {
    return 'more_keep_votes';
  }
  if (hint?.rankInGroup === 0) {
    return 'best_of_similar';
  }
  if (hint?.suggestion === 'keep') {
    return 'suggested_keep';
  }
  if (isFirstOfScene) {
    return 'covers_scene';
  }
  if (hint === null) {
    return 'adds_variety';
  }
  return hint.faceCount > 0 ? 'sharp_with_faces' : 'sharp';
}

/** `coveredScenes` holds the `sceneIndex` of every photo that stays in the shortlist. */
export function getRemovalReason(
  { photo, voteClass, tier }: RankedCandidate,
  coveredScenes: ReadonlySet<number>,
): RemovalReason {
  if (voteClass === 'mostlySkipped') {
    return 'mostly_skipped';
  }
  if (tier === TIERS.duplicate) {
    return 'duplicate';
  }
  if (tier === TIERS.flagged) {
    return photo.hint && isBlurry(photo.hint.blurScore) ? 'blurry' : 'suggested_skip';
  }
  if (voteClass === 'split') {
    return 'split_votes';
  }
  return coveredScenes.has(photo.sceneIndex) ? 'scene_covered' : 'ranked_lower';
}
