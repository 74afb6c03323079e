/** The keychain. Keys match `[\w.-]+`. Entries outlive an uninstall on iOS. */
export interface TokenStore {
  /** Rejects while an iPhone is locked; that does not mean that the token is gone. */
  getToken(key: string): Promise<string | null>;
  setToken(key: string, token: string): Promise<void>;
  deleteToken(key: string): Promise<void>;
}
