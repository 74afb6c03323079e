import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, it } from 'vitest';

import { createTestRun, sendRunRequest } from '../../../test/support/testAiRuns';
import { createTestPurchaser, createTestRedeemer } from '../../../test/support/testEntitlements';
import { startTestServer } from '../../../test/support/testServer';
import {
  createEmail,
  createTestShare,
  joinTestShare,
  type TestShare,
} from '../../../test/support/testShares';

const server = await startTestServer();
afterAll(server.close);

let share: TestShare;
beforeEach(async () => {
  await server.runPendingJobs();
  const { token } = await createTestPurchaser(server);
  share = await createTestShare(server, { token, getPhotoFields: () => ({ captureOffsetMs: 0 }) });
});

function createRunOnShare(photoIds = share.photoIds) {
  return createTestRun(server, { token: share.token, shareId: share.id, photoIds });
}

it('needs uploads only for the photos outside the share', async () => {
  const unsharedPhotoId = randomUUID();

  const run = await createRunOnShare([...share.photoIds, unsharedPhotoId]);

  expect(run.missingPhotoIds).toEqual([unsharedPhotoId]);
});

it('takes every photo of the share when photoIds is absent', async () => {
  const response = await sendRunRequest(server, share.token, { shareId: share.id });

  expect(response.body).toMatchObject({ photoCount: 2, missingPhotoIds: [] });
});

it("groups by the share's capture times", async () => {
  const run = await createRunOnShare();

  await server.runPendingJobs();

  const groupedHint = { similarGroup: expect.any(String) };
  expect((await run.getRun()).hints).toMatchObject([groupedHint, groupedHint]);
});

it("keeps the share's previews when the run ends", async () => {
  const expectedFiles = await server.listStoredFiles();

  await createRunOnShare();

  expect(await server.listStoredFiles()).toEqual(expectedFiles);
});

it('reuses no preview of an expired share', async () => {
  await server.expireShare(share.id);

  expect((await createRunOnShare()).missingPhotoIds).toEqual(share.photoIds);
});

it.each([
  ['revoked', 'POST', '/revoke'],
  ['deleted', 'DELETE', ''],
])('fails the remaining photos when the share is %s', async (_, method, path) => {
  const run = await createRunOnShare();
  await share.sendRequest(method, path);

  await server.runPendingJobs();

  expect(await run.getRun()).toMatchObject({ status: 'completed', failedPhotoIds: share.photoIds });
});

it("reuses the share for a redeemer who sends its host's session token", async () => {
  const { photoIds, id: shareId, token: sessionToken } = share;

  const run = await createTestRun(server, { photoIds, shareId, sessionToken });

  expect(run.missingPhotoIds).toEqual([]);
});

it("returns 404 for another purchaser's share", async () => {
  const { token } = await createTestPurchaser(server);

  expect((await sendRunRequest(server, token, { shareId: share.id })).outcome).toBe(
    '404 not_found',
  );
});

it.each([
  ['no session token', async () => undefined],
  ["another account's session token", async () => (await server.signIn(createEmail())).token],
  ['a reviewer token', async () => (await joinTestShare(server, share)).token],
])('returns 404 for a redeemer with %s', async (_, getSessionToken) => {
  const { token } = await createTestRedeemer(server);
  const request = { shareId: share.id, sessionToken: await getSessionToken() };

  expect((await sendRunRequest(server, token, request)).outcome).toBe('404 not_found');
});
