import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { afterEach, expect, it, onTestFinished, vi } from 'vitest';

import { readFreePort } from '../readFreePort';

afterEach(() => vi.unstubAllEnvs());

it('names the variable when its value is not a port', async () => {
  vi.stubEnv('DEV_APP_PORT', 'abc');

  await expect(readFreePort('DEV_APP_PORT', 8081)).rejects.toThrow(
    'DEV_APP_PORT must be an integer between 1 and 65535, received "abc"',
  );
});

it('rejects a port that is in use', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  vi.stubEnv('DEV_APP_PORT', String(port));

  await expect(readFreePort('DEV_APP_PORT', 8081)).rejects.toThrow(`Port ${port} is in use`);
});
