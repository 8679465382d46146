// Keeps the connectivity store current, and tells React Query when the app is online and in the foreground.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { checkReachability } from '../api/reachability';
import {
  getIsOffline,
  setConnectionType,
  useConnectivityStore,
  useIsOffline,
} from '../stores/connectivityStore';
import { useServices } from './useServices';

const PROBE_INTERVAL_MS = 10_000;

export function useConnectivityMonitor(): void {
  const { network } = useServices();
  const isOffline = useIsOffline();
  const isConnectedWithoutServer = useConnectivityStore(
    (state) => state.connectionType !== 'none' && !state.isServerReachable,
  );

  useEffect(
    () =>
      network.subscribe((connectionType) => {
        setConnectionType(connectionType);
        if (connectionType !== 'none') void checkReachability();
      }),
    [network],
  );

  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);

  useEffect(() => {
    if (!isConnectedWithoutServer) return;
    const timer = setInterval(() => void checkReachability(), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isConnectedWithoutServer]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      // Android cuts a background app's network, so the last check may have failed for that reason alone.
      if (state === 'active' && getIsOffline()) void checkReachability();
    });
    return () => subscription.remove();
  }, []);
}
