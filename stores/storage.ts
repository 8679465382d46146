// The phone's two key-value stores: one for the account's data, and one for settings that outlive it.
import { createMMKV, type MMKV } from 'react-native-mmkv';

function createStringStorage(mmkv: MMKV) {
  return {
    getItem: (key: string) => mmkv.getString(key) ?? null,
    setItem: (key: string, value: string) => mmkv.set(key, value),
    removeItem: (key: string) => void mmkv.remove(key),
    clear: () => mmkv.clearAll(),
  };
}

export const accountStorage = createStringStorage(createMMKV({ id: 'account' }));
export const deviceStorage = createStringStorage(createMMKV({ id: 'device' }));
