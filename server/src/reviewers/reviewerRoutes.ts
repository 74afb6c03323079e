import {
  finishRequestSchema,
  idSchema,
  joinRequestSchema,
  joinResponseSchema,
} from '@shortroll/contract';
import type { FastifyInstance } from 'fastify';

import { shareParamsSchema } from '../http/params';
import { addRoute, type RouteContext } from '../http/route';
import { getClientAddress } from '../rateLimits/requestRateLimit';
import { joinShare } from './joinService';
import { createReviewerService } from './reviewerService';

export function addReviewerRoutes(
  server: FastifyInstance,
  { dependencies, access }: RouteContext,
): void {
  const service = createReviewerService(dependencies);

  addRoute(server, {
    method: 'POST',
    url: '/shares/join',
    summary: 'Join a share by code or link',
    access: access.anyone,
    schema: { body: joinRequestSchema },
    response: joinResponseSchema,
    handleRequest: ({ body, request }) => joinShare(dependencies, body, getClientAddress(request)),
  });

  addRoute(server, {
    method: 'POST',
    url: '/shares/:shareId/finish',
    summary: 'Tell the host that the reviewer has finished a round',
    access: access.shareReviewer,
    schema: { params: shareParamsSchema, body: finishRequestSchema },
    handleRequest: ({ caller, body }) => service.finishRound(caller, body.roundNumber),
  });

  addRoute(server, {
    method: 'DELETE',
    url: '/shares/:shareId/reviewers/:reviewerId',
    summary: 'Remove a reviewer with their votes and notes',
    access: access.shareHost,
    schema: { params: shareParamsSchema.extend({ reviewerId: idSchema }) },
    handleRequest: ({ caller, params }) => service.removeReviewer(caller, params.reviewerId),
  });
}
