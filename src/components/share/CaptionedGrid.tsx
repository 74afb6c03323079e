import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoGrid } from '@/components/photo/PhotoGrid';
import { Text } from '@/components/ui';
import { SCREEN_MARGIN, SPACING } from '@/theme';

interface CaptionedGridProps {
  caption: string;
  photoIds: readonly string[];
  renderTile: (photoId: string) => ReactNode;
}

export function CaptionedGrid({ caption, photoIds, renderTile }: CaptionedGridProps): ReactNode {
  return (
    <PhotoGrid
      sections={[{ key: 'photos', photoIds }]}
      renderTile={renderTile}
      ListHeaderComponent={
        <Text color="textSecondary" style={styles.caption}>
          {caption}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
