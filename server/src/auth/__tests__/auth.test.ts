import { afterAll, describe, expect, it } from 'vitest';

import { countOutcomes, requireSuccess, runInParallel } from '../../../test/support/apiClient';
import { startTestServer } from '../../../test/support/testServer';
import { createEmail, createUploadingShare } from '../../../test/support/testShares';
import { HOUR_MS, MINUTE_MS } from '../../time';
import { sessions, signInCodes } from '../authTables';

const server = await startTestServer();
afterAll(server.close);

function sendCodeRequest(email: string) {
  return server.sendRequest('POST', '/auth/request', { body: { email } });
}

function verifyCode(email: string, code: string) {
  return server.sendRequest('POST', '/auth/verify', { body: { email, code } });
}

async function requestCode(email = createEmail()) {
  await requireSuccess(sendCodeRequest(email));
  const code = server.getSignInCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

async function exhaustCode(email: string) {
  const { code, wrongCode } = await requestCode(email);
  await runInParallel(5, () => verifyCode(email, wrongCode));
  return code;
}

describe('sign-in', () => {
  it('returns the same account whatever the case and outer spaces of the email', async () => {
    const { userId } = await server.signIn('ana@example.com');
    const { code } = await requestCode(' Ana@Example.com ');

    const response = await verifyCode('ANA@example.com', code);

    expect(response.body).toEqual({ userId, token: expect.any(String) });
  });

  it('accepts a code once among parallel attempts', async () => {
    const { email, code } = await requestCode();

    const responses = await runInParallel(8, () => verifyCode(email, code));

    expect(countOutcomes(responses)).toEqual({ '200': 1, '409 sign_in_code_expired': 7 });
  });

  it('refuses a code after 10 minutes', async () => {
    const { email, code } = await requestCode();

    server.advanceTime(10 * MINUTE_MS);

    expect((await verifyCode(email, code)).outcome).toBe('409 sign_in_code_expired');
  });

  it('answers a wrong code alike with and without an account', async () => {
    const { email, wrongCode } = await requestCode();
    await server.signIn(email);

    const withAccount = await verifyCode(email, wrongCode);
    const withoutAccount = await verifyCode(createEmail(), wrongCode);

    expect(withAccount.outcome).toBe('404 invalid_sign_in_code');
    expect(withoutAccount.body).toEqual(withAccount.body);
  });

  it('stores neither the code nor the token', async () => {
    const { email, code } = await requestCode();
    const { token } = await requireSuccess(verifyCode(email, code));
    const { database } = server.dependencies;

    const rows = [
      await database.select().from(signInCodes),
      await database.select().from(sessions),
    ];

    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${token}`));
  });
});

describe('guessing limits', () => {
  it('evaluates 5 of 30 parallel guesses', async () => {
    const { email, wrongCode } = await requestCode();

    const responses = await runInParallel(30, () => verifyCode(email, wrongCode));

    expect(countOutcomes(responses)).toEqual({
      '404 invalid_sign_in_code': 5,
      '429 too_many_attempts': 25,
    });
  });

  it('refuses the right code after 5 wrong ones', async () => {
    const email = createEmail();
    const code = await exhaustCode(email);

    expect((await verifyCode(email, code)).outcome).toBe('429 too_many_attempts');
  });

  it('accepts a new code after one exhausted code', async () => {
    const email = createEmail();
    await exhaustCode(email);
    const { code } = await requestCode(email);

    expect((await verifyCode(email, code)).outcome).toBe('200');
  });

  it('counts failures across resends', async () => {
    const email = createEmail();
    await exhaustCode(email);
    await exhaustCode(email);
    const { code } = await requestCode(email);

    expect((await verifyCode(email, code)).outcome).toBe('429 too_many_attempts');
  });

  it('accepts a code again an hour after the failure limit', async () => {
    const email = createEmail();
    await exhaustCode(email);
    await exhaustCode(email);
    server.advanceTime(HOUR_MS);
    const { code } = await requestCode(email);

    expect((await verifyCode(email, code)).outcome).toBe('200');
  });

  it('sends 5 of 8 codes requested for one email', async () => {
    const email = createEmail();

    const responses = await runInParallel(8, () => sendCodeRequest(email));

    expect(countOutcomes(responses)).toEqual({ '204': 5, '429 rate_limited': 3 });
  });
});

it('revokes only the calling session at sign-out', async () => {
  const email = createEmail();
  const share = await createUploadingShare(server, { token: (await server.signIn(email)).token });
  const { token } = await server.signIn(email);

  await server.sendRequest('POST', '/auth/sign-out', { token: share.token });

  expect((await share.sendRequest('GET', '/state')).outcome).toBe('401 unauthorized');
  expect((await server.sendRequest('GET', `/shares/${share.id}/state`, { token })).status).toBe(
    200,
  );
});
