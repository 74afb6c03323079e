import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';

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
    photoLibrary.getAvailability(assetId).then(
      (availability) => {
        if (availability === 'in_cloud' && loadedAssetIdRef.current !== assetId) {
          setDownloadingAssetId(assetId);
        }
      },
      // The image's own error event reports an asset that cannot be read.
      () => undefined,
    );
  }, [photoLibrary, assetId]);

  return {
    isDownloading: downloadingAssetId === assetId,
    markLoaded() {
      loadedAssetIdRef.current = assetId;
      setDownloadingAssetId(undefined);
    },
  };
}
