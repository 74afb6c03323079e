import { runInTransaction, type Database, type Transaction } from '../database/database';
import { addMilliseconds, DAY_MS } from '../time';
import { getQuotaDay } from './quotaDay';
import { deleteUsageBefore } from './quotaRepository';
import { deleteEndedRuns, deleteRunRow, lockInactiveRun, lockRunsOfHolders } from './runRepository';
import { cancelRun } from './runTransitions';

const INACTIVITY_TIMEOUT_MS = DAY_MS;
/** The time that a closed app has to fetch its hints. */
const ENDED_RUN_RETENTION_MS = 7 * DAY_MS;

/** Deletes previews and measurements. Photos that were measured stay charged. */
export async function deleteRunsOfHolders(
  transaction: Transaction,
  holderIds: string[],
  currentTime: Date,
): Promise<void> {
  for (const run of await lockRunsOfHolders(transaction, holderIds)) {
    await cancelRun(transaction, run, currentTime);
    await deleteRunRow(transaction, run.id);
  }
}

async function cancelInactiveRuns(database: Database, currentTime: Date): Promise<void> {
  const lastActivityBefore = addMilliseconds(currentTime, -INACTIVITY_TIMEOUT_MS);
  let hasMore = true;
  while (hasMore) {
    hasMore = await runInTransaction(database, async (transaction) => {
      const run = await lockInactiveRun(transaction, lastActivityBefore);
      if (!run) {
        return false;
      }
      await cancelRun(transaction, run, currentTime);
      return true;
    });
  }
}

export async function deleteExpiredRuns(database: Database, currentTime: Date): Promise<void> {
  const endedBefore = addMilliseconds(currentTime, -ENDED_RUN_RETENTION_MS);
  await cancelInactiveRuns(database, currentTime);
  await deleteEndedRuns(database, endedBefore);
  await deleteUsageBefore(database, getQuotaDay(endedBefore));
}
