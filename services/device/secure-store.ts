/** Keychain or Keystore storage. Keys match `[\w.-]+`, and values stay under 2 KB. */
export interface SecureStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
