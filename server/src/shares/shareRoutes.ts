import {
  createShareRequestSchema,
  hostShareSchema,
  updateShareRequestSchema,
} from '@shortroll/contract';
import type { FastifyInstance } from 'fastify';

import { shareParamsSchema } from '../http/params';
import { addRoute, type RouteContext } from '../http/route';
import { createShareService } from './shareService';

export function addShareRoutes(
  server: FastifyInstance,
  { dependencies, access }: RouteContext,
): void {
  const service = createShareService(dependencies);

  addRoute(server, {
    method: 'POST',
    url: '/shares',
    summary: 'Create a share from a photo manifest',
    access: access.host,
    schema: { body: createShareRequestSchema },
    response: hostShareSchema,
    handleRequest: ({ caller, body }) =>
      service.createShare({ ...body, hostUserId: caller.userId }),
  });

  addRoute(server, {
    method: 'PATCH',
    url: '/shares/:shareId',
    summary: 'Change the title, the AI toggle or the expiry',
    access: access.shareHost,
    schema: { params: shareParamsSchema, body: updateShareRequestSchema },
    response: hostShareSchema,
    handleRequest: ({ caller, body }) => service.updateShare(caller, body),
  });

  addRoute(server, {
    method: 'POST',
    url: '/shares/:shareId/activate',
    summary: 'Open the share once every preview has arrived',
    access: access.shareHost,
    schema: { params: shareParamsSchema },
    response: hostShareSchema,
    handleRequest: ({ caller }) => service.activateShare(caller),
  });

  addRoute(server, {
    method: 'POST',
    url: '/shares/:shareId/revoke',
    summary: 'Close the share and delete its previews',
    access: access.shareHost,
    schema: { params: shareParamsSchema },
    response: hostShareSchema,
    handleRequest: ({ caller }) => service.revokeShare(caller),
  });

  addRoute(server, {
    method: 'POST',
    url: '/shares/:shareId/reopen',
    summary: 'Start a revoked share again with a new code and link',
    access: access.shareHost,
    schema: { params: shareParamsSchema },
    response: hostShareSchema,
    handleRequest: ({ caller }) => service.reopenShare(caller),
  });

  addRoute(server, {
    method: 'POST',
    url: '/shares/:shareId/rotate',
    summary: 'Replace the code and link',
    access: access.shareHost,
    schema: { params: shareParamsSchema },
    response: hostShareSchema,
    handleRequest: ({ caller }) => service.rotateInvitation(caller),
  });

  addRoute(server, {
    method: 'DELETE',
    url: '/shares/:shareId/previews',
    summary: 'Cancel the upload and delete every preview',
    access: access.shareHost,
    schema: { params: shareParamsSchema },
    async handleRequest({ caller }) {
      // A revoked share refuses the uploads that are still in flight.
      await service.revokeShare(caller);
    },
  });

  addRoute(server, {
    method: 'DELETE',
    url: '/shares/:shareId',
    summary: 'Delete the share with its previews, votes and notes',
    access: access.shareHost,
    schema: { params: shareParamsSchema },
    handleRequest: ({ caller }) => service.deleteShare(caller),
  });
}
