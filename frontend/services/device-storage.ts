import Storage from 'expo-sqlite/kv-store';

/** Small values that outlast a restart. Reads are synchronous, so the first frame can use them. */
export const deviceStorage = {
  getItem: (key: string): string | null => Storage.getItemSync(key),
  setItem: (key: string, value: string): void => Storage.setItemSync(key, value),
  removeItem: (key: string): void => void Storage.removeItemSync(key),
};
