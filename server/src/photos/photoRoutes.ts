import { replaceManifestRequestSchema } from '@shortroll/contract';
import type { FastifyInstance } from 'fastify';

import { shareParamsSchema } from '../http/params';
import { addRoute, type RouteContext } from '../http/route';
import { runWithShareLock } from '../shares/shareLock';
import { replaceManifest } from './manifestService';

export function addPhotoRoutes(
  server: FastifyInstance,
  { dependencies, access }: RouteContext,
): void {
  addRoute(server, {
    method: 'PUT',
    url: '/shares/:shareId/photos',
    summary: 'Replace the photo manifest',
    access: access.shareHost,
    schema: { params: shareParamsSchema, body: replaceManifestRequestSchema },
    handleRequest: ({ caller, body }) =>
      runWithShareLock(dependencies, caller, (transaction, share) =>
        replaceManifest(transaction, share.id, body.photos),
      ),
  });
}
