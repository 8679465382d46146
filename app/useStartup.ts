// Loads the fonts and the saved session behind the splash screen. It needs no network.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { setServerUrl } from '../api/axiosInstance';
import { restoreSession } from '../api/session';
import type { Services } from '../services/services';

/** Returns whether the first screen can render. */
export function useStartup(services: Services): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    setServerUrl(services.serverUrl);
    const tasks = [
      loadAsync({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font }),
      restoreSession(services),
    ];
    // After a failure the app still works, in the system font or from the sign-in screen.
    void Promise.all(tasks.map((task) => task.catch(services.reportError))).then(() => setIsReady(true));
  }, [services]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
