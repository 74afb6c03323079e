import { afterAll, afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createJpeg } from '../../../test/support/testImages';
import { runDelayedJobs } from '../../../test/support/testJobs';
import { startTestServer } from '../../../test/support/testServer';
import { createUploadingShare, type TestShare } from '../../../test/support/testShares';
import { HttpError } from '../../http/httpError';

const onFileWritten = vi.fn<(key: string) => Promise<void>>();
const server = await startTestServer({
  overrideDependencies: ({ storage }) => ({
    storage: {
      ...storage,
      writeFile: (key, contents) => storage.writeFile(key, contents).then(() => onFileWritten(key)),
    },
  }),
});
afterAll(server.close);

let share: TestShare;
beforeEach(async () => {
  onFileWritten.mockReset();
  share = await createUploadingShare(server, { photoCount: 1 });
});
afterEach(() => share.sendRequest('DELETE', ''));

async function uploadPreview() {
  return share.sendRequest('PUT', `/previews/${share.photoIds[0]}`, await createJpeg());
}

/** Suspends an upload between its file writes and its commit, and returns a function to resume. */
async function startSuspendedUpload() {
  let resumeWrites = () => {};
  onFileWritten.mockReturnValue(new Promise((resolve) => (resumeWrites = resolve)));
  const response = uploadPreview();
  await vi.waitUntil(() => onFileWritten.mock.calls.length === 2, { timeout: 30_000 });
  return () => {
    resumeWrites();
    return response;
  };
}

it.each([
  ['cancel', '/previews', '409 conflict'],
  ['share deletion', '', '404 not_found'],
])('leaves no file when a %s races an upload', async (_, path, expectedOutcome) => {
  const resumeUpload = await startSuspendedUpload();
  await share.sendRequest('DELETE', path);

  const response = await resumeUpload();

  expect(response.outcome).toBe(expectedOutcome);
  expect(await server.listStoredFiles()).toEqual([]);
});

it('deletes the files of an upload that never commits', async () => {
  const resumeUpload = await startSuspendedUpload();

  await runDelayedJobs(server);

  expect(await server.listStoredFiles()).toEqual([]);
  await resumeUpload();
});

it('does not commit an upload whose files were already deleted', async () => {
  const resumeUpload = await startSuspendedUpload();
  await runDelayedJobs(server);

  expect((await resumeUpload()).outcome).toBe('503 storage_unavailable');
});

it('keeps the files of a committed upload', async () => {
  await uploadPreview();

  await runDelayedJobs(server);

  expect(await server.listStoredFiles()).toHaveLength(2);
});

it('deletes a file that the store writes after the upload has failed', async () => {
  onFileWritten.mockRejectedValueOnce(new HttpError('storage_unavailable', 'The write timed out'));
  await uploadPreview();
  await server.runPendingJobs();
  const [key] = onFileWritten.mock.calls[0]!;
  await server.dependencies.storage.writeFile(key, await createJpeg());

  await runDelayedJobs(server);

  expect(await server.listStoredFiles()).toEqual([]);
});
