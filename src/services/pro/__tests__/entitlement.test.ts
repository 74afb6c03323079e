import { createFakePlatform } from '@test/fakes/fakePlatform';
import { signInHost, startServerForTests } from '@test/support/testHost';
import { describe, expect, it, vi } from 'vitest';

import { launchPhone, launchPurchaserPhone, launchRedeemerPhone } from './testPhone';

const server = await startServerForTests();

describe('a free phone without an account', () => {
  it('sends no request on refresh', async () => {
    const { pro } = await launchPhone(server);
    const requestCount = server.listRequests().length;

    await pro.refreshEntitlement();

    expect(server.listRequests()).toHaveLength(requestCount);
  });

  it('rejects a Pro request with pro_required', async () => {
    const { sendProRequest } = await launchPhone(server);

    await expect(sendProRequest()).rejects.toMatchObject({ code: 'pro_required' });
  });
});

describe.each([
  ['a purchaser', launchPurchaserPhone],
  ['a redeemer', launchRedeemerPhone],
])('%s', (_, launchProPhone) => {
  it('is authorised for a Pro request', async () => {
    const { sendProRequest, accessCode } = await launchProPhone(server);

    expect(await sendProRequest()).toMatchObject({ accessCode });
  });

  it('keeps Pro after a restart while the server fails', async () => {
    const { platform, accessCode } = await launchProPhone(server);
    server.addFault({ effect: 'fail' });
    const { pro, getEntitlement } = await launchPhone(server, platform);

    await pro.refreshEntitlement();

    expect(getEntitlement()).toMatchObject({ accessCode });
  });

  it('keeps Pro while the keychain is locked', async () => {
    const { pro, platform, getEntitlement } = await launchProPhone(server);
    vi.spyOn(platform.tokenStore, 'getToken').mockRejectedValue(new Error('Keychain locked'));

    await pro.refreshEntitlement();

    expect(getEntitlement()).not.toBeNull();
  });

  it('loses Pro at the refresh after a refund', async () => {
    const { pro, accessCode, getEntitlement } = await launchProPhone(server);
    await server.refundEntitlement(accessCode);

    await pro.refreshEntitlement();

    expect(getEntitlement()).toBeNull();
  });

  it('loses Pro with pro_required at the request after a refund', async () => {
    const { sendProRequest, accessCode, getEntitlement } = await launchProPhone(server);
    await server.refundEntitlement(accessCode);

    await expect(sendProRequest()).rejects.toMatchObject({ code: 'pro_required' });
    expect(getEntitlement()).toBeNull();
  });
});

describe('a purchase', () => {
  it('leaves the phone at sign-out', async () => {
    const { session, getEntitlement } = await launchPurchaserPhone(server);

    await session.signOut();

    expect(getEntitlement()).toBeNull();
  });

  it('authorises a request after the refund of a code that the phone also redeemed', async () => {
    const { pro, sendProRequest } = await launchPurchaserPhone(server);
    const otherCode = await server.issueAccessCode();
    await pro.redeemCode(otherCode);
    await server.refundEntitlement(otherCode);

    expect(await sendProRequest()).toMatchObject({ source: 'purchase' });
  });

  it("counts another phone's redemption after a refresh", async () => {
    const { pro, accessCode, getEntitlement } = await launchPurchaserPhone(server);
    await (await launchPhone(server)).pro.redeemCode(accessCode);

    await pro.refreshEntitlement();

    expect(getEntitlement()).toMatchObject({ redeemedCount: 1 });
  });
});

describe('a redemption', () => {
  it('is free to repeat on the same phone', async () => {
    const { pro, accessCode, getEntitlement } = await launchRedeemerPhone(server);

    await pro.redeemCode(accessCode);

    expect(getEntitlement()).toMatchObject({ redeemedCount: 1 });
  });

  it('survives sign-in and sign-out', async () => {
    const phone = await launchRedeemerPhone(server);

    await signInHost(phone, server);
    await phone.pro.refreshEntitlement();
    await phone.session.signOut();

    expect(await phone.sendProRequest()).toMatchObject({ source: 'code' });
  });

  it('keeps the host signed in after a 401 on the entitlement token', async () => {
    const phone = await launchRedeemerPhone(server);
    const email = await signInHost(phone, server);
    await server.refundEntitlement(phone.accessCode);

    await expect(phone.sendProRequest()).rejects.toMatchObject({ code: 'pro_required' });
    expect(phone.session.store.getState().account).toMatchObject({ email });
  });

  it('survives a 401 on the session inside a Pro request', async () => {
    const { pro, session, getEntitlement } = await launchRedeemerPhone(server);

    const request = pro.runWithToken(async () => session.requireAccount());

    await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
    expect(getEntitlement()).not.toBeNull();
  });

  it('returns after a reinstall that kept the keychain', async () => {
    const { tokenStore } = (await launchRedeemerPhone(server)).platform;
    const phone = await launchPhone(server, createFakePlatform({ apiUrl: server.url, tokenStore }));

    await phone.pro.refreshEntitlement();

    expect(phone.getEntitlement()).toMatchObject({ redeemedCount: 1 });
  });

  it('ends on another phone that received only the database', async () => {
    const { openSqlConnection } = (await launchRedeemerPhone(server)).platform;
    const phone = await launchPhone(
      server,
      createFakePlatform({ apiUrl: server.url, openSqlConnection }),
    );

    await phone.pro.refreshEntitlement();

    expect(phone.getEntitlement()).toBeNull();
  });
});
