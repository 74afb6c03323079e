import { ApiError, hasErrorCode } from '@/api/apiError';
import {
  dequeueNoteOperation,
  listNoteOperations,
  markNoteRejected,
  type NoteOperation,
} from '@/database/noteRepository';
import { listShareDeletions, purgeShare } from '@/database/shareDeletionRepository';
import { listStaleShares } from '@/database/shareRepository';

import { createFlushLoop, type FlushLoop } from '../sync/flushLoop';
import { isRetryableError } from '../sync/retryPolicy';
import type { SyncManifest } from './manifestSync';
import type { SharingContext } from './sharingContext';

/** Returns false when the server has refused `request` for good. Rejects when a retry may work. */
async function attemptRequest(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (error instanceof ApiError && !isRetryableError(error) && error.code !== 'unauthorized') {
      return false;
    }
    throw error;
  }
}

/** For a deletion, `not_found` means that an earlier attempt succeeded. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}

export async function sendShareDeletions({
  database,
  session,
  shareApi,
}: SharingContext): Promise<void> {
  for (const shareId of await listShareDeletions(database, session.requireAccount().userId)) {
    await shareApi.deleteShare(shareId).catch(ignoreNotFound);
    await database.runTransaction((transaction) => purgeShare(transaction, shareId));
  }
}

async function sendNoteOperation(
  { database, shareApi }: SharingContext,
  entry: NoteOperation,
): Promise<void> {
  if (entry.operation === 'delete') {
    await attemptRequest(shareApi.deleteNote(entry.noteId));
  } else {
    const { noteId, shareId, photoId, text } = entry;
    if (!(await attemptRequest(shareApi.createNote(shareId, { id: noteId, photoId, text })))) {
      await database.runTransaction((transaction) => markNoteRejected(transaction, noteId));
      return;
    }
  }
  await database.runTransaction((transaction) => dequeueNoteOperation(transaction, entry));
}

/** Sends the signed-in account's share deletions, manifest changes and notes. */
export function createHostOutbox(context: SharingContext, syncManifest: SyncManifest): FlushLoop {
  const { database, deviceStatus, session } = context;

  return createFlushLoop(deviceStatus, async () => {
    const { account } = session.store.getState();
    if (!account) {
      return;
    }
    await sendShareDeletions(context);
    for (const share of await listStaleShares(database, account.userId)) {
      await attemptRequest(syncManifest(share));
    }
    for (const entry of await listNoteOperations(database, account.userId)) {
      await sendNoteOperation(context, entry);
    }
  });
}
