// Stands in for the phone's keychain with localStorage.
import type { TokenStorageService } from '../../services/tokenStorage';
import { TOKEN_KEY } from '../settings';

export function createBrowserTokenStorageService(): TokenStorageService {
  return {
    loadToken: async () => localStorage.getItem(TOKEN_KEY),
    saveToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  };
}
