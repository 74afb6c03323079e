import { randomUUID } from 'node:crypto';

import type {
  CreateShareRequest,
  HostShare,
  HostState,
  JoinRequest,
  JoinResponse,
  ReviewerState,
} from '@shortroll/contract';

import { requireSuccess } from './apiClient';
import { createJpeg } from './testImages';
import type { TestServer } from './testServer';

type Api = Pick<TestServer, 'sendRequest' | 'signIn'>;

interface TestShareOptions extends Partial<Omit<CreateShareRequest, 'photos'>> {
  /** Defaults to the token of a new account. */
  token?: string;
  photoCount?: number;
  getPhotoFields?(index: number): Partial<CreateShareRequest['photos'][number]>;
}

export type TestShare = Awaited<ReturnType<typeof createUploadingShare>>;
export type TestReviewer = Awaited<ReturnType<typeof joinTestShare>>;

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Sends requests with one token. Paths are relative to `/shares/:shareId`. */
function createShareClient<State>(server: Api, shareId: string, token: string) {
  const sendRequest = (method: string, path: string, body?: unknown) =>
    server.sendRequest(method, `/shares/${shareId}${path}`, { token, body });
  const getState = (sinceVersion = 0): Promise<State> =>
    requireSuccess(sendRequest('GET', `/state?sinceVersion=${sinceVersion}`));
  return { token, sendRequest, getState };
}

/** Creates a share without previews. The result sends requests as its host. */
export async function createUploadingShare(server: Api, options: TestShareOptions = {}) {
  const { token: givenToken, photoCount = 2, getPhotoFields, ...fields } = options;
  const token = givenToken ?? (await server.signIn(createEmail())).token;
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    photoId: randomUUID() as string,
    sortIndex: index,
    ...getPhotoFields?.(index),
  }));
  const body = { id: randomUUID(), projectId: randomUUID(), title: 'Wedding', photos, ...fields };
  const share: HostShare = await requireSuccess(
    server.sendRequest('POST', '/shares', { token, body }),
  );
  return {
    ...share,
    ...createShareClient<HostState>(server, share.id, token),
    photos,
    photoIds: photos.map((photo) => photo.photoId),
  };
}

export async function uploadPreviews(share: TestShare, photoIds = share.photoIds) {
  const jpeg = await createJpeg();
  for (const photoId of photoIds) {
    await requireSuccess(share.sendRequest('PUT', `/previews/${photoId}`, jpeg));
  }
}

export async function uploadAndActivate(share: TestShare): Promise<TestShare> {
  await uploadPreviews(share);
  return { ...share, ...(await requireSuccess(share.sendRequest('POST', '/activate'))) };
}

/** Creates an active share. The result sends requests as its host. */
export async function createTestShare(server: Api, options?: TestShareOptions) {
  return uploadAndActivate(await createUploadingShare(server, options));
}

export function sendJoinRequest(
  server: Api,
  fields: Partial<JoinRequest>,
  headers?: Record<string, string>,
) {
  return server.sendRequest('POST', '/shares/join', {
    body: { displayName: 'Maya', ...fields },
    headers,
  });
}

/** Joins by code. The result sends requests as the reviewer. */
export async function joinTestShare(server: Api, share: TestShare, fields?: Partial<JoinRequest>) {
  const request = { code: share.code, joinSecret: randomUUID(), ...fields };
  const response: JoinResponse = await requireSuccess(sendJoinRequest(server, request));
  return {
    ...response,
    ...createShareClient<ReviewerState>(server, share.id, response.deviceToken),
    joinSecret: request.joinSecret,
  };
}

export async function createShareWithReviewer(server: Api, options?: TestShareOptions) {
  const share = await createTestShare(server, options);
  return { share, reviewer: await joinTestShare(server, share), photoId: share.photoIds[0]! };
}
