import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { afterAll, expect, it } from 'vitest';

import { redeemCode } from '../../../test/support/testEntitlements';
import { startTestServer } from '../../../test/support/testServer';

const server = await startTestServer();
afterAll(server.close);

function runCommand(...options: string[]) {
  const { DATABASE_URL, PUBLIC_URL, SECRET_KEY, SMTP_URL, MAIL_FROM } =
    server.dependencies.settings;
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'issueCodeCommand.ts', ...options],
    {
      cwd: new URL('..', import.meta.url),
      env: { DATABASE_URL, PUBLIC_URL, SECRET_KEY, SMTP_URL, MAIL_FROM },
    },
  );
}

it('prints a code that can be redeemed --limit times', async () => {
  const { stdout } = await runCommand('--limit', '12');

  expect((await redeemCode(server, stdout)).body).toMatchObject({
    redeemLimit: 12,
    redeemedCount: 1,
  });
});

it('exits with 1 for an invalid --limit', async () => {
  await expect(runCommand('--limit', '0')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--limit must be a positive integer, received 0'),
  });
});
