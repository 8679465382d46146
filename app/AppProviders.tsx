// The contexts that every screen needs, and the toast layer above the screens.
import '../global.css';

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createPersistOptions, queryClient } from '../api/queryClient';
import { ToastHost } from '../components/ToastHost';
import { ServicesContext } from '../hooks/useServices';
import { i18n } from '../locales/i18n';
import type { Services } from '../services/services';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [persistOptions] = useState(() => createPersistOptions(services.appVersion));
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                {children}
                <ToastHost />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PersistQueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
