import {
  sessionSchema,
  signInCodeRequestSchema,
  verifyCodeRequestSchema,
} from '@shortroll/contract';
import type { FastifyInstance } from 'fastify';

import { getBearerToken } from '../access/tokens';
import { addRoute, type RouteContext } from '../http/route';
import { getClientAddress } from '../rateLimits/requestRateLimit';
import { createAuthService } from './authService';

export function addAuthRoutes(
  server: FastifyInstance,
  { dependencies, access }: RouteContext,
): void {
  const service = createAuthService(dependencies);

  addRoute(server, {
    method: 'POST',
    url: '/auth/request',
    summary: 'Email a sign-in code',
    access: access.anyone,
    schema: { body: signInCodeRequestSchema },
    handleRequest: ({ body, request }) =>
      service.sendCode(body.email, body.language, getClientAddress(request)),
  });

  addRoute(server, {
    method: 'POST',
    url: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    access: access.anyone,
    schema: { body: verifyCodeRequestSchema },
    response: sessionSchema,
    handleRequest: ({ body }) => service.verifyCode(body.email, body.code),
  });

  addRoute(server, {
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'Revoke the session token',
    access: access.host,
    handleRequest: ({ request }) => service.revokeSession(getBearerToken(request)),
  });
}
