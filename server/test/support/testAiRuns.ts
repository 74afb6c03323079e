import { randomUUID } from 'node:crypto';

import type { AiQuota, AiRun, CreateAiRunRequest } from '@shortroll/contract';

import { requireSuccess } from './apiClient';
import { createTestRedeemer } from './testEntitlements';
import { createJpeg } from './testImages';
import type { TestServer } from './testServer';

interface TestRunOptions extends CreateAiRunRequest {
  /** Defaults to the token of a new redeemer. */
  token?: string;
  photoCount?: number;
}

export type TestRun = Awaited<ReturnType<typeof createTestRun>>;

export function createPhotoIds(photoCount: number): string[] {
  return Array.from({ length: photoCount }, () => randomUUID());
}

export function sendRunRequest(server: TestServer, token: string, body: CreateAiRunRequest) {
  return server.sendRequest('POST', '/ai/review', { token, body });
}

export function getQuota(server: TestServer, token: string): Promise<AiQuota> {
  return requireSuccess(server.sendRequest('GET', '/ai/quota', { token }));
}

/** Starts a run and uploads nothing. The result sends requests as its Pro holder. */
export async function createTestRun(server: TestServer, options: TestRunOptions = {}) {
  const {
    token: givenToken,
    photoCount = 2,
    photoIds = createPhotoIds(photoCount),
    ...fields
  } = options;
  const token = givenToken ?? (await createTestRedeemer(server)).token;
  const run: AiRun = await requireSuccess(sendRunRequest(server, token, { ...fields, photoIds }));
  /** Paths are relative to `/ai/review/:runId`. */
  const sendRequest = (method: string, path: string, body?: unknown) =>
    server.sendRequest(method, `/ai/review/${run.runId}${path}`, { token, body });
  return {
    ...run,
    token,
    photoIds,
    sendRequest,
    getRun: (): Promise<AiRun> => requireSuccess(sendRequest('GET', '')),
    getRemainingCount: async () => (await getQuota(server, token)).remainingCount,
    uploadPreview: async (photoIndex: number, jpeg?: Buffer) =>
      sendRequest('PUT', `/previews/${photoIds[photoIndex]}`, jpeg ?? (await createJpeg())),
  };
}

/** Starts a run and uploads every preview. */
export async function createUploadedRun(server: TestServer, options?: TestRunOptions) {
  const run = await createTestRun(server, options);
  for (const photoIndex of run.photoIds.keys()) {
    await requireSuccess(run.uploadPreview(photoIndex));
  }
  return run;
}
