import type { KeyValueStore, StorageBackend } from '@/lib/storage/types';

/** Holds serialised strings in memory, with MMKV's behaviour and with injectable write failures. */
export class MemoryStorage implements StorageBackend {
  /** The current values of each store. */
  readonly stores = new Map<string, Map<string, string>>();
  /** Cleared values, which MMKV leaves readable in a store's file until the file is deleted. */
  readonly residue = new Map<string, string[]>();
  /** The characters of keys and values returned so far. */
  bytesRead = 0;
  writeCount = 0;
  /** Every write throws once `writeCount` has reached this limit. */
  writeLimit = Infinity;

  openStore(storeId: string): KeyValueStore {
    const values = this.stores.get(storeId) ?? new Map<string, string>();
    this.stores.set(storeId, values);
    return {
      getString: (key) => {
        const value = values.get(key);
        this.bytesRead += value?.length ?? 0;
        return value;
      },
      listKeys: () => {
        const keys = [...values.keys()];
        this.bytesRead += keys.join('').length;
        return keys;
      },
      setString: (key, value) => {
        this.countWrite();
        values.set(key, value);
      },
      removeKey: (key) => {
        this.countWrite();
        values.delete(key);
      },
      clearKeys: () => {
        this.countWrite();
        this.residue.set(storeId, [...(this.residue.get(storeId) ?? []), ...values.values()]);
        values.clear();
      },
    };
  }

  hasStore(storeId: string): boolean {
    return this.stores.has(storeId);
  }

  deleteStore(storeId: string): void {
    this.countWrite();
    this.stores.delete(storeId);
    this.residue.delete(storeId);
  }

  /** Returns an independent copy of the stores' current values. */
  clone(): MemoryStorage {
    const copy = new MemoryStorage();
    for (const [storeId, values] of this.stores) copy.stores.set(storeId, new Map(values));
    return copy;
  }

  private countWrite(): void {
    if (this.writeCount >= this.writeLimit) {
      throw new Error(`No space left: writeLimit ${this.writeLimit} reached`);
    }
    this.writeCount++;
  }
}
