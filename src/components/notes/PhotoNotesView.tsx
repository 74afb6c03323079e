import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { PhotoFrame } from '@/components/photo/PhotoFrame';
import { SyncNotice } from '@/components/share/SyncNotice';
import { Notice, Screen, Text, TopBar } from '@/components/ui';
import type { Share } from '@/database/shareRepository';
import type { NoteThread } from '@/hooks/notes/useProjectNotes';
import { useScrollToNewNote } from '@/hooks/notes/useScrollToNewNote';
import { usePhotoLabel } from '@/hooks/photo/usePhotoLabel';
import { useProjectState } from '@/hooks/useProjectStore';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { HostNoteList } from './HostNoteList';
import { ReplyComposer } from './ReplyComposer';

const PHOTO_HEIGHT_FRACTION = 0.3;

interface PhotoNotesViewProps {
  share: Share | null;
  thread: NoteThread;
  canReply: boolean;
  onDeleteNote: (noteId: string) => void;
}

function NotSharedNotice(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const projectId = useProjectState((state) => state.project.id);
  const openShare = (): void => router.navigate(`/projects/${projectId}/share`);
  return (
    <Notice
      message={t('notes.notShared.photoMessage')}
      action={{ label: t('notes.empty.action'), onPress: openShare }}
    />
  );
}

export function PhotoNotesView({
  share,
  thread: { photoId, notes },
  canReply,
  onDeleteNote,
}: PhotoNotesViewProps): ReactNode {
  const { t } = useTranslation();
  const photoLabel = usePhotoLabel(photoId);
  const windowHeight = useWindowDimensions().height;
  const { sharing } = useServices();
  const projectId = useProjectState((state) => state.project.id);
  const { scrollViewProps, requestScroll } = useScrollToNewNote();

  function sendReply(text: string): Promise<unknown> {
    requestScroll();
    return sharing.addNote(projectId, photoId, text);
  }

  return (
    <Screen
      header={<TopBar title={t('notes.title')} subtitle={photoLabel} />}
      footer={canReply ? <ReplyComposer onSend={sendReply} /> : <NotSharedNotice />}
    >
      <ScrollView
        {...scrollViewProps}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <SyncNotice share={share} offlineMessage={t('notes.offline')} />
        <PhotoFrame photoId={photoId} maxHeight={windowHeight * PHOTO_HEIGHT_FRACTION} />
        {notes.length === 0 && (
          <Text color="textSecondary" align="center">
            {t('notes.empty.photoMessage')}
          </Text>
        )}
        <HostNoteList notes={notes} onDeleteNote={onDeleteNote} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
