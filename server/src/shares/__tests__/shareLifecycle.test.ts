import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';

import { countOutcomes } from '../../../test/support/apiClient';
import { startTestServer } from '../../../test/support/testServer';
import {
  createShareWithReviewer,
  createTestShare,
  joinTestShare,
  sendJoinRequest,
  uploadAndActivate,
  type TestShare,
} from '../../../test/support/testShares';
import { DAY_MS } from '../../time';
import { notes } from '../../notes/noteTables';
import { votes } from '../../votes/voteTables';

const server = await startTestServer();
afterAll(server.close);

async function createShareWithFeedback() {
  const { share, reviewer, photoId } = await createShareWithReviewer(server);
  await reviewer.sendRequest('PUT', `/votes/${photoId}`, { value: 'keep' });
  await reviewer.sendRequest('POST', '/notes', { photoId, text: 'Lovely' });
  return { share, reviewer, photoId };
}

async function revokeAndReopen(share: TestShare) {
  await share.sendRequest('POST', '/revoke');
  await share.sendRequest('POST', '/reopen');
  return uploadAndActivate(share);
}

describe.each([
  ['revoked', (share: TestShare) => share.sendRequest('POST', '/revoke')],
  ['expired', () => server.advanceTime(7 * DAY_MS)],
])('when the share is %s', (status, closeShare) => {
  it('returns 403 closed for every reviewer request', async () => {
    const { share, reviewer, photoId } = await createShareWithReviewer(server);
    await closeShare(share);

    const responses = await Promise.all([
      reviewer.sendRequest('GET', '/state'),
      reviewer.sendRequest('GET', `/previews/${photoId}`),
      reviewer.sendRequest('GET', `/thumbnails/${photoId}`),
      reviewer.sendRequest('PUT', `/votes/${photoId}`, { value: 'keep' }),
      reviewer.sendRequest('POST', '/notes', { photoId, text: 'Late' }),
      reviewer.sendRequest('POST', '/finish', { roundNumber: 1 }),
      sendJoinRequest(server, { code: share.code }),
    ]);

    expect(countOutcomes(responses)).toEqual({ '403 closed': 7 });
  });

  it('keeps the feedback for the host', async () => {
    const { share } = await createShareWithFeedback();

    await closeShare(share);

    expect(await share.getState()).toMatchObject({
      status,
      votes: [{ value: 'keep' }],
      notes: [{ text: 'Lovely' }],
    });
  });
});

it.each([
  ['revoke', 'POST', '/revoke'],
  ['cancel', 'DELETE', '/previews'],
  ['deletion', 'DELETE', ''],
])('leaves no file after a %s', async (_, method, path) => {
  const filesBefore = await server.listStoredFiles();
  const share = await createTestShare(server);

  await share.sendRequest(method, path);

  expect(await server.listStoredFiles()).toEqual(filesBefore);
});

it('admits the same reviewer token after an expired share is extended', async () => {
  const { share, reviewer } = await createShareWithReviewer(server);
  await server.expireShare(share.id);

  await share.sendRequest('PATCH', '', { expiryDays: 3 });

  expect((await reviewer.sendRequest('GET', '/state')).outcome).toBe('200');
});

describe('reopening', () => {
  it('invalidates the old code and link', async () => {
    const share = await createTestShare(server);

    await revokeAndReopen(share);

    expect((await sendJoinRequest(server, { code: share.code })).status).toBe(404);
    expect((await sendJoinRequest(server, { link: share.link })).status).toBe(404);
  });

  it('stays closed to a reviewer who has not joined again', async () => {
    const { share, reviewer } = await createShareWithReviewer(server);

    await revokeAndReopen(share);

    expect((await reviewer.sendRequest('GET', '/state')).outcome).toBe('403 closed');
  });

  it('gives a returning reviewer their identity and votes', async () => {
    const { share, reviewer } = await createShareWithFeedback();
    const reopenedShare = await revokeAndReopen(share);

    const rejoined = await joinTestShare(server, reopenedShare, {
      joinSecret: reviewer.joinSecret,
    });

    expect((await rejoined.getState()).votes).toMatchObject([
      { reviewerId: reviewer.reviewerId, value: 'keep' },
    ]);
  });

  it('keeps the new code when the request is repeated', async () => {
    const share = await revokeAndReopen(await createTestShare(server));

    expect((await share.sendRequest('POST', '/reopen')).body).toMatchObject({
      status: 'active',
      code: share.code,
    });
  });
});

describe('rotation', () => {
  it('replaces the code and the link', async () => {
    const share = await createTestShare(server);

    const { body } = await share.sendRequest('POST', '/rotate');

    expect((await sendJoinRequest(server, { code: share.code })).status).toBe(404);
    expect((await sendJoinRequest(server, { link: share.link })).status).toBe(404);
    expect((await sendJoinRequest(server, { link: body.link })).status).toBe(200);
  });

  it('keeps the access of joined reviewers', async () => {
    const { share, reviewer } = await createShareWithReviewer(server);

    await share.sendRequest('POST', '/rotate');

    expect((await reviewer.sendRequest('GET', '/state')).outcome).toBe('200');
  });
});

describe('deletion', () => {
  it('deletes the votes and notes', async () => {
    const { share } = await createShareWithFeedback();
    const { database } = server.dependencies;

    await share.sendRequest('DELETE', '');

    expect(await database.$count(votes, eq(votes.shareId, share.id))).toBe(0);
    expect(await database.$count(notes, eq(notes.shareId, share.id))).toBe(0);
  });

  it('returns 403 closed to the reviewers', async () => {
    const { share, reviewer } = await createShareWithReviewer(server);

    await share.sendRequest('DELETE', '');

    expect((await reviewer.sendRequest('GET', '/state')).outcome).toBe('403 closed');
  });
});
