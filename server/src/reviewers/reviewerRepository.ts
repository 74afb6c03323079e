import { and, eq, ne } from 'drizzle-orm';

import { getOnlyRow, type Queryable, type Transaction } from '../database/database';
import { allocateVersions } from '../shares/shareRepository';
import { reviewers, type ReviewerRow } from './reviewerTables';

export async function findReviewer(
  database: Queryable,
  shareId: string,
  column: 'id' | 'tokenHash',
  value: string,
): Promise<ReviewerRow | undefined> {
  const [reviewer] = await database
    .select()
    .from(reviewers)
    .where(and(eq(reviewers.shareId, shareId), eq(reviewers[column], value)));
  return reviewer;
}

export async function countReviewers(database: Queryable, shareId: string): Promise<number> {
  return database.$count(
    reviewers,
    and(eq(reviewers.shareId, shareId), ne(reviewers.status, 'removed')),
  );
}

export async function insertReviewer(
  transaction: Transaction,
  values: Pick<ReviewerRow, 'shareId' | 'tokenHash' | 'displayName' | 'joinedAt'>,
): Promise<ReviewerRow> {
  const version = await allocateVersions(transaction, values.shareId, 1);
  const rows = await transaction
    .insert(reviewers)
    .values({ ...values, version })
    .returning();
  return getOnlyRow(rows);
}

export async function updateReviewer(
  transaction: Transaction,
  reviewer: ReviewerRow,
  changes: Partial<Pick<ReviewerRow, 'displayName' | 'status' | 'finishedRoundNumber'>>,
): Promise<void> {
  const version = await allocateVersions(transaction, reviewer.shareId, 1);
  await transaction
    .update(reviewers)
    .set({ ...changes, version })
    .where(eq(reviewers.id, reviewer.id));
}

export async function suspendReviewers(transaction: Transaction, shareId: string): Promise<void> {
  await transaction
    .update(reviewers)
    .set({ status: 'suspended' })
    .where(and(eq(reviewers.shareId, shareId), eq(reviewers.status, 'active')));
}
