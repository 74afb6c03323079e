import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FORMAT_ICONS } from '@/components/export/formatIcons';
import { Avatar, IconCircle, Text } from '@/components/ui';
import type { HistoryRun } from '@/database/historyRunRepository';
import { useTranslation } from '@/i18n';
import { SPACING } from '@/theme';

import { describeRun } from './runText';

const ICON_SIZE = 40;

function RunIcon({ run }: { run: HistoryRun }): ReactNode {
  switch (run.type) {
    case 'decision':
      return (
        <IconCircle icon="checkmark-done" size={ICON_SIZE} color="keepText" background="keepFill" />
      );
    case 'vote':
      return <Avatar name={run.payload.reviewerName} size={ICON_SIZE} />;
    case 'ai_run':
      return (
        <IconCircle icon="sparkles" size={ICON_SIZE} color="accentText" background="accentFill" />
      );
    case 'export':
      return <IconCircle icon={FORMAT_ICONS[run.payload.format]} size={ICON_SIZE} />;
  }
}

export function RunSummary({
  run,
  trailing,
}: {
  run: HistoryRun;
  trailing?: ReactNode;
}): ReactNode {
  const { t, formatTime } = useTranslation();
  const { title, detail } = describeRun(t, run);
  const time = formatTime(run.startedAt);
  return (
    <View style={styles.summary}>
      <RunIcon run={run} />
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="small" color="textSecondary">
          {detail ? `${time} · ${detail}` : time}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
