import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadStateView, Screen, Skeleton, TopBar } from '@/components/ui';
import { useResultsOverview } from '@/hooks/results/useResultsOverview';
import type { ResultsOverview } from '@/services/results/resultsOverview';
import { RADII, SCREEN_MARGIN, SPACING } from '@/theme';

const SKELETON_INDEXES = [0, 1, 2];

interface OverviewLoaderProps {
  title: string;
  /** Returns the whole screen. */
  children: (overview: ResultsOverview) => ReactNode;
}

function OverviewSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={160} radius={RADII.card} />
      {SKELETON_INDEXES.map((rowIndex) => (
        <View key={rowIndex} style={styles.section}>
          <Skeleton width={120} height={20} />
          <View style={styles.tiles}>
            {SKELETON_INDEXES.map((columnIndex) => (
              <Skeleton key={columnIndex} style={styles.tile} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

/** Shows the loading and error states that every results screen shares. */
export function OverviewLoader({ title, children }: OverviewLoaderProps): ReactNode {
  const state = useResultsOverview();
  if (state.status === 'loaded') {
    return children(state.data);
  }
  return (
    <Screen header={<TopBar title={title} />}>
      <LoadStateView state={state} skeleton={<OverviewSkeleton />}>
        {() => null}
      </LoadStateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
  section: { gap: SPACING.md },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, aspectRatio: 1 },
});
