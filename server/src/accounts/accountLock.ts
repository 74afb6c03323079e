import { runInTransaction, type Database, type Transaction } from '../database/database';
import { HttpError } from '../http/httpError';
import { lockUser } from './accountRepository';

/**
 * Runs a transaction under the user's row lock, which serialises quota checks and deletion.
 * The lock order is user, share, reviewer.
 */
export function runWithAccountLock<Result>(
  database: Database,
  userId: string,
  runQueries: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(database, async (transaction) => {
    if (!(await lockUser(transaction, userId))) {
      throw new HttpError('unauthorized', 'The account has been deleted');
    }
    return runQueries(transaction);
  });
}
