/** Durable storage. A write that has resolved survives a power cut. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Storage that the platform's keystore encrypts, for tokens and the PIN hash. */
export type SecureStorage = KeyValueStorage;
