import type { ReactNode } from 'react';

import { Screen, SwipeBackLock } from '@/components/ui';
import { useReviewerState } from '@/hooks/reviewer/useReviewerSession';
import { getJoinedReviewStatus } from '@/services/joinedReviews/reviewStatus';
import { ForcedDarkTheme } from '@/theme';

import { OverviewScreen } from './OverviewScreen';
import { ReviewerPager } from './ReviewerPager';

export function ReviewerScreen(): ReactNode {
  // The status returns to `joined` when the host unpublishes the shortlist during the first round.
  const isOverviewShown = useReviewerState(
    (state) => state.isOverviewShown && getJoinedReviewStatus(state.review) !== 'joined',
  );
  const listedRoundNumber = useReviewerState((state) => state.listedRoundNumber);
  return (
    <ForcedDarkTheme>
      <SwipeBackLock />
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
