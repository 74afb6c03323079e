import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';

/** An image that loads within this time costs no query of the photo library. */
const CLOUD_CHECK_DELAY_MS = 300;

interface CloudDownload {
  isDownloading: boolean;
  markLoaded: () => void;
}

/** Reports whether an image is waiting for its iCloud original. A null `assetId` skips the check. */
export function useCloudDownload(assetId: string | null): CloudDownload {
  const { photoLibrary } = useServices().platform;
  const [downloadingAssetId, setDownloadingAssetId] = useState<string>();
  const loadedAssetIdRef = useRef<string | null>(null);

  useEffect(() => {
    if (assetId === null) {
      return;
    }
    const isLoading = (): boolean => loadedAssetIdRef.current !== assetId;
    const timer = setTimeout(async () => {
      if (!isLoading()) {
        return;
      }
      // The image's own error event reports an asset that cannot be read.
      const availability = await photoLibrary.getAvailability(assetId).catch(() => null);
      if (availability === 'in_cloud' && isLoading()) {
        setDownloadingAssetId(assetId);
      }
    }, CLOUD_CHECK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [photoLibrary, assetId]);

  return {
    isDownloading: downloadingAssetId === assetId,
    markLoaded() {
      loadedAssetIdRef.current = assetId;
      setDownloadingAssetId(undefined);
    },
  };
}
