import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from '../services/ledger/Pages';
import { assertOnlyWindow } from './onlyWindow';

// SQLite on a phone and IndexedDB in a browser.
const store = createAsyncStorage('lawn');

export const storage: Storage = {
  getItem: key => store.getItem(key),
  getMany: keys => store.getMany(keys),
  getAllKeys: () => store.getAllKeys(),
  async setMany(entries) {
    assertOnlyWindow();
    await store.setMany(entries);
  },
  removeMany: keys => store.removeMany(keys),
};
