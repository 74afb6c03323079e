import type { FastifyInstance } from 'fastify';

const DRAIN_INTERVAL_MS = 100;

/**
 * Closes each keep-alive connection once its request in flight is answered. Node closes only those
 * that are idle when the shutdown starts, and would wait for the others to time out.
 */
export function drainConnectionsOnClose(server: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  server.addHook('preClose', async () => {
    timer = setInterval(() => server.server.closeIdleConnections(), DRAIN_INTERVAL_MS);
  });
  server.addHook('onClose', async () => clearInterval(timer));
}
