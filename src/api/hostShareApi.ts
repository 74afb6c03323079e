import {
  createNoteResponseSchema,
  hostShareSchema,
  hostStateSchema,
  missingPreviewsSchema,
  type CreateNoteRequest,
  type CreateNoteResponse,
  type CreateShareRequest,
  type HostShare,
  type HostState,
  type ManifestPhoto,
  type MissingPreviews,
  type StartRoundRequest,
  type UpdateShareRequest,
} from '@shortroll/contract';
import type { ZodType } from 'zod';

import type { ApiClient, ApiRequest } from './client';

export interface HostShareApi {
  createShare(body: CreateShareRequest): Promise<HostShare>;
  updateShare(shareId: string, body: UpdateShareRequest): Promise<HostShare>;
  activateShare(shareId: string): Promise<HostShare>;
  revokeShare(shareId: string): Promise<HostShare>;
  reopenShare(shareId: string): Promise<HostShare>;
  rotateInvitation(shareId: string): Promise<HostShare>;
  startRound(shareId: string, body: StartRoundRequest): Promise<HostShare>;
  publishShortlist(shareId: string, photoIds: string[]): Promise<HostShare>;
  unpublishShortlist(shareId: string): Promise<HostShare>;
  deleteShare(shareId: string): Promise<void>;
  replaceManifest(shareId: string, photos: ManifestPhoto[]): Promise<void>;
  fetchMissingPreviews(shareId: string): Promise<MissingPreviews>;
  deletePreviews(shareId: string): Promise<void>;
  fetchState(shareId: string, sinceVersion: number): Promise<HostState>;
  removeReviewer(shareId: string, reviewerId: string): Promise<void>;
  createNote(shareId: string, body: CreateNoteRequest): Promise<CreateNoteResponse>;
  deleteNote(noteId: string): Promise<void>;
}

export function createHostShareApi(
  client: ApiClient,
  runWithToken: <Result>(request: (token: string) => Promise<Result>) => Promise<Result>,
): HostShareApi {
  function sendRequest(method: ApiRequest['method'], path: string, body?: unknown): Promise<void> {
    return runWithToken((token) => client.sendRequest({ method, path, body, token }));
  }

  function fetchJson<Body>(request: ApiRequest, schema: ZodType<Body>): Promise<Body> {
    return runWithToken((token) => client.fetchJson({ ...request, token }, schema));
  }

  function fetchShare(
    method: ApiRequest['method'],
    path: string,
    body?: unknown,
  ): Promise<HostShare> {
    return fetchJson({ method, path, body }, hostShareSchema);
  }

  return {
    createShare: (body) => fetchShare('POST', '/shares', body),
    updateShare: (shareId, body) => fetchShare('PATCH', `/shares/${shareId}`, body),
    activateShare: (shareId) => fetchShare('POST', `/shares/${shareId}/activate`),
    revokeShare: (shareId) => fetchShare('POST', `/shares/${shareId}/revoke`),
    reopenShare: (shareId) => fetchShare('POST', `/shares/${shareId}/reopen`),
    rotateInvitation: (shareId) => fetchShare('POST', `/shares/${shareId}/rotate`),
    startRound: (shareId, body) => fetchShare('POST', `/shares/${shareId}/rounds`, body),
    publishShortlist: (shareId, photoIds) =>
      fetchShare('PUT', `/shares/${shareId}/shortlist`, { photoIds }),
    unpublishShortlist: (shareId) => fetchShare('DELETE', `/shares/${shareId}/shortlist`),
    deleteShare: (shareId) => sendRequest('DELETE', `/shares/${shareId}`),
    replaceManifest: (shareId, photos) =>
      sendRequest('PUT', `/shares/${shareId}/photos`, { photos }),
    fetchMissingPreviews: (shareId) =>
      fetchJson(
        { method: 'GET', path: `/shares/${shareId}/missing-previews` },
        missingPreviewsSchema,
      ),
    deletePreviews: (shareId) => sendRequest('DELETE', `/shares/${shareId}/previews`),
    fetchState: (shareId, sinceVersion) =>
      fetchJson(
        { method: 'GET', path: `/shares/${shareId}/state`, query: { sinceVersion } },
        hostStateSchema,
      ),
    removeReviewer: (shareId, reviewerId) =>
      sendRequest('DELETE', `/shares/${shareId}/reviewers/${reviewerId}`),
    createNote: (shareId, body) =>
      fetchJson(
        { method: 'POST', path: `/shares/${shareId}/notes`, body },
        createNoteResponseSchema,
      ),
    deleteNote: (noteId) => sendRequest('DELETE', `/notes/${noteId}`),
  };
}
