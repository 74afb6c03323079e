import {
  accountPurchaseSchema,
  configuredStoresSchema,
  entitlementSchema,
  redeemResponseSchema,
  type AccountPurchase,
  type ConfiguredStores,
  type Entitlement,
  type PurchaseRequest,
  type RedeemRequest,
  type RedeemResponse,
} from '@shortroll/contract';

import type { ApiClient } from './client';

export interface EntitlementApi {
  fetchStores(): Promise<ConfiguredStores>;
  fetchPurchase(sessionToken: string): Promise<AccountPurchase>;
  submitReceipt(sessionToken: string, body: PurchaseRequest): Promise<Entitlement>;
  redeemCode(body: RedeemRequest): Promise<RedeemResponse>;
  fetchEntitlement(entitlementToken: string): Promise<Entitlement>;
}

export function createEntitlementApi({ fetchJson }: ApiClient): EntitlementApi {
  return {
    fetchStores: () =>
      fetchJson({ method: 'GET', path: '/entitlements/stores' }, configuredStoresSchema),
    fetchPurchase: (token) =>
      fetchJson({ method: 'GET', path: '/entitlements/purchase', token }, accountPurchaseSchema),
    submitReceipt: (token, body) =>
      fetchJson({ method: 'POST', path: '/entitlements/purchase', token, body }, entitlementSchema),
    redeemCode: (body) =>
      fetchJson({ method: 'POST', path: '/entitlements/redeem', body }, redeemResponseSchema),
    fetchEntitlement: (token) =>
      fetchJson({ method: 'GET', path: '/entitlements/current', token }, entitlementSchema),
  };
}
