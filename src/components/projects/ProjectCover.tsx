import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AssetImage } from '@/components/photo/AssetImage';
import { COVER_CROP } from '@/components/photo/coverCrop';
import { PreviewImage } from '@/components/reviewer/PreviewImage';
import { CardFanArt } from '@/components/ui';
import type { ProjectListItem } from '@/services/projects/projectList';
import { createThemedStyles, RADII, SPACING } from '@/theme';

export const COVER_ASPECT_RATIO = 7 / 4;

const FALLBACK_ART_WIDTH = 190;

function CoverImage({ item }: { item: ProjectListItem }): ReactNode {
  const fallback = (
    <View testID="cover-fallback">
      <CardFanArt icon="images" width={FALLBACK_ART_WIDTH} />
    </View>
  );
  if (item.kind === 'project') {
    return (
      <AssetImage assetId={item.coverAssetId} size="full" fallback={fallback} {...COVER_CROP} />
    );
  }
  if (item.isClosed) {
    return <CardFanArt icon="lock-closed" tone="neutral" width={FALLBACK_ART_WIDTH} />;
  }
  if (item.coverPhotoId === null) {
    return fallback;
  }
  return (
    <PreviewImage
      shareId={item.id}
      photoId={item.coverPhotoId}
      fallback={fallback}
      {...COVER_CROP}
    />
  );
}

export function ProjectCover({ item }: { item: ProjectListItem }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.cover}>
      <CoverImage item={item} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    justifyContent: 'center',
    aspectRatio: COVER_ASPECT_RATIO,
    paddingTop: SPACING.xxl,
    overflow: 'hidden',
    borderRadius: RADII.cover,
    backgroundColor: colors.fill,
    // A press that starts on a placeholder is lost when the loaded image unmounts it.
    pointerEvents: 'none',
  },
}));
