import isDeepEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JoinedNote } from '@/database/joinedNoteRepository';
import type { JoinedPhoto } from '@/database/joinedPhotoRepository';
import type { JoinedReview } from '@/database/joinedReviewRepository';
import type { OwnVote } from '@/database/joinedVoteRepository';
import type { Decision } from '@/database/photoRepository';

export interface ReviewContent {
  /** In the reviewer's balanced order. */
  photosById: ReadonlyMap<string, JoinedPhoto>;
  votesByPhotoId: ReadonlyMap<string, OwnVote>;
  notes: readonly JoinedNote[];
}

export interface StoredReview extends ReviewContent {
  review: JoinedReview;
}

export interface PagerPosition {
  /** The round whose photos are listed. Round 1 lists every photo with its latest vote. */
  listedRoundNumber: number;
  photoIds: readonly string[];
  /** Null after the last photo. */
  currentPhotoId: string | null;
}

export interface ReviewerState extends StoredReview, PagerPosition {
  /** True while the finished, round or shortlist message replaces the pager. */
  isOverviewShown: boolean;
  /** The votes that Undo restores, the next one last. */
  undoStack: readonly OwnVote[];
}

export type ReviewerStore = StoreApi<ReviewerState>;

type VoteSource = Pick<ReviewerState, 'votesByPhotoId' | 'listedRoundNumber'>;

export const FIRST_ROUND_NUMBER = 1;

/** A vote from before the listed round counts as undecided. */
export function getOwnDecision(state: VoteSource, photoId: string): Decision {
  const vote = state.votesByPhotoId.get(photoId);
  return vote?.value && vote.roundNumber >= state.listedRoundNumber ? vote.value : 'undecided';
}

export function isKeptByReviewer({ votesByPhotoId }: ReviewContent, photoId: string): boolean {
  return votesByPhotoId.get(photoId)?.value === 'keep';
}

export function countOwnDecisions(
  state: VoteSource & Pick<ReviewerState, 'photoIds'>,
  decision: Decision,
): number {
  return state.photoIds.filter((photoId) => getOwnDecision(state, photoId) === decision).length;
}

export function findUnvotedPhotoId(state: VoteSource, photoIds: readonly string[]): string | null {
  return photoIds.find((photoId) => getOwnDecision(state, photoId) === 'undecided') ?? null;
}

/** Returns the vote from before the listed round that still stands, if any. */
export function findEarlierVote(state: VoteSource, photoId: string): OwnVote['value'] {
  const vote = state.votesByPhotoId.get(photoId);
  return vote && vote.roundNumber < state.listedRoundNumber ? vote.value : null;
}

/**
 * The phone knows the photos of the first round and of the current one. A later round starts with
 * the photos that have no earlier vote, because a repeated vote adds none to a photo that needs one.
 */
export function listRoundPhotoIds(
  { review, photosById, votesByPhotoId }: StoredReview,
  roundNumber: number,
): string[] {
  const photoIds = [...photosById.keys()];
  if (roundNumber === FIRST_ROUND_NUMBER) {
    return photoIds;
  }
  const roundPhotoIds = new Set(roundNumber === review.roundNumber ? review.roundPhotoIds : []);
  const listedIds = photoIds.filter((photoId) => roundPhotoIds.has(photoId));
  const hasEarlierVote = (photoId: string): boolean =>
    findEarlierVote({ votesByPhotoId, listedRoundNumber: roundNumber }, photoId) !== null;
  return [
    ...listedIds.filter((photoId) => !hasEarlierVote(photoId)),
    ...listedIds.filter(hasEarlierVote),
  ];
}

export function listShortlistPhotos({ review, photosById }: StoredReview): JoinedPhoto[] {
  return (review.shortlistPhotoIds ?? []).flatMap((photoId) => photosById.get(photoId) ?? []);
}

/** The first round resumes at the last viewed photo, and a later one at its first unvoted photo. */
export function createPagerPosition(
  stored: StoredReview,
  listedRoundNumber: number,
): PagerPosition {
  const photoIds = listRoundPhotoIds(stored, listedRoundNumber);
  const resumedPhotoId =
    listedRoundNumber === FIRST_ROUND_NUMBER
      ? photoIds.find((photoId) => photoId === stored.review.lastPhotoId)
      : findUnvotedPhotoId({ ...stored, listedRoundNumber }, photoIds);
  return { listedRoundNumber, photoIds, currentPhotoId: resumedPhotoId ?? photoIds[0] ?? null };
}

/** Drops removed photos and appends new ones, so that the list never shifts during a vote. */
export function mergeStoredReview(state: ReviewerState, stored: StoredReview): ReviewerState {
  const isShared = (photoId: string): boolean => stored.photosById.has(photoId);
  const extendedIds = [
    ...new Set([...state.photoIds, ...listRoundPhotoIds(stored, state.listedRoundNumber)]),
  ];
  const photoIds = extendedIds.filter(isShared);
  const currentIndex =
    state.currentPhotoId === null
      ? state.photoIds.length
      : extendedIds.indexOf(state.currentPhotoId);
  return {
    ...state,
    ...stored,
    photoIds: isDeepEqual(photoIds, state.photoIds) ? state.photoIds : photoIds,
    currentPhotoId: extendedIds.slice(currentIndex).find(isShared) ?? null,
    undoStack: state.undoStack.filter((vote) => isShared(vote.photoId)),
  };
}

/** Opens in the pager while a round is in progress, and otherwise on the overview. */
export function createReviewerStore(stored: StoredReview): ReviewerStore {
  const { roundNumber, finishedRoundNumber, shortlistPhotoIds } = stored.review;
  const hasStartedRound =
    roundNumber === FIRST_ROUND_NUMBER ||
    [...stored.votesByPhotoId.values()].some((vote) => vote.roundNumber === roundNumber);
  const isRoundInProgress = hasStartedRound && finishedRoundNumber < roundNumber;
  return createStore<ReviewerState>(() => ({
    ...stored,
    ...createPagerPosition(stored, roundNumber),
    isOverviewShown: !isRoundInProgress || shortlistPhotoIds !== null,
    undoStack: [],
  }));
}
