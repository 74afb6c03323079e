import type { Transaction } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { deleteShareWithPreviews } from '../shares/shareDeletion';
import { lockSharesOfHost } from '../shares/shareRepository';
import { runWithAccountLock } from './accountLock';
import { deleteUser } from './accountRepository';

interface AccountService {
  deleteCloudData(userId: string): Promise<void>;
  deleteAccount(userId: string): Promise<void>;
}

async function deleteUserContent(transaction: Transaction, userId: string): Promise<void> {
  for (const shareId of await lockSharesOfHost(transaction, userId)) {
    await deleteShareWithPreviews(transaction, shareId);
  }
}

export function createAccountService({ database }: ServerDependencies): AccountService {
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
