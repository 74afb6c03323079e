import type { Entitlement } from '@shortroll/contract';

import type { EntitlementRow } from './entitlementTables';

export function mapEntitlement(
  { accessCode, redeemLimit, redeemedCount }: EntitlementRow,
  source: Entitlement['source'],
): Entitlement {
  return { source, accessCode, redeemLimit, redeemedCount };
}
