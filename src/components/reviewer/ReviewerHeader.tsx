import { memo, useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, ProgressBar, Text, TopBar } from '@/components/ui';
import { useOpenReviewRoute } from '@/hooks/reviewer/useOpenReviewRoute';
import { useReviewerState } from '@/hooks/reviewer/useReviewerSession';
import { useSyncLabel } from '@/hooks/reviewer/useSyncLabel';
import { useVoteProgress } from '@/hooks/reviewer/useVoteProgress';
import { useTranslation } from '@/i18n';
import { SIZES, SPACING } from '@/theme';

import { HostUpdateBanner } from './HostUpdateBanner';
import { OfflineDownloadButton } from './OfflineDownloadButton';

/** Has one height for each content, so that the photo does not move when the connection changes. */
const StatusRow = memo(function StatusRow(): ReactNode {
  const { t, formatRelativeTime } = useTranslation();
  const expiresAt = useReviewerState((state) => state.review.expiresAt);
  const syncLabel = useSyncLabel();

  return (
    <View style={styles.statusRow}>
      {syncLabel === null ? (
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.expiry}>
          {t('reviewer.closesAt', { time: formatRelativeTime(expiresAt) })}
        </Text>
      ) : (
        <Badge icon="cloud-offline-outline" label={syncLabel} />
      )}
      <OfflineDownloadButton isHidden={syncLabel !== null} />
    </View>
  );
});

export function ReviewerHeader(): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenReviewRoute();
  const openGrid = useCallback(() => openRoute('grid'), [openRoute]);
  const title = useReviewerState((state) => state.review.title);
  const { label, fraction } = useVoteProgress();

  return (
    <>
      <TopBar
        title={title}
        subtitle={label}
        action={{ label: t('review.openGrid'), icon: 'grid-outline', onPress: openGrid }}
      />
      <View style={styles.progress}>
        <ProgressBar label={label} fraction={fraction} />
        <StatusRow />
        <HostUpdateBanner />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
  },
  expiry: { flex: 1 },
});
