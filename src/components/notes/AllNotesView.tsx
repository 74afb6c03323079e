import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncNotice } from '@/components/share/SyncNotice';
import { Button, EmptyState, Screen, ThemedRefreshControl, TopBar } from '@/components/ui';
import type { NoteThread } from '@/hooks/notes/useProjectNotes';
import type { Share } from '@/database/shareRepository';
import { useShareRefresh } from '@/hooks/share/useShareRefresh';
import { useProjectState } from '@/hooks/useProjectStore';
import { useTranslation } from '@/i18n';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { NoteThreadCard } from './NoteThreadCard';

interface AllNotesViewProps {
  share: Share | null;
  threads: readonly NoteThread[];
  canReply: (photoId: string) => boolean;
  onDeleteNote: (noteId: string) => void;
}

export function AllNotesView({
  share,
  threads,
  canReply,
  onDeleteNote,
}: AllNotesViewProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const project = useProjectState((state) => state.project);
  const refresh = useShareRefresh();
  const noteCount = threads.reduce((count, thread) => count + thread.notes.length, 0);
  const subtitle = noteCount > 0 ? t('notes.noteCount', { count: noteCount }) : project.title;
  const emptyKey = share?.wasActivated ? 'notes.empty' : 'notes.notShared';

  return (
    <Screen
      isEdgeToEdge={threads.length > 0}
      header={<TopBar title={t('notes.title')} subtitle={subtitle} />}
    >
      <SyncNotice share={share} offlineMessage={t('notes.offline')} style={styles.notice} />
      {threads.length === 0 ? (
        <EmptyState
          icon="chatbubbles"
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        >
          <Button
            label={t(`${emptyKey}.action`)}
            onPress={() => router.navigate(`/projects/${project.id}/share`)}
          />
        </EmptyState>
      ) : (
        <FlashList
          data={threads}
          keyExtractor={(thread) => thread.photoId}
          renderItem={({ item: thread }) => (
            <NoteThreadCard
              thread={thread}
              canReply={canReply(thread.photoId)}
              onDeleteNote={onDeleteNote}
            />
          )}
          refreshControl={
            <ThemedRefreshControl refreshing={refresh.isPending} onRefresh={refresh.runAction} />
          }
          contentContainerStyle={{ ...styles.list, paddingBottom: insets.bottom }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.sm },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
