import { computeHmac } from '../access/tokens';

const ENTITLEMENT_TOKEN_PREFIX = 'entitlement_';

/** The token depends only on its inputs, so that concurrent retries of a redemption agree on it. */
export function deriveEntitlementToken(entitlementId: string, deviceSecret: string): string {
  return ENTITLEMENT_TOKEN_PREFIX + computeHmac(deviceSecret, entitlementId);
}

export function isEntitlementToken(token: string): boolean {
  return token.startsWith(ENTITLEMENT_TOKEN_PREFIX);
}
