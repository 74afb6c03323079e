import { createHash, createHmac, randomBytes } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import { HttpError } from '../http/httpError';

const REVIEWER_TOKEN_PREFIX = 'reviewer_';

/** Returns 256 random bits after a prefix that identifies the kind of token. */
export function createRandomToken(prefix: string): string {
  return prefix + randomBytes(32).toString('base64url');
}

/** The token depends only on its inputs, so that concurrent retries of a join agree on it. */
export function deriveReviewerToken(shareId: string, joinSecret: string): string {
  return REVIEWER_TOKEN_PREFIX + computeHmac(joinSecret, shareId);
}

export function isReviewerToken(token: string): boolean {
  return token.startsWith(REVIEWER_TOKEN_PREFIX);
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function computeHmac(key: string, message: string): string {
  return createHmac('sha256', key).update(message).digest('base64url');
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) {
    throw new HttpError('unauthorized', 'The Authorization header must contain a bearer token');
  }
  return token;
}
