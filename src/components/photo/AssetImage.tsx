import { Image, type ImageErrorEventData, type ImageProps } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAssetProblem } from '@/hooks/photo/useAssetProblem';
import { useCloudDownload } from '@/hooks/photo/useCloudDownload';
import { useServices } from '@/hooks/useServices';

import { AssetProblemIcon, AssetProblemView, CloudDownloadView } from './AssetPlaceholders';

interface AssetImageProps extends Pick<
  ImageProps,
  'contentFit' | 'contentPosition' | 'onLoad' | 'onError'
> {
  assetId: string;
  /** `full` defaults to no cropping and explains a failure. `thumbnail` shows only an icon. */
  size: 'thumbnail' | 'full';
  /** Replaces that explanation or icon. */
  fallback?: ReactNode;
}

/** Fills its parent, which supplies the accessibility label. */
export const AssetImage = memo(function AssetImage({
  assetId,
  size,
  contentFit = size === 'full' ? 'contain' : 'cover',
  contentPosition,
  onLoad,
  onError,
  fallback,
}: AssetImageProps): ReactNode {
  const { photoLibrary } = useServices().platform;
  const isFullSize = size === 'full';
  const { problem, handleLoadError, retryLoad } = useAssetProblem(assetId);
  const { isDownloading, markLoaded } = useCloudDownload(isFullSize ? assetId : null);

  function handleError(event: ImageErrorEventData): void {
    void handleLoadError();
    onError?.(event);
  }

  if (problem !== null && fallback) {
    return fallback;
  }
  if (problem !== null) {
    return isFullSize ? (
      <AssetProblemView problem={problem} onRetry={retryLoad} />
    ) : (
      <AssetProblemIcon problem={problem} />
    );
  }

  return (
    <>
      {isDownloading && (
        <CloudDownloadView
          onTimeout={() => handleError({ error: `The download of assetId ${assetId} timed out` })}
        />
      )}
      <Image
        testID={`${size}-image`}
        accessibilityLabel=""
        source={photoLibrary.getDisplayUri(assetId, size)}
        recyclingKey={assetId}
        // The disk cache would store copies of the originals.
        cachePolicy="memory"
        priority={isFullSize ? 'high' : 'normal'}
        contentFit={contentFit}
        contentPosition={contentPosition}
        onLoad={(event) => {
          markLoaded();
          onLoad?.(event);
        }}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
});
