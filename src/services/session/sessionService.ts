import { emailSchema, type Language } from '@shortroll/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, hasErrorCode } from '@/api/apiError';
import { createAuthApi } from '@/api/authApi';
import { findSetting, saveSetting } from '@/database/settingRepository';

import type { CoreServices } from '../core/coreServices';
import { createFlushLoop } from '../sync/flushLoop';
import { isRetryableError } from '../sync/retryPolicy';

export interface Account {
  userId: string;
  email: string;
}

export interface SessionState {
  account: Account | null;
  /** The email of the account that a 401 signed out, until the next sign-in. */
  expiredEmail: string | null;
}

export interface SessionService {
  store: StoreApi<SessionState>;
  requestCode(email: string, language: Language): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  /** Works offline: the token is revoked when the server can be reached. */
  signOut(): Promise<void>;
  /** Throws `unauthorized` when nobody is signed in. */
  requireAccount(): Account;
  /**
   * Rejects with `unauthorized` when nobody is signed in or the server answers 401, which also
   * signs the host out. No other failure does.
   */
  runWithToken<Result>(request: (token: string) => Promise<Result>): Promise<Result>;
  startBackgroundWork(): () => void;
}

const SETTING_KEY = 'session';
const HOST_TOKEN_KEY = 'host-token';
const UNREVOKED_TOKEN_KEY = 'unrevoked-host-token';
const SIGNED_OUT_STATE: SessionState = { account: null, expiredEmail: null };

export async function createSessionService(core: CoreServices): Promise<SessionService> {
  const { database } = core;
  const { tokenStore } = core.platform;
  const authApi = createAuthApi(core.apiClient);
  const revocationLoop = createFlushLoop(core.deviceStatus, revokeSignedOutToken);
  const storedState = await findSetting<SessionState>(database, SETTING_KEY);
  const store = createStore<SessionState>(() => storedState ?? SIGNED_OUT_STATE);

  if (!storedState?.account) {
    // The keychain outlives an uninstall. While it is locked, the next launch deletes the token.
    await tokenStore.deleteToken(HOST_TOKEN_KEY).catch(() => undefined);
  }

  async function saveState(state: SessionState): Promise<void> {
    await database.runTransaction((transaction) => saveSetting(transaction, SETTING_KEY, state));
    store.setState(state);
  }

  async function revokeSignedOutToken(): Promise<void> {
    const token = await tokenStore.getToken(UNREVOKED_TOKEN_KEY);
    if (token === null) {
      return;
    }
    try {
      await authApi.revokeToken(token);
    } catch (error) {
      if (isRetryableError(error)) {
        throw error;
      }
    }
    await tokenStore.deleteToken(UNREVOKED_TOKEN_KEY);
  }

  async function expireSession(refusedToken: string | null): Promise<void> {
    const currentToken = await tokenStore.getToken(HOST_TOKEN_KEY);
    const { account } = store.getState();
    // A late 401 for an earlier token must not end a newer session.
    if (account && currentToken === refusedToken) {
      await saveState({ account: null, expiredEmail: account.email });
      await tokenStore.deleteToken(HOST_TOKEN_KEY);
    }
  }

  function requireAccount(): Account {
    const { account } = store.getState();
    if (!account) {
      throw new ApiError('unauthorized', 401, 'No account is signed in');
    }
    return account;
  }

  return {
    store,
    requireAccount,
    startBackgroundWork: revocationLoop.startLoop,

    requestCode: (email, language) => authApi.requestCode({ email, language }),

    async verifyCode(email, code) {
      const { token, userId } = await authApi.verifyCode({ email, code });
      await tokenStore.setToken(HOST_TOKEN_KEY, token);
      await saveState({ account: { userId, email: emailSchema.parse(email) }, expiredEmail: null });
    },

    async signOut() {
      const token = await tokenStore.getToken(HOST_TOKEN_KEY);
      await saveState(SIGNED_OUT_STATE);
      if (token !== null) {
        await tokenStore.setToken(UNREVOKED_TOKEN_KEY, token);
        await tokenStore.deleteToken(HOST_TOKEN_KEY);
        void revocationLoop.requestFlush();
      }
    },

    async runWithToken(request) {
      requireAccount();
      const token = await tokenStore.getToken(HOST_TOKEN_KEY);
      try {
        if (token === null) {
          // A backup restored to another phone has the database but not the keychain entry.
          throw new ApiError('unauthorized', 401, 'The keychain holds no host token');
        }
        return await request(token);
      } catch (error) {
        if (hasErrorCode(error, 'unauthorized')) {
          await expireSession(token);
        }
        throw error;
      }
    },
  };
}
