import {
  voteBatchRequestSchema,
  voteBatchResponseSchema,
  voteRequestSchema,
} from '@shortroll/contract';
import type { FastifyInstance } from 'fastify';

import { photoParamsSchema, shareParamsSchema } from '../http/params';
import { addRoute, type RouteContext } from '../http/route';
import { createVoteService } from './voteService';

export function addVoteRoutes(
  server: FastifyInstance,
  { dependencies, access }: RouteContext,
): void {
  const service = createVoteService(dependencies);

  addRoute(server, {
    method: 'PUT',
    url: '/shares/:shareId/votes/:photoId',
    summary: 'Set or retract a vote',
    access: access.shareReviewer,
    schema: { params: photoParamsSchema, body: voteRequestSchema },
    handleRequest: ({ caller, params, body }) =>
      service.saveVote(caller, { ...body, photoId: params.photoId }),
  });

  addRoute(server, {
    method: 'POST',
    url: '/shares/:shareId/votes',
    summary: 'Set or retract several votes',
    access: access.shareReviewer,
    schema: { params: shareParamsSchema, body: voteBatchRequestSchema },
    response: voteBatchResponseSchema,
    handleRequest: ({ caller, body }) => service.saveVoteBatch(caller, body.votes),
  });
}
