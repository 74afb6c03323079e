import type { HostShare } from '@shortroll/contract';

import type { ShareHost, ShareMember } from '../access/callers';
import { runInTransaction, type Transaction } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { findReviewer } from '../reviewers/reviewerRepository';
import { createClosedError, createShareNotFoundError } from './shareErrors';
import { lockShare, updateShareDetails, type ShareChanges } from './shareRepository';
import { isShareOpen } from './shareStatus';
import type { ShareRow } from './shareTables';
import { mapHostShare } from './shareViews';

/**
 * Runs a transaction under the share's row lock. A reviewer's access is checked again under that
 * lock, so that no write commits after a revoke or a removal.
 */
export function runWithShareLock<Result>(
  { database, getCurrentTime }: ServerDependencies,
  member: ShareMember,
  runQueries: (transaction: Transaction, share: ShareRow) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(database, async (transaction) => {
    const share = await lockShare(transaction, member.share.id);
    if (!share) {
      throw member.role === 'host' ? createShareNotFoundError() : createClosedError();
    }
    if (member.role === 'reviewer') {
      const reviewer = await findReviewer(transaction, share.id, 'id', member.reviewerId);
      if (reviewer?.status !== 'active' || !isShareOpen(share, getCurrentTime())) {
        throw createClosedError();
      }
    }
    return runQueries(transaction, share);
  });
}

/** Stores the result of `computeChanges` under the share's row lock. Null changes nothing. */
export function modifyShare(
  dependencies: ServerDependencies,
  host: ShareHost,
  computeChanges: (transaction: Transaction, share: ShareRow) => Promise<ShareChanges | null>,
): Promise<HostShare> {
  return runWithShareLock(dependencies, host, async (transaction, share) => {
    const changes = await computeChanges(transaction, share);
    const result = changes ? await updateShareDetails(transaction, share.id, changes) : share;
    return mapHostShare(result, dependencies);
  });
}
