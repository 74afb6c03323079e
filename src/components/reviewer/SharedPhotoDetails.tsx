import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SuggestionBadge } from '@/components/hints/SuggestionBadge';
import { Badge, Touchable } from '@/components/ui';
import { useOpenReviewRoute } from '@/hooks/reviewer/useOpenReviewRoute';
import { usePhotoNotes, useReviewerState } from '@/hooks/reviewer/useReviewerSession';
import { useIsCompactWindow } from '@/hooks/useIsCompactWindow';
import { useTranslation } from '@/i18n';
import { findEarlierVote, FIRST_ROUND_NUMBER } from '@/store/reviewerStore';
import { SPACING } from '@/theme';

import { HostHintCard, NoteExcerptCard } from './CommentCards';

const BADGE_ROW_HEIGHT = 32;

/** Keeps its height when it is empty, so that the photo does not resize from one card to the next. */
function BadgeRow({ photoId }: { photoId: string }): ReactNode {
  const { t } = useTranslation();
  const photo = useReviewerState((state) => state.photosById.get(photoId));
  const earlierVote = useReviewerState((state) => findEarlierVote(state, photoId));
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.badges}
    >
      {earlierVote && (
        <Badge
          icon={earlierVote === 'keep' ? 'thumbs-up' : 'thumbs-down'}
          iconColor={earlierVote === 'keep' ? 'keepText' : 'textSecondary'}
          label={t(`reviewer.earlierVote.${earlierVote}`)}
        />
      )}
      {photo && <SuggestionBadge suggestion={photo.aiSuggestion} reason={photo.aiReason} />}
    </ScrollView>
  );
}

/** The AI suggestion and the host's hint. A later round adds the earlier vote and the last notes. */
export function SharedPhotoDetails({ photoId }: { photoId: string }): ReactNode {
  const openRoute = useOpenReviewRoute();
  const isCompact = useIsCompactWindow();
  const showAi = useReviewerState((state) => state.review.showAi);
  const isLaterRound = useReviewerState((state) => state.listedRoundNumber > FIRST_ROUND_NUMBER);
  const hostHint = useReviewerState((state) => state.photosById.get(photoId)?.hostHint ?? '');
  const notes = usePhotoNotes(photoId);

  const hasHint = hostHint !== '';
  const lineCount = isCompact ? 1 : 2;
  const maxNoteCount = (isCompact ? 1 : 2) - Number(hasHint);
  const shownNotes = isLaterRound && maxNoteCount > 0 ? notes.slice(-maxNoteCount) : [];

  return (
    <View style={styles.details}>
      {(showAi || isLaterRound) && <BadgeRow photoId={photoId} />}
      {(hasHint || shownNotes.length > 0) && (
        <Touchable onPress={() => openRoute('notes', { photoId })} style={styles.comments}>
          {hasHint && <HostHintCard text={hostHint} lineCount={lineCount} />}
          {shownNotes.map((note) => (
            <NoteExcerptCard key={note.id} note={note} lineCount={lineCount} />
          ))}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  badges: {
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: BADGE_ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
  },
  comments: { gap: SPACING.xs, marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
