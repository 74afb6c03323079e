import { accessCodeSchema } from '@shortroll/contract';
import type { ServerDependencies } from '@shortroll/server/dependencies';
import { issueAccessCode } from '@shortroll/server/entitlements/entitlementRepository';
import { entitlements } from '@shortroll/server/entitlements/entitlementTables';
import { eq } from 'drizzle-orm';

export interface EntitlementControls {
  issueAccessCode(): Promise<string>;
  /** Ends Pro for every holder of `accessCode`, as a store's refund does. */
  refundEntitlement(accessCode: string): Promise<void>;
}

export function createEntitlementControls({
  database,
  getCurrentTime,
}: ServerDependencies): EntitlementControls {
  return {
    issueAccessCode: () => issueAccessCode(database),

    async refundEntitlement(accessCode) {
      await database
        .update(entitlements)
        .set({ isRefunded: true, changedAt: getCurrentTime() })
        .where(eq(entitlements.accessCode, accessCodeSchema.parse(accessCode)));
    },
  };
}
