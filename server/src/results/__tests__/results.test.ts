import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { requireSuccess } from '../../../test/support/apiClient';
import { startTestServer } from '../../../test/support/testServer';
import { createShareWithReviewer, createTestShare } from '../../../test/support/testShares';

const server = await startTestServer();
afterAll(server.close);

async function createShareInSecondRound() {
  const { share, reviewer, photoId } = await createShareWithReviewer(server);
  await reviewer.sendRequest('PUT', `/votes/${photoId}`, { value: 'keep' });
  const { version } = await reviewer.getState();
  const startRound = (roundNumber: number) =>
    share.sendRequest('POST', '/rounds', { roundNumber, photoIds: [photoId] });
  await requireSuccess(startRound(2));
  return { share, reviewer, photoId, version, startRound };
}

describe('a second round', () => {
  it('reaches a polling reviewer', async () => {
    const { reviewer, photoId, version } = await createShareInSecondRound();

    expect((await reviewer.getState(version)).share).toMatchObject({
      roundNumber: 2,
      roundPhotoIds: [photoId],
    });
  });

  it('keeps the vote of a reviewer who does not answer', async () => {
    const { share } = await createShareInSecondRound();

    expect((await share.getState()).votes).toMatchObject([{ value: 'keep', roundNumber: 1 }]);
  });

  it.each([
    [undefined, 2],
    [1, 1],
    [9, 2],
  ])(
    'replaces a vote, and stores roundNumber %s as %i',
    async (roundNumber, expectedRoundNumber) => {
      const { share, reviewer, photoId } = await createShareInSecondRound();

      await reviewer.sendRequest('PUT', `/votes/${photoId}`, { value: 'skip', roundNumber });

      expect((await share.getState()).votes).toMatchObject([
        { value: 'skip', roundNumber: expectedRoundNumber },
      ]);
    },
  );

  it('is not started twice by a retry', async () => {
    const { startRound } = await createShareInSecondRound();

    expect((await startRound(2)).body.roundNumber).toBe(2);
  });

  it('cannot be followed by round 4', async () => {
    const { startRound } = await createShareInSecondRound();

    expect((await startRound(4)).outcome).toBe('409 conflict');
  });
});

describe('finishing', () => {
  it('reaches the polling host', async () => {
    const { share, reviewer } = await createShareWithReviewer(server);
    const { version } = await share.getState();

    await reviewer.sendRequest('POST', '/finish', { roundNumber: 1 });

    expect((await share.getState(version)).reviewers).toMatchObject([{ finishedRoundNumber: 1 }]);
  });

  it('ignores a late request for an earlier round', async () => {
    const { share, reviewer } = await createShareInSecondRound();
    await reviewer.sendRequest('POST', '/finish', { roundNumber: 2 });

    await reviewer.sendRequest('POST', '/finish', { roundNumber: 1 });

    expect((await share.getState()).reviewers).toMatchObject([{ finishedRoundNumber: 2 }]);
  });
});

describe('the shortlist', () => {
  it('reaches reviewers in the order of the host', async () => {
    const { share, reviewer } = await createShareWithReviewer(server);
    const photoIds = share.photoIds.toReversed();

    await share.sendRequest('PUT', '/shortlist', { photoIds });

    expect((await reviewer.getState()).share?.shortlistPhotoIds).toEqual(photoIds);
  });

  it('is null for a polling reviewer after unpublishing', async () => {
    const { share, reviewer } = await createShareWithReviewer(server);
    await share.sendRequest('PUT', '/shortlist', { photoIds: share.photoIds });
    const { version } = await reviewer.getState();

    await share.sendRequest('DELETE', '/shortlist');

    expect((await reviewer.getState(version)).share?.shortlistPhotoIds).toBeNull();
  });

  it('is unpublished by a new round', async () => {
    const { sendRequest, photoIds } = await createTestShare(server);
    await sendRequest('PUT', '/shortlist', { photoIds });

    const response = await sendRequest('POST', '/rounds', { roundNumber: 2, photoIds });

    expect(response.body.shortlistPhotoIds).toBeNull();
  });

  it('refuses a photo that is not shared', async () => {
    const share = await createTestShare(server);

    const response = await share.sendRequest('PUT', '/shortlist', { photoIds: [randomUUID()] });

    expect(response.outcome).toBe('404 not_found');
  });

  it('cannot be published on an expired share', async () => {
    const share = await createTestShare(server);
    await server.expireShare(share.id);

    const response = await share.sendRequest('PUT', '/shortlist', { photoIds: share.photoIds });

    expect(response.outcome).toBe('409 conflict');
  });
});
