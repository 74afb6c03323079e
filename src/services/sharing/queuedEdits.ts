import { hostHintSchema, noteTextSchema } from '@shortroll/contract';

import { deleteNotes, enqueueNoteOperation, upsertNotes } from '@/database/noteRepository';
import { updateHostHint } from '@/database/sharedPhotoRepository';
import { updateShowAi } from '@/database/shareRepository';

import type { FlushLoop } from '../sync/flushLoop';
import type { SharingContext } from './sharingContext';

/** Changes that work offline: each method resolves after its commit, and the outbox sends it. */
export interface QueuedEdits {
  addNote(projectId: string, photoId: string, text: string): Promise<void>;
  deleteNote(projectId: string, noteId: string): Promise<void>;
  /** Also works before the project is shared. An empty `hostHint` removes the hint. */
  setHostHint(projectId: string, photoId: string, hostHint: string): Promise<void>;
  setShowAi(projectId: string, showAi: boolean): Promise<void>;
}

export function createQueuedEdits(
  { database, getTime, platform, projectStores }: SharingContext,
  outbox: FlushLoop,
): QueuedEdits {
  async function publishEdit(projectId: string, photoIds: string[]): Promise<void> {
    void outbox.requestFlush();
    await projectStores.refreshPhotos(projectId, photoIds);
  }

  return {
    async addNote(projectId, photoId, text) {
      const note = {
        id: platform.createUuid(),
        photoId,
        authorId: null,
        text: noteTextSchema.parse(text),
        createdAt: getTime(),
      };
      await database.runTransaction(async (transaction) => {
        await upsertNotes(transaction, [note]);
        await enqueueNoteOperation(transaction, projectId, {
          noteId: note.id,
          operation: 'create',
        });
      });
      await publishEdit(projectId, [photoId]);
    },

    async deleteNote(projectId, noteId) {
      const photoIds = await database.runTransaction(async (transaction) => {
        await enqueueNoteOperation(transaction, projectId, { noteId, operation: 'delete' });
        return deleteNotes(transaction, [noteId]);
      });
      await publishEdit(projectId, photoIds);
    },

    async setHostHint(projectId, photoId, hostHint) {
      await database.runTransaction((transaction) =>
        updateHostHint(transaction, photoId, hostHintSchema.parse(hostHint)),
      );
      await publishEdit(projectId, [photoId]);
    },

    async setShowAi(projectId, showAi) {
      await database.runTransaction((transaction) => updateShowAi(transaction, projectId, showAi));
      void outbox.requestFlush();
    },
  };
}
