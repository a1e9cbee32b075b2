/** One storage file. Each write is atomic; there are no transactions. Writes may throw. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): string[];
  /** Removes every key. Old values can remain in the file until `deleteStore`. */
  clearKeys(): void;
}

export interface StorageBackend {
  /** Opens the store, and creates its file if it has none. */
  openStore(storeId: string): KeyValueStore;
  hasStore(storeId: string): boolean;
  /** Deletes the store's file. Unsafe for a store that this process has opened. */
  deleteStore(storeId: string): void;
}
