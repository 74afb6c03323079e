import {
  hostShareSchema,
  publishShortlistRequestSchema,
  startRoundRequestSchema,
} from '@shortroll/contract';
import type { FastifyInstance } from 'fastify';

import { shareParamsSchema } from '../http/params';
import { addRoute, type RouteContext } from '../http/route';
import { createResultService } from './resultService';

export function addResultRoutes(
  server: FastifyInstance,
  { dependencies, access }: RouteContext,
): void {
  const service = createResultService(dependencies);

  addRoute(server, {
    method: 'POST',
    url: '/shares/:shareId/rounds',
    summary: 'Ask the reviewers again about some photos',
    access: access.shareHost,
    schema: { params: shareParamsSchema, body: startRoundRequestSchema },
    response: hostShareSchema,
    handleRequest: ({ caller, body }) => service.startRound(caller, body),
  });

  addRoute(server, {
    method: 'PUT',
    url: '/shares/:shareId/shortlist',
    summary: 'Publish the final shortlist',
    access: access.shareHost,
    schema: { params: shareParamsSchema, body: publishShortlistRequestSchema },
    response: hostShareSchema,
    handleRequest: ({ caller, body }) => service.publishShortlist(caller, body.photoIds),
  });

  addRoute(server, {
    method: 'DELETE',
    url: '/shares/:shareId/shortlist',
    summary: 'Unpublish the shortlist',
    access: access.shareHost,
    schema: { params: shareParamsSchema },
    response: hostShareSchema,
    handleRequest: ({ caller }) => service.unpublishShortlist(caller),
  });
}
