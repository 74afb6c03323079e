import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, LoadStateView, Screen, Skeleton, TopBar } from '@/components/ui';
import type { LoadState } from '@/hooks/loadState';
import { useTranslation } from '@/i18n';
import { RADII, SIZES, SPACING } from '@/theme';

function ReviewSkeleton(): ReactNode {
  return (
    <View style={styles.skeleton}>
      <Skeleton width="80%" height={36} radius={RADII.full} />
      <Skeleton radius={RADII.card} style={styles.photo} />
      <Skeleton height={SIZES.button} radius={RADII.full} />
    </View>
  );
}

/** Shown while the project loads, when loading failed, and when the project does not exist. */
export function ProjectFallbackScreen({ state }: { state: LoadState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen header={<TopBar />}>
      <LoadStateView state={state} skeleton={<ReviewSkeleton />}>
        {() => (
          <EmptyState
            icon="search"
            tone="neutral"
            title={t('review.notFound.title')}
            message={t('review.notFound.message')}
          >
            <Button label={t('review.notFound.action')} onPress={() => router.dismissTo('/')} />
          </EmptyState>
        )}
      </LoadStateView>
    </Screen>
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
  photo: { flex: 1 },
});
