import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';

import { createTemporaryDatabase } from '@shortroll/dev-server';
import { expect, it, onTestFinished, vi } from 'vitest';

import { spawnServerProcess } from '../../test/support/serverProcess';

it('exits with status 1 and names a wrong setting', async () => {
  const serverProcess = spawnServerProcess({ DATABASE_URL: 'localhost' });

  expect(await serverProcess.waitForExit()).toEqual({
    exitCode: 1,
    errorOutput: expect.stringContaining('DATABASE_URL: expected a postgres:// URL'),
  });
});

it('answers a request in flight after SIGTERM, then exits with status 0', async () => {
  const database = await createTemporaryDatabase();
  const serverProcess = spawnServerProcess({ DATABASE_URL: database.url });
  onTestFinished(async () => {
    serverProcess.child.kill('SIGKILL');
    await database.drop();
  });
  const url = await serverProcess.waitForStart();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const pendingRequest = request(`${url}/shares/join`, { method: 'POST', headers });
  await once(pendingRequest, 'continue');

  serverProcess.child.kill('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), { timeout: 20_000 });
  pendingRequest.end(JSON.stringify({ code: 'OOOOOO', displayName: 'Maya' }));

  const [response] = (await once(pendingRequest, 'response')) as [IncomingMessage];
  expect(response.statusCode).toBe(404);
  expect((await serverProcess.waitForExit()).exitCode).toBe(0);
});
