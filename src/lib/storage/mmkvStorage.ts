import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
import { runNativeWrite } from './StorageWriteError';
import type { StorageBackend, StorageFile } from './types';

/** `deleteMMKV` frees the native instance that every open handle points to. */
const openedFileIds = new Set<string>();

function openFile(fileId: string): StorageFile {
  // The default strategy discards every key when one byte of the file is corrupt.
  const instance = createMMKV({ id: fileId, recoveryStrategy: 'recover-on-error' });
  openedFileIds.add(fileId);
  return {
    getString: (key) => instance.getString(key),
    setString: (key, value) => runNativeWrite(fileId, () => instance.set(key, value)),
    removeKey: (key) => runNativeWrite(fileId, () => instance.remove(key)),
    listKeys: () => instance.getAllKeys(),
    clearKeys: () => runNativeWrite(fileId, () => instance.clearAll()),
  };
}

function deleteFile(fileId: string): void {
  if (!openedFileIds.has(fileId)) deleteMMKV(fileId);
}

/** Files are in MMKV's default directory, which plugins/withIosBackupExclusion.js relies on. */
export const mmkvStorage: StorageBackend = { openFile, hasFile: existsMMKV, deleteFile };
