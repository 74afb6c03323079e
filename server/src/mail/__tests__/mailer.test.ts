import { afterAll, expect, it } from 'vitest';

import { runInParallel } from '../../../test/support/apiClient';
import { startTestServer } from '../../../test/support/testServer';
import { createEmail } from '../../../test/support/testShares';
import { startSmtpListener } from '../../../test/support/smtpListener';

const smtp = await startSmtpListener();
const server = await startTestServer({
  settings: { SMTP_URL: smtp.url },
  overrideDependencies: ({ mailer }) => ({ mailer }),
});
afterAll(() => Promise.all([server.close(), smtp.close()]));

function requestCode(email: string) {
  return server.sendRequest('POST', '/auth/request', { body: { email } });
}

it('delivers a working sign-in code over SMTP', async () => {
  const email = createEmail();
  await requestCode(email);
  const message = smtp.messages.find(({ recipients }) => recipients.includes(email));
  const code = /^Subject: (\d{6}) /m.exec(message?.source ?? '')?.[1];

  const response = await server.sendRequest('POST', '/auth/verify', { body: { email, code } });

  expect(response.outcome).toBe('200');
});

it('returns mail_unavailable when the SMTP server refuses the email', async () => {
  expect((await requestCode('refused@example.com')).outcome).toBe('503 mail_unavailable');
});

it('does not count failed deliveries toward the send limit', async () => {
  await runInParallel(5, () => requestCode('refused-often@example.com'));

  expect((await requestCode('refused-often@example.com')).outcome).toBe('503 mail_unavailable');
});
