import type { FastifyInstance } from 'fastify';

import { addRoute, type RouteContext } from '../http/route';
import { createAccountService } from './accountService';

export function addAccountRoutes(
  server: FastifyInstance,
  { dependencies, access }: RouteContext,
): void {
  const service = createAccountService(dependencies);

  addRoute(server, {
    method: 'DELETE',
    url: '/account/cloud-data',
    summary: 'Delete every share of the account, with its previews, votes and notes',
    access: access.host,
    handleRequest: ({ caller }) => service.deleteCloudData(caller.userId),
  });

  addRoute(server, {
    method: 'DELETE',
    url: '/account',
    summary: 'Delete the account with its cloud data and sessions',
    access: access.host,
    handleRequest: ({ caller }) => service.deleteAccount(caller.userId),
  });
}
