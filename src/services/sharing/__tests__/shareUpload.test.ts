import { joinAsReviewer } from '@test/support/apiReviewer.mts';
import { createTestHost, createTestReview, startServerForTests } from '@test/support/testHost';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import type { ApiClient } from '@/api/client';

import { createServices } from '../../createServices';
import { loadShareOverview } from '../shareOverview';

const server = await startServerForTests();

const PREVIEW_FAULT = { method: 'PUT', path: '/previews/', effect: 'fail' } as const;
const ACTIVATION_FAULT = { path: '/activate$', effect: 'fail', count: 1 } as const;

/** Keeps the requests whose path matches `pathPattern` on the phone until `releaseRequest`. */
function holdRequest(apiClient: ApiClient, pathPattern: RegExp) {
  const { fetchJson } = apiClient;
  let resolveHold: (() => void) | undefined;
  vi.spyOn(apiClient, 'fetchJson').mockImplementation(async (request, schema) => {
    if (pathPattern.test(request.path)) {
      await new Promise<void>((resolve) => (resolveHold = resolve));
    }
    return fetchJson(request, schema);
  });
  return {
    waitUntilHeld: () => vi.waitUntil(() => resolveHold !== undefined, 20_000),
    releaseRequest: () => resolveHold?.(),
  };
}

describe('startShare', () => {
  it('shows reviewers only the selected photos', async () => {
    const { shareProject, photoIds } = await createTestHost(server);

    const { code } = await shareProject({ photoIds: [photoIds[1]] });

    const { photos } = await (await joinAsReviewer(server.url, code)).fetchState();
    expect(photos.map((photo) => photo.photoId)).toEqual([photoIds[1]]);
  });

  it('succeeds on a retry after the response was lost', async () => {
    const { shareProject } = await createTestHost(server);
    server.addFault({ path: '^/shares$', effect: 'drop_response', count: 1 });
    await expect(shareProject()).rejects.toMatchObject({ code: 'network_error' });

    expect(await shareProject()).toMatchObject({ status: 'active' });
  });

  it('deletes the share of a project that was deleted during the request', async () => {
    const { sharing, projects, apiClient, projectId, photoIds } = await createTestHost(server);
    const creation = holdRequest(apiClient, /^\/shares$/);
    const start = sharing.startShare(projectId, { photoIds, expiryDays: 7, showAi: false });
    await creation.waitUntilHeld();
    await projects.deleteProject(projectId);
    await sharing.flushOutbox();

    creation.releaseRequest();
    await start;

    expect(server.listRequests().at(-1)).toMatchObject({ method: 'DELETE' });
  });

  it('drops and reports an unreadable photo', async () => {
    const { shareProject, platform, database, projectId, photoIds } = await createTestHost(server);
    vi.spyOn(platform.imageProcessor, 'decodeAsset').mockRejectedValueOnce(new Error('Corrupt'));

    await shareProject();

    expect(await loadShareOverview(database, projectId)).toMatchObject({
      share: { status: 'active' },
      uploadedCount: 2,
      unreadablePhotoIds: [photoIds[0]],
    });
  });

  it('does not activate a share whose photos are all unreadable', async () => {
    const { shareProject, platform } = await createTestHost(server);
    vi.spyOn(platform.imageProcessor, 'decodeAsset').mockRejectedValue(new Error('Corrupt'));

    expect(await shareProject()).toMatchObject({ status: 'uploading' });
  });

  it('leaves the share uploading and records the error when an upload fails', async () => {
    const { shareProject, sharing, projectId } = await createTestHost(server);
    server.addFault(PREVIEW_FAULT);

    expect(await shareProject()).toMatchObject({ status: 'uploading' });
    expect(sharing.uploadStore.getState()[projectId]).toMatchObject({ error: { status: 500 } });
  });
});

