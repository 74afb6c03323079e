import { afterAll, expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/testServer';
import { createEmail } from '../../../test/support/testShares';

const server = await startTestServer();
afterAll(server.close);

it.each([
  ['malformed JSON', '/auth/request', 'application/json', '{"email":', 'invalid_request'],
  ['an unsupported content type', '/auth/request', 'application/xml', '<a/>', 'invalid_request'],
  ['a missing body', '/auth/request', 'application/json', '', 'invalid_request'],
  ['a malformed URL', '/shares/%E0%A4/revoke', 'application/json', '{}', 'invalid_request'],
  ['an unknown route', '/unknown', 'application/json', '{}', 'not_found'],
])('answers %s with a code and a message', async (_, path, contentType, body, code) => {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
  });

  expect(await response.json()).toEqual({ code, message: expect.any(String) });
});

it('names the invalid field', async () => {
  const response = await server.sendRequest('POST', '/auth/request', { body: { email: 'ana' } });

  expect(response.body).toEqual({ code: 'invalid_request', message: 'body/email invalid_email' });
});

it('answers a share id that is not a UUID with not_found', async () => {
  const { token } = await server.signIn(createEmail());

  expect((await server.sendRequest('GET', '/shares/1/state', { token })).outcome).toBe(
    '404 not_found',
  );
});
