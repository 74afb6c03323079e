import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton } from '@/components/ui';
import { RUN_THUMBNAIL_COUNT } from '@/database/historyRunRepository';
import { RADII, SCREEN_MARGIN, SPACING } from '@/theme';

const CARD_COUNT = 3;

export function TimelineSkeleton(): ReactNode {
  return Array.from({ length: CARD_COUNT }, (_, cardIndex) => (
    <Card key={cardIndex} style={styles.card}>
      <Skeleton width={96} height={18} />
      <View style={styles.summary}>
        <Skeleton width={40} height={40} radius={RADII.full} />
        <Skeleton width="55%" height={16} />
      </View>
      <View style={styles.strip}>
        {Array.from({ length: RUN_THUMBNAIL_COUNT }, (_, index) => (
          <Skeleton key={index} style={styles.thumbnail} />
        ))}
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.lg },
  strip: { flexDirection: 'row', gap: 6 },
  thumbnail: { flex: 1, aspectRatio: 1 },
});
