import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { DeleteNoteDialog } from '@/components/notes/DeleteNoteDialog';
import { NoteRow } from '@/components/notes/NoteRow';
import { ReplyComposer } from '@/components/notes/ReplyComposer';
import { fitImage } from '@/components/pager/pagerGeometry';
import { Screen, Text, TopBar } from '@/components/ui';
import type { JoinedNote } from '@/database/joinedNoteRepository';
import { useScrollToNewNote } from '@/hooks/notes/useScrollToNewNote';
import { useNoteAuthor } from '@/hooks/reviewer/useNoteAuthor';
import {
  usePhotoNotes,
  useReviewerSession,
  useReviewerState,
} from '@/hooks/reviewer/useReviewerSession';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useSupportEmail } from '@/hooks/useSupportEmail';
import { useTranslation } from '@/i18n';
import { createThemedStyles, ForcedDarkTheme, RADII, SCREEN_MARGIN, SPACING } from '@/theme';

import { HostHintCard } from './CommentCards';
import { PreviewImage, UnavailableImageIcon } from './PreviewImage';

/** Fits between the top bar and the composer while the keyboard is open. */
const PHOTO_HEIGHT_FRACTION = 0.28;

function NotedPhoto({ photoId, label }: { photoId: string; label: string }): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { shareId } = useReviewerSession();
  const photo = useReviewerState((state) => state.photosById.get(photoId));
  const size = fitImage(photo, {
    width: width - 2 * SCREEN_MARGIN,
    height: height * PHOTO_HEIGHT_FRACTION,
  });
  return (
    <View accessible role="img" aria-label={label} style={[styles.photo, size]}>
      <PreviewImage shareId={shareId} photoId={photoId} fallback={<UnavailableImageIcon />} />
    </View>
  );
}

function ReviewerNoteRow({ note }: { note: JoinedNote }): ReactNode {
  const { joinedReviews } = useServices();
  const { shareId } = useReviewerSession();
  const { authorName, isOwnNote } = useNoteAuthor(note);
  const [isConfirming, setIsConfirming] = useState(false);
  const { runAction: deleteNote } = useAsyncAction(async () => {
    setIsConfirming(false);
    await joinedReviews.deleteNote(shareId, note.id);
  });

  return (
    <View>
      <NoteRow
        {...note}
        authorName={authorName}
        onDelete={isOwnNote ? () => setIsConfirming(true) : undefined}
      />
      {isOwnNote && (
        <DeleteNoteDialog
          isOpen={isConfirming}
          onConfirm={deleteNote}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

function PhotoNotes({ photoId }: { photoId: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { joinedReviews } = useServices();
  const { shareId } = useReviewerSession();
  const notes = usePhotoNotes(photoId);
  const photoIndex = useReviewerState((state) => state.photoIds.indexOf(photoId));
  const hostHint = useReviewerState((state) => state.photosById.get(photoId)?.hostHint ?? '');
  const photoLabel =
    photoIndex >= 0
      ? t('notes.photoNumber', { number: photoIndex + 1 })
      : t('reviewer.photoRemoved');
  const { scrollViewProps, requestScroll } = useScrollToNewNote();
  const { reportContent } = useSupportEmail();
  const reportAction = {
    label: t('settings.support.reportAction'),
    onPress: () => reportContent({ shareId, photoId }),
  };

  function sendNote(text: string): Promise<unknown> {
    requestScroll();
    return joinedReviews.addNote(shareId, photoId, text);
  }

  return (
    <Screen
      header={<TopBar title={t('notes.title')} subtitle={photoLabel} action={reportAction} />}
      footer={<ReplyComposer autoFocus={notes.length === 0} onSend={sendNote} />}
    >
      <ScrollView
        {...scrollViewProps}
        tabIndex={0}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <NotedPhoto photoId={photoId} label={photoLabel} />
        {hostHint !== '' && <HostHintCard text={hostHint} />}
        {notes.length === 0 && (
          <Text color="textSecondary" align="center">
            {t('reviewer.noNotes')}
          </Text>
        )}
        {notes.map((note) => (
          <ReviewerNoteRow key={note.id} note={note} />
        ))}
      </ScrollView>
    </Screen>
  );
}

export function ReviewerNotesScreen(): ReactNode {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return (
    <ForcedDarkTheme>
      <PhotoNotes photoId={photoId} />
    </ForcedDarkTheme>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: SPACING.xl, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  photo: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
  },
}));
