import { extractLinkToken } from '@shortroll/contract';

import type { Queryable } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { consumeLimit, isAnyLimitReached, type RateLimit } from '../rateLimits/rateLimitRepository';
import { findShareBy } from '../shares/shareRepository';
import type { ShareRow } from '../shares/shareTables';
import { HOUR_MS, MINUTE_MS } from '../time';

const OVERALL_FAILURE_LIMIT: RateLimit = {
  key: 'join-failures',
  maxCount: 1000,
  windowMs: HOUR_MS,
};

function getAddressFailureLimit(clientAddress: string): RateLimit {
  return { key: `join-failures:${clientAddress}`, maxCount: 30, windowMs: 15 * MINUTE_MS };
}

/**
 * Counts only failures, so any number of guests can join from one address. Once a limit is reached,
 * right and wrong codes get the same error. A limited address adds nothing to the overall count.
 */
export async function findShareByCode(
  { database, getCurrentTime }: ServerDependencies,
  code: string,
  clientAddress: string,
): Promise<ShareRow | undefined> {
  const addressLimit = getAddressFailureLimit(clientAddress);
  const share = await findShareBy(database, 'code', code);
  const currentTime = getCurrentTime();
  const isAllowed = share
    ? !(await isAnyLimitReached(database, [addressLimit, OVERALL_FAILURE_LIMIT], currentTime))
    : (await consumeLimit(database, addressLimit, currentTime)) &&
      (await consumeLimit(database, OVERALL_FAILURE_LIMIT, currentTime));
  if (!isAllowed) {
    throw new HttpError('join_rate_limited', 'Too many wrong codes; join with the link');
  }
  return share;
}

export async function findShareByLink(
  database: Queryable,
  link: string,
): Promise<ShareRow | undefined> {
  const linkToken = extractLinkToken(link);
  return linkToken === null ? undefined : findShareBy(database, 'linkToken', linkToken);
}
