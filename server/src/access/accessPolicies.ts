import { idSchema } from '@shortroll/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { createClosedError, createShareNotFoundError } from '../shares/shareErrors';
import { isShareOpen } from '../shares/shareStatus';
import { createAccessRepository, type PathIds, type SessionAccess } from './accessRepository';
import type { Host, ShareHost, ShareMember, ShareReviewer } from './callers';
import { getBearerToken, hashToken, isReviewerToken } from './tokens';

const pathIdSchema = idSchema.nullable().default(null).catch(null);
const pathIdsSchema = z.object({ shareId: pathIdSchema, photoId: pathIdSchema });
const NO_PATH_IDS: PathIds = { shareId: null, photoId: null };

interface PathPreview {
  /** The preview of the route's `:photoId` in the caller's share, if there is one. */
  previewId: string | null;
}

export interface AccessPolicy<Caller> {
  description: string;
  /** True when only a valid bearer token passes, so that rate limits can count per token. */
  requiresToken: boolean;
  /** Returns the caller, or throws an `HttpError`. */
  authorizeRequest(request: FastifyRequest): Promise<Caller>;
}

/** The `share` policies check the caller against the route's `:shareId`. */
export interface AccessPolicies {
  anyone: AccessPolicy<null>;
  host: AccessPolicy<Host>;
  hostOrReviewer: AccessPolicy<Host | ShareReviewer>;
  shareHost: AccessPolicy<ShareHost>;
  shareReviewer: AccessPolicy<ShareReviewer>;
  shareMember: AccessPolicy<ShareMember & PathPreview>;
}

export function createTokenPolicy<Caller>(
  description: string,
  authorizeToken: (token: string, request: FastifyRequest) => Promise<Caller>,
): AccessPolicy<Caller> {
  return {
    description,
    requiresToken: true,
    authorizeRequest: async (request) => authorizeToken(getBearerToken(request), request),
  };
}

export function createAccessPolicies({
  database,
  getCurrentTime,
}: ServerDependencies): AccessPolicies {
  const repository = createAccessRepository(database);

  async function authorizeHost(
    token: string,
    pathIds = NO_PATH_IDS,
  ): Promise<Host & SessionAccess> {
    const session = await repository.findSession(hashToken(token), pathIds);
    if (!session) {
      throw new HttpError('unauthorized', 'The bearer token is not a valid session token');
    }
    return { role: 'host', ...session };
  }

  async function authorizeReviewer(
    token: string,
    pathIds = NO_PATH_IDS,
  ): Promise<ShareReviewer & PathPreview> {
    const reviewer = await repository.findReviewer(hashToken(token), pathIds);
    // Deleting a share deletes its reviewers, so an unknown reviewer token also means `closed`.
    if (reviewer?.status !== 'active' || !isShareOpen(reviewer.share, getCurrentTime())) {
      throw createClosedError();
    }
    return { role: 'reviewer', ...reviewer };
  }

  async function authorizeMember(
    token: string,
    request: FastifyRequest,
  ): Promise<ShareMember & PathPreview> {
    const pathIds = pathIdsSchema.parse(request.params);
    const caller = isReviewerToken(token)
      ? await authorizeReviewer(token, pathIds)
      : await authorizeHost(token, pathIds);
    if (caller.share === null || caller.share.id !== pathIds.shareId) {
      throw createShareNotFoundError();
    }
    return { ...caller, share: caller.share };
  }

  return {
    anyone: { description: 'anyone', requiresToken: false, authorizeRequest: async () => null },
    host: createTokenPolicy('a signed-in host', (token) => authorizeHost(token)),
    hostOrReviewer: createTokenPolicy<Host | ShareReviewer>('a host or a reviewer', (token) =>
      isReviewerToken(token) ? authorizeReviewer(token) : authorizeHost(token),
    ),
    shareMember: createTokenPolicy('the host or a reviewer of the share', authorizeMember),
    shareHost: createTokenPolicy('the host of the share', async (token, request) => {
      const member = await authorizeMember(token, request);
      if (member.role !== 'host') {
        throw new HttpError('forbidden', 'The route requires the host role');
      }
      return member;
    }),
    shareReviewer: createTokenPolicy('a reviewer of the share', async (token, request) => {
      const member = await authorizeMember(token, request);
      if (member.role !== 'reviewer') {
        throw new HttpError('forbidden', 'The route requires the reviewer role');
      }
      return member;
    }),
  };
}
