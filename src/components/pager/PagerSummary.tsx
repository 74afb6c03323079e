import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { PhotoCardFan } from '@/components/photo/PhotoCardFan';
import { Text } from '@/components/ui';
import type { Decision } from '@/database/photoRepository';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTranslation } from '@/i18n';
import { createThemedStyles, RADII, SPACING } from '@/theme';

const MIN_HEIGHT_FOR_ART = 440;
const CARD_HEIGHT_FRACTION = 0.31;
const COUNT_TILES = [
  { decision: 'keep', labelKey: 'review.filters.kept' },
  { decision: 'skip', labelKey: 'review.filters.skipped' },
  { decision: 'undecided', labelKey: 'review.filters.undecided' },
] as const;

interface PagerSummaryProps {
  counts: Record<Decision, number>;
  /** The title when no photo is undecided. */
  completeTitle: string;
  message?: string;
  keptPhotoIds: readonly string[];
  renderThumbnail: (photoId: string) => ReactNode;
  /** The buttons. */
  children: ReactNode;
}

/** Follows the last photo of a pager. */
export function PagerSummary({
  counts,
  completeTitle,
  message,
  keptPhotoIds,
  renderThumbnail,
  children,
}: PagerSummaryProps): ReactNode {
  const styles = useStyles();
  const { t, formatNumber } = useTranslation();
  const [{ height }, handleLayout] = useLayoutSize();
  const isComplete = counts.undecided === 0;
  const title = isComplete ? completeTitle : t('review.summary.endTitle');
  useAnnouncement(title);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      onLayout={handleLayout}
      contentContainerStyle={styles.summary}
    >
      {height >= MIN_HEIGHT_FOR_ART && (
        <PhotoCardFan
          photoIds={keptPhotoIds}
          icon={isComplete ? 'heart' : 'flag'}
          cardHeight={height * CARD_HEIGHT_FRACTION}
          renderImage={renderThumbnail}
        />
      )}
      <View>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      <View style={styles.counts}>
        {COUNT_TILES.map(({ decision, labelKey }) => (
          <View key={decision} accessible style={styles.count}>
            <Text variant="heading" color={decision === 'keep' ? 'keepText' : 'text'}>
              {formatNumber(counts[decision])}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {t(labelKey)}
            </Text>
          </View>
        ))}
      </View>
      <View>{children}</View>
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
