// The mutations that sign in, sign out and delete the account.
import { useMutation } from '@tanstack/react-query';

import { createSession, createSignInCode, deleteCurrentUser, deleteSession } from '../api/generated';
import { endSession, startSession } from '../api/session';
import { chooseLanguage, useLanguageStore } from '../stores/languageStore';
import { useServices } from './useServices';

const SIGN_OUT_TIMEOUT_MS = 5000;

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
    mutationFn: () => deleteSession({ timeout: SIGN_OUT_TIMEOUT_MS }),
    onSettled: () => endSession(services),
  });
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
