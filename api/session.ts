// Starts, restores and ends the session on this phone. The phone holds one account's data at a time.
import { Image } from 'expo-image';

import type { Services } from '../services/services';
import { resetAccountStores } from '../stores/accountStore';
import { useSessionStore, useUserStore } from '../stores/sessionStore';
import type { Session } from './generated';
import { queryClient } from './queryClient';
import { clearSavedResponses } from './revalidation';

async function clearAccountData(services: Services): Promise<void> {
  resetAccountStores();
  queryClient.clear();
  clearSavedResponses();
  await Promise.all([
    services.files.deleteAllFiles(),
    services.notifications.dismissAll(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]).catch(services.reportError);
}

export async function restoreSession(services: Services): Promise<void> {
  // The iOS keychain outlives an uninstall, so a token without a stored user is a leftover.
  const token = useUserStore.getState().user ? await services.tokenStorage.loadToken() : null;
  useSessionStore.setState({ token });
}

/** Keeps the phone's data, such as unsent messages, only if it belongs to the session's user. */
export async function startSession({ token, user }: Session, services: Services): Promise<void> {
  if (useUserStore.getState().user?.id === user.id) {
    void queryClient.invalidateQueries({ refetchType: 'none' });
  } else {
    await clearAccountData(services);
  }
  // With a broken keystore the session still lasts until the app closes.
  await services.tokenStorage.saveToken(token).catch(services.reportError);
  useUserStore.setState({ user });
  useSessionStore.setState({ token, hasExpired: false });
}

export async function endSession(services: Services): Promise<void> {
  useSessionStore.setState({ token: null, hasExpired: false });
  await Promise.all([
    clearAccountData(services),
    services.tokenStorage.deleteToken().catch(services.reportError),
  ]);
}
