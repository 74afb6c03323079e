import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Row, SegmentedProgressBar, Text, Touchable } from '@/components/ui';
import { useShareAccess } from '@/hooks/results/useShareAccess';
import { useShortlist } from '@/hooks/results/useShortlist';
import { useKeptLabel } from '@/hooks/review/useKeptLabel';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation, type Translate } from '@/i18n';
import type { ResultsOverview } from '@/services/results/resultsOverview';
import { SPACING, type ColorName } from '@/theme';

import { ReviewerSummary } from './ReviewerSummary';
import { TargetSheet } from './TargetSheet';

interface Counts {
  keptCount: number;
  targetCount: number | null;
}

function describeTarget(
  t: Translate,
  { keptCount, targetCount }: Counts,
): { text: string; color: ColorName } {
  if (targetCount === null) {
    return { text: t('results.target.set'), color: 'accentText' };
  }
  const count = Math.abs(keptCount - targetCount);
  if (count === 0) {
    return { text: t('results.summary.onTarget'), color: 'keepText' };
  }
  return keptCount > targetCount
    ? { text: t('results.summary.excess', { count }), color: 'warningText' }
    : { text: t('results.summary.room', { count }), color: 'textSecondary' };
}

function TargetButton({ keptCount, targetCount }: Counts): ReactNode {
  const { t, formatNumber } = useTranslation();
  const keptLabel = useKeptLabel();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { text, color } = describeTarget(t, { keptCount, targetCount });
  const actionLabel = targetCount === null ? text : `${text}, ${t('results.target.edit')}`;

  return (
    <>
      <Touchable
        aria-label={`${keptLabel}, ${actionLabel}`}
        feedback="opacity"
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}
      >
        <View style={styles.count}>
          <Text variant="title">{formatNumber(keptCount)}</Text>
          <Text color="textSecondary">
            {targetCount === null
              ? t('results.summary.kept', { count: keptCount })
              : t('results.summary.keptOfTarget', { targetCount })}
          </Text>
        </View>
        <View style={styles.caption}>
          <Text variant="small" weight="medium" color={color} style={styles.captionText}>
            {text}
          </Text>
          <Icon name="pencil" size={13} color={color} />
        </View>
      </Touchable>
      <TargetSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

/** Without a target, the whole bar stands for every photo of the project. */
function TargetProgress({ keptCount, targetCount }: Counts): ReactNode {
  const keptLabel = useKeptLabel();
  const photoCount = useProjectState((state) => state.photoIds.length);
  const capacity = targetCount ?? photoCount;
  const excessCount = Math.max(keptCount - capacity, 0);
  const totalCount = capacity + excessCount;
  return (
    <SegmentedProgressBar
      label={keptLabel}
      segments={[
        { fraction: (keptCount - excessCount) / totalCount, color: 'keep' },
        { fraction: excessCount / totalCount, color: 'accent' },
      ]}
      style={styles.progress}
    />
  );
}

export function SummaryCard({ overview }: { overview: ResultsOverview }): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenProjectRoute();
  const { keptIds, status } = useShortlist(overview);
  const { votingStatus } = useShareAccess(overview);
  const targetCount = useProjectState((state) => state.project.targetCount);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <TargetButton keptCount={keptIds.length} targetCount={targetCount} />
        <ReviewerSummary overview={overview} />
      </View>
      <TargetProgress keptCount={keptIds.length} targetCount={targetCount} />
      <Row
        icon="albums-outline"
        label={t('results.shortlist.title')}
        value={votingStatus === 'open' ? t(`results.shortlist.status.${status}`) : undefined}
        hasChevron
        onPress={() => openRoute('results/shortlist')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md, paddingBottom: 0 },
  header: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  target: { flex: 1 },
  count: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  captionText: { flexShrink: 1 },
  progress: { marginBottom: SPACING.xs },
});
