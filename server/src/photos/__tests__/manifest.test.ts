import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { requireSuccess } from '../../../test/support/apiClient';
import { startTestServer } from '../../../test/support/testServer';
import {
  createShareWithReviewer,
  createUploadingShare,
  uploadPreviews,
} from '../../../test/support/testShares';

const server = await startTestServer();
afterAll(server.close);

async function createSyncedShare() {
  const { share, reviewer, photoId } = await createShareWithReviewer(server);
  const { version } = await reviewer.getState();
  const replaceManifest = (photos: unknown[]) =>
    requireSuccess(share.sendRequest('PUT', '/photos', { photos }));
  return { share, reviewer, photoId, version, replaceManifest };
}

it('creates no version for an identical manifest', async () => {
  const { share, version, replaceManifest } = await createSyncedShare();

  await replaceManifest(share.photos);

  expect((await share.getState()).version).toBe(version);
});

it('sends only the photo whose hint changed', async () => {
  const { share, reviewer, photoId, version, replaceManifest } = await createSyncedShare();

  await replaceManifest([{ ...share.photos[0], hostHint: 'For the cover?' }, share.photos[1]]);

  expect((await reviewer.getState(version)).photos).toMatchObject([
    { photoId, hostHint: 'For the cover?' },
  ]);
});

it('keeps the order of a reviewer when the host reorders', async () => {
  const { share, reviewer, version, replaceManifest } = await createSyncedShare();

  await replaceManifest(share.photos.map((photo, index) => ({ ...photo, sortIndex: 1 - index })));

  expect((await reviewer.getState(version)).photos).toMatchObject([
    { photoId: share.photoIds[1], sortIndex: 0, orderIndex: 1 },
    { photoId: share.photoIds[0], sortIndex: 1, orderIndex: 0 },
  ]);
});

describe('an added photo', () => {
  it('is hidden from reviewers until its preview arrives', async () => {
    const { share, reviewer, version, replaceManifest } = await createSyncedShare();

    await replaceManifest([...share.photos, { photoId: randomUUID(), sortIndex: 2 }]);

    expect((await reviewer.getState(version)).photos).toEqual([]);
  });

  it('comes after the existing order of a reviewer', async () => {
    const { share, reviewer, version, replaceManifest } = await createSyncedShare();
    const photoId = randomUUID();
    await replaceManifest([{ photoId, sortIndex: 0 }, ...share.photos]);

    await uploadPreviews(share, [photoId]);

    expect((await reviewer.getState(version)).photos[0]?.orderIndex).toBeGreaterThan(1);
  });
});

describe('a dropped photo', () => {
  it('is sent as a tombstone', async () => {
    const { share, reviewer, photoId, version, replaceManifest } = await createSyncedShare();

    await replaceManifest(share.photos.slice(1));

    expect((await reviewer.getState(version)).removedPhotoIds).toEqual([photoId]);
    expect((await share.getState(version)).removedPhotoIds).toEqual([photoId]);
  });

  it('loses its preview and thumbnail', async () => {
    const { share, reviewer, photoId, replaceManifest } = await createSyncedShare();
    const fileCount = (await server.listStoredFiles()).length;

    await replaceManifest(share.photos.slice(1));

    expect((await reviewer.sendRequest('GET', `/previews/${photoId}`)).status).toBe(404);
    expect(await server.listStoredFiles()).toHaveLength(fileCount - 2);
  });

  it('has its votes when it returns', async () => {
    const { share, reviewer, photoId, replaceManifest } = await createSyncedShare();
    await reviewer.sendRequest('PUT', `/votes/${photoId}`, { value: 'keep' });
    await replaceManifest(share.photos.slice(1));

    await replaceManifest(share.photos);

    expect(await share.getState()).toMatchObject({
      removedPhotoIds: [],
      votes: [{ photoId, value: 'keep' }],
    });
  });
});

it('refuses a manifest that takes the share past 5,000 current and dropped photos', async () => {
  const share = await createUploadingShare(server, { photoCount: 1 });
  const outcomes = [];

  for (let editIndex = 0; editIndex < 5; editIndex += 1) {
    const photos = Array.from({ length: 1000 }, (_, sortIndex) => ({
      photoId: randomUUID(),
      sortIndex,
    }));
    outcomes.push((await share.sendRequest('PUT', '/photos', { photos })).outcome);
  }

  expect(outcomes).toEqual(['204', '204', '204', '204', '409 storage_quota_exceeded']);
});
