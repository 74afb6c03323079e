import type { VoteValue } from '@shortroll/contract';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { NoteRow } from '@/components/notes/NoteRow';
import { PhotoFrame } from '@/components/photo/PhotoFrame';
import { Button, Card, LoadStateView, Sheet, Skeleton } from '@/components/ui';
import type { ReviewerVote } from '@/database/photoVoteRepository';
import { usePhotoFeedback } from '@/hooks/results/usePhotoFeedback';
import { useOpenProjectRoute } from '@/hooks/review/useOpenProjectRoute';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import { getPhoto } from '@/store/projectStore';
import { SPACING } from '@/theme';

import { VoterGroup } from './VoterGroup';

const PHOTO_HEIGHT_FRACTION = 0.42;

interface PhotoVotesSheetProps {
  /** Null closes the sheet. */
  photoId: string | null;
  /** For a screen that shows only a thumbnail of the photo. */
  hasPhoto?: boolean;
  onClose: () => void;
}

function VoterGroups({ votes }: { votes: readonly ReviewerVote[] }): ReactNode {
  const { t } = useTranslation();
  const filterVotes = (value: VoteValue | null): ReviewerVote[] =>
    votes.filter((vote) => vote.value === value);

  return (
    <>
      <VoterGroup
        title={t('common.keep')}
        icon="thumbs-up"
        color="keepText"
        votes={filterVotes('keep')}
      />
      <VoterGroup
        title={t('common.skip')}
        icon="thumbs-down"
        color="text"
        votes={filterVotes('skip')}
      />
      <VoterGroup
        title={t('results.votes.none')}
        icon="time-outline"
        color="textSecondary"
        votes={filterVotes(null)}
      />
    </>
  );
}

function PhotoFeedback({ photoId, onClose }: { photoId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenProjectRoute();
  const state = usePhotoFeedback(photoId);

  function openNotes(): void {
    onClose();
    openRoute('notes', { photoId });
  }

  return (
    <LoadStateView state={state} skeleton={<Skeleton height={200} />}>
      {({ votes, notes }) => (
        <>
          <VoterGroups votes={votes} />
          {notes.length > 0 && (
            <Card style={styles.notes}>
              {notes.map((note) => (
                <NoteRow key={note.id} {...note} authorName={note.authorName ?? t('notes.you')} />
              ))}
            </Card>
          )}
          {votes.length > 0 && (
            <Button
              variant="secondary"
              size="small"
              icon="chatbubble-outline"
              label={t('results.votes.openNotes')}
              onPress={openNotes}
            />
          )}
        </>
      )}
    </LoadStateView>
  );
}

/** Shows who voted how on a photo, and its notes. */
export function PhotoVotesSheet({
  photoId,
  hasPhoto = false,
  onClose,
}: PhotoVotesSheetProps): ReactNode {
  const { t } = useTranslation();
  const photoHeight = useWindowDimensions().height * PHOTO_HEIGHT_FRACTION;
  const number = useProjectState((state) =>
    photoId === null ? 0 : getPhoto(state, photoId).sortIndex + 1,
  );

  return (
    <Sheet isOpen={photoId !== null} title={t('notes.photoNumber', { number })} onClose={onClose}>
      {photoId !== null && (
        <>
          {hasPhoto && <PhotoFrame photoId={photoId} maxHeight={photoHeight} />}
          <PhotoFeedback photoId={photoId} onClose={onClose} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ notes: { gap: SPACING.lg } });
