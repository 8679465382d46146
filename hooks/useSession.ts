// The mutations that sign in, sign out and delete the account.
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createSession, createSignInCode, deleteCurrentUser } from '../api/generated';
import { endSession, startSession } from '../api/session';
import { revokeSession, revokeStoredSession } from '../api/sessionRevocation';
import { useIsOffline } from '../stores/connectivityStore';
import { chooseLanguage, useLanguageStore } from '../stores/languageStore';
import { useSessionStore } from '../stores/sessionStore';
import { useServices } from './useServices';

// Until the user chooses a language on this phone, the server keeps the one on their account.
const getChosenLanguage = () => useLanguageStore.getState().chosenLanguage;

/** Resolves to the time, in milliseconds since the epoch, from which another code can be requested. */
export function useRequestSignInCode() {
  return useMutation({
    mutationFn: async (phone: string) => {
      const { resendAfterSec } = await createSignInCode({ phone, language: getChosenLanguage() });
      return Date.now() + resendAfterSec * 1000;
    },
  });
}

export function useSignIn() {
  const services = useServices();
  return useMutation({
    mutationFn: async (credentials: { phone: string; code: string }) => {
      const session = await createSession({ ...credentials, language: getChosenLanguage() });
      chooseLanguage(getChosenLanguage() ?? session.user.language);
      await startSession(session, services);
    },
  });
}

/** Signs out of this phone even when the server cannot be told. */
export function useSignOut() {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      const { token } = useSessionStore.getState();
      if (token) await revokeSession(token, services.signedOutTokenStorage).catch(services.reportError);
      await endSession(services);
    },
  });
}

/** Mount once. Completes a sign-out that did not reach the server, as soon as the phone is online. */
export function useDeferredSignOut(): void {
  const { signedOutTokenStorage, reportError } = useServices();
  const isOffline = useIsOffline();
  const currentToken = useSessionStore((state) => state.token);

  // A change of `currentToken` can be a sign-out, which may have stored a token.
  useEffect(() => {
    if (isOffline) return;
    const controller = new AbortController();
    revokeStoredSession(signedOutTokenStorage, controller.signal).catch((error: unknown) => {
      if (!controller.signal.aborted) reportError(error);
    });
    return () => controller.abort();
  }, [currentToken, isOffline, reportError, signedOutTokenStorage]);
}

/** `onDeleted` runs after the screens have gone, when a callback passed to `mutate` no longer would. */
export function useDeleteAccount(onDeleted: () => void) {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      await deleteCurrentUser();
      await endSession(services);
    },
    onSuccess: onDeleted,
  });
}
