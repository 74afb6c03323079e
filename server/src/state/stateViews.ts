import {
  getPreviewPath,
  getThumbnailPath,
  MAX_PHOTOS_PER_PROJECT,
  type HostPhoto,
  type HostState,
  type Reviewer,
  type ReviewerPhoto,
} from '@shortroll/contract';

import type { PhotoRow } from '../photos/photoTables';
import type { ReviewerRow } from '../reviewers/reviewerTables';
import type { ChangePage } from './changePage';

/** The fields that the host's and the reviewers' states have in common. */
export function mapCommonState(
  page: ChangePage,
): Pick<HostState, 'version' | 'hasMore' | 'votes' | 'notes' | 'deletedNoteIds'> {
  return {
    version: page.version,
    hasMore: page.hasMore,
    votes: page.votes.map((vote) => ({
      photoId: vote.photoId,
      reviewerId: vote.reviewerId,
      value: vote.value,
      sequenceNumber: vote.sequenceNumber,
      roundNumber: vote.roundNumber,
      updatedAt: vote.updatedAt.getTime(),
    })),
    notes: page.notes.flatMap(({ id, photoId, authorId, authorName, text, createdAt }) =>
      text === null
        ? []
        : [{ id, photoId, authorId, authorName, text, createdAt: createdAt.getTime() }],
    ),
    deletedNoteIds: page.notes.filter((note) => note.text === null).map((note) => note.id),
  };
}

export function mapReviewer(reviewer: ReviewerRow): Reviewer {
  return {
    id: reviewer.id,
    displayName: reviewer.displayName,
    joinedAt: reviewer.joinedAt.getTime(),
    finishedRoundNumber: reviewer.finishedRoundNumber,
  };
}

export function mapHostPhoto(photo: PhotoRow): HostPhoto {
  return {
    photoId: photo.photoId,
    sortIndex: photo.sortIndex,
    hostHint: photo.hostHint,
    aiSuggestion: photo.aiSuggestion,
    aiReason: photo.aiReason,
    hasPreview: photo.previewId !== null,
  };
}

export function mapReviewerPhotos(
  photos: PhotoRow[],
  order: string[],
  showAi: boolean,
): ReviewerPhoto[] {
  const indexByPhotoId = new Map(order.map((photoId, index) => [photoId, index]));
  return photos.map((photo) => ({
    photoId: photo.photoId,
    // Photos added after the reviewer joined follow their order, in the order of addition.
    orderIndex: indexByPhotoId.get(photo.photoId) ?? MAX_PHOTOS_PER_PROJECT + photo.createdVersion,
    sortIndex: photo.sortIndex,
    sceneIndex: photo.sceneIndex,
    previewUrl: getPreviewPath(photo.shareId, photo.photoId),
    thumbnailUrl: getThumbnailPath(photo.shareId, photo.photoId),
    width: photo.width,
    height: photo.height,
    hostHint: photo.hostHint,
    aiSuggestion: showAi ? photo.aiSuggestion : null,
    aiReason: showAi ? photo.aiReason : null,
  }));
}
