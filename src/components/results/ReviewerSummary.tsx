import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { describeRound } from '@/components/share/describeRound';
import { ReviewerRow } from '@/components/share/ReviewerRow';
import { AvatarStack, RowGroup, Sheet, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { ResultsOverview } from '@/services/results/resultsOverview';
import { SPACING } from '@/theme';

/** The reviewers' avatars, which open the progress of each in the current round. */
export function ReviewerSummary({ overview }: { overview: ResultsOverview }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { share, sharedPhotoIds, reviewers } = overview;
  const avatars = <AvatarStack names={reviewers.map((reviewer) => reviewer.displayName)} />;
  if (!share || reviewers.length === 0) {
    return avatars;
  }

  const { title, photoCount } = describeRound(t, share, sharedPhotoIds.length);
  const finishedLabel = t('results.summary.finished', {
    finishedCount: reviewers.filter((reviewer) => reviewer.isFinished).length,
    reviewerCount: reviewers.length,
  });

  return (
    <>
      <Touchable
        accessibilityHint={title}
        feedback="opacity"
        onPress={() => setIsSheetOpen(true)}
        style={styles.summary}
      >
        <Text variant="small" color="textSecondary" align="right">
          {finishedLabel}
        </Text>
        {avatars}
      </Touchable>
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <RowGroup>
          {reviewers.map((reviewer) => (
            <ReviewerRow key={reviewer.id} reviewer={reviewer} photoCount={photoCount} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that a screen reader reads the count before the names.
  summary: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    maxWidth: '48%',
  },
});
