import { useEffect } from 'react';

import type { ImageKey } from '@/services/joinedReviews/previewCache';

import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import { useReviewerSession, useReviewerState } from './useReviewerSession';

/** A thumbnail is small, and good enough to vote on when the connection drops. */
const PREFETCH_COUNTS = { thumbnail: 60, preview: 8 };

function useImagePrefetch(size: ImageKey['size']): void {
  const { previewCache } = useServices().joinedReviews;
  const { shareId } = useReviewerSession();
  const isOnline = useIsOnline();
  const upcomingPhotoIds = useReviewerState(({ photoIds, currentPhotoId }) => {
    const startIndex =
      currentPhotoId === null ? photoIds.length : photoIds.indexOf(currentPhotoId) + 1;
    return photoIds.slice(startIndex, startIndex + PREFETCH_COUNTS[size]);
  });

  useEffect(() => {
    const controller = new AbortController();
    if (isOnline) {
      const keys = upcomingPhotoIds
        .map((photoId) => ({ shareId, photoId, size }))
        .filter((key) => previewCache.findLoadedUri(key) === undefined);
      // An image that fails here is requested again when its view mounts.
      previewCache.prefetchImages(keys, controller.signal).catch(() => undefined);
    }
    return () => controller.abort();
  }, [previewCache, shareId, size, upcomingPhotoIds, isOnline]);
}

/** Downloads the images of the photos that follow the current one. */
export function usePreviewPrefetch(): void {
  useImagePrefetch('thumbnail');
  useImagePrefetch('preview');
}
