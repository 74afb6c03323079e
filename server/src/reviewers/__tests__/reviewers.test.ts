import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { countOutcomes, runInParallel } from '../../../test/support/apiClient';
import { startTestServer } from '../../../test/support/testServer';
import {
  createShareWithReviewer,
  createTestShare,
  createUploadingShare,
  joinTestShare,
  sendJoinRequest,
  type TestReviewer,
} from '../../../test/support/testShares';

const server = await startTestServer();
afterAll(server.close);

describe('joining', () => {
  it('accepts a code in lower case with a dash', async () => {
    const share = await createTestShare(server);
    const code = ` ${share.code.slice(0, 3)}-${share.code.slice(3)} `.toLowerCase();

    expect((await sendJoinRequest(server, { code })).body.shareId).toBe(share.id);
  });

  it('accepts a link inside a message', async () => {
    const share = await createTestShare(server);
    const link = `Help me choose!\r\n${share.link}. Thanks`;

    expect((await sendJoinRequest(server, { link })).body.shareId).toBe(share.id);
  });

  it.each([
    ['an unknown code', { code: 'OOOOOO' }, '404 invitation_not_found'],
    ['an unknown link', { link: `shortroll://r/${'0'.repeat(32)}` }, '404 invitation_not_found'],
    ['no invitation', {}, '400 invalid_request'],
    ['a NUL in the name', { code: 'OOOOOO', displayName: 'a\0' }, '400 invalid_request'],
  ])('refuses %s', async (_, fields, expectedOutcome) => {
    expect((await sendJoinRequest(server, fields)).outcome).toBe(expectedOutcome);
  });

  it('refuses a share that is still uploading', async () => {
    const { code } = await createUploadingShare(server);

    expect((await sendJoinRequest(server, { code })).outcome).toBe('403 closed');
  });

  it('gives parallel retries one reviewer and one token', async () => {
    const share = await createTestShare(server);
    const joinSecret = randomUUID();

    const results = await runInParallel(5, () => joinTestShare(server, share, { joinSecret }));

    expect(new Set(results.map((result) => result.deviceToken)).size).toBe(1);
    expect((await share.getState()).reviewers).toHaveLength(1);
  });

  it('returns the last sequence number on a rejoin', async () => {
    const { share, reviewer, photoId } = await createShareWithReviewer(server);
    await reviewer.sendRequest('PUT', `/votes/${photoId}`, { value: 'keep', sequenceNumber: 41 });

    const rejoined = await joinTestShare(server, share, { joinSecret: reviewer.joinSecret });

    expect(rejoined.lastSequenceNumber).toBe(41);
  });

  it('admits 200 of 210 reviewers', async () => {
    const { code } = await createTestShare(server);
    const responses = [];

    for (let batchIndex = 0; batchIndex < 7; batchIndex += 1) {
      responses.push(...(await runInParallel(30, () => sendJoinRequest(server, { code }))));
    }

    expect(countOutcomes(responses)).toEqual({ '200': 200, '409 review_full': 10 });
  });
});

describe('balanced order', () => {
  const THREE_SCENES = { photoCount: 3, getPhotoFields: (sceneIndex: number) => ({ sceneIndex }) };

  async function getSceneOrder(reviewer: TestReviewer) {
    const { photos } = await reviewer.getState();
    return photos
      .sort((left, right) => left.orderIndex - right.orderIndex)
      .map((photo) => photo.sceneIndex);
  }

  it('starts reviewers who join at once at different scenes', async () => {
    const share = await createTestShare(server, THREE_SCENES);

    const orders = await runInParallel(3, async () =>
      getSceneOrder(await joinTestShare(server, share)),
    );

    expect(orders.map((order) => order[0]).sort()).toEqual([0, 1, 2]);
  });

  it('puts a scene with votes last', async () => {
    const { share, reviewer } = await createShareWithReviewer(server, THREE_SCENES);
    await reviewer.sendRequest('PUT', `/votes/${share.photoIds[2]}`, { value: 'keep' });

    expect(await getSceneOrder(await joinTestShare(server, share))).toEqual([1, 0, 2]);
  });

  it('keeps the order of a reviewer who votes and joins again', async () => {
    const { share, reviewer, photoId } = await createShareWithReviewer(server, THREE_SCENES);
    await reviewer.sendRequest('PUT', `/votes/${photoId}`, { value: 'keep' });

    const rejoined = await joinTestShare(server, share, { joinSecret: reviewer.joinSecret });

    expect(await getSceneOrder(rejoined)).toEqual([0, 1, 2]);
  });
});

describe('removal', () => {
  it('deletes the votes and notes of the reviewer', async () => {
    const { share, reviewer, photoId } = await createShareWithReviewer(server);
    await reviewer.sendRequest('PUT', `/votes/${photoId}`, { value: 'keep' });
    const note = await reviewer.sendRequest('POST', '/notes', { photoId, text: 'Spam' });

    await share.sendRequest('DELETE', `/reviewers/${reviewer.reviewerId}`);

    expect(await share.getState()).toMatchObject({
      reviewers: [],
      removedReviewerIds: [reviewer.reviewerId],
      votes: [],
      notes: [],
      deletedNoteIds: [note.body.id],
    });
  });

  it('refuses a rejoin from the same phone', async () => {
    const { share, reviewer } = await createShareWithReviewer(server);
    await share.sendRequest('DELETE', `/reviewers/${reviewer.reviewerId}`);

    const response = await sendJoinRequest(server, {
      code: share.code,
      joinSecret: reviewer.joinSecret,
    });

    expect(response.outcome).toBe('403 closed');
  });

  it('refuses a reviewer of another share', async () => {
    const { reviewer } = await createShareWithReviewer(server);
    const otherShare = await createTestShare(server);

    const response = await otherShare.sendRequest('DELETE', `/reviewers/${reviewer.reviewerId}`);

    expect(response.outcome).toBe('404 not_found');
  });
});
