import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';

import type { KeyValueStore, StorageBackend } from './types';

function openStore(storeId: string): KeyValueStore {
  // The default strategy discards every key when one byte of the file is corrupt.
  const instance = createMMKV({ id: storeId, recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => instance.getString(key),
    setString: (key, value) => instance.set(key, value),
    removeKey: (key) => instance.remove(key),
    listKeys: () => instance.getAllKeys(),
    clearKeys: () => instance.clearAll(),
  };
}

/** Stores use MMKV's default directory, which plugins/withIosBackupExclusion.js relies on. */
export const mmkvStorage: StorageBackend = {
  openStore,
  hasStore: existsMMKV,
  deleteStore: deleteMMKV,
};
