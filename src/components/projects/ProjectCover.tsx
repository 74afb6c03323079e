import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AssetImage } from '@/components/photo/AssetImage';
import { CardFanArt } from '@/components/ui';
import type { ProjectListItem } from '@/services/projects/projectList';
import { createThemedStyles, RADII } from '@/theme';

export const COVER_ASPECT_RATIO = 7 / 4;

/** Crops toward the top, so that heads stay in frame. */
const COVER_POSITION = { top: '22%', left: '50%' } as const;

export function ProjectCover({ item }: { item: ProjectListItem }): ReactNode {
  const styles = useStyles();
  const fallback = (
    <View testID="cover-fallback">
      <CardFanArt icon="images" width={190} />
    </View>
  );
  return (
    <View style={styles.cover}>
      <AssetImage
        assetId={item.coverAssetId}
        size="full"
        contentFit="cover"
        contentPosition={COVER_POSITION}
        fallback={fallback}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    justifyContent: 'center',
    aspectRatio: COVER_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: RADII.cover,
    backgroundColor: colors.fill,
  },
}));
