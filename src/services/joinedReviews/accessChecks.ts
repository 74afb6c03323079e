import { listJoinedReviews, type JoinedReview } from '@/database/joinedReviewRepository';

import type { ReviewerContext } from './reviewerContext';
import { closeReview, deleteOrphanedPreviews } from './reviewMembership';

const CHECK_INTERVAL_MS = 30_000;

/** Resolves to false when the server gave no answer. */
type AttemptRefresh = (shareId: string) => Promise<boolean>;

async function checkAccess(
  context: ReviewerContext,
  attemptRefresh: AttemptRefresh,
  review: JoinedReview,
): Promise<void> {
  if (review.isClosed && review.outboxRowCount > 0) {
    await attemptRefresh(review.id);
  }
  // The server is asked first: the host may have extended the share, or the clock may be wrong.
  if (!review.isClosed && review.expiresAt <= context.getTime()) {
    const hasServerAnswered = await attemptRefresh(review.id);
    if (!hasServerAnswered) {
      await closeReview(context, review.id);
    }
  }
}

/**
 * Closes expired reviews, and asks whether those with unsent changes have reopened. Runs now, on
 * each foreground or network change, and on a timer. Returns the function that stops it.
 */
export function startAccessChecks(
  context: ReviewerContext,
  attemptRefresh: AttemptRefresh,
): () => void {
  async function checkReviews(): Promise<void> {
    await deleteOrphanedPreviews(context);
    const reviews = await listJoinedReviews(context.database);
    await Promise.all(reviews.map((review) => checkAccess(context, attemptRefresh, review)));
  }

  function checkInForeground(): void {
    if (context.deviceStatus.getState().isForeground) {
      // The next check is the retry of a failed one.
      checkReviews().catch(() => undefined);
    }
  }

  const timer = setInterval(checkInForeground, CHECK_INTERVAL_MS);
  const unsubscribe = context.deviceStatus.subscribe(checkInForeground);
  checkInForeground();
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
