import type { JoinedReview } from '@/database/joinedReviewRepository';

export type JoinedReviewStatus =
  'closed' | 'shortlistPublished' | 'roundWaiting' | 'finished' | 'joined';

export function isRoundWaiting({ roundNumber, finishedRoundNumber }: JoinedReview): boolean {
  return roundNumber > 1 && finishedRoundNumber < roundNumber;
}

export function getJoinedReviewStatus(review: JoinedReview): JoinedReviewStatus {
  if (review.isClosed) {
    return 'closed';
  }
  if (review.shortlistPhotoIds !== null) {
    return 'shortlistPublished';
  }
  if (isRoundWaiting(review)) {
    return 'roundWaiting';
  }
  return review.finishedRoundNumber > 0 ? 'finished' : 'joined';
}

export function countUnsentChanges({ unsentVoteCount, unsentNoteCount }: JoinedReview): number {
  return unsentVoteCount + unsentNoteCount;
}
