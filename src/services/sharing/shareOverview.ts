import type { ShareStatus } from '@shortroll/contract';

import type { SqlReader } from '@/database/database';
import { listReviewerProgress, type ReviewerProgress } from '@/database/reviewerRepository';
import { countSharedPhotos, listSharedPhotoIds } from '@/database/sharedPhotoRepository';
import { findShare, type Share } from '@/database/shareRepository';

export interface ShareOverview {
  share: Share | null;
  /** The manifest, in project order. */
  photoIds: string[];
  uploadedCount: number;
  unreadablePhotoIds: string[];
  /** Can be non-empty without a share, because feedback outlives the share's deletion. */
  reviewers: ReviewerProgress[];
}

export async function loadShareOverview(
  reader: SqlReader,
  projectId: string,
): Promise<ShareOverview> {
  // Queued together, so that no transaction commits between two of these queries.
  const [share, photoIds, counts, unreadablePhotoIds, reviewers] = await Promise.all([
    findShare(reader, projectId),
    listSharedPhotoIds(reader, projectId, ['pending', 'uploaded']),
    countSharedPhotos(reader, projectId),
    listSharedPhotoIds(reader, projectId, ['unreadable']),
    listReviewerProgress(reader, projectId),
  ]);
  return { share, photoIds, uploadedCount: counts.uploaded, unreadablePhotoIds, reviewers };
}

/** Applies the expiry locally, because the phone may not have polled since it passed. */
export function getShareStatus({ status, expiresAt }: Share, currentTime: number): ShareStatus {
  return status === 'active' && expiresAt <= currentTime ? 'expired' : status;
}
