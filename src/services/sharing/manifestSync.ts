import type { ManifestPhoto } from '@shortroll/contract';
import { Mutex } from 'async-mutex';

import type { SqlReader } from '@/database/database';
import { listPhotosById } from '@/database/photoRepository';
import { findProject } from '@/database/projectRepository';
import { listSharedPhotoIds } from '@/database/sharedPhotoRepository';
import {
  findUnsyncedManifestRevision,
  updateSyncedManifestRevision,
  type Share,
} from '@/database/shareRepository';

import { requireOwnShare, type SharingContext } from './sharingContext';

/** Sends the project's title, `showAi` and manifest if they changed since the last call. */
export type SyncManifest = (share: Pick<Share, 'id' | 'projectId'>) => Promise<void>;

/** Returns all that the server learns about a project. It has no filename or absolute time. */
export async function loadManifest(
  reader: SqlReader,
  { projectId, showAi }: Pick<Share, 'projectId' | 'showAi'>,
): Promise<{ title: string; photos: ManifestPhoto[] }> {
  const project = await findProject(reader, projectId);
  if (!project) {
    throw new Error(`projectId ${projectId} does not exist`);
  }
  const photoIds = await listSharedPhotoIds(reader, projectId, ['pending', 'uploaded']);
  const photos = await listPhotosById(reader, photoIds);
  const firstCaptureTime = photos.find((photo) => photo.takenAt !== null)?.takenAt ?? 0;
  return {
    title: project.title,
    photos: photos.map(({ id, sortIndex, sceneIndex, takenAt, hostHint, hint }) => ({
      photoId: id,
      sortIndex,
      sceneIndex,
      captureOffsetMs: takenAt === null ? null : takenAt - firstCaptureTime,
      hostHint,
      aiSuggestion: showAi && hint ? hint.suggestion : null,
      aiReason: showAi && hint ? hint.reason : null,
    })),
  };
}

export function createManifestSync(context: SharingContext): SyncManifest {
  const { database, shareApi } = context;
  // Serialised, so that an older manifest never replaces a newer one.
  const mutex = new Mutex();

  return ({ id: shareId, projectId }) =>
    mutex.runExclusive(async () => {
      // Read first: a change after this line leaves the share stale, and is sent by the next call.
      const revision = await findUnsyncedManifestRevision(database, shareId);
      if (revision === null) {
        return;
      }
      const share = await requireOwnShare(context, projectId);
      const { title, photos } = await loadManifest(database, share);
      await shareApi.updateShare(shareId, { title, showAi: share.showAi });
      if (photos.length > 0) {
        await shareApi.replaceManifest(shareId, photos);
      }
      await database.runTransaction((transaction) =>
        updateSyncedManifestRevision(transaction, shareId, revision),
      );
    });
}
