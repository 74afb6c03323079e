import { randomUUID } from 'node:crypto';

import type { RedeemRequest, RedeemResponse } from '@shortroll/contract';

import { hashToken } from '../access/tokens';
import { runInTransaction } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { consumeLimit, isAnyLimitReached, type RateLimit } from '../rateLimits/rateLimitRepository';
import { MINUTE_MS } from '../time';
import {
  findActiveEntitlement,
  incrementRedeemedCount,
  insertHolder,
} from './entitlementRepository';
import type { EntitlementRow } from './entitlementTables';
import { deriveEntitlementToken } from './entitlementToken';
import { mapEntitlement } from './entitlementViews';

function getFailureLimit(clientAddress: string): RateLimit {
  return { key: `redeem-failures:${clientAddress}`, maxCount: 20, windowMs: 15 * MINUTE_MS };
}

/** Counts only failures. Once the limit is reached, right and wrong codes get the same error. */
async function requireEntitlement(
  { database, getCurrentTime }: ServerDependencies,
  code: string,
  clientAddress: string,
): Promise<EntitlementRow> {
  const limit = getFailureLimit(clientAddress);
  const entitlement = await findActiveEntitlement(database, code);
  const isAllowed = entitlement
    ? !(await isAnyLimitReached(database, [limit], getCurrentTime()))
    : await consumeLimit(database, limit, getCurrentTime());
  if (!isAllowed) {
    throw new HttpError('rate_limited', 'Too many wrong access codes from this address');
  }
  if (!entitlement) {
    throw new HttpError('invalid_access_code', 'No active entitlement has this access code');
  }
  return entitlement;
}

export async function redeemAccessCode(
  dependencies: ServerDependencies,
  { code, deviceSecret = randomUUID() }: RedeemRequest,
  clientAddress: string,
): Promise<RedeemResponse> {
  const entitlement = await requireEntitlement(dependencies, code, clientAddress);
  const entitlementToken = deriveEntitlementToken(entitlement.id, deviceSecret);

  return runInTransaction(dependencies.database, async (transaction) => {
    const isNewHolder = await insertHolder(
      transaction,
      entitlement.id,
      hashToken(entitlementToken),
    );
    const redeemedEntitlement = isNewHolder
      ? await incrementRedeemedCount(transaction, entitlement.id)
      : entitlement;
    if (!redeemedEntitlement) {
      throw new HttpError('code_limit_reached', 'Code limit reached');
    }
    return { ...mapEntitlement(redeemedEntitlement, 'code'), entitlementToken };
  });
}
