import { useNavigation, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';
import { TallyPill } from '@/components/photo/TallyPill';
import { Card, Icon, Text, Touchable } from '@/components/ui';
import type { NoteThread } from '@/hooks/notes/useProjectNotes';
import { usePhotoLabel } from '@/hooks/photo/usePhotoLabel';
import { usePhoto, useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import { createThemedStyles, SPACING } from '@/theme';

import { HostNoteList } from './HostNoteList';

interface NoteThreadCardProps {
  thread: NoteThread;
  canReply: boolean;
  onDeleteNote: (noteId: string) => void;
}

export function NoteThreadCard({ thread, canReply, onDeleteNote }: NoteThreadCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const { photoId, notes } = thread;
  const projectId = useProjectState((state) => state.project.id);
  const { keepVoteCount, skipVoteCount } = usePhoto(photoId);
  const photoLabel = usePhotoLabel(photoId);

  // `navigate` would replace the list, which is the same route, and `push` repeats on a double tap.
  function openThread(): void {
    if (navigation.isFocused()) {
      router.push(`/projects/${projectId}/notes?photoId=${photoId}`);
    }
  }

  return (
    <Card style={styles.card}>
      <Touchable feedback="opacity" onPress={openThread} style={styles.header}>
        <PhotoThumbnail photoId={photoId} style={styles.thumbnail} />
        <View style={styles.details}>
          <Text variant="label">{photoLabel}</Text>
          <TallyPill keepCount={keepVoteCount} skipCount={skipVoteCount} background="background" />
        </View>
        {canReply ? (
          <Text variant="small" weight="semibold" color="accentText">
            {t('notes.reply')}
          </Text>
        ) : (
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        )}
      </Touchable>
      <HostNoteList notes={notes} onDeleteNote={onDeleteNote} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.lg, marginBottom: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  thumbnail: { width: 72 },
  details: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
}));
