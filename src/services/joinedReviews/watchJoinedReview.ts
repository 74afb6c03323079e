import type { SqlReader } from '@/database/database';
import { findJoinedReview, type JoinedReview } from '@/database/joinedReviewRepository';
import { watchQuery, type QueryObserver } from '@/database/watchQuery';

import {
  createReviewerSession,
  type ReviewerSession,
  type SessionDependencies,
} from './reviewerSession';

export type ReviewAccess =
  | { status: 'notJoined' }
  | { status: 'notLoaded' | 'closed'; review: JoinedReview }
  | { status: 'open'; session: ReviewerSession };

/** Keeps one session current while the review stays open. Returns the function that stops it. */
export function watchJoinedReview(
  dependencies: SessionDependencies,
  shareId: string,
  observer: QueryObserver<ReviewAccess>,
): () => void {
  let access: ReviewAccess = { status: 'notJoined' };

  async function loadAccess(reader: SqlReader): Promise<ReviewAccess> {
    const review = await findJoinedReview(reader, shareId);
    if (!review) {
      access = { status: 'notJoined' };
    } else if (review.isClosed || !review.hasLoaded) {
      access = { status: review.isClosed ? 'closed' : 'notLoaded', review };
    } else if (access.status === 'open') {
      await access.session.updateReview(review);
    } else {
      access = { status: 'open', session: await createReviewerSession(dependencies, review) };
    }
    return access;
  }

  return watchQuery(dependencies.database, loadAccess, observer);
}
