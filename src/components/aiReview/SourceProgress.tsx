import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';
import type { HintCounts } from '@/database/hintRepository';
import type { AnalysisSource } from '@/database/photoAnalysisRepository';
import { useTranslation, type Translator } from '@/i18n';
import type { AnalysisOverview } from '@/services/hints/analysisOverview';
import { getRunProgress, isRunUnfinished, type RunState } from '@/services/hints/runTracker';
import { createThemedStyles, RADII, SPACING, type ColorName } from '@/theme';

const SHOWN_COUNTS = ['blurryCount', 'similarGroupCount', 'withFacesCount'] as const;

interface SourceProgressProps {
  source: AnalysisSource;
  overview: AnalysisOverview;
  run: RunState | undefined;
}

function describeRunStatus(
  { t, formatDuration }: Translator,
  run: RunState | undefined,
): string | null {
  if (!run || run.status === 'finished') {
    return null;
  }
  if (run.status !== 'running') {
    return t(`hints.progress.${run.status}`);
  }
  const remainingMs = run.progress?.remainingMs ?? null;
  return remainingMs === null
    ? t('hints.progress.estimating')
    : t('hints.progress.remaining', { duration: formatDuration(remainingMs) });
}

function getBarColor(run: RunState | undefined): ColorName {
  if (run?.status === 'stopped' || run?.status === 'interrupted') {
    return 'skip';
  }
  return getRunProgress(run)?.phase === 'uploading' ? 'text' : 'accent';
}

function HintCountTiles({ counts }: { counts: HintCounts }): ReactNode {
  const styles = useStyles();
  const { t, formatNumber } = useTranslation();
  return (
    <View style={styles.tiles}>
      {SHOWN_COUNTS.map((name) => (
        <View key={name} accessible style={styles.tile}>
          <Text variant="heading">{formatNumber(counts[name])}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`hints.counts.${name}`, { count: counts[name] })}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function SourceProgress({ source, overview, run }: SourceProgressProps): ReactNode {
  const styles = useStyles();
  const translator = useTranslation();
  const { t } = translator;
  const progress = getRunProgress(run);
  const processedCount = progress?.processedCount ?? overview.coverage[source].measuredCount;
  const totalCount = progress?.totalCount ?? overview.counts.photoCount;
  // The server returns hints only when a batch ends, so a cloud run has no running counts.
  const isAwaitingServer = source === 'cloud' && isRunUnfinished(run);

  return (
    <>
      <View style={styles.progress}>
        <ProgressBar
          label={t('hints.progress.label')}
          fraction={processedCount / totalCount}
          color={getBarColor(run)}
        />
        <View style={styles.labels}>
          <Text variant="small" weight="semibold">
            {t(`hints.progress.${progress?.phase ?? 'checked'}`, { processedCount, totalCount })}
          </Text>
          <Text variant="small" color="textSecondary">
            {describeRunStatus(translator, run)}
          </Text>
        </View>
      </View>
      {!isAwaitingServer && <HintCountTiles counts={overview.counts} />}
      {isAwaitingServer && run?.status === 'running' && (
        <Text variant="small" color="textSecondary">
          {t(`hints.cloud.${progress?.phase ?? 'uploading'}`)}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: { gap: SPACING.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '28%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.surface,
  },
}));
