import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';
import type { HintCounts } from '@/database/hintRepository';
import type { AnalysisSource } from '@/database/photoAnalysisRepository';
import { useTranslation, type Translator } from '@/i18n';
import type { AnalysisOverview } from '@/services/hints/analysisOverview';
import type { RunProgress, RunState } from '@/services/hints/runTracker';
import { createThemedStyles, RADII, SPACING, type ColorName } from '@/theme';

const SHOWN_COUNTS = ['blurryCount', 'similarGroupCount', 'withFacesCount'] as const;

interface SourceProgressProps {
  source: AnalysisSource;
  overview: AnalysisOverview;
  run: RunState | undefined;
}

interface ProgressDescription {
  fraction: number;
  color: ColorName;
  countLabel: string;
  statusLabel: string | null;
}

function describeActiveRun(
  { t, formatDuration }: Translator,
  progress: RunProgress,
): ProgressDescription {
  const { phase, processedCount, totalCount, remainingMs } = progress;
  return {
    fraction: processedCount / totalCount,
    color: phase === 'uploading' ? 'text' : 'accent',
    countLabel: t(`hints.progress.${phase}`, { processedCount, totalCount }),
    statusLabel:
      remainingMs === null
        ? t('hints.progress.estimating')
        : t('hints.progress.remaining', { duration: formatDuration(remainingMs) }),
  };
}

function describeCoverage(
  { t }: Translator,
  { source, overview, run }: SourceProgressProps,
): ProgressDescription {
  const processedCount = overview.coverage[source].measuredCount;
  const totalCount = overview.counts.photoCount;
  const isHalted = run?.status === 'stopped' || run?.status === 'interrupted';
  return {
    fraction: processedCount / totalCount,
    color: isHalted ? 'skip' : 'accent',
    countLabel: t('hints.progress.checked', { processedCount, totalCount }),
    statusLabel: isHalted ? t(`hints.progress.${run.status}`) : null,
  };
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

export function SourceProgress(props: SourceProgressProps): ReactNode {
  const { source, overview, run } = props;
  const styles = useStyles();
  const translator = useTranslation();
  const progress = run?.status === 'running' ? run.progress : null;
  const { fraction, color, countLabel, statusLabel } = progress
    ? describeActiveRun(translator, progress)
    : describeCoverage(translator, props);

  return (
    <>
      <View style={styles.progress}>
        <ProgressBar
          label={translator.t('hints.progress.label')}
          fraction={fraction}
          color={color}
        />
        <View style={styles.labels}>
          <Text variant="small" weight="semibold">
            {countLabel}
          </Text>
          <Text variant="small" color="textSecondary">
            {statusLabel}
          </Text>
        </View>
      </View>
      {/* The server returns hints only when a batch ends, so it has no running counts. */}
      {source === 'cloud' && run?.status === 'running' ? (
        <Text variant="small" color="textSecondary">
          {translator.t(`hints.cloud.${progress?.phase ?? 'uploading'}`)}
        </Text>
      ) : (
        <HintCountTiles counts={overview.counts} />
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
