// Whether the app can reach the server, and over which kind of connection.
import { create } from 'zustand';

import type { ConnectionType } from '../services/network';

interface ConnectivityState {
  connectionType: ConnectionType;
  isServerReachable: boolean;
}

// Until the phone reports its connection, assume the one that costs money.
export const useConnectivityStore = create<ConnectivityState>(() => ({
  connectionType: 'cellular',
  isServerReachable: true,
}));

function selectIsOffline(state: ConnectivityState): boolean {
  return state.connectionType === 'none' || !state.isServerReachable;
}

export function useIsOffline(): boolean {
  return useConnectivityStore(selectIsOffline);
}

export function getIsOffline(): boolean {
  return selectIsOffline(useConnectivityStore.getState());
}

export function useIsOnWifi(): boolean {
  return useConnectivityStore((state) => state.connectionType === 'wifi' && state.isServerReachable);
}

export function setConnectionType(connectionType: ConnectionType): void {
  useConnectivityStore.setState({ connectionType });
}

export function setServerReachable(isServerReachable: boolean): void {
  if (isServerReachable === useConnectivityStore.getState().isServerReachable) return;
  useConnectivityStore.setState({ isServerReachable });
}
