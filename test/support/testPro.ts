import type { Entitlement } from '@shortroll/contract';

import { saveSetting } from '@/database/settingRepository';
import { createCoreServices } from '@/services/core/coreServices';

import { createFakePlatform } from '../fakes/fakePlatform';

export const TEST_ENTITLEMENT: Entitlement = {
  source: 'code',
  accessCode: 'K7M4QX2B9TRW5HNC',
  redeemLimit: 5,
  redeemedCount: 1,
};

/** A phone that has redeemed an access code, without a server. Create the services from it. */
export async function createProPlatform(
  changes: Partial<Entitlement> = {},
  platform = createFakePlatform(),
) {
  const { database } = await createCoreServices(platform);
  await database.runTransaction((transaction) =>
    saveSetting(transaction, 'pro-redemption', { ...TEST_ENTITLEMENT, ...changes }),
  );
  await platform.tokenStore.setToken('entitlement-token', 'entitlement_test');
  return platform;
}
