import { deleteRunsOfHolders } from '../ai/runDeletion';
import type { Transaction } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { listHolderIdsOfUser } from '../entitlements/entitlementRepository';
import { deleteShareWithPreviews } from '../shares/shareDeletion';
import { lockSharesOfHost } from '../shares/shareRepository';
import { runWithAccountLock } from './accountLock';
import { deleteUser } from './accountRepository';

interface AccountService {
  deleteCloudData(userId: string): Promise<void>;
  deleteAccount(userId: string): Promise<void>;
}

export function createAccountService({
  database,
  getCurrentTime,
}: ServerDependencies): AccountService {
  async function deleteUserContent(transaction: Transaction, userId: string): Promise<void> {
    for (const shareId of await lockSharesOfHost(transaction, userId)) {
      await deleteShareWithPreviews(transaction, shareId);
    }
    const holderIds = await listHolderIdsOfUser(transaction, userId);
    await deleteRunsOfHolders(transaction, holderIds, getCurrentTime());
  }

  return {
    deleteCloudData: (userId) =>
      runWithAccountLock(database, userId, (transaction) => deleteUserContent(transaction, userId)),

    deleteAccount: (userId) =>
      runWithAccountLock(database, userId, async (transaction) => {
        await deleteUserContent(transaction, userId);
        await deleteUser(transaction, userId);
      }),
  };
}
