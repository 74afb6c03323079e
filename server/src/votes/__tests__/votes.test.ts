import { randomUUID } from 'node:crypto';

import type { VoteRequest } from '@shortroll/contract';
import { afterAll, describe, expect, it } from 'vitest';

import { requireSuccess } from '../../../test/support/apiClient';
import { startTestServer } from '../../../test/support/testServer';
import { createShareWithReviewer, createTestShare } from '../../../test/support/testShares';

const server = await startTestServer();
afterAll(server.close);

/** Sends the votes for one photo in turn, and returns the votes that the host then sees. */
async function sendVotes(...votes: VoteRequest[]) {
  const { share, reviewer, photoId } = await createShareWithReviewer(server);
  for (const vote of votes) {
    await requireSuccess(reviewer.sendRequest('PUT', `/votes/${photoId}`, vote));
  }
  return (await share.getState()).votes;
}

describe('a single vote', () => {
  it.each([
    ['a higher', 3, 'skip'],
    ['an equal', 2, 'keep'],
    ['a lower', 1, 'keep'],
  ])(
    'after keep, a skip with %s sequence number (%i) leaves %s',
    async (_, sequenceNumber, value) => {
      const votes = await sendVotes(
        { value: 'keep', sequenceNumber: 2 },
        { value: 'skip', sequenceNumber },
      );

      expect(votes).toMatchObject([{ value }]);
    },
  );

  it('replaces the stored vote when it has no sequence number', async () => {
    const votes = await sendVotes({ value: 'keep', sequenceNumber: 7 }, { value: 'skip' });

    expect(votes).toMatchObject([{ value: 'skip', sequenceNumber: 8 }]);
  });

  it('stays retracted when the retraction arrives first', async () => {
    const votes = await sendVotes(
      { value: null, sequenceNumber: 2 },
      { value: 'keep', sequenceNumber: 1 },
    );

    expect(votes).toMatchObject([{ value: null }]);
  });

  it('is refused for a photo of another share', async () => {
    const { reviewer } = await createShareWithReviewer(server);
    const { photoIds } = await createTestShare(server);

    const response = await reviewer.sendRequest('PUT', `/votes/${photoIds[0]}`, { value: 'keep' });

    expect(response.outcome).toBe('404 not_found');
  });
});

describe('a batch', () => {
  it('stores the vote with the highest sequence number for each photo', async () => {
    const { share, reviewer, photoId } = await createShareWithReviewer(server);
    const votes = [
      { photoId, value: 'skip', sequenceNumber: 2 },
      { photoId, value: 'keep', sequenceNumber: 1 },
      { photoId: share.photoIds[1], value: 'keep', sequenceNumber: 3 },
    ];

    await reviewer.sendRequest('POST', '/votes', { votes });

    expect((await share.getState()).votes).toMatchObject([votes[0], votes[2]]);
  });

  it('reports an unknown photo and stores the other votes', async () => {
    const { share, reviewer, photoId } = await createShareWithReviewer(server);
    const unknownPhotoId = randomUUID();
    const votes = [
      { photoId: unknownPhotoId, value: 'skip', sequenceNumber: 1 },
      { photoId, value: 'keep', sequenceNumber: 2 },
    ];

    const response = await reviewer.sendRequest('POST', '/votes', { votes });

    expect(response.body).toEqual({ rejectedPhotoIds: [unknownPhotoId] });
    expect((await share.getState()).votes).toMatchObject([votes[1]]);
  });
});
