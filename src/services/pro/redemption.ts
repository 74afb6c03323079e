import type { Entitlement } from '@shortroll/contract';
import { Mutex } from 'async-mutex';

import { ApiError, hasErrorCode } from '@/api/apiError';

import type { ProContext } from './proContext';

/** Pro by access code. It belongs to the phone, whoever is signed in. */
interface Redemption {
  redeemCode(code: string): Promise<void>;
  refreshRedemption(): Promise<void>;
  runWithToken<Result>(request: (token: string) => Promise<Result>): Promise<Result>;
}

const DEVICE_SECRET_KEY = 'redemption-secret';
const TOKEN_KEY = 'entitlement-token';

export function createRedemption({ platform, entitlementApi, cache }: ProContext): Redemption {
  const { tokenStore } = platform;
  // Keeps a late answer about an earlier code from replacing a newer redemption.
  const mutex = new Mutex();

  async function getDeviceSecret(): Promise<string> {
    const deviceSecret = (await tokenStore.getToken(DEVICE_SECRET_KEY)) ?? platform.createUuid();
    await tokenStore.setToken(DEVICE_SECRET_KEY, deviceSecret);
    return deviceSecret;
  }

  async function fetchEntitlement(token: string): Promise<Entitlement | null> {
    try {
      return await entitlementApi.fetchEntitlement(token);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
      await tokenStore.deleteToken(TOKEN_KEY);
      return null;
    }
  }

  /**
   * The keychain decides, not the cache: it outlives an uninstall on iOS, and a backup restored to
   * another phone lacks it.
   */
  function refreshRedemption(): Promise<void> {
    return mutex.runExclusive(async () => {
      const token = await tokenStore.getToken(TOKEN_KEY);
      if (token !== null) {
        await cache.saveRedemption(await fetchEntitlement(token));
      } else if (cache.hasRedemption()) {
        await cache.saveRedemption(null);
      }
    });
  }

  return {
    refreshRedemption,

    redeemCode: (code) =>
      mutex.runExclusive(async () => {
        const body = { code, deviceSecret: await getDeviceSecret() };
        const { entitlementToken, ...entitlement } = await entitlementApi.redeemCode(body);
        await tokenStore.setToken(TOKEN_KEY, entitlementToken);
        await cache.saveRedemption(entitlement);
      }),

    async runWithToken(request) {
      const token = await tokenStore.getToken(TOKEN_KEY);
      try {
        if (token === null) {
          throw new ApiError('unauthorized', 401, 'The keychain holds no entitlement token');
        }
        return await request(token);
      } catch (error) {
        if (!hasErrorCode(error, 'unauthorized')) {
          throw error;
        }
        // `request` may also use the session token, so the server is asked about this one alone.
        await refreshRedemption();
        throw cache.hasRedemption()
          ? error
          : new ApiError('pro_required', 403, 'The entitlement token is no longer valid');
      }
    },
  };
}
