import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, CardFanArt, Text } from '@/components/ui';
import type { Decision } from '@/database/photoRepository';
import { useReviewerSession, useReviewerState } from '@/hooks/reviewer/useReviewerSession';
import { useFinishAction } from '@/hooks/reviewer/useVoteActions';
import { useVoteProgress } from '@/hooks/reviewer/useVoteProgress';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTranslation } from '@/i18n';
import { countOwnDecisions, findUnvotedPhotoId } from '@/store/reviewerStore';
import { createThemedStyles, RADII, SPACING } from '@/theme';

const MIN_HEIGHT_FOR_ART = 420;

function DecisionCount({ decision }: { decision: Decision }): ReactNode {
  const styles = useStyles();
  const { t, formatNumber } = useTranslation();
  const photoCount = useReviewerState((state) => countOwnDecisions(state, decision));
  return (
    <View accessible style={styles.count}>
      <Text variant="heading" color={decision === 'keep' ? 'keepText' : 'text'}>
        {formatNumber(photoCount)}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {t(`review.decision.${decision}`)}
      </Text>
    </View>
  );
}

/** Follows the last photo of the listed round. */
export function VotingSummary(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [{ height }, handleLayout] = useLayoutSize();
  const { showPhoto } = useReviewerSession();
  const { unvotedCount } = useVoteProgress();
  const { runAction: finishRound } = useFinishAction();
  const unvotedPhotoId = useReviewerState((state) => findUnvotedPhotoId(state, state.photoIds));
  const isComplete = unvotedCount === 0;
  const title = t(isComplete ? 'reviewer.summary.completeTitle' : 'review.summary.endTitle');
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
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <View style={styles.counts}>
        <DecisionCount decision="keep" />
        <DecisionCount decision="skip" />
        <DecisionCount decision="undecided" />
      </View>
      <View>
        <Button label={t('reviewer.actions.finishAndTell')} onPress={finishRound} />
        {!isComplete && (
          <Button
            label={t('reviewer.actions.voteOnRemaining', { count: unvotedCount })}
            variant="text"
            onPress={() => showPhoto(unvotedPhotoId)}
          />
        )}
      </View>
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
