import {
  accountPurchaseSchema,
  configuredStoresSchema,
  entitlementSchema,
  purchaseRequestSchema,
  redeemRequestSchema,
  redeemResponseSchema,
} from '@shortroll/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { addRoute, type RouteContext } from '../http/route';
import { getClientAddress } from '../rateLimits/requestRateLimit';
import { createProHolderPolicy } from './proHolderPolicy';
import { createPurchaseService } from './purchaseService';
import { redeemAccessCode } from './redemptionService';
import { listConfiguredStores } from './stores/storeClients';

export function addEntitlementRoutes(server: FastifyInstance, context: RouteContext): void {
  const { dependencies, access } = context;
  const service = createPurchaseService(dependencies);

  addRoute(server, {
    method: 'GET',
    url: '/entitlements/stores',
    summary: 'List the stores whose receipts the server can verify',
    access: access.anyone,
    response: configuredStoresSchema,
    handleRequest: async () => ({ stores: listConfiguredStores(dependencies.storeClients) }),
  });

  addRoute(server, {
    method: 'POST',
    url: '/entitlements/purchase',
    summary: 'Verify a store receipt and bind its transaction to the account',
    access: access.host,
    schema: { body: purchaseRequestSchema },
    response: entitlementSchema,
    handleRequest: ({ caller, body }) => service.grantPurchase(caller.userId, body),
  });

  addRoute(server, {
    method: 'GET',
    url: '/entitlements/purchase',
    summary: 'Get the entitlement that the account has bought, if any',
    access: access.host,
    response: accountPurchaseSchema,
    handleRequest: ({ caller }) => service.getAccountPurchase(caller.userId),
  });

  addRoute(server, {
    method: 'POST',
    url: '/entitlements/redeem',
    summary: 'Redeem an access code for an entitlement token',
    access: access.anyone,
    schema: { body: redeemRequestSchema },
    response: redeemResponseSchema,
    handleRequest: ({ body, request }) =>
      redeemAccessCode(dependencies, body, getClientAddress(request)),
  });

  addRoute(server, {
    method: 'GET',
    url: '/entitlements/current',
    summary: "Get the caller's entitlement, with its access code and redemption count",
    access: createProHolderPolicy(context),
    response: entitlementSchema,
    handleRequest: async ({ caller }) => caller.entitlement,
  });

  addRoute(server, {
    method: 'POST',
    url: '/entitlements/app-store-notifications',
    summary: "Receive an App Store Server Notification, which Apple's signature authenticates",
    access: access.anyone,
    schema: { body: z.object({ signedPayload: z.string() }) },
    handleRequest: ({ body }) => service.applyAppStoreNotification(body.signedPayload),
  });
}
