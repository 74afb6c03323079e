import { ApiError } from '@/api/apiError';
import type { Platform } from '@/platform';

export interface ReviewerCredentials {
  /** Creates the secret on first use. The server derives the reviewer's identity from it. */
  getJoinSecret(): Promise<string>;
  /** Rejects with `closed` when there is none, as after a restore onto another phone. */
  getDeviceToken(shareId: string): Promise<string>;
  saveDeviceToken(shareId: string, deviceToken: string): Promise<void>;
  deleteDeviceToken(shareId: string): Promise<void>;
}

const JOIN_SECRET_KEY = 'join-secret';

function getTokenKey(shareId: string): string {
  return `device-token.${shareId}`;
}

export function createReviewerCredentials(platform: Platform): ReviewerCredentials {
  const { tokenStore } = platform;
  return {
    async getJoinSecret() {
      const storedSecret = await tokenStore.getToken(JOIN_SECRET_KEY);
      if (storedSecret !== null) {
        return storedSecret;
      }
      const joinSecret = platform.createUuid();
      await tokenStore.setToken(JOIN_SECRET_KEY, joinSecret);
      return joinSecret;
    },

    async getDeviceToken(shareId) {
      const deviceToken = await tokenStore.getToken(getTokenKey(shareId));
      if (deviceToken === null) {
        throw new ApiError('closed', 403, `The keychain holds no token for shareId ${shareId}`);
      }
      return deviceToken;
    },

    saveDeviceToken: (shareId, token) => tokenStore.setToken(getTokenKey(shareId), token),
    deleteDeviceToken: (shareId) => tokenStore.deleteToken(getTokenKey(shareId)),
  };
}
