import { createFakePlatform } from '@test/fakes/fakePlatform';
import { signInHost, startServerForTests } from '@test/support/testHost';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { ApiError } from '@/api/apiError';
import { createAuthApi } from '@/api/authApi';

import { createCoreServices } from '../../core/coreServices';
import { createSessionService } from '../sessionService';

const server = await startServerForTests();

async function launchApp(platform = createFakePlatform({ apiUrl: server.url })) {
  const core = await createCoreServices(platform);
  const session = await createSessionService(core);
  return { platform, session, sendRequest: createAuthApi(core.apiClient).deleteCloudData };
}

async function launchSignedInApp() {
  const app = await launchApp();
  return { ...app, email: await signInHost(app, server) };
}

describe('sign-in', () => {
  it('stores the normalised email', async () => {
    const { session } = await launchApp();
    await session.requestCode(' Ada@Example.com ', 'en');

    await session.verifyCode(' Ada@Example.com ', server.getSignInCode('ada@example.com'));

    expect(session.requireAccount().email).toBe('ada@example.com');
  });

  it('survives a restart', async () => {
    const { session, sendRequest } = await launchApp((await launchSignedInApp()).platform);

    await expect(session.runWithToken(sendRequest)).resolves.toBeUndefined();
  });

  it('is cleared from the keychain by a fresh install', async () => {
    const { tokenStore } = (await launchSignedInApp()).platform;

    await launchApp(createFakePlatform({ tokenStore }));

    expect(await tokenStore.getToken('host-token')).toBeNull();
  });
});

describe('runWithToken', () => {
  it('signs out on a 401 and remembers the email', async () => {
    const { session, sendRequest, email } = await launchSignedInApp();
    await server.revokeSessions(email);

    await expect(session.runWithToken(sendRequest)).rejects.toMatchObject({ status: 401 });

    expect(session.store.getState()).toEqual({ account: null, expiredEmail: email });
  });

  it.each([403, 429, 500])('stays signed in on a %i', async (status) => {
    const { session, sendRequest } = await launchSignedInApp();
    server.addFault({ effect: 'fail', status });

    await expect(session.runWithToken(sendRequest)).rejects.toMatchObject({ status });

    expect(session.store.getState().account).not.toBeNull();
  });

  it('works again after the keychain was locked', async () => {
    const { session, sendRequest, platform } = await launchSignedInApp();
    vi.spyOn(platform.tokenStore, 'getToken').mockRejectedValueOnce(new Error('Keychain locked'));
    await expect(session.runWithToken(sendRequest)).rejects.toThrow('Keychain locked');

    await expect(session.runWithToken(sendRequest)).resolves.toBeUndefined();
  });

  it('asks for a sign-in when a restored backup has no token', async () => {
    const { session, sendRequest, platform, email } = await launchSignedInApp();
    await platform.tokenStore.deleteToken('host-token');

    await expect(session.runWithToken(sendRequest)).rejects.toMatchObject({ status: 401 });

    expect(session.store.getState().expiredEmail).toBe(email);
  });

  it('ignores a late 401 for an earlier token', async () => {
    const { session, email } = await launchSignedInApp();

    const request = session.runWithToken(async () => {
      await signInHost({ session }, server, email);
      throw new ApiError('unauthorized', 401, 'Revoked token');
    });

    await expect(request).rejects.toThrow('Revoked token');
    expect(session.store.getState().account).not.toBeNull();
  });
});

describe('signOut', () => {
  it('revokes the token after an offline sign-out once the phone reconnects', async () => {
    const { session, sendRequest, platform } = await launchSignedInApp();
    const token = await session.runWithToken(async (hostToken) => hostToken);
    onTestFinished(session.startBackgroundWork());
    platform.networkMonitor.setValue(false);
    await session.signOut();

    platform.networkMonitor.setValue(true);

    await vi.waitFor(
      () => expect(sendRequest(token)).rejects.toMatchObject({ status: 401 }),
      10_000,
    );
  });
});
