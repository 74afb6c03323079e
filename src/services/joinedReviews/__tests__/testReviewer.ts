import type { VoteValue } from '@shortroll/contract';
import type { DevServer } from '@shortroll/dev-server';
import { createFakePlatform, type FakePlatform } from '@test/fakes/fakePlatform';
import { createTestHost } from '@test/support/testHost';

import { listJoinedNotes } from '@/database/joinedNoteRepository';
import { findJoinedReview } from '@/database/joinedReviewRepository';
import { listOwnVotes } from '@/database/joinedVoteRepository';
import { listProjectNotes } from '@/database/noteRepository';
import { listReviewerProgress } from '@/database/reviewerRepository';
import { markSharedPhotoUnreadable } from '@/database/sharedPhotoRepository';
import { createCoreServices } from '@/services/core/coreServices';

import { createJoinedReviewService } from '../joinedReviewService';

export type SharedProject = Awaited<ReturnType<typeof createSharedProject>>;

/** An active share. Its `fetch` methods report what the server tells the host. */
export async function createSharedProject(server: DevServer, { photoCount = 3 } = {}) {
  const host = await createTestHost(server, { photoCount });
  const { id: shareId, code, link } = await host.shareProject();
  const { database, sharing, projectId, photoIds } = host;

  return {
    host,
    shareId,
    code,
    link,
    photoIds,
    /** Returns one value for each of `photoIds`. */
    async fetchVotes(displayName = 'Zoë') {
      await sharing.refreshShare(projectId);
      const votes = await database.queryRows<{ photoId: string; value: VoteValue }>(
        `SELECT photo_id AS photoId, value FROM votes JOIN reviewers ON id = reviewer_id
         WHERE display_name = ?`,
        [displayName],
      );
      return photoIds.map((id) => votes.find((vote) => vote.photoId === id)?.value ?? null);
    },
    async fetchNoteTexts(displayName = 'Zoë') {
      await sharing.refreshShare(projectId);
      const notes = await listProjectNotes(database, projectId);
      return notes.filter((note) => note.authorName === displayName).map((note) => note.text);
    },
    async fetchReviewers() {
      await sharing.refreshShare(projectId);
      return listReviewerProgress(database, projectId);
    },
    /** Removes the photo from the share, as the host's app does when it cannot read one. */
    async dropPhoto(photoId: string) {
      await database.runTransaction((transaction) =>
        markSharedPhotoUnreadable(transaction, projectId, photoId),
      );
      await sharing.flushOutbox();
    },
  };
}

/** Starts the reviewer's app. Launching it again on the same `platform` is a restart. */
export async function launchReviewerApp(
  { shareId, photoIds }: SharedProject,
  platform: FakePlatform,
  getTime?: () => number,
) {
  const core = await createCoreServices(platform, getTime);
  const service = createJoinedReviewService(core);

  return {
    ...core,
    ...service,
    platform,
    setOnline: platform.networkMonitor.setValue,
    castVote: (photoIndex: number, value: VoteValue | null) =>
      service.saveVote(shareId, { photoId: photoIds[photoIndex]!, value, roundNumber: 1 }),
    writeNote: (photoIndex: number, text: string) =>
      service.addNote(shareId, photoIds[photoIndex]!, text),
    findReview: () => findJoinedReview(core.database, shareId),
    listNotes: () => listJoinedNotes(core.database, shareId),
    listFiles: () => [...platform.fileStore.files.keys()],
    /** Returns one value for each of `photoIds`. */
    async listVotes() {
      const votes = await listOwnVotes(core.database, shareId);
      return photoIds.map((id) => votes.find((vote) => vote.photoId === id)?.value ?? null);
    },
  };
}

/** A share, and a second phone on which Zoë has joined it. */
export async function createJoinedShare(server: DevServer, options: { photoCount?: number } = {}) {
  const share = await createSharedProject(server, options);
  const app = await launchReviewerApp(share, createFakePlatform({ apiUrl: server.url }));
  await app.joinReview({ code: share.code }, 'Zoë');
  await app.flushOutbox();
  return { ...share, share, app };
}
