// Keeps the stored user and library current, and tells the server the language for SMS and push.
import { useEffect } from 'react';

import { useCurrentUser, useCurrentUserSync, useUpdateCurrentUser } from '../hooks/useCurrentUser';
import { useLibrary } from '../hooks/useLibrary';
import { useIsOffline } from '../stores/connectivityStore';
import { useLanguageStore } from '../stores/languageStore';

export function AccountSync() {
  useCurrentUserSync();
  // The library must be there offline even if its tab was never opened.
  useLibrary();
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
