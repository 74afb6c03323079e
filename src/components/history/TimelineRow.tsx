import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import type { HistoryRun } from '@/database/historyRunRepository';
import { useTranslation } from '@/i18n';
import { isPhotoRun } from '@/services/history/runDetails';
import { createThemedStyles, RADII, SCREEN_MARGIN, SPACING } from '@/theme';

import { RunSummary } from './RunSummary';
import { RunThumbnails } from './RunThumbnails';

interface TimelineRowProps {
  projectId: string;
  run: HistoryRun;
  isFirstInCard: boolean;
  isLastInCard: boolean;
}

/** One slice of a day's card. The list virtualises runs and not days, because a day has no size limit. */
export const TimelineRow = memo(function TimelineRow({
  projectId,
  run,
  isFirstInCard,
  isLastInCard,
}: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const { formatDay } = useTranslation();

  return (
    <View
      style={[styles.slice, isFirstInCard && styles.firstSlice, isLastInCard && styles.lastSlice]}
    >
      {isFirstInCard && (
        <View style={styles.dayHeader}>
          <View style={styles.dayMarker} />
          <Text role="heading" variant="label">
            {formatDay(run.startedAt)}
          </Text>
        </View>
      )}
      {isPhotoRun(run) ? (
        <Touchable
          feedback="opacity"
          onPress={() => router.navigate(`/projects/${projectId}/history/${run.id}`)}
          style={styles.run}
        >
          <RunSummary
            run={run}
            trailing={<Icon name="chevron-forward" size={16} color="textSecondary" />}
          />
          <RunThumbnails run={run} />
        </Touchable>
      ) : (
        <View accessible style={styles.run}>
          <RunSummary run={run} />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  slice: {
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSlice: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSlice: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  dayHeader: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: SPACING.md },
  dayMarker: { width: 3, height: 18, borderRadius: RADII.full, backgroundColor: colors.accent },
  run: { gap: SPACING.md, paddingVertical: 14, borderTopWidth: 1, borderTopColor: colors.border },
}));