describe('resuming', () => {
  it('uploads no preview that the server already has', async () => {
    const { shareProject, sharing, platform, projectId, findShare } = await createTestHost(server, {
      photoCount: 1,
    });
    server.addFault({ ...PREVIEW_FAULT, effect: 'drop_response' });
    await shareProject();
    const uploadFile = vi.spyOn(platform.fileTransfer, 'uploadFile');

    await sharing.resumeUpload(projectId);

    expect(await findShare()).toMatchObject({ status: 'active' });
    expect(uploadFile).not.toHaveBeenCalled();
  });

  it('starts by itself after a restart', async () => {
    const { shareProject, platform, findShare } = await createTestHost(server);
    server.addFault(PREVIEW_FAULT);
    await shareProject();
    server.clearFaults();

    onTestFinished((await createServices(platform)).sharing.startBackgroundWork());

    await expect.poll(findShare).toMatchObject({ status: 'active' });
  });
});

describe('cancelUpload', () => {
  it('deletes the previews and returns the project to unshared', async () => {
    const host = await createTestHost(server);
    server.addFault(ACTIVATION_FAULT);
    await host.shareProject();

    await host.sharing.cancelUpload(host.projectId);

    expect(await host.listStoredFiles()).toEqual([]);
    expect(await host.findShare()).toBeNull();
  });

  it('deletes the previews later when the server cannot be reached', async () => {
    const { shareProject, sharing, projectId, listStoredFiles } = await createTestHost(server);
    server.addFault(ACTIVATION_FAULT);
    await shareProject();
    server.addFault({ method: 'DELETE', effect: 'fail' });
    await sharing.cancelUpload(projectId);
    server.clearFaults();

    await sharing.flushOutbox();

    expect(await listStoredFiles()).toEqual([]);
  });

  it('aborts transfers that are in flight', async () => {
    const { sharing, platform, projectId, photoIds } = await createTestHost(server);
    const uploadFile = vi.spyOn(platform.fileTransfer, 'uploadFile');
    server.addFault({ method: 'PUT', path: '/previews/', delayMs: 120_000 });
    await sharing.startShare(projectId, { photoIds, expiryDays: 7, showAi: false });
    await vi.waitUntil(() => uploadFile.mock.lastCall, 20_000);

    await sharing.cancelUpload(projectId);

    expect(uploadFile.mock.lastCall?.[0].signal.aborted).toBe(true);
  });

  it('deletes a share whose activation is in flight', async () => {
    const { sharing, apiClient, projectId, photoIds, listStoredFiles } =
      await createTestHost(server);
    const activation = holdRequest(apiClient, /\/activate$/);
    await sharing.startShare(projectId, { photoIds, expiryDays: 7, showAi: false });
    await activation.waitUntilHeld();

    const cancellation = sharing.cancelUpload(projectId);
    activation.releaseRequest();
    await cancellation;

    expect(await listStoredFiles()).toEqual([]);
  });

  it('returns a reopened share to revoked', async () => {
    const { shareProject, sharing, projectId, findShare } = await createTestReview(server);
    await sharing.revokeShare(projectId);
    server.addFault(ACTIVATION_FAULT);
    await shareProject();

    await sharing.cancelUpload(projectId);

    expect(await findShare()).toMatchObject({ status: 'revoked' });
  });

  it('keeps an active share open and drops only the photos being added', async () => {
    const { shareProject, sharing, database, projectId, photoIds } = await createTestHost(server);
    await shareProject({ photoIds: [photoIds[0]] });
    server.addFault(PREVIEW_FAULT);
    await sharing.addPhotos(projectId, [photoIds[1]]);

    await sharing.cancelUpload(projectId);

    expect(await loadShareOverview(database, projectId)).toMatchObject({
      share: { status: 'active' },
      photoIds: [photoIds[0]],
    });
  });
});

describe('addPhotos', () => {
  it('shows the added photos to a reviewer who has joined', async () => {
    const { shareProject, sharing, projectId, photoIds } = await createTestHost(server);
    const { code } = await shareProject({ photoIds: [photoIds[0]] });
    const reviewer = await joinAsReviewer(server.url, code);

    await sharing.addPhotos(projectId, photoIds.slice(1));
    await sharing.resumeUpload(projectId);

    expect((await reviewer.fetchState()).photos).toHaveLength(3);
  });
});
