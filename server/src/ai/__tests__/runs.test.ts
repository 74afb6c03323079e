import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';

import {
  createPhotoIds,
  createTestRun,
  createUploadedRun,
  sendRunRequest,
} from '../../../test/support/testAiRuns';
import { createTestRedeemer } from '../../../test/support/testEntitlements';
import { createJpeg } from '../../../test/support/testImages';
import { startTestServer } from '../../../test/support/testServer';
import { analyzeNextPhoto } from '../analysisJob';

const server = await startTestServer();
const { photoAnalyzer } = server.dependencies;
afterAll(server.close);
afterEach(async () => {
  vi.restoreAllMocks();
  await server.runPendingJobs();
});

describe('starting a run', () => {
  const photoId = randomUUID();

  it('returns 202 with the photos that need an upload', async () => {
    const { token } = await createTestRedeemer(server);
    const request = { runId: randomUUID(), photoIds: createPhotoIds(3) };

    const response = await sendRunRequest(server, token, request);

    expect(response.status).toBe(202);
    expect(response.body).toEqual({
      runId: request.runId,
      status: 'running',
      photoCount: 3,
      measuredCount: 0,
      missingPhotoIds: request.photoIds,
      failedPhotoIds: [],
      hints: [],
    });
  });

  it('returns the progress of the existing run on a retry', async () => {
    const run = await createTestRun(server);
    await run.uploadPreview(0);

    const response = await sendRunRequest(server, run.token, {
      runId: run.runId,
      photoIds: run.photoIds,
    });

    expect(response.body.missingPhotoIds).toEqual([run.photoIds[1]]);
  });

  it("returns 409 conflict for another holder's runId", async () => {
    const { runId, photoIds } = await createTestRun(server);
    const { token } = await createTestRedeemer(server);

    expect((await sendRunRequest(server, token, { runId, photoIds })).outcome).toBe('409 conflict');
  });

  it.each([
    ['neither photoIds nor shareId', {}],
    ['empty photoIds', { photoIds: [] }],
    ['duplicate photoIds', { photoIds: [photoId, photoId.toUpperCase()] }],
  ])('returns 400 for %s', async (_, body) => {
    const { token } = await createTestRedeemer(server);

    expect((await sendRunRequest(server, token, body)).outcome).toBe('400 invalid_request');
  });
});

describe('uploading', () => {
  it('refuses a preview over 1600 px', async () => {
    const run = await createTestRun(server);

    const response = await run.uploadPreview(0, await createJpeg(1601, 10));

    expect(response.outcome).toBe('413 preview_too_large');
  });

  it('returns 404 for a photo outside the run', async () => {
    const run = await createTestRun(server);

    const response = await run.sendRequest('PUT', `/previews/${randomUUID()}`, await createJpeg());

    expect(response.outcome).toBe('404 not_found');
  });

  it('acknowledges a repeated upload after the run has completed', async () => {
    const run = await createUploadedRun(server);
    await server.runPendingJobs();

    expect((await run.uploadPreview(0)).outcome).toBe('204');
  });

  it('fails only the missing photos on finish-uploads', async () => {
    const run = await createTestRun(server);
    await run.uploadPreview(0);

    const response = await run.sendRequest('POST', '/finish-uploads');

    expect(response.body).toMatchObject({ status: 'running', failedPhotoIds: [run.photoIds[1]] });
  });

  it('completes the run on finish-uploads when no photo is queued', async () => {
    const run = await createTestRun(server);

    expect((await run.sendRequest('POST', '/finish-uploads')).body.status).toBe('completed');
  });
});

describe('analysis', () => {
  it('measures a photo before the other previews have arrived', async () => {
    const run = await createTestRun(server);
    await run.uploadPreview(0);

    await server.runPendingJobs();

    expect(await run.getRun()).toMatchObject({ status: 'running', measuredCount: 1, hints: [] });
  });

  it('returns the hints once the run has completed', async () => {
    const run = await createUploadedRun(server, { photoCount: 1 });

    await server.runPendingJobs();

    expect((await run.getRun()).hints).toEqual([
      {
        photoId: run.photoIds[0],
        blurScore: 0.1,
        faceCount: 2,
        similarGroup: null,
        suggestion: 'keep',
        reason: 'everyone_smiling',
        measurements: expect.objectContaining({ source: 'cloud', smilingFaceCount: 2 }),
      },
    ]);
  });

  it('groups identical previews that were captured within 10 s', async () => {
    const photoIds = [randomUUID(), randomUUID(), randomUUID()] as const;
    const [firstId, secondId, thirdId] = photoIds;
    const captureOffsetsMs = { [firstId]: 0, [secondId]: 10_000, [thirdId]: 20_001 };
    const run = await createUploadedRun(server, { photoIds: [...photoIds], captureOffsetsMs });

    await server.runPendingJobs();

    const { hints } = await run.getRun();
    expect(hints.map((hint) => hint.similarGroup)).toEqual([firstId, firstId, null]);
  });

  it('fails only the photo that the analyzer rejects', async () => {
    const run = await createUploadedRun(server, { photoCount: 3 });
    vi.spyOn(photoAnalyzer, 'measurePhoto').mockRejectedValueOnce(new Error('Inference failed'));

    await server.runPendingJobs();

    expect(await run.getRun()).toMatchObject({
      status: 'completed',
      measuredCount: 2,
      failedPhotoIds: [run.photoIds[0]],
    });
  });
});

describe('cancelling', () => {
  it('returns the hints of the photos that were already measured', async () => {
    const run = await createUploadedRun(server);
    await analyzeNextPhoto(server.dependencies);

    const response = await run.sendRequest('POST', '/cancel');

    expect(response.body).toMatchObject({
      status: 'cancelled',
      hints: [{ photoId: run.photoIds[0] }],
    });
  });

  it('discards the result of an analysis in progress', async () => {
    const run = await createUploadedRun(server, { photoCount: 1 });
    const { measurePhoto } = photoAnalyzer;
    vi.spyOn(photoAnalyzer, 'measurePhoto').mockImplementationOnce(async (jpeg) => {
      await run.sendRequest('POST', '/cancel');
      return measurePhoto(jpeg);
    });

    await server.runPendingJobs();

    expect(await run.getRun()).toMatchObject({ status: 'cancelled', measuredCount: 0 });
  });

  it('leaves a completed run unchanged', async () => {
    const run = await createUploadedRun(server);
    await server.runPendingJobs();

    expect((await run.sendRequest('POST', '/cancel')).body.status).toBe('completed');
  });

  it('refuses later uploads', async () => {
    const run = await createTestRun(server);
    await run.sendRequest('POST', '/cancel');

    expect((await run.uploadPreview(0)).outcome).toBe('409 conflict');
  });
});
