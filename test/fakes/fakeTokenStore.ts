import type { TokenStore } from '@/platform';

export function createFakeTokenStore(): TokenStore {
  const tokens = new Map<string, string>();
  return {
    getToken: async (key) => tokens.get(key) ?? null,
    setToken: async (key, token) => void tokens.set(key, token),
    deleteToken: async (key) => void tokens.delete(key),
  };
}
