// Keeps the session token in the phone's keychain or keystore.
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

const TOKEN_KEY = 'sessionToken';
// "This device only" keeps the token out of iOS backups.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStorageService(): TokenStorageService {
  return {
    loadToken: () => getItemAsync(TOKEN_KEY, OPTIONS),
    saveToken: (token) => setItemAsync(TOKEN_KEY, token, OPTIONS),
    deleteToken: () => deleteItemAsync(TOKEN_KEY, OPTIONS),
  };
}
