import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { addRoute, type RouteContext } from '../http/route';

const healthSchema = z.object({ status: z.string() });

export function addHealthRoutes(
  server: FastifyInstance,
  { dependencies, access }: RouteContext,
): void {
  addRoute(server, {
    method: 'GET',
    url: '/health',
    summary: 'Check that the process is running',
    access: access.anyone,
    rateLimit: false,
    response: healthSchema,
    handleRequest: async () => ({ status: 'ok' }),
  });

  addRoute(server, {
    method: 'GET',
    url: '/ready',
    summary: 'Check that the process reaches its database',
    access: access.anyone,
    rateLimit: false,
    response: healthSchema,
    async handleRequest() {
      await dependencies.database.execute(sql`SELECT 1`);
      return { status: 'ok' };
    },
  });
}
