// Keeps a session token in the phone's keychain or keystore.
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

export interface TokenStorageService {
  loadToken: () => Promise<string | null>;
  saveToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

// "This device only" keeps the token out of iOS backups.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStorageService(key: string): TokenStorageService {
  return {
    loadToken: () => getItemAsync(key, OPTIONS),
    saveToken: (token) => setItemAsync(key, token, OPTIONS),
    deleteToken: () => deleteItemAsync(key, OPTIONS),
  };
}
