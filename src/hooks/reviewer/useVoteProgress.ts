import { useTranslation } from '@/i18n';
import { countOwnDecisions, FIRST_ROUND_NUMBER } from '@/store/reviewerStore';

import { useReviewerState } from './useReviewerSession';

interface VoteProgress {
  unvotedCount: number;
  fraction: number;
  label: string;
}

/** The progress in the listed round. */
export function useVoteProgress(): VoteProgress {
  const { t } = useTranslation();
  const roundNumber = useReviewerState((state) => state.listedRoundNumber);
  const photoCount = useReviewerState((state) => state.photoIds.length);
  const unvotedCount = useReviewerState((state) => countOwnDecisions(state, 'undecided'));
  const votedCount = photoCount - unvotedCount;
  const countLabel = t('reviewer.progress', { votedCount, photoCount });
  const roundLabel = t('reviewer.roundLabel', { roundNumber });
  return {
    unvotedCount,
    fraction: votedCount / photoCount,
    label: roundNumber === FIRST_ROUND_NUMBER ? countLabel : `${roundLabel} · ${countLabel}`,
  };
}
