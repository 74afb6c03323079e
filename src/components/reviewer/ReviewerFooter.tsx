import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Dialog, Icon, Text, Touchable } from '@/components/ui';
import { useOpenReviewRoute } from '@/hooks/reviewer/useOpenReviewRoute';
import {
  usePhotoNotes,
  useReviewerSession,
  useReviewerState,
} from '@/hooks/reviewer/useReviewerSession';
import { useFinishAction } from '@/hooks/reviewer/useVoteActions';
import { useTranslation } from '@/i18n';
import { countOwnDecisions } from '@/store/reviewerStore';
import { createThemedStyles, RADII, SIZES, SPACING } from '@/theme';

function NoteButton({ photoId }: { photoId: string }): ReactNode {
  const styles = useStyles();
  const { t, formatNumber } = useTranslation();
  const openRoute = useOpenReviewRoute();
  const count = usePhotoNotes(photoId).length;
  const label = t('notes.inputLabel');

  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${t('notes.noteCount', { count })}` : label}
      onPress={() => openRoute('notes', { photoId })}
      style={styles.noteButton}
    >
      <Icon name="create-outline" size={18} color="textSecondary" />
      <Text variant="small" color="textSecondary" numberOfLines={1} style={styles.noteLabel}>
        {label}
      </Text>
      {count > 0 && (
        <View style={styles.noteCount}>
          <Icon name="chatbubble" size={14} color="accentText" />
          <Text variant="small" weight="semibold">
            {formatNumber(count)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const FinishButton = memo(function FinishButton(): ReactNode {
  const { t } = useTranslation();
  const { store } = useReviewerSession();
  const { runAction: finishRound } = useFinishAction();
  // Counted on a press, and 0 while the dialog is closed.
  const [unvotedCount, setUnvotedCount] = useState(0);

  function requestFinish(): void {
    const count = countOwnDecisions(store.getState(), 'undecided');
    setUnvotedCount(count);
    if (count === 0) {
      void finishRound();
    }
  }

  function confirmFinish(): void {
    setUnvotedCount(0);
    void finishRound();
  }

  return (
    <View>
      <Button
        label={t('reviewer.actions.finish')}
        variant="secondary"
        size="small"
        onPress={requestFinish}
      />
      <Dialog
        isOpen={unvotedCount > 0}
        icon="flag-outline"
        title={t('reviewer.finishDialog.title')}
        message={t('reviewer.finishDialog.message', { count: unvotedCount })}
        confirmLabel={t('reviewer.actions.finishAndTell')}
        cancelLabel={t('reviewer.finishDialog.cancel')}
        onConfirm={confirmFinish}
        onCancel={() => setUnvotedCount(0)}
      />
    </View>
  );
});

/** Keeps its height after the last photo, so that Keep and Skip do not move. */
export function ReviewerFooter(): ReactNode {
  const styles = useStyles();
  const photoId = useReviewerState((state) => state.currentPhotoId);
  return (
    <View style={styles.footer}>
      {photoId !== null && (
        <>
          <NoteButton photoId={photoId} />
          <FinishButton />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
  },
  noteButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.full,
  },
  noteLabel: { flex: 1 },
  noteCount: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
