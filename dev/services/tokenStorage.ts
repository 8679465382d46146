// Stands in for the phone's keychain with localStorage.
import type { TokenStorageService } from '../../services/tokenStorage';

export function createBrowserTokenStorageService(key: string): TokenStorageService {
  return {
    loadToken: async () => localStorage.getItem(key),
    saveToken: async (token) => localStorage.setItem(key, token),
    deleteToken: async () => localStorage.removeItem(key),
  };
}
