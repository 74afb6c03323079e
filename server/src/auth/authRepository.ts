import { eq, lt } from 'drizzle-orm';

import type { Queryable, Transaction } from '../database/database';
import { sessions, signInCodes, type SignInCodeRow } from './authTables';

export async function saveSignInCode(database: Queryable, code: SignInCodeRow): Promise<void> {
  await database
    .insert(signInCodes)
    .values(code)
    .onConflictDoUpdate({ target: signInCodes.emailHmac, set: code });
}

export async function lockSignInCode(
  transaction: Transaction,
  emailHmac: string,
): Promise<SignInCodeRow | undefined> {
  const [code] = await transaction
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.emailHmac, emailHmac))
    .for('update');
  return code;
}

export async function deleteSignInCodes(database: Queryable, expiredBefore: Date): Promise<void> {
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, expiredBefore));
}

export async function insertSession(
  database: Queryable,
  userId: string,
  tokenHash: string,
): Promise<void> {
  await database.insert(sessions).values({ userId, tokenHash });
}

export async function deleteSession(database: Queryable, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function findSessionUserId(
  database: Queryable,
  tokenHash: string,
): Promise<string | undefined> {
  const [session] = await database.select().from(sessions).where(eq(sessions.tokenHash, tokenHash));
  return session?.userId;
}
