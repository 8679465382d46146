// The language that the user chose on this phone. It outlives a session.
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '../api/generated';
import { i18n } from '../locales/i18n';
import { deviceStorage } from './storage';

interface LanguageState {
  chosenLanguage?: Language;
}

export const useLanguageStore = create(
  persist<LanguageState>(() => ({}), {
    name: 'language',
    storage: createJSONStorage(() => deviceStorage),
    onRehydrateStorage: () => (state) => void i18n.changeLanguage(state?.chosenLanguage ?? 'en'),
  }),
);

export function chooseLanguage(language: Language): void {
  useLanguageStore.setState({ chosenLanguage: language });
  void i18n.changeLanguage(language);
}

export function useLanguage(): Language {
  return useLanguageStore((state) => state.chosenLanguage ?? 'en');
}
