import rateLimit, { normalizeIP, type FastifyRateLimitStore } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { getBearerToken, hashToken } from '../access/tokens';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { createRequestCounter } from './requestCounter';

/** The caller's IPv4 address or IPv6 /64 network, as reported by trusted proxies only. */
export function getClientAddress(request: FastifyRequest): string {
  // The address is undefined once the client has disconnected.
  return request.ip ? normalizeIP(request.ip) : 'disconnected';
}

/** The limit runs after the route's access policy, so a token is valid by now. */
function getRateLimitKey(request: FastifyRequest): string {
  return request.routeOptions.config.access?.requiresToken
    ? hashToken(getBearerToken(request))
    : getClientAddress(request);
}

/** Limits requests per token, or per address on the routes that need no token. */
export async function registerRequestRateLimit(
  server: FastifyInstance,
  dependencies: ServerDependencies,
): Promise<void> {
  const countRequest = createRequestCounter(dependencies);

  class DatabaseStore implements FastifyRateLimitStore {
    incr(key: string, callback: Parameters<FastifyRateLimitStore['incr']>[1]): void {
      countRequest(key).then((result) => callback(null, result), callback);
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  }

  await server.register(rateLimit, {
    max: dependencies.settings.REQUESTS_PER_MINUTE,
    store: DatabaseStore,
    keyGenerator: getRateLimitKey,
    errorResponseBuilder: (_request, { max }) =>
      new HttpError('rate_limited', `More than ${max} requests in one minute`),
  });
}
