import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui';
import { useReviewerState } from '@/hooks/reviewer/useReviewerSession';
import { getJoinedReviewStatus } from '@/services/joinedReviews/reviewStatus';
import { ForcedDarkTheme } from '@/theme';

import { OverviewScreen } from './OverviewScreen';
import { ReviewerPager } from './ReviewerPager';

/** The swipe-back gesture would compete with a right swipe. */
const SCREEN_OPTIONS = { gestureEnabled: false };

export function ReviewerScreen(): ReactNode {
  // The status returns to `joined` when the host unpublishes the shortlist during the first round.
  const isOverviewShown = useReviewerState(
    (state) => state.isOverviewShown && getJoinedReviewStatus(state.review) !== 'joined',
  );
  const listedRoundNumber = useReviewerState((state) => state.listedRoundNumber);
  return (
    <ForcedDarkTheme>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isOverviewShown ? (
        <OverviewScreen />
      ) : (
        <Screen>
          <ReviewerPager key={listedRoundNumber} />
        </Screen>
      )}
    </ForcedDarkTheme>
  );
}
