import { randomInt } from 'node:crypto';

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type Language,
  type Session,
} from '@shortroll/contract';

import { computeHmac, createRandomToken, hashToken } from '../access/tokens';
import { upsertUser } from '../accounts/accountRepository';
import { runInTransaction, type Queryable, type Transaction } from '../database/database';
import type { ServerDependencies } from '../dependencies';
import { HttpError } from '../http/httpError';
import { consumeLimit, isAnyLimitReached, refundLimit } from '../rateLimits/rateLimitRepository';
import { addMilliseconds, MINUTE_MS } from '../time';
import { deleteSession, insertSession, lockSignInCode, saveSignInCode } from './authRepository';
import type { SignInCodeRow } from './authTables';
import { renderSignInEmail } from './signInEmail';
import {
  getAddressSendLimit,
  getEmailSendLimit,
  getFailureLimits,
  MAX_ATTEMPTS_PER_CODE,
} from './signInLimits';

interface AuthService {
  sendCode(email: string, language: Language, clientAddress: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Session>;
  revokeSession(token: string): Promise<void>;
}

function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Creates a session for `email`, and the account if it has none. */
export async function createSession(database: Queryable, email: string): Promise<Session> {
  const token = createRandomToken('host_');
  const userId = await upsertUser(database, email);
  await insertSession(database, userId, hashToken(token));
  return { token, userId };
}

export function createAuthService(dependencies: ServerDependencies): AuthService {
  const { database, mailer, settings, getCurrentTime } = dependencies;

  function computeEmailHmac(email: string): string {
    return computeHmac(settings.SECRET_KEY, `email:${email}`);
  }

  function computeCodeHmac(email: string, code: string): string {
    return computeHmac(settings.SECRET_KEY, `code:${code}:${email}`);
  }

  async function storeCode(email: string, code: string): Promise<void> {
    await saveSignInCode(database, {
      emailHmac: computeEmailHmac(email),
      codeHmac: computeCodeHmac(email, code),
      failedAttemptCount: 0,
      isUsed: false,
      expiresAt: addMilliseconds(getCurrentTime(), SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
  }

  async function recordFailure(transaction: Transaction, storedCode: SignInCodeRow): Promise<void> {
    const failedAttemptCount = storedCode.failedAttemptCount + 1;
    await saveSignInCode(transaction, { ...storedCode, failedAttemptCount });
    for (const limit of getFailureLimits(storedCode.emailHmac)) {
      await consumeLimit(transaction, limit, getCurrentTime());
    }
  }

  /** Returns null for a wrong code, because throwing would roll back the recorded failure. */
  async function redeemCode(
    transaction: Transaction,
    email: string,
    code: string,
  ): Promise<Session | null> {
    // The row lock serialises the attempts for one email address across processes.
    const storedCode = await lockSignInCode(transaction, computeEmailHmac(email));
    if (!storedCode) {
      return null;
    }
    const failureLimits = getFailureLimits(storedCode.emailHmac);
    if (
      storedCode.failedAttemptCount >= MAX_ATTEMPTS_PER_CODE ||
      (await isAnyLimitReached(transaction, failureLimits, getCurrentTime()))
    ) {
      throw new HttpError('too_many_attempts', 'Too many wrong codes for this email');
    }
    if (storedCode.codeHmac !== computeCodeHmac(email, code)) {
      await recordFailure(transaction, storedCode);
      return null;
    }
    if (storedCode.isUsed || storedCode.expiresAt <= getCurrentTime()) {
      throw new HttpError('sign_in_code_expired', 'code is expired or already used');
    }
    await saveSignInCode(transaction, { ...storedCode, isUsed: true });
    return createSession(transaction, email);
  }

  return {
    async sendCode(email, language, clientAddress) {
      const emailLimit = getEmailSendLimit(computeEmailHmac(email));
      for (const limit of [getAddressSendLimit(clientAddress), emailLimit]) {
        if (!(await consumeLimit(database, limit, getCurrentTime()))) {
          throw new HttpError('rate_limited', 'Too many sign-in codes requested');
        }
      }
      const code = generateSignInCode();
      try {
        await mailer.sendMail({ to: email, ...renderSignInEmail(code, language) });
      } catch (error) {
        await refundLimit(database, emailLimit);
        throw error;
      }
      // Stored after the delivery, so that a failed resend leaves the previous code valid.
      await storeCode(email, code);
    },

    async verifyCode(email, code) {
      const session = await runInTransaction(database, (transaction) =>
        redeemCode(transaction, email, code),
      );
      if (!session) {
        throw new HttpError(
          'invalid_sign_in_code',
          'code does not match the latest code for email',
        );
      }
      return session;
    },

    revokeSession: (token) => deleteSession(database, hashToken(token)),
  };
}
