import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AssetImage } from '@/components/photo/AssetImage';
import { Card } from '@/components/ui';
import { useProjectPhotos } from '@/hooks/useProjectStore';
import { createThemedStyles, SPACING } from '@/theme';

/** Crops toward the top, so that heads stay in frame. */
const COVER_POSITION = { top: '25%', left: '50%' };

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
          <AssetImage
            assetId={cover.assetId}
            size="full"
            contentFit="cover"
            fallback={<View />}
            contentPosition={COVER_POSITION}
          />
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
