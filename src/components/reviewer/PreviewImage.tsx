import { Image, type ImageProps } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Skeleton } from '@/components/ui';
import { useCachedImage, type CachedImage } from '@/hooks/reviewer/useCachedImage';
import type { ImagePriority } from '@/services/joinedReviews/previewCache';

import { PreviewFailure } from './PreviewFailure';

interface SharedPhotoProps {
  shareId: string;
  photoId: string;
}

interface PreviewImageProps
  extends SharedPhotoProps, Pick<ImageProps, 'contentFit' | 'contentPosition' | 'onLoad'> {
  priority?: ImagePriority;
  /** Replaces the explanation and the retry button, for an image inside a pressable. */
  fallback?: ReactNode;
  /** Called when neither the preview nor the thumbnail can be shown. */
  onUnavailable?: () => void;
}

function ImageLayer({ image, ...imageProps }: ImageProps & { image: CachedImage }): ReactNode {
  return (
    image.uri !== undefined && (
      <Image
        accessibilityLabel=""
        source={image.uri}
        recyclingKey={image.uri}
        // A copy in the disk cache would outlive the review.
        cachePolicy="memory"
        onError={image.reportDecodeError}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    )
  );
}

export function UnavailableImageIcon(): ReactNode {
  return (
    <View style={styles.centered}>
      <Icon name="cloud-offline-outline" size={18} color="textSecondary" />
    </View>
  );
}

/** Fills its parent, which supplies the accessibility label. */
export function ThumbnailImage({ shareId, photoId }: SharedPhotoProps): ReactNode {
  const thumbnail = useCachedImage({ shareId, photoId, size: 'thumbnail' }, 'upcoming');
  return thumbnail.hasFailed ? <UnavailableImageIcon /> : <ImageLayer image={thumbnail} />;
}

/** Fills its parent, which supplies the accessibility label. The thumbnail shows first. */
export function PreviewImage({
  shareId,
  photoId,
  priority = 'visible',
  contentFit = 'contain',
  fallback,
  onUnavailable,
  ...imageProps
}: PreviewImageProps): ReactNode {
  const thumbnail = useCachedImage({ shareId, photoId, size: 'thumbnail' }, priority);
  const preview = useCachedImage({ shareId, photoId, size: 'preview' }, priority);
  const hasImage = thumbnail.uri !== undefined || preview.uri !== undefined;
  const isUnavailable = !hasImage && preview.hasFailed;

  useEffect(() => {
    if (isUnavailable) {
      onUnavailable?.();
    }
  }, [isUnavailable, onUnavailable]);

  if (!hasImage && !preview.hasFailed) {
    return <Skeleton radius={0} style={StyleSheet.absoluteFill} />;
  }
  if (isUnavailable && fallback) {
    return fallback;
  }
  return (
    <>
      <ImageLayer image={thumbnail} contentFit={contentFit} {...imageProps} />
      <ImageLayer testID="preview-image" image={preview} contentFit={contentFit} {...imageProps} />
      {preview.hasFailed && !fallback && (
        <PreviewFailure hasThumbnail={hasImage} onRetry={preview.retryLoad} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  centered: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
