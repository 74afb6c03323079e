import {
  sessionSchema,
  type Session,
  type SignInCodeRequest,
  type VerifyCodeRequest,
} from '@shortroll/contract';

import type { ApiClient } from './client';

export interface AuthApi {
  requestCode(body: SignInCodeRequest): Promise<void>;
  verifyCode(body: VerifyCodeRequest): Promise<Session>;
  revokeToken(token: string): Promise<void>;
  deleteCloudData(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
}

export function createAuthApi({ sendRequest, fetchJson }: ApiClient): AuthApi {
  return {
    requestCode: (body) => sendRequest({ method: 'POST', path: '/auth/request', body }),
    verifyCode: (body) => fetchJson({ method: 'POST', path: '/auth/verify', body }, sessionSchema),
    revokeToken: (token) => sendRequest({ method: 'POST', path: '/auth/sign-out', token }),
    deleteCloudData: (token) =>
      sendRequest({ method: 'DELETE', path: '/account/cloud-data', token }),
    deleteAccount: (token) => sendRequest({ method: 'DELETE', path: '/account', token }),
  };
}
