// Keeps the stored user current, and tells the server the chosen language, which it uses for SMS and push.
import { useEffect } from 'react';

import { useCurrentUser, useCurrentUserSync, useUpdateCurrentUser } from '../hooks/useCurrentUser';
import { useIsOffline } from '../stores/connectivityStore';
import { useLanguageStore } from '../stores/languageStore';

export function AccountSync() {
  useCurrentUserSync();
  const accountLanguage = useCurrentUser().language;
  const chosenLanguage = useLanguageStore((state) => state.chosenLanguage);
  const isOffline = useIsOffline();
  const { mutate: updateUser } = useUpdateCurrentUser();

  useEffect(() => {
    if (!isOffline && chosenLanguage && chosenLanguage !== accountLanguage)
      updateUser({ language: chosenLanguage });
  }, [accountLanguage, chosenLanguage, isOffline, updateUser]);

  return null;
}
