import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { requireSuccess } from '../../test/support/apiClient';
import { startTestServer } from '../../test/support/testServer';
import { createEmail, createShareWithReviewer } from '../../test/support/testShares';
import { createLogger } from '../logger';

let output = '';
const logger = createLogger('debug', { write: (line) => (output += line) });
const server = await startTestServer({ overrideDependencies: () => ({ logger }) });
afterAll(server.close);
beforeEach(() => {
  output = '';
});

it('logs a sharing flow without tokens, codes or emails', async () => {
  const email = createEmail();
  await server.sendRequest('POST', '/auth/request', { body: { email } });
  const code = server.getSignInCode(email);
  const { token } = await requireSuccess(
    server.sendRequest('POST', '/auth/verify', { body: { email, code } }),
  );
  const { share, reviewer } = await createShareWithReviewer(server, { token });
  const linkToken = share.link.slice(-32);
  await server.sendRequest('GET', `/r/${linkToken}`);
  await server.sendRequest('GET', `/r/${linkToken}/unknown`);
  await server.sendRequest('GET', `/r/${linkToken}%E0%A4`);

  const secrets = [email, code, token, reviewer.token, share.code, linkToken];
  expect(output).toContain('"route":"/r/:linkToken"');
  expect(output).not.toMatch(new RegExp(`\\b(${secrets.join('|')})\\b`));
});

it('omits the parameters of a failed query', async () => {
  const query = server.dependencies.database.execute(sql`SELECT ${'SECRET'}::text, 1 / 0`);

  await query.catch((error: unknown) => logger.error({ err: error }, 'Query failed'));

  expect(output).toContain('division by zero');
  expect(output).not.toContain('SECRET');
});

it('redacts an email address in the cause of an error', () => {
  const cause = new Error('550 No mailbox for <ana@example.com>');

  logger.error({ err: new Error('Delivery failed', { cause }) }, 'Request failed');

  expect(output).toContain('550 No mailbox for <[email]>');
  expect(output).not.toContain('ana@');
});
