import { z } from 'zod';

import type { Transaction } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { enqueueJob } from '../jobs/jobQueue';
import { upsertStoreTransaction } from './entitlementRepository';
import { requireStoreClient } from './stores/storeClients';

export const ACKNOWLEDGE_PURCHASE_TASK = 'acknowledgePurchase';

const payloadSchema = z.object({ purchaseToken: z.string() });

/** Google Play refunds a purchase that nobody acknowledges within three days. */
export function enqueueAcknowledgement(
  transaction: Transaction,
  purchaseToken: string,
): Promise<void> {
  return enqueueJob(transaction, ACKNOWLEDGE_PURCHASE_TASK, { purchaseToken });
}

export async function runAcknowledgementJob(
  { storeClients }: ServerDependencies,
  payload: unknown,
): Promise<void> {
  const { purchaseToken } = payloadSchema.parse(payload);
  await requireStoreClient(storeClients, 'google_play').acknowledgePurchase(purchaseToken);
}

/** The daily job. Each run reads the last 30 days, so a missed run loses no refund. */
export async function recordVoidedPurchases({
  database,
  storeClients,
}: ServerDependencies): Promise<void> {
  const storeTransactions = (await storeClients.google_play?.listVoidedPurchases()) ?? [];
  for (const storeTransaction of storeTransactions) {
    await upsertStoreTransaction(database, storeTransaction);
  }
}
