import {
  aiQuotaSchema,
  aiRunSchema,
  type AiQuota,
  type AiRun,
  type CreateAiRunRequest,
} from '@shortroll/contract';

import type { ApiClient, ApiRequest } from './client';

export interface AiApi {
  fetchQuota(): Promise<AiQuota>;
  createRun(body: CreateAiRunRequest): Promise<AiRun>;
  fetchRun(runId: string, signal: AbortSignal): Promise<AiRun>;
  finishUploads(runId: string): Promise<AiRun>;
  cancelRun(runId: string): Promise<AiRun>;
  deleteCloudData(): Promise<void>;
}

export function createAiApi(
  { fetchJson, sendRequest }: ApiClient,
  runWithToken: <Result>(request: (token: string) => Promise<Result>) => Promise<Result>,
): AiApi {
  function requestRun(request: ApiRequest): Promise<AiRun> {
    return runWithToken((token) => fetchJson({ ...request, token }, aiRunSchema));
  }

  return {
    fetchQuota: () =>
      runWithToken((token) =>
        fetchJson({ method: 'GET', path: '/ai/quota', token }, aiQuotaSchema),
      ),
    createRun: (body) => requestRun({ method: 'POST', path: '/ai/review', body }),
    fetchRun: (runId, signal) => requestRun({ method: 'GET', path: `/ai/review/${runId}`, signal }),
    finishUploads: (runId) =>
      requestRun({ method: 'POST', path: `/ai/review/${runId}/finish-uploads` }),
    cancelRun: (runId) => requestRun({ method: 'POST', path: `/ai/review/${runId}/cancel` }),
    deleteCloudData: () =>
      runWithToken((token) => sendRequest({ method: 'DELETE', path: '/ai/cloud-data', token })),
  };
}
