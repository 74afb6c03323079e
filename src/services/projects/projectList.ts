import type { SqlReader } from '@/database/database';
import {
  listJoinedReviewSummaries,
  type JoinedReviewSummary,
} from '@/database/joinedSummaryRepository';
import { listProjectSummaries, type ProjectSummary } from '@/database/projectSummaryRepository';

import {
  countUnsentChanges,
  getJoinedReviewStatus,
  type JoinedReviewStatus,
} from '../joinedReviews/reviewStatus';
import { isUploadInterrupted, type UploadState } from '../sharing/uploadQueue';

export type ProjectListItem =
  (ProjectSummary & { kind: 'project' }) | (JoinedReviewSummary & { kind: 'joinedReview' });

export type ProjectStatus = 'local' | 'uploading' | 'interrupted' | 'shared' | JoinedReviewStatus;

/** Lists the user's own projects and joined reviews together, most recently changed first. */
export async function listProjectItems(
  reader: SqlReader,
  currentTime: number,
): Promise<ProjectListItem[]> {
  const projects = await listProjectSummaries(reader, currentTime);
  const reviews = await listJoinedReviewSummaries(reader);
  const items = [
    ...projects.map((project): ProjectListItem => ({ ...project, kind: 'project' })),
    ...reviews.map((review): ProjectListItem => ({ ...review, kind: 'joinedReview' })),
  ];
  return items.sort((left, right) => right.updatedAt - left.updatedAt);
}

export function getProjectStatus(
  item: ProjectListItem,
  upload: UploadState | undefined,
): ProjectStatus {
  if (item.kind === 'joinedReview') {
    return getJoinedReviewStatus(item);
  }
  switch (item.shareStatus) {
    case null:
      return 'local';
    case 'uploading':
      return isUploadInterrupted(upload) ? 'interrupted' : 'uploading';
    case 'active':
      return 'shared';
    case 'revoked':
    case 'expired':
      return 'closed';
  }
}

/** Excludes closed reviews, whose changes wait for the host and not for a connection. */
export function countSendableChanges(items: readonly ProjectListItem[]): number {
  return items
    .filter((item) => item.kind === 'joinedReview')
    .filter((review) => !review.isClosed)
    .reduce((sum, review) => sum + countUnsentChanges(review), 0);
}
