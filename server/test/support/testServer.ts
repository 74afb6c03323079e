import { startDevServer, type DevServerOptions } from '@shortroll/dev-server';

import { createRequestSender } from './apiClient';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the dev server on its own database, with an adjustable clock and no running worker. */
export async function startTestServer(options: DevServerOptions = {}) {
  let clockOffsetMs = 0;
  const server = await startDevServer({
    hasWorker: false,
    ...options,
    overrideDependencies: (dependencies) => ({
      getCurrentTime: () => new Date(Date.now() + clockOffsetMs),
      ...options.overrideDependencies?.(dependencies),
    }),
  });
  return {
    ...server,
    sendRequest: createRequestSender(server.url),
    advanceTime(durationMs: number) {
      clockOffsetMs += durationMs;
    },
  };
}
