import type { SqlReader } from '@/database/database';
import { listReviewerProgress, type ReviewerProgress } from '@/database/reviewerRepository';
import { listSharedPhotoIds } from '@/database/sharedPhotoRepository';
import { findShare, type Share } from '@/database/shareRepository';

import { getShareStatus } from '../sharing/shareOverview';

export interface ResultsOverview {
  share: Share | null;
  sharedPhotoIds: string[];
  /** Those of `sharedPhotoIds` that reviewers can see. */
  uploadedPhotoIds: string[];
  /** Can be non-empty without a share, because feedback outlives the share's deletion. */
  reviewers: ReviewerProgress[];
}

export type VotingStatus = 'notShared' | 'open' | 'closed';

export async function loadResultsOverview(
  reader: SqlReader,
  projectId: string,
): Promise<ResultsOverview> {
  const [share, sharedPhotoIds, uploadedPhotoIds, reviewers] = await Promise.all([
    findShare(reader, projectId),
    listSharedPhotoIds(reader, projectId, ['pending', 'uploaded']),
    listSharedPhotoIds(reader, projectId, ['uploaded']),
    listReviewerProgress(reader, projectId),
  ]);
  return { share, sharedPhotoIds, uploadedPhotoIds, reviewers };
}

export function getVotingStatus(
  { share, reviewers }: ResultsOverview,
  currentTime: number,
): VotingStatus {
  if (share && getShareStatus(share, currentTime) === 'active') {
    return 'open';
  }
  return share?.wasActivated || reviewers.length > 0 ? 'closed' : 'notShared';
}

/** Whether the host has asked again, and a reviewer has not finished that round. */
export function isFollowUpRoundPending({ share, reviewers }: ResultsOverview): boolean {
  return share !== null && share.roundNumber > 1 && reviewers.some(({ isFinished }) => !isFinished);
}
