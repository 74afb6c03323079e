import { useRouter } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { PhotoFrame } from '@/components/share/PhotoFrame';
import { SyncNotice } from '@/components/share/SyncNotice';
import { Notice, Screen, Text, TopBar } from '@/components/ui';
import type { Share } from '@/database/shareRepository';
import type { NoteThread } from '@/hooks/notes/useProjectNotes';
import { usePhotoLabel } from '@/hooks/share/usePhotoLabel';
import { useProjectState } from '@/hooks/useProjectStore';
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
  const openShare = (): void => router.push(`/projects/${projectId}/share`);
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
  const scrollViewRef = useRef<ScrollView>(null);
  const isReplyPendingRef = useRef(false);

  function markReplyPending(): void {
    isReplyPendingRef.current = true;
  }

  function scrollToPendingReply(): void {
    if (isReplyPendingRef.current) {
      isReplyPendingRef.current = false;
      scrollViewRef.current?.scrollToEnd();
    }
  }

  return (
    <Screen
      header={<TopBar title={t('notes.title')} subtitle={photoLabel} />}
      footer={
        canReply ? (
          <ReplyComposer photoId={photoId} onSubmit={markReplyPending} />
        ) : (
          <NotSharedNotice />
        )
      }
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardDismissMode="on-drag"
        onContentSizeChange={scrollToPendingReply}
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
