import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AssetImage } from '@/components/photo/AssetImage';
import { usePhotoLabel } from '@/hooks/share/usePhotoLabel';
import { usePhoto } from '@/hooks/useProjectStore';
import { createThemedStyles, RADII } from '@/theme';

/** Shows the whole photo, uncropped, above the text that is written about it. */
export function PhotoFrame({ photoId, height }: { photoId: string; height: number }): ReactNode {
  const styles = useStyles();
  const { assetId } = usePhoto(photoId);
  const label = usePhotoLabel(photoId);
  return (
    <View role="group" aria-label={label} style={[styles.frame, { height }]}>
      <AssetImage assetId={assetId} size="full" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.fill },
}));
