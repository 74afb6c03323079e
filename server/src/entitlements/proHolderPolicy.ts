import type { Entitlement } from '@shortroll/contract';
import type { FastifyRequest } from 'fastify';

import { createTokenPolicy, type AccessPolicy } from '../access/accessPolicies';
import { hashToken } from '../access/tokens';
import { HttpError } from '../http/httpError';
import type { RouteContext } from '../http/route';
import { findActivePurchaser, findActiveRedeemer } from './entitlementRepository';
import { isEntitlementToken } from './entitlementToken';
import { mapEntitlement } from './entitlementViews';

export interface ProHolder {
  holderId: string;
  /** Null for a redeemer, who needs no account. */
  userId: string | null;
  entitlement: Entitlement;
}

/** Admits a redeemer's entitlement token, or the session token of an account that bought Pro. */
export function createProHolderPolicy({
  dependencies: { database },
  access,
}: RouteContext): AccessPolicy<ProHolder> {
  async function authorizeRedeemer(token: string): Promise<ProHolder> {
    const holder = await findActiveRedeemer(database, hashToken(token));
    if (!holder) {
      throw new HttpError('unauthorized', 'The bearer token is not a valid entitlement token');
    }
    return { ...holder, userId: null, entitlement: mapEntitlement(holder.entitlement, 'code') };
  }

  async function authorizePurchaser(request: FastifyRequest): Promise<ProHolder> {
    const { userId } = await access.host.authorizeRequest(request);
    const holder = await findActivePurchaser(database, userId);
    if (!holder) {
      throw new HttpError('pro_required', 'The account has no active purchase');
    }
    return { ...holder, userId, entitlement: mapEntitlement(holder.entitlement, 'purchase') };
  }

  return createTokenPolicy('a Pro holder', (token, request) =>
    isEntitlementToken(token) ? authorizeRedeemer(token) : authorizePurchaser(request),
  );
}
