import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, CardFanArt, Text } from '@/components/ui';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useReviewSession } from '@/hooks/review/useReviewSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation, type Translate } from '@/i18n';
import { createThemedStyles, RADII, SPACING } from '@/theme';

const MIN_HEIGHT_FOR_ART = 440;
const COUNTED_FILTERS = ['kept', 'skipped', 'undecided'] as const;

function describeTarget(t: Translate, keptCount: number, targetCount: number): string {
  if (keptCount === targetCount) {
    return t('review.summary.onTarget');
  }
  return keptCount > targetCount
    ? t('review.summary.overTarget', { count: keptCount - targetCount, targetCount })
    : t('review.summary.underTarget', { count: targetCount - keptCount });
}

function NextSteps({ undecidedCount }: { undecidedCount: number }): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenProjectRoute();
  const { selectFilter } = useReviewSession();
  return (
    <View>
      {undecidedCount > 0 ? (
        <Button
          label={t('review.actions.reviewUndecided', { count: undecidedCount })}
          onPress={() => selectFilter('undecided')}
        />
      ) : (
        <Button label={t('review.actions.seeResults')} onPress={() => openRoute('results')} />
      )}
      <Button
        label={t('review.actions.invitePeople')}
        variant="text"
        onPress={() => openRoute('share')}
      />
    </View>
  );
}

/** Follows the last photo of the selected filter. */
export function ReviewSummary(): ReactNode {
  const styles = useStyles();
  const { t, formatNumber } = useTranslation();
  const [{ height }, handleLayout] = useLayoutSize();
  const counts = useProjectState((state) => state.filterCounts);
  const targetCount = useProjectState((state) => state.project.targetCount);
  const isComplete = counts.undecided === 0;
  const title = t(isComplete ? 'review.summary.completeTitle' : 'review.summary.endTitle');
  useAnnouncement(title);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      onLayout={handleLayout}
      contentContainerStyle={styles.summary}
    >
      {height >= MIN_HEIGHT_FOR_ART && (
        <CardFanArt icon={isComplete ? 'heart' : 'flag'} hasCheckmark={isComplete} width={190} />
      )}
      <View>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {targetCount !== null && (
          <Text color="textSecondary" align="center">
            {describeTarget(t, counts.kept, targetCount)}
          </Text>
        )}
      </View>
      <View style={styles.counts}>
        {COUNTED_FILTERS.map((filter) => (
          <View key={filter} accessible style={styles.count}>
            <Text variant="heading" color={filter === 'kept' ? 'keepText' : 'text'}>
              {formatNumber(counts[filter])}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {t(`review.filters.${filter}`)}
            </Text>
          </View>
        ))}
      </View>
      <NextSteps undecidedCount={counts.undecided} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  counts: { flexDirection: 'row', gap: SPACING.sm },
  count: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
