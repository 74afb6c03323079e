import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';

import { requireSuccess, runInParallel } from '../../../test/support/apiClient';
import { startTestServer } from '../../../test/support/testServer';
import {
  createShareWithReviewer,
  createTestShare,
  joinTestShare,
} from '../../../test/support/testShares';

const server = await startTestServer();
afterAll(server.close);

async function createShareWithNote(text = 'Lovely') {
  const { share, reviewer, photoId } = await createShareWithReviewer(server);
  const note = { id: randomUUID(), photoId, text };
  await requireSuccess(reviewer.sendRequest('POST', '/notes', note));
  const deleteNote = (token: string) =>
    server.sendRequest('DELETE', `/notes/${note.id}`, { token });
  return { share, reviewer, note, deleteNote };
}

describe('creation', () => {
  it('shows the note with its author to other reviewers', async () => {
    const { share, reviewer, note } = await createShareWithNote('좋아요 👩‍👩‍👧\nجميل');

    const { notes } = await (await joinTestShare(server, share)).getState();

    expect(notes).toMatchObject([{ ...note, authorId: reviewer.reviewerId, authorName: 'Maya' }]);
  });

  it('gives a note of the host no author', async () => {
    const { share, reviewer, photoId } = await createShareWithReviewer(server);

    await share.sendRequest('POST', '/notes', { photoId, text: 'Thanks' });

    expect((await reviewer.getState()).notes).toMatchObject([
      { authorId: null, authorName: null, text: 'Thanks' },
    ]);
  });

  it('stores parallel retries once', async () => {
    const { share, reviewer, photoId } = await createShareWithReviewer(server);
    const note = { id: randomUUID(), photoId, text: 'Lovely' };

    await runInParallel(5, () => requireSuccess(reviewer.sendRequest('POST', '/notes', note)));

    expect((await share.getState()).notes).toHaveLength(1);
  });

  it('refuses the id of another author', async () => {
    const { share, note } = await createShareWithNote();

    expect((await share.sendRequest('POST', '/notes', note)).outcome).toBe('409 conflict');
  });

  it('refuses a photo of another share', async () => {
    const { photoId } = await createShareWithReviewer(server);
    const otherShare = await createTestShare(server);

    const response = await otherShare.sendRequest('POST', '/notes', { photoId, text: 'Lovely' });

    expect(response.outcome).toBe('404 not_found');
  });

  it.each([
    ['501 characters', 'a'.repeat(501)],
    ['a NUL', 'a\0'],
    ['a lone surrogate', 'a\uD83D'],
  ])('refuses %s', async (_, text) => {
    await expect(createShareWithNote(text)).rejects.toThrow('invalid_request');
  });

  it('refuses more than 2,000 notes from one author', async () => {
    const { share, photoId } = await createShareWithReviewer(server);
    await server.dependencies.database.execute(sql`
      INSERT INTO notes (id, share_id, photo_id, text, created_at, version)
      SELECT gen_random_uuid(), ${share.id}, ${photoId}, 'Note', now(), 0 FROM generate_series(1, 2000)`);

    const response = await share.sendRequest('POST', '/notes', { photoId, text: 'One more' });

    expect(response.outcome).toBe('409 note_limit_reached');
  });
});

describe('deletion', () => {
  it('reaches pollers as a tombstone', async () => {
    const { share, reviewer, note, deleteNote } = await createShareWithNote();
    const { version } = await reviewer.getState();

    await deleteNote(share.token);

    expect(await reviewer.getState(version)).toMatchObject({
      notes: [],
      deletedNoteIds: [note.id],
    });
  });

  it('is not undone by a retry of the creation', async () => {
    const { share, reviewer, note, deleteNote } = await createShareWithNote();
    await deleteNote(share.token);

    await requireSuccess(reviewer.sendRequest('POST', '/notes', note));

    expect((await share.getState()).notes).toEqual([]);
  });

  it('succeeds when repeated', async () => {
    const { reviewer, deleteNote } = await createShareWithNote();
    await deleteNote(reviewer.token);

    expect((await deleteNote(reviewer.token)).outcome).toBe('204');
  });

  it('is forbidden to another reviewer of the share', async () => {
    const { share, deleteNote } = await createShareWithNote();
    const otherReviewer = await joinTestShare(server, share);

    expect((await deleteNote(otherReviewer.token)).outcome).toBe('403 forbidden');
  });
});
