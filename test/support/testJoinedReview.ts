import type { ReviewerPhoto, ReviewerShare, ReviewerState } from '@shortroll/contract';
import { millisecondsInDay } from 'date-fns/constants';

import { saveMembership } from '@/database/joinedReviewRepository';
import type { CoreServices } from '@/services/core/coreServices';
import { createReviewerCredentials } from '@/services/joinedReviews/reviewerCredentials';
import { writeReviewerPage } from '@/services/joinedReviews/reviewPolling';

export function createReviewerPhoto(
  index: number,
  overrides: Partial<ReviewerPhoto> = {},
): ReviewerPhoto {
  return {
    photoId: `photo-${index + 1}`,
    orderIndex: index,
    sortIndex: index,
    sceneIndex: 0,
    previewUrl: '',
    thumbnailUrl: '',
    width: 1600,
    height: 1200,
    hostHint: '',
    aiSuggestion: null,
    aiReason: null,
    ...overrides,
  };
}

/** Stores a review that Zoë has joined, without a server. Its photo ids start at `photo-1`. */
export async function createTestJoinedReview(
  { database, platform, getTime }: CoreServices,
  { photoCount = 3 } = {},
) {
  const reviewerId = platform.createUuid();
  const share: ReviewerShare = {
    id: platform.createUuid(),
    title: 'Mia turns five',
    showAi: true,
    expiresAt: getTime() + 6 * millisecondsInDay,
    roundNumber: 1,
    roundPhotoIds: [],
    shortlistPhotoIds: null,
  };
  const photos = Array.from({ length: photoCount }, (_, index) => createReviewerPhoto(index));
  let version = 0;

  /** Stores `changes` as a poll does. */
  function receiveChanges(changes: Partial<ReviewerState>) {
    const page: ReviewerState = {
      version: ++version,
      hasMore: false,
      share: null,
      reviewer: null,
      photos: [],
      removedPhotoIds: [],
      votes: [],
      notes: [],
      deletedNoteIds: [],
      ...changes,
    };
    return database.runTransaction((transaction) => writeReviewerPage(transaction, share.id, page));
  }

  await createReviewerCredentials(platform).saveDeviceToken(share.id, 'device-token');
  await database.runTransaction((transaction) =>
    saveMembership(transaction, {
      share,
      reviewerId,
      displayName: 'Zoë',
      updatedAt: getTime(),
      lastSequenceNumber: 0,
    }),
  );
  await receiveChanges({ photos });
  return {
    share,
    shareId: share.id,
    reviewerId,
    photoIds: photos.map((photo) => photo.photoId),
    receiveChanges,
  };
}
