import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { requireSuccess } from '../../server/test/support/apiClient';
import { createJpeg } from '../../server/test/support/testImages';
import {
  createShareWithReviewer,
  createTestShare,
  createUploadingShare,
  uploadPreviews,
  type TestShare,
} from '../../server/test/support/testShares';
import { createCluster, type Cluster } from './support/cluster';
import { createDiskStore, createS3Store } from './support/testStores';

const jpeg = await createJpeg();

describe.each([
  ['disk', createDiskStore],
  ['SeaweedFS', createS3Store],
])('%s', (_, createStore) => {
  let cluster: Cluster;
  beforeAll(async () => {
    cluster = await createCluster(await createStore());
  });
  beforeEach(() => cluster.startProcesses());
  afterAll(() => cluster.close());

  it('serves a preview that another process stored', async () => {
    const { share, reviewer, photoId } = await createShareWithReviewer(cluster);

    const path = `/shares/${share.id}/previews/${photoId}`;
    const response = await cluster.firstApi.sendRequest('GET', path, { token: reviewer.token });

    expect(await sharp(response.bytes).metadata()).toMatchObject({ width: 64, height: 48 });
  });

  describe('a process killed during an upload', () => {
    /** Kills the process after it has written the files and before it commits their row. */
    function interruptUpload({ id, token }: TestShare, photoId: string) {
      const { database, firstApi } = cluster;
      return database.runWithShareLocked(id, async () => {
        const path = `/shares/${id}/previews/${photoId}`;
        const response = firstApi.sendRequest('PUT', path, { token, body: jpeg });
        await database.waitForBlockedWrite();
        await Promise.allSettled([response, firstApi.stop('SIGKILL')]);
      });
    }

    it('orphans no file', async () => {
      const share = await createUploadingShare(cluster);
      const initialFileCount = (await cluster.store.listKeys()).length;

      await interruptUpload(share, share.photoIds[0]!);

      expect(await cluster.store.listKeys()).toHaveLength(initialFileCount + 2);
      await cluster.expectStoreToMatchDatabase();
    });

    it('leaves only the interrupted preview to be uploaded again', async () => {
      const share = await createUploadingShare(cluster);
      const [uploadedPhotoId, interruptedPhotoId] = share.photoIds as [string, string];
      await uploadPreviews(share, [uploadedPhotoId]);

      await interruptUpload(share, interruptedPhotoId);

      const response = await share.sendRequest('GET', '/missing-previews');
      expect(response.body).toEqual({ photoIds: [interruptedPhotoId] });
    });
  });

  describe('an outage', () => {
    it('fails an upload with storage_unavailable and keeps the earlier preview', async () => {
      const share = await createTestShare(cluster);

      const response = await cluster.store.runDuringOutage(() =>
        share.sendRequest('PUT', `/previews/${share.photoIds[0]}`, jpeg),
      );

      expect(response.outcome).toBe('503 storage_unavailable');
      expect((await share.sendRequest('GET', `/previews/${share.photoIds[0]}`)).outcome).toBe(
        '200',
      );
      await cluster.expectStoreToMatchDatabase();
    });

    it('fails a download with storage_unavailable', async () => {
      const { reviewer, photoId } = await createShareWithReviewer(cluster);

      const response = await cluster.store.runDuringOutage(() =>
        reviewer.sendRequest('GET', `/previews/${photoId}`),
      );

      expect(response.outcome).toBe('503 storage_unavailable');
    });

    it('does not affect votes', async () => {
      const { reviewer, photoId } = await createShareWithReviewer(cluster);

      const response = await cluster.store.runDuringOutage(() =>
        reviewer.sendRequest('PUT', `/votes/${photoId}`, { value: 'keep' }),
      );

      expect(response.outcome).toBe('204');
    });

    it('only delays the deletion of files', async () => {
      const share = await createTestShare(cluster);

      await cluster.store.runDuringOutage(async () => {
        await requireSuccess(share.sendRequest('POST', '/revoke'));
        await expect
          .poll(cluster.database.listDeletionJobs)
          .toContainEqual({ isLocked: false, hasFailed: true });
      });

      await cluster.expectStoreToMatchDatabase();
    });
  });
});
