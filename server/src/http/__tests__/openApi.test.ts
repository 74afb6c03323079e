import { expect, it, onTestFinished } from 'vitest';

import { startTestServer } from '../../../test/support/testServer';
import committedDocument from '../../../../docs/openapi.json';
import { createServer } from '../../createServer';

it('matches docs/openapi.json, which `npm run generate:openapi` updates', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const api = await createServer(server.dependencies);

  await api.ready();

  expect(committedDocument).toEqual(api.swagger());
});
