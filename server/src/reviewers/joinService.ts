import { randomUUID } from 'node:crypto';

import { MAX_REVIEWERS_PER_SHARE, type JoinRequest, type JoinResponse } from '@shortroll/contract';

import { deriveReviewerToken, hashToken } from '../access/tokens';
import { runInTransaction, type Transaction } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { createClosedError } from '../shares/shareErrors';
import { lockShare } from '../shares/shareRepository';
import { isShareOpen } from '../shares/shareStatus';
import { mapReviewerShare } from '../shares/shareViews';
import { computeBalancedOrder } from './balancedOrder';
import { findShareByCode, findShareByLink } from './invitationLookup';
import { insertReviewerOrder, listOrderablePhotos, listRecentOrders } from './orderRepository';
import { countReviewers, findReviewer, insertReviewer, updateReviewer } from './reviewerRepository';
import type { ReviewerRow } from './reviewerTables';

type NewReviewer = Parameters<typeof insertReviewer>[1];

async function createReviewer(transaction: Transaction, values: NewReviewer): Promise<ReviewerRow> {
  if ((await countReviewers(transaction, values.shareId)) >= MAX_REVIEWERS_PER_SHARE) {
    throw new HttpError('review_full', `A share has at most ${MAX_REVIEWERS_PER_SHARE} reviewers`);
  }
  const order = computeBalancedOrder(
    await listOrderablePhotos(transaction, values.shareId),
    await listRecentOrders(transaction, values.shareId),
  );
  const reviewer = await insertReviewer(transaction, values);
  await insertReviewerOrder(transaction, reviewer.id, order);
  return reviewer;
}

async function upsertReviewer(transaction: Transaction, values: NewReviewer): Promise<ReviewerRow> {
  const { shareId, tokenHash, displayName } = values;
  const reviewer = await findReviewer(transaction, shareId, 'tokenHash', tokenHash);
  if (!reviewer) {
    return createReviewer(transaction, values);
  }
  if (reviewer.status === 'removed') {
    throw createClosedError();
  }
  await updateReviewer(transaction, reviewer, { displayName, status: 'active' });
  return reviewer;
}

export async function joinShare(
  dependencies: ServerDependencies,
  { code, link = '', displayName, joinSecret = randomUUID() }: JoinRequest,
  clientAddress: string,
): Promise<JoinResponse> {
  const { database, getCurrentTime } = dependencies;
  const matchedShare = code
    ? await findShareByCode(dependencies, code, clientAddress)
    : await findShareByLink(database, link);
  if (!matchedShare) {
    throw new HttpError('invitation_not_found', 'No share has this code or link');
  }

  return runInTransaction(database, async (transaction) => {
    const share = await lockShare(transaction, matchedShare.id);
    // The link token differs when the host rotated the invitation after the lookup.
    if (share?.linkToken !== matchedShare.linkToken || !isShareOpen(share, getCurrentTime())) {
      throw createClosedError();
    }
    const deviceToken = deriveReviewerToken(share.id, joinSecret);
    const reviewer = await upsertReviewer(transaction, {
      shareId: share.id,
      tokenHash: hashToken(deviceToken),
      displayName,
      joinedAt: getCurrentTime(),
    });
    return {
      shareId: share.id,
      reviewerId: reviewer.id,
      deviceToken,
      lastSequenceNumber: reviewer.lastSequenceNumber,
      share: mapReviewerShare(share),
    };
  });
}
