import { useMemo } from 'react';

import { useTranslation } from '@/i18n';
import { countOwnDecisions, FIRST_ROUND_NUMBER } from '@/store/reviewerStore';

import { useReviewerState } from './useReviewerSession';

interface VoteProgress {
  fraction: number;
  label: string;
}

/** The progress in the listed round. */
export function useVoteProgress(): VoteProgress {
  const { t } = useTranslation();
  const roundVotes = useReviewerState(({ listedRoundNumber, photoIds, votesByPhotoId }) => ({
    listedRoundNumber,
    photoIds,
    votesByPhotoId,
  }));
  // A selector would count again on every change to the store.
  const unvotedCount = useMemo(() => countOwnDecisions(roundVotes, 'undecided'), [roundVotes]);
  const roundNumber = roundVotes.listedRoundNumber;
  const photoCount = roundVotes.photoIds.length;
  const votedCount = photoCount - unvotedCount;
  const countLabel = t('reviewer.progress', { votedCount, photoCount });
  const roundLabel = t('reviewer.roundLabel', { roundNumber });
  return {
    fraction: votedCount / photoCount,
    label: roundNumber === FIRST_ROUND_NUMBER ? countLabel : `${roundLabel} · ${countLabel}`,
  };
}
