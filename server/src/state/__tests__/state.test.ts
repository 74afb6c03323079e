import { afterAll, describe, expect, it } from 'vitest';

import { runInParallel } from '../../../test/support/apiClient';
import { startTestServer } from '../../../test/support/testServer';
import {
  createShareWithReviewer,
  createTestShare,
  createUploadingShare,
  joinTestShare,
} from '../../../test/support/testShares';

const server = await startTestServer();
afterAll(server.close);

const getPhotoFields = () =>
  ({ aiSuggestion: 'skip', aiReason: 'blurry', captureOffsetMs: 5000 }) as const;

describe('polling', () => {
  it('answers an unchanged poll in under 300 bytes', async () => {
    const share = await createUploadingShare(server, { photoCount: 1000 });
    const { version } = await share.getState();

    const response = await share.sendRequest('GET', `/state?sinceVersion=${version}`);

    expect(response.bytes.length).toBeLessThan(300);
  });

  it('returns only the rows that changed', async () => {
    const { share, reviewer, photoId } = await createShareWithReviewer(server);
    const { version } = await share.getState();

    await reviewer.sendRequest('PUT', `/votes/${photoId}`, { value: 'keep' });

    expect(await share.getState(version)).toMatchObject({
      version: version + 1,
      share: null,
      photos: [],
      reviewers: [],
      votes: [{ photoId, reviewerId: reviewer.reviewerId, value: 'keep' }],
    });
  });

  it('splits changes of several kinds into pages of 1,000 rows', async () => {
    const share = await createUploadingShare(server, { photoCount: 999 });
    await runInParallel(3, () =>
      share.sendRequest('POST', '/notes', { photoId: share.photoIds[0], text: 'Note' }),
    );

    const firstPage = await share.getState();
    const secondPage = await share.getState(firstPage.version);

    const summaries = [firstPage, secondPage].map(({ photos, notes, hasMore }) => ({
      photoCount: photos.length,
      noteCount: notes.length,
      hasMore,
    }));
    expect(summaries).toEqual([
      { photoCount: 999, noteCount: 1, hasMore: true },
      { photoCount: 0, noteCount: 2, hasMore: false },
    ]);
  });

  it('returns the whole state when sinceVersion is ahead of the share', async () => {
    const share = await createTestShare(server);

    expect(await share.getState(1_000_000)).toEqual(await share.getState());
  });
});

describe('the state of a reviewer', () => {
  it('contains exactly the public fields, and nothing about other reviewers', async () => {
    const { share, reviewer, photoId } = await createShareWithReviewer(server, {
      photoCount: 1,
      getPhotoFields,
    });
    const otherReviewer = await joinTestShare(server, share, { displayName: 'Jo' });
    await otherReviewer.sendRequest('PUT', `/votes/${photoId}`, { value: 'keep' });

    expect(await reviewer.getState()).toEqual({
      version: expect.any(Number),
      hasMore: false,
      share: {
        id: share.id,
        title: 'Wedding',
        showAi: false,
        expiresAt: share.expiresAt,
        roundNumber: 1,
        roundPhotoIds: [],
        shortlistPhotoIds: null,
      },
      reviewer: {
        id: reviewer.reviewerId,
        displayName: 'Maya',
        joinedAt: expect.any(Number),
        finishedRoundNumber: null,
      },
      photos: [
        {
          photoId,
          orderIndex: 0,
          sortIndex: 0,
          sceneIndex: 0,
          previewUrl: `/shares/${share.id}/previews/${photoId}`,
          thumbnailUrl: `/shares/${share.id}/thumbnails/${photoId}`,
          width: 64,
          height: 48,
          hostHint: '',
          aiSuggestion: null,
          aiReason: null,
        },
      ],
      removedPhotoIds: [],
      votes: [],
      notes: [],
      deletedNoteIds: [],
    });
  });

  it.each([
    [true, { aiSuggestion: 'skip', aiReason: 'blurry' }],
    [false, { aiSuggestion: null, aiReason: null }],
  ])('updates the AI fields when showAi becomes %s', async (showAi, expectedFields) => {
    const { share, reviewer } = await createShareWithReviewer(server, {
      photoCount: 1,
      getPhotoFields,
      showAi: !showAi,
    });
    const { version } = await reviewer.getState();

    await share.sendRequest('PATCH', '', { showAi });

    expect((await reviewer.getState(version)).photos).toMatchObject([expectedFields]);
  });
});
