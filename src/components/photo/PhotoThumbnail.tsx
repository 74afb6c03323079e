import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { usePhoto } from '@/hooks/useProjectStore';
import { createThemedStyles, RADII } from '@/theme';

import { AssetImage } from './AssetImage';

interface PhotoThumbnailProps {
  photoId: string;
  style: StyleProp<ViewStyle>;
  /** Overlays. */
  children?: ReactNode;
}

/** A decorative, rounded square. */
export function PhotoThumbnail({ photoId, style, children }: PhotoThumbnailProps): ReactNode {
  const styles = useStyles();
  const { assetId } = usePhoto(photoId);
  return (
    <View aria-hidden style={[styles.thumbnail, style]}>
      <AssetImage assetId={assetId} size="thumbnail" />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: colors.fill,
  },
}));
