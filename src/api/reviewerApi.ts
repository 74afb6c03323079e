import {
  createNoteResponseSchema,
  joinResponseSchema,
  reviewerStateSchema,
  voteBatchResponseSchema,
  type CreateNoteRequest,
  type CreateNoteResponse,
  type FinishRequest,
  type JoinRequest,
  type JoinResponse,
  type ReviewerState,
  type VoteBatchRequest,
  type VoteBatchResponse,
} from '@shortroll/contract';
import type { ZodType } from 'zod';

import type { ApiClient, ApiRequest } from './client';

export interface ReviewerApi {
  joinShare(body: JoinRequest): Promise<JoinResponse>;
  fetchState(shareId: string, sinceVersion: number): Promise<ReviewerState>;
  sendVotes(shareId: string, body: VoteBatchRequest): Promise<VoteBatchResponse>;
  createNote(shareId: string, body: CreateNoteRequest): Promise<CreateNoteResponse>;
  deleteNote(shareId: string, noteId: string): Promise<void>;
  finishRound(shareId: string, body: FinishRequest): Promise<void>;
}

export function createReviewerApi(
  client: ApiClient,
  getDeviceToken: (shareId: string) => Promise<string>,
): ReviewerApi {
  async function sendRequest(shareId: string, request: ApiRequest): Promise<void> {
    return client.sendRequest({ ...request, token: await getDeviceToken(shareId) });
  }

  async function fetchJson<Body>(
    shareId: string,
    request: ApiRequest,
    schema: ZodType<Body>,
  ): Promise<Body> {
    return client.fetchJson({ ...request, token: await getDeviceToken(shareId) }, schema);
  }

  return {
    joinShare: (body) =>
      client.fetchJson({ method: 'POST', path: '/shares/join', body }, joinResponseSchema),
    fetchState: (shareId, sinceVersion) =>
      fetchJson(
        shareId,
        { method: 'GET', path: `/shares/${shareId}/state`, query: { sinceVersion } },
        reviewerStateSchema,
      ),
    sendVotes: (shareId, body) =>
      fetchJson(
        shareId,
        { method: 'POST', path: `/shares/${shareId}/votes`, body },
        voteBatchResponseSchema,
      ),
    createNote: (shareId, body) =>
      fetchJson(
        shareId,
        { method: 'POST', path: `/shares/${shareId}/notes`, body },
        createNoteResponseSchema,
      ),
    deleteNote: (shareId, noteId) =>
      sendRequest(shareId, { method: 'DELETE', path: `/notes/${noteId}` }),
    finishRound: (shareId, body) =>
      sendRequest(shareId, { method: 'POST', path: `/shares/${shareId}/finish`, body }),
  };
}
