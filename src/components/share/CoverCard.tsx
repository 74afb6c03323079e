import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AssetImage } from '@/components/photo/AssetImage';
import { COVER_CROP } from '@/components/photo/coverCrop';
import { Card } from '@/components/ui';
import { useProjectPhotos } from '@/hooks/useProjectStore';
import { createThemedStyles, SPACING } from '@/theme';

interface CoverCardProps {
  badge: ReactNode;
  children: ReactNode;
}

export function CoverCard({ badge, children }: CoverCardProps): ReactNode {
  const styles = useStyles();
  const photos = useProjectPhotos();
  const cover =
    photos.find((photo) => photo.decision === 'keep') ??
    photos.find((photo) => photo.decision === 'undecided') ??
    photos[0];

  return (
    <Card>
      <View style={styles.cover}>
        {cover && (
          <AssetImage assetId={cover.assetId} size="full" fallback={<View />} {...COVER_CROP} />
        )}
        {badge}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    height: 140,
    marginHorizontal: -SPACING.lg,
    marginTop: -SPACING.lg,
    padding: SPACING.md,
    backgroundColor: colors.fill,
  },
}));
