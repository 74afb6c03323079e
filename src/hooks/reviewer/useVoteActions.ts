import type { VoteValue } from '@shortroll/contract';

import { useTranslation } from '@/i18n';

import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useReviewerSession } from './useReviewerSession';

/** Calls may overlap. A failed write shows a toast. */
interface VoteActions {
  castVote: (photoId: string, value: VoteValue) => Promise<void>;
  undoLastVote: () => Promise<void>;
}

export function useVoteActions(): VoteActions {
  const { t } = useTranslation();
  const { haptics } = useServices().platform;
  const session = useReviewerSession();
  const showToast = useToast();

  function reportFailure(): void {
    haptics.playEffect('error');
    showToast({ message: t('review.saveFailed'), tone: 'danger' });
  }

  return {
    castVote: (photoId, value) =>
      session.castVote(photoId, value).catch(() => {
        reportFailure();
        session.showPhoto(photoId);
      }),
    undoLastVote: () => session.undoLastVote().catch(reportFailure),
  };
}

export function useFinishAction(): AsyncAction {
  const { haptics } = useServices().platform;
  const { finishRound } = useReviewerSession();
  return useAsyncAction(async () => {
    await finishRound();
    haptics.playEffect('success');
  });
}
