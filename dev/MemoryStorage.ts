import { StorageWriteError } from '@/lib/storage/StorageWriteError';
import type { StorageFile, StorageBackend } from '@/lib/storage/types';

/** Holds serialised strings in memory, with MMKV's behaviour and with injectable write failures. */
export class MemoryStorage implements StorageBackend {
  /** The current values of each file. */
  readonly files = new Map<string, Map<string, string>>();
  /** Cleared values, which MMKV leaves readable in a file until it is deleted. */
  readonly residue = new Map<string, string[]>();
  writeCount = 0;
  /** Every write throws once `writeCount` has reached this limit. */
  writeLimit = Infinity;

  openFile(fileId: string): StorageFile {
    const values = this.files.get(fileId) ?? new Map<string, string>();
    this.files.set(fileId, values);
    return {
      getString: (key) => values.get(key),
      listKeys: () => [...values.keys()],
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
        this.residue.set(fileId, [...(this.residue.get(fileId) ?? []), ...values.values()]);
        values.clear();
      },
    };
  }

  hasFile(fileId: string): boolean {
    return this.files.has(fileId);
  }

  deleteFile(fileId: string): void {
    this.countWrite();
    this.files.delete(fileId);
    this.residue.delete(fileId);
  }

  /** Returns an independent copy of the files' current values. */
  clone(): MemoryStorage {
    const copy = new MemoryStorage();
    for (const [fileId, values] of this.files) copy.files.set(fileId, new Map(values));
    return copy;
  }

  private countWrite(): void {
    if (this.writeCount >= this.writeLimit) {
      throw new StorageWriteError(`No space left: writeLimit ${this.writeLimit} reached`);
    }
    this.writeCount++;
  }
}
