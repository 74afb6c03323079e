import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { LoadStateView, Screen, TopBar } from '@/components/ui';
import { useProjectNotes } from '@/hooks/notes/useProjectNotes';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProjectState } from '@/hooks/useProjectStore';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/i18n';
import { getShareStatus } from '@/services/sharing/shareOverview';

import { AllNotesView } from './AllNotesView';
import { DeleteNoteDialog } from './DeleteNoteDialog';
import { PhotoNotesView } from './PhotoNotesView';

/** Lists every note, or with `?photoId=` the notes of one photo and a reply field. */
export function NotesScreen(): ReactNode {
  const { t } = useTranslation();
  const { sharing, getTime } = useServices();
  const { photoId = '' } = useLocalSearchParams<{ photoId?: string }>();
  const projectId = useProjectState((state) => state.project.id);
  const isSinglePhoto = useProjectState((state) => state.photosById.has(photoId));
  const state = useProjectNotes(projectId);
  const [noteIdToDelete, setNoteIdToDelete] = useState<string | null>(null);
  const deletion = useAsyncAction(async () => {
    setNoteIdToDelete(null);
    if (noteIdToDelete !== null) {
      await sharing.deleteNote(projectId, noteIdToDelete);
    }
  });

  if (state.status !== 'loaded') {
    return (
      <Screen header={<TopBar title={t('notes.title')} />}>
        <LoadStateView state={state}>{() => null}</LoadStateView>
      </Screen>
    );
  }

  const { share, sharedPhotoIds, threads } = state.data;
  const isShareActive = share !== null && getShareStatus(share, getTime()) === 'active';
  const canReply = (id: string): boolean => isShareActive && sharedPhotoIds.includes(id);

  return (
    <>
      {isSinglePhoto ? (
        <PhotoNotesView
          share={share}
          thread={threads.find((thread) => thread.photoId === photoId) ?? { photoId, notes: [] }}
          canReply={canReply(photoId)}
          onDeleteNote={setNoteIdToDelete}
        />
      ) : (
        <AllNotesView
          share={share}
          threads={threads}
          canReply={canReply}
          onDeleteNote={setNoteIdToDelete}
        />
      )}
      <DeleteNoteDialog
        isOpen={noteIdToDelete !== null}
        onConfirm={deletion.runAction}
        onCancel={() => setNoteIdToDelete(null)}
      />
    </>
  );
}
