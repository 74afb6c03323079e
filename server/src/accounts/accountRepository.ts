import { eq } from 'drizzle-orm';

import { getOnlyRow, type Queryable, type Transaction } from '../database/database';
import { users } from './accountTables';

/** Returns the id of the user with `email`, who is created if necessary. */
export async function upsertUser(database: Queryable, email: string): Promise<string> {
  const rows = await database
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  return getOnlyRow(rows).id;
}

/** Returns false when the user does not exist. */
export async function lockUser(transaction: Transaction, userId: string): Promise<boolean> {
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return rows.length > 0;
}

export async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.delete(users).where(eq(users.id, userId));
}
