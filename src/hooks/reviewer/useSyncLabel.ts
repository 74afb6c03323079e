import { useTranslation, type Translate } from '@/i18n';

import { useIsSyncDelayed } from '../projects/useIsSyncDelayed';
import { useIsOnline } from '../useIsOnline';
import { useReviewerState } from './useReviewerSession';

function describeUnsentChanges(t: Translate, voteCount: number, noteCount: number): string {
  const count = voteCount + noteCount;
  if (count === 0) {
    return t('reviewer.sync.savedLocally');
  }
  if (voteCount > 0 && noteCount > 0) {
    return t('reviewer.sync.changes', { count });
  }
  return t(voteCount > 0 ? 'reviewer.sync.votes' : 'reviewer.sync.notes', { count });
}

/** Null while the phone is online and its changes are being sent promptly. */
export function useSyncLabel(): string | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const voteCount = useReviewerState((state) => state.review.unsentVoteCount);
  const noteCount = useReviewerState((state) => state.review.unsentNoteCount);
  const isDelayed = useIsSyncDelayed(voteCount + noteCount > 0);
  const description = describeUnsentChanges(t, voteCount, noteCount);
  if (!isOnline) {
    return `${t('reviewer.sync.offline')} · ${description}`;
  }
  return isDelayed ? description : null;
}
