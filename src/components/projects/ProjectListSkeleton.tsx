import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { RADII, SCREEN_MARGIN, SPACING } from '@/theme';

import { COVER_ASPECT_RATIO } from './ProjectCover';

const CARD_COUNT = 3;

export function ProjectListSkeleton(): ReactNode {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <View key={index} style={styles.card}>
      <Skeleton radius={RADII.cover} style={styles.cover} />
      <Skeleton width="50%" height={18} />
      <Skeleton width="70%" height={14} />
      <Skeleton height={6} />
    </View>
  ));
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xxl },
  cover: { aspectRatio: COVER_ASPECT_RATIO },
});
