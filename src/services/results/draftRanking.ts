import { isBlurry } from '@shortroll/analysis';

import type { Photo, PhotoHint } from '@/database/photoRepository';

import {
  classifyVotes,
  computeTally,
  countVotes,
  type VoteClass,
  type VoteCounts,
} from './classification';

export type DraftPhoto = VoteCounts &
  Pick<Photo, 'id' | 'sortIndex' | 'sceneIndex' | 'decision' | 'hint'>;

/** A candidate ranks after every candidate with a lower tier, whatever their scores. */
export const TIERS = { favorite: 0, neutral: 1, flagged: 2, mostlySkipped: 3, duplicate: 4 };

export interface Candidate {
  photo: DraftPhoto;
  voteClass: VoteClass;
  tier: number;
  score: number;
}

export interface RankedCandidate extends Candidate {
  /** No photo of its scene is fixed or ranks higher. */
  isFirstOfScene: boolean;
}

/** Pulls the score of a photo with few votes toward 0, so that 9–1 ranks above 2–0. */
const PRIOR_VOTE_COUNT = 2;
const SUGGESTION_SCORES = { keep: 0.1, none: 0, skip: -0.1 };
const FACE_SCORE = 0.03;
const BLUR_WEIGHT = 0.05;
/** Limits the scene penalty when the target is small compared with the number of scenes. */
const MIN_SCENE_QUOTA = 3;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

function computeHintScore(hint: PhotoHint | null): number {
  if (hint === null) {
    return 0;
  }
  const faceScore = hint.faceCount > 0 ? FACE_SCORE : 0;
  return SUGGESTION_SCORES[hint.suggestion] + faceScore - BLUR_WEIGHT * hint.blurScore;
}

/** `softer_than_best` only compares frames, and the host may have skipped the best one. */
function hasDefect({ suggestion, reason, blurScore }: PhotoHint): boolean {
  return isBlurry(blurScore) || (suggestion === 'skip' && reason !== 'softer_than_best');
}

function getTier(voteClass: VoteClass, hint: PhotoHint | null): number {
  if (voteClass === 'favorites') {
    return TIERS.favorite;
  }
  if (voteClass === 'mostlySkipped') {
    return TIERS.mostlySkipped;
  }
  return hint !== null && hasDefect(hint) ? TIERS.flagged : TIERS.neutral;
}

function createCandidate(photo: DraftPhoto, reviewerCount: number): Candidate {
  const voteClass = classifyVotes(photo, reviewerCount);
  const voteScore = computeTally(photo) / (countVotes(photo) + PRIOR_VOTE_COUNT);
  const score = voteScore + computeHintScore(photo.hint);
  return { photo, voteClass, tier: getTier(voteClass, photo.hint), score };
}

/** A low-discrepancy sequence: photos with equal scores are taken evenly, not consecutively. */
function computeTieBreaker({ photo }: Candidate): number {
  return (photo.sortIndex * GOLDEN_RATIO) % 1;
}

function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    left.tier - right.tier ||
    right.score - left.score ||
    computeTieBreaker(left) - computeTieBreaker(right)
  );
}

/** Demotes each frame whose similar group has a fixed or better frame. Takes sorted `candidates`. */
function demoteDuplicates(
  candidates: readonly Candidate[],
  fixedPhotos: readonly DraftPhoto[],
): Candidate[] {
  const usedGroups = new Set(fixedPhotos.flatMap((photo) => photo.hint?.similarGroup ?? []));
  return candidates.map((candidate) => {
    const group = candidate.photo.hint?.similarGroup;
    if (!group) {
      return candidate;
    }
    const isDuplicate = usedGroups.has(group);
    usedGroups.add(group);
    return isDuplicate ? { ...candidate, tier: TIERS.duplicate } : candidate;
  });
}

function countByScene(photos: readonly DraftPhoto[]): Map<number, number> {
  const counts = new Map<number, number>();
  for (const { sceneIndex } of photos) {
    counts.set(sceneIndex, (counts.get(sceneIndex) ?? 0) + 1);
  }
  return counts;
}

/** Divides `targetCount` among the scenes by the square root of their photo counts. */
function computeSceneQuotas(
  photos: readonly DraftPhoto[],
  targetCount: number,
): Map<number, number> {
  const sceneSizes = [...countByScene(photos)];
  const totalWeight = sceneSizes.reduce((sum, [, size]) => sum + Math.sqrt(size), 0);
  return new Map(
    sceneSizes.map(([sceneIndex, size]) => [
      sceneIndex,
      (targetCount * Math.sqrt(size)) / totalWeight,
    ]),
  );
}

/**
 * Lowers each score by the fraction of its scene's quota that fixed and better photos use. A neutral
 * photo that is the first of its scene competes with the favorites. Takes sorted `candidates`.
 */
function spreadOverScenes(
  candidates: readonly Candidate[],
  fixedPhotos: readonly DraftPhoto[],
  quotas: ReadonlyMap<number, number>,
): RankedCandidate[] {
  const usedCounts = countByScene(fixedPhotos);
  return candidates.map(({ photo, voteClass, tier, score }) => {
    const usedCount = usedCounts.get(photo.sceneIndex) ?? 0;
    usedCounts.set(photo.sceneIndex, usedCount + 1);
    const quota = Math.max(quotas.get(photo.sceneIndex) ?? 0, MIN_SCENE_QUOTA);
    const isFirstOfScene = usedCount === 0;
    return {
      photo,
      voteClass,
      tier: isFirstOfScene && tier === TIERS.neutral ? TIERS.favorite : tier,
      score: score - usedCount / quota,
      isFirstOfScene,
    };
  });
}

interface RankingOptions {
  /** The photos that are in the shortlist whatever the ranking. */
  fixedPhotos: readonly DraftPhoto[];
  targetCount: number;
  reviewerCount: number;
}

/** Returns `photos` from the best to the worst choice for the shortlist. */
export function rankCandidates(
  photos: readonly DraftPhoto[],
  { fixedPhotos, targetCount, reviewerCount }: RankingOptions,
): RankedCandidate[] {
  const quotas = computeSceneQuotas([...fixedPhotos, ...photos], targetCount);
  const candidates = photos
    .map((photo) => createCandidate(photo, reviewerCount))
    .sort(compareCandidates);
  const deduplicated = demoteDuplicates(candidates, fixedPhotos).sort(compareCandidates);
  return spreadOverScenes(deduplicated, fixedPhotos, quotas).sort(compareCandidates);
}
