import { randomUUID } from 'node:crypto';

import {
  MAX_NOTES_PER_AUTHOR,
  type CreateNoteRequest,
  type CreateNoteResponse,
} from '@shortroll/contract';

import type { Host, ShareMember, ShareReviewer } from '../access/callers';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { findManifestPhoto } from '../photos/photoRepository';
import { createPhotoNotFoundError } from '../shares/shareErrors';
import { runWithShareLock } from '../shares/shareLock';
import { findShareBy } from '../shares/shareRepository';
import type { ShareRow } from '../shares/shareTables';
import { countNotesOfAuthor, findNote, insertNote, markNotesDeleted } from './noteRepository';

interface NoteService {
  createNote(member: ShareMember, request: CreateNoteRequest): Promise<CreateNoteResponse>;
  deleteNote(caller: Host | ShareReviewer, noteId: string): Promise<void>;
}

function isShareMember(caller: Host | ShareReviewer, share: ShareRow): boolean {
  return caller.role === 'host' ? caller.userId === share.hostUserId : caller.share.id === share.id;
}

export function createNoteService(dependencies: ServerDependencies): NoteService {
  const { database, getCurrentTime } = dependencies;

  return {
    createNote: (member, { id = randomUUID(), photoId, text }) =>
      runWithShareLock(dependencies, member, async (transaction, { id: shareId }) => {
        const authorId = member.role === 'reviewer' ? member.reviewerId : null;
        const storedNote = await findNote(transaction, id);
        if (storedNote?.shareId === shareId && storedNote.authorId === authorId) {
          return { id };
        }
        if (storedNote) {
          throw new HttpError('conflict', `id ${id} is already in use`);
        }
        if (!(await findManifestPhoto(transaction, shareId, photoId))) {
          throw createPhotoNotFoundError(photoId);
        }
        if ((await countNotesOfAuthor(transaction, shareId, authorId)) >= MAX_NOTES_PER_AUTHOR) {
          const message = `An author has at most ${MAX_NOTES_PER_AUTHOR} notes in a share`;
          throw new HttpError('note_limit_reached', message);
        }
        const createdAt = getCurrentTime();
        await insertNote(transaction, { id, shareId, photoId, authorId, text, createdAt });
        return { id };
      }),

    async deleteNote(caller, noteId) {
      const note = await findNote(database, noteId);
      const share = note && (await findShareBy(database, 'id', note.shareId));
      if (!note || !share || !isShareMember(caller, share)) {
        throw new HttpError('not_found', `noteId ${noteId} is not in a share of the caller`);
      }
      if (caller.role === 'reviewer' && caller.reviewerId !== note.authorId) {
        throw new HttpError('forbidden', 'A reviewer can delete only their own notes');
      }
      await runWithShareLock(dependencies, { ...caller, share }, (transaction) =>
        markNotesDeleted(transaction, share.id, [noteId]),
      );
    },
  };
}
