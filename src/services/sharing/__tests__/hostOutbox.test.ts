import { createTestReview, signInHost, startServerForTests } from '@test/support/testHost';
import { describe, expect, it } from 'vitest';

import type { Database } from '@/database/database';
import { listProjectNotes } from '@/database/noteRepository';
import { listShareDeletions } from '@/database/shareDeletionRepository';

import { createServices } from '../../createServices';
import { loadManifest } from '../manifestSync';

const server = await startServerForTests();

function insertBlurryHint(database: Database, photoId: string) {
  return database.runTransaction((transaction) =>
    transaction.runStatement(
      `INSERT INTO hints (photo_id, source, blur_score, face_count, suggestion, reason, created_at)
       VALUES (?, 'device', 0.9, 0, 'skip', 'blurry', 0)`,
      [photoId],
    ),
  );
}

async function createFixture() {
  const review = await createTestReview(server, { photoCount: 1 });
  async function fetchFlushedState() {
    await review.sharing.flushOutbox();
    return review.reviewer.fetchState();
  }
  return { ...review, photoId: review.photoIds[0], fetchFlushedState };
}

describe('manifest changes', () => {
  it('sends a new title', async () => {
    const { projects, projectId, fetchFlushedState } = await createFixture();

    await projects.renameProject(projectId, 'Ana and Ben');

    expect((await fetchFlushedState()).share?.title).toBe('Ana and Ben');
  });

  it('sends a host hint', async () => {
    const { sharing, projectId, photoId, fetchFlushedState } = await createFixture();

    await sharing.setHostHint(projectId, photoId, 'For the cover?');

    expect((await fetchFlushedState()).photos).toMatchObject([{ hostHint: 'For the cover?' }]);
  });

  it('sends a later AI suggestion while showAi is on', async () => {
    const { sharing, database, projectId, photoId, fetchFlushedState } = await createFixture();
    await sharing.setShowAi(projectId, true);
    await sharing.flushOutbox();

    await insertBlurryHint(database, photoId);

    expect((await fetchFlushedState()).photos).toMatchObject([{ aiSuggestion: 'skip' }]);
  });

  it('has no suggestion, filename or capture time while showAi is off', async () => {
    const { database, share, photoId } = await createFixture();
    await insertBlurryHint(database, photoId);

    expect((await loadManifest(database, share)).photos).toEqual([
      {
        photoId,
        sortIndex: 0,
        sceneIndex: 0,
        captureOffsetMs: 0,
        hostHint: '',
        aiSuggestion: null,
        aiReason: null,
      },
    ]);
  });
});

describe('host notes', () => {
  it('sends a note that was written offline after a restart', async () => {
    const { sharing, platform, projectId, photoId, reviewer } = await createFixture();
    platform.networkMonitor.setValue(false);
    await sharing.addNote(projectId, photoId, 'Thanks!');
    platform.networkMonitor.setValue(true);

    await (await createServices(platform)).sharing.flushOutbox();

    expect((await reviewer.fetchState()).notes).toMatchObject([{ text: 'Thanks!' }]);
  });

  it('stores a note once when its response is lost', async () => {
    const { sharing, projectId, photoId, fetchFlushedState } = await createFixture();
    server.addFault({ path: '/notes$', effect: 'drop_response', count: 1 });

    await sharing.addNote(projectId, photoId, 'Thanks!');
    await sharing.flushOutbox();

    expect((await fetchFlushedState()).notes).toHaveLength(1);
  });

  it('marks a rejected note and sends the next one', async () => {
    const { sharing, database, projectId, photoId } = await createFixture();
    server.addFault({ path: '/notes$', effect: 'fail', code: 'note_limit_reached', count: 1 });

    await sharing.addNote(projectId, photoId, 'First');
    await sharing.addNote(projectId, photoId, 'Second');
    await sharing.flushOutbox();

    const notes = await listProjectNotes(database, projectId);
    expect(notes.map((note) => note.deliveryStatus)).toEqual(['rejected', 'sent']);
  });

  it('deletes a reviewer’s note on the server', async () => {
    const { sharing, projectId, photoId, reviewer, fetchFlushedState } = await createFixture();

    await sharing.deleteNote(projectId, await reviewer.addNote(photoId, 'Unkind'));

    expect((await fetchFlushedState()).notes).toEqual([]);
  });

  it('does not let a poll restore a note whose deletion is queued', async () => {
    const { sharing, database, projectId, photoId, reviewer } = await createFixture();
    server.addFault({ method: 'DELETE', effect: 'fail' });
    await sharing.deleteNote(projectId, await reviewer.addNote(photoId, 'Unkind'));

    await sharing.refreshShare(projectId);

    expect(await listProjectNotes(database, projectId)).toEqual([]);
  });
});

describe('share deletion', () => {
  it('is queued when a project is deleted offline', async () => {
    const { projects, platform, database, projectId, share } = await createFixture();
    platform.networkMonitor.setValue(false);

    await projects.deleteProject(projectId);

    expect(await listShareDeletions(database, null)).toEqual([share.id]);
  });

  it('removes the previews from the server', async () => {
    const { projects, sharing, projectId, listStoredFiles } = await createFixture();

    await projects.deleteProject(projectId);
    await sharing.flushOutbox();

    expect(await listStoredFiles()).toEqual([]);
  });

  it('completes when the first response is lost', async () => {
    const { projects, sharing, database, projectId } = await createFixture();
    server.addFault({ method: 'DELETE', effect: 'drop_response', count: 1 });
    await projects.deleteProject(projectId);
    await sharing.flushOutbox();

    await sharing.flushOutbox();

    expect(await listShareDeletions(database, null)).toEqual([]);
  });

  it('stays queued while another account is signed in', async () => {
    const { projects, sharing, session, database, projectId, share } = await createFixture();
    await signInHost({ session }, server);

    await projects.deleteProject(projectId);
    await sharing.flushOutbox();

    expect(await listShareDeletions(database, null)).toEqual([share.id]);
  });
});
