import { rm, writeFile } from 'node:fs/promises';

import { afterAll, expect, it } from 'vitest';

import { createJpeg } from '../../../test/support/testImages';
import { startTestServer } from '../../../test/support/testServer';
import { createTestShare } from '../../../test/support/testShares';

const server = await startTestServer();
afterAll(server.close);

const share = await createTestShare(server, { photoCount: 1 });
const previewPath = `/previews/${share.photoIds[0]}`;

// A regular file in place of the storage directory makes every read and write fail.
await rm(server.dependencies.settings.STORAGE_DIRECTORY, { recursive: true });
await writeFile(server.dependencies.settings.STORAGE_DIRECTORY, '');

it('returns storage_unavailable when a write fails', async () => {
  const response = await share.sendRequest('PUT', previewPath, await createJpeg());

  expect(response.outcome).toBe('503 storage_unavailable');
});

it('returns storage_unavailable when a read fails', async () => {
  expect((await share.sendRequest('GET', previewPath)).outcome).toBe('503 storage_unavailable');
});
