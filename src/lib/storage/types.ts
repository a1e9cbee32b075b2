/** Keys and values in one file. Each write is atomic, and throws a `StorageWriteError` on failure. */
export interface StorageFile {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): string[];
  /** Removes every key. Old values can remain in the file until `deleteFile`. */
  clearKeys(): void;
}

export interface StorageBackend {
  /** Creates the file if it does not exist. */
  openFile(fileId: string): StorageFile;
  hasFile(fileId: string): boolean;
  /** Does nothing for a file that this process has opened. */
  deleteFile(fileId: string): void;
}

/** Rows that cannot be read again from the health store are in `entries` and `settings`. */
export const FILE_NAMES = ['settings', 'entries', 'nights', 'timelines', 'heart'] as const;
export type FileName = (typeof FILE_NAMES)[number];
