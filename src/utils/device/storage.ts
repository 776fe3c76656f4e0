import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { explainFullStorage } from './fullStorage';
import { assertOnlyWindow } from './onlyWindow';

/** The part of AsyncStorage that is used. `setMany` is one transaction on every platform. */
export interface Storage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

// SQLite on a phone and IndexedDB in a browser.
const store = createAsyncStorage('lawn');

export const storage: Storage = {
  getItem: key => store.getItem(key),
  getMany: keys => store.getMany(keys),
  getAllKeys: () => store.getAllKeys(),
  async setMany(entries) {
    assertOnlyWindow();
    await store.setMany(entries).catch(explainFullStorage);
  },
  removeMany: keys => store.removeMany(keys),
};
