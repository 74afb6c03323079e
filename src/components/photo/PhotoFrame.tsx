import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { fitImage, reconcileImageSize } from '@/components/pager/pagerGeometry';
import { Icon } from '@/components/ui';
import { usePhotoLabel } from '@/hooks/photo/usePhotoLabel';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePhoto } from '@/hooks/useProjectStore';
import type { ImageSize } from '@/platform';
import { createThemedStyles, RADII } from '@/theme';

import { AssetImage } from './AssetImage';

interface PhotoFrameProps {
  photoId: string;
  maxHeight: number;
}

/** Shows the whole photo, uncropped, above the text that is written about it. */
export function PhotoFrame({ photoId, maxHeight }: PhotoFrameProps): ReactNode {
  const styles = useStyles();
  const photo = usePhoto(photoId);
  const label = usePhotoLabel(photoId);
  const [{ width }, handleLayout] = useLayoutSize();
  // The library's dimensions ignore the rotation on some phones.
  const [decodedSize, setDecodedSize] = useState<ImageSize | null>(null);
  const frameSize = fitImage(decodedSize ?? photo, { width, height: maxHeight });

  return (
    <View onLayout={handleLayout}>
      <View accessible role="img" aria-label={label} style={[styles.frame, frameSize]}>
        <AssetImage
          assetId={photo.assetId}
          size="full"
          fallback={<Icon name="image-outline" size={32} color="textSecondary" />}
          onLoad={({ source }) => setDecodedSize(reconcileImageSize(decodedSize ?? photo, source))}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
  },
}));
