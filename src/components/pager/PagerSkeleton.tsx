import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { RADII, SIZES, SPACING } from '@/theme';

import { THUMBNAIL_SIZE } from './StripThumbnail';

const CHIP_WIDTHS = [68, 116, 76];
const THUMBNAIL_COUNT = 5;

export function PagerSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <View style={styles.row}>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={36} radius={RADII.full} />
        ))}
      </View>
      <Skeleton radius={RADII.card} style={styles.photo} />
      <View style={[styles.row, styles.strip]}>
        {Array.from({ length: THUMBNAIL_COUNT }, (_, index) => (
          <Skeleton key={index} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
        ))}
      </View>
      <View style={[styles.row, styles.buttons]}>
        <Skeleton width="42%" height={SIZES.button} radius={RADII.full} />
        <Skeleton width="42%" height={SIZES.button} radius={RADII.full} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SIZES.button,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  photo: { flex: 1, marginBottom: SPACING.xxxl },
  strip: { justifyContent: 'center' },
  buttons: { justifyContent: 'space-between' },
});
