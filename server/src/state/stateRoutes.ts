import { hostStateSchema, reviewerStateSchema, stateQuerySchema } from '@shortroll/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { shareParamsSchema } from '../http/params';
import { addRoute, type RouteContext } from '../http/route';
import { createStateService } from './stateService';

export function addStateRoutes(
  server: FastifyInstance,
  { dependencies, access }: RouteContext,
): void {
  const service = createStateService(dependencies);

  addRoute(server, {
    method: 'GET',
    url: '/shares/:shareId/state',
    summary: 'Get one page of the changes after a version',
    access: access.shareMember,
    schema: { params: shareParamsSchema, querystring: stateQuerySchema },
    response: z.union([hostStateSchema, reviewerStateSchema]),
    handleRequest: ({ caller, query }) =>
      caller.role === 'host'
        ? service.getHostState(caller, query.sinceVersion)
        : service.getReviewerState(caller, query.sinceVersion),
  });
}
