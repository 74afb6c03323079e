import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { countOutcomes, runInParallel } from '../../../test/support/apiClient';
import { createNoiseJpeg } from '../../../test/support/testImages';
import { startTestServer } from '../../../test/support/testServer';
import {
  createEmail,
  createShareWithReviewer,
  createTestShare,
  createUploadingShare,
  uploadPreviews,
} from '../../../test/support/testShares';

const server = await startTestServer({ settings: { STORAGE_QUOTA_MB: 1 } });
afterAll(server.close);

it('lists the previews that have not arrived', async () => {
  const share = await createUploadingShare(server, { photoCount: 3 });
  await uploadPreviews(share, share.photoIds.slice(0, 1));

  const response = await share.sendRequest('GET', '/missing-previews');

  expect(response.body).toEqual({ photoIds: share.photoIds.slice(1) });
});

it('keeps one preview and one thumbnail after parallel uploads of one photo', async () => {
  const fileCount = (await server.listStoredFiles()).length;
  const share = await createUploadingShare(server, { photoCount: 1 });

  await runInParallel(5, () => uploadPreviews(share));

  expect(await server.listStoredFiles()).toHaveLength(fileCount + 2);
  expect((await share.sendRequest('GET', `/previews/${share.photoIds[0]}`)).status).toBe(200);
});

it('refuses an upload for a photo outside the manifest', async () => {
  const share = await createUploadingShare(server);

  await expect(uploadPreviews(share, [randomUUID()])).rejects.toThrow('not_found');
});

it('does not serve a photo of another share', async () => {
  const { reviewer } = await createShareWithReviewer(server);
  const otherShare = await createTestShare(server);

  const response = await reviewer.sendRequest('GET', `/previews/${otherShare.photoIds[0]}`);

  expect(response.outcome).toBe('404 not_found');
});

describe('caching', () => {
  it('marks previews as private', async () => {
    const { reviewer, photoId } = await createShareWithReviewer(server);

    const { headers } = await reviewer.sendRequest('GET', `/previews/${photoId}`);

    expect(headers.get('cache-control')).toBe('private, no-cache');
  });

  it('answers 304 to a matching ETag', async () => {
    const { id, token, photoIds } = await createTestShare(server);
    const path = `/shares/${id}/previews/${photoIds[0]}`;
    const etag = (await server.sendRequest('GET', path, { token })).headers.get('etag')!;

    const response = await server.sendRequest('GET', path, {
      token,
      headers: { 'if-none-match': etag },
    });

    expect(response.status).toBe(304);
  });
});

it('holds the storage quota against parallel uploads to several shares', async () => {
  const { token } = await server.signIn(createEmail());
  const shares = await runInParallel(3, () => createUploadingShare(server, { token }));
  const jpegOverHalfTheQuota = await createNoiseJpeg(1400, 1400);

  const responses = await Promise.all(
    shares.map((share) =>
      share.sendRequest('PUT', `/previews/${share.photoIds[0]}`, jpegOverHalfTheQuota),
    ),
  );

  expect(countOutcomes(responses)).toEqual({ '204': 1, '409 storage_quota_exceeded': 2 });
});
