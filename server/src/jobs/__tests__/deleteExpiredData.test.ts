import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, it } from 'vitest';

import { runInParallel } from '../../../test/support/apiClient';
import { startTestServer } from '../../../test/support/testServer';
import {
  createTestShare,
  createUploadingShare,
  uploadPreviews,
} from '../../../test/support/testShares';
import { DAY_MS, HOUR_MS } from '../../time';
import { deleteExpiredData } from '../deleteExpiredData';

const server = await startTestServer();
afterAll(server.close);

async function countFilesAfter(durationMs: number) {
  server.advanceTime(durationMs);
  await deleteExpiredData(server.dependencies);
  return (await server.listStoredFiles()).length;
}

// Deletes the files of the previous test.
beforeEach(async () => {
  await countFilesAfter(60 * DAY_MS);
});

it('deletes previews 7 days after expiry', async () => {
  await runInParallel(2, () => createTestShare(server, { photoCount: 1, expiryDays: 1 }));

  expect(await countFilesAfter(8 * DAY_MS - HOUR_MS)).toBe(4);
  expect(await countFilesAfter(2 * HOUR_MS)).toBe(0);
});

it('deletes an unfinished upload after 24 hours of inactivity', async () => {
  await uploadPreviews(await createUploadingShare(server, { photoCount: 1 }));

  expect(await countFilesAfter(23 * HOUR_MS)).toBe(2);
  expect(await countFilesAfter(2 * HOUR_MS)).toBe(0);
});

it('makes an extended share upload again once its previews are deleted', async () => {
  const share = await createTestShare(server, { expiryDays: 1 });
  await countFilesAfter(9 * DAY_MS);

  const response = await share.sendRequest('PATCH', '', { expiryDays: 7 });

  expect(response.body).toMatchObject({ status: 'uploading', code: share.code });
});

it('keeps the previews of an extended share that has further photos to upload', async () => {
  const share = await createTestShare(server, { photoCount: 1, expiryDays: 1 });
  const photos = [...share.photos, { photoId: randomUUID(), sortIndex: 1 }];
  await share.sendRequest('PUT', '/photos', { photos });
  server.advanceTime(2 * DAY_MS);

  await share.sendRequest('PATCH', '', { expiryDays: 7 });

  expect(await countFilesAfter(HOUR_MS)).toBe(2);
});
