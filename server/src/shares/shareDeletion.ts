import type { Transaction } from '../database/database';
import { deleteAllPreviews } from '../previews/previewDeletion';
import { deleteShareRow } from './shareRepository';

/** Requires the share's row lock. Photos, reviewers, votes and notes are deleted by cascade. */
export async function deleteShareWithPreviews(
  transaction: Transaction,
  shareId: string,
): Promise<void> {
  await deleteAllPreviews(transaction, shareId);
  await deleteShareRow(transaction, shareId);
}
