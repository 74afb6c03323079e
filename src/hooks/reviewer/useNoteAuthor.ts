import type { Note } from '@shortroll/contract';

import { useTranslation } from '@/i18n';

import { useReviewerState } from './useReviewerSession';

export function useNoteAuthor(note: Note): { authorName: string; isOwnNote: boolean } {
  const { t } = useTranslation();
  const isOwnNote = useReviewerState((state) => state.review.reviewerId === note.authorId);
  const authorName = isOwnNote ? t('notes.you') : (note.authorName ?? t('reviewer.hostName'));
  return { authorName, isOwnNote };
}
