import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import type { AddressInfo } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';

import { createApiClient } from '../client';

const REQUEST = { method: 'GET', path: '/items' } as const;

async function createTestClient(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return createApiClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
}

describe('createApiClient', () => {
  it('sends the token as a bearer token', async () => {
    const client = await createTestClient((request, response) =>
      response.end(JSON.stringify(request.headers.authorization)),
    );

    expect(await client.fetchJson({ ...REQUEST, token: 'abc' }, z.string())).toBe('Bearer abc');
  });

  it('rejects with the error code of the response', async () => {
    const client = await createTestClient((_, response) =>
      response.writeHead(403).end(JSON.stringify({ code: 'closed', message: 'Share is revoked' })),
    );

    await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({
      code: 'closed',
      status: 403,
    });
  });

  it('rejects with network_error when the connection drops', async () => {
    const client = await createTestClient((request) => request.destroy());

    await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({ code: 'network_error' });
  });

  it('rejects the 200 page of a captive portal', async () => {
    const client = await createTestClient((_, response) => response.end('<html></html>'));

    await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({
      code: 'unexpected_response',
    });
  });
});
