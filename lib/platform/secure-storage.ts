export interface SecureStorageAdapter {
  /** Returns null for a value that is absent or can no longer be decrypted. */
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): Promise<void>;
}
