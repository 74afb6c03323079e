import { z } from 'zod';

import { accessCodeSchema } from './inputs';
import { phoneSecretSchema } from './primitives';

/** The non-consumable product in both stores. */
export const PRO_PRODUCT_ID = 'shortroll_pro';

export const storeNameSchema = z.enum(['app_store', 'google_play']);
export type StoreName = z.infer<typeof storeNameSchema>;

/** Response of `GET /entitlements/stores` (anyone): the stores whose receipts the server verifies. */
export const configuredStoresSchema = z.object({ stores: z.array(storeNameSchema) });
export type ConfiguredStores = z.infer<typeof configuredStoresSchema>;

/**
 * Response of `GET /entitlements/current` (Pro holder) and `POST /entitlements/purchase`.
 * A purchaser and their redeemers have the same code and counts.
 */
export const entitlementSchema = z.object({
  source: z.enum(['purchase', 'code']),
  accessCode: z.string(),
  redeemLimit: z.int().min(1),
  redeemedCount: z.int().min(0),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Response of `GET /entitlements/purchase` (host). Null without a purchase, or after a refund. */
export const accountPurchaseSchema = z.object({ entitlement: entitlementSchema.nullable() });
export type AccountPurchase = z.infer<typeof accountPurchaseSchema>;

/**
 * Body of `POST /entitlements/purchase` (host). Idempotent for one account. Errors:
 * `invalid_receipt`, `receipt_refunded`, `receipt_pending`, `receipt_already_used`,
 * `purchases_unavailable`.
 */
export const purchaseRequestSchema = z.object({
  store: storeNameSchema,
  /** The App Store's signed transaction, or Google Play's purchase token. */
  purchaseToken: z.string().regex(/^[!-~]{1,20000}$/),
});
export type PurchaseRequest = z.input<typeof purchaseRequestSchema>;

/**
 * Body of `POST /entitlements/redeem` (anyone).
 * Errors: `invalid_access_code`, `code_limit_reached`, `rate_limited`.
 */
export const redeemRequestSchema = z.object({
  code: accessCodeSchema,
  /**
   * A random value, such as a UUID, that the phone keeps. The same secret and code give the same
   * token and count as one use. Without it, each call counts.
   */
  deviceSecret: phoneSecretSchema.optional(),
});
export type RedeemRequest = z.input<typeof redeemRequestSchema>;

export const redeemResponseSchema = entitlementSchema.extend({
  /** The phone's bearer token for the routes that require Pro. */
  entitlementToken: z.string(),
});
export type RedeemResponse = z.infer<typeof redeemResponseSchema>;
