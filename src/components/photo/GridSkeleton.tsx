import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { SPACING } from '@/theme';

const TILE_COUNT = 15;

export function GridSkeleton(): ReactNode {
  return (
    <>
      <Skeleton width={160} height={16} style={styles.header} />
      <View style={styles.grid}>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <View key={index} style={styles.tile}>
            <Skeleton height="100%" radius={0} />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: SPACING.lg, marginVertical: 14 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { width: '33.33%', aspectRatio: 1, padding: 1 },
});
