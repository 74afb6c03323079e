import type { DevServer } from '@shortroll/dev-server';
import { createFakePlatform } from '@test/fakes/fakePlatform';
import { signInHost } from '@test/support/testHost';

import { createEntitlementApi } from '@/api/entitlementApi';
import { createServices } from '@/services/createServices';

/** Pass an earlier phone's `platform` to simulate a restart. */
export async function launchPhone(
  server: DevServer,
  platform = createFakePlatform({ apiUrl: server.url }),
) {
  const services = await createServices(platform);
  const { fetchEntitlement } = createEntitlementApi(services.apiClient);
  return {
    ...services,
    platform,
    getEntitlement: () => services.pro.store.getState().entitlement,
    getPaymentStatus: () => services.pro.store.getState().paymentStatus,
    sendProRequest: () => services.pro.runWithToken(fetchEntitlement),
  };
}

export async function launchSignedInPhone(server: DevServer, email?: string) {
  const phone = await launchPhone(server);
  return { ...phone, email: await signInHost(phone, server, email) };
}

export async function launchPurchaserPhone(server: DevServer) {
  const phone = await launchSignedInPhone(server);
  await phone.pro.purchasePro();
  return { ...phone, accessCode: phone.getEntitlement()!.accessCode };
}

export async function launchRedeemerPhone(server: DevServer) {
  const phone = await launchPhone(server);
  const accessCode = await server.issueAccessCode();
  await phone.pro.redeemCode(accessCode);
  return { ...phone, accessCode };
}
