import type { FileName, StorageFile } from './types';

type Migration = (getFile: (name: FileName) => StorageFile) => void;

/**
 * The migration at index 0 turns format version 1 into 2, and so on. The version is written after
 * its migration, so an interrupted migration runs again and has to accept its own partial result.
 */
export const MIGRATIONS: readonly Migration[] = [removeDerivedRows];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

function removeDerivedRows(getFile: (name: FileName) => StorageFile): void {
  const file = getFile('nights');
  for (const key of file.listKeys()) {
    if (/^(index|reading|summary|watermark):/.test(key)) file.removeKey(key);
  }
}
