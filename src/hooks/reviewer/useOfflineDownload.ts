import { useEffect } from 'react';
import { useStore } from 'zustand';

import { NO_DOWNLOAD, type OfflineDownload } from '@/services/joinedReviews/offlineDownloads';

import { useServices } from '../useServices';

/** Counts the stored photos on mount and whenever `photoCount` changes. */
export function useOfflineDownload(
  shareId: string,
  photoCount: number,
): OfflineDownload & { isComplete: boolean } {
  const { offlineDownloads } = useServices().joinedReviews;
  const download = useStore(offlineDownloads.store, (state) => state[shareId] ?? NO_DOWNLOAD);
  useEffect(
    () => void offlineDownloads.countStoredPhotos(shareId),
    [offlineDownloads, shareId, photoCount],
  );
  return { ...download, photoCount, isComplete: download.storedCount >= photoCount };
}
