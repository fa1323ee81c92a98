/**
 * Persistent storage. Each write is atomic, and survives a crash once it has
 * resolved. A power cut can roll back the most recent writes.
 */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Storage that the platform's keystore encrypts, for tokens and the PIN hash. */
export type SecureStorage = KeyValueStorage;
