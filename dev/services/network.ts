// Stands in for the phone's connection. Change it from the console with `setConnectionType('cellular')`.
import type { ConnectionType, NetworkService } from '../../services/network';
import { CONNECTION_TYPE_KEY } from '../settings';

export function createBrowserNetworkService(): NetworkService {
  const listeners = new Set<(connectionType: ConnectionType) => void>();

  window.setConnectionType = (connectionType) => {
    localStorage.setItem(CONNECTION_TYPE_KEY, connectionType);
    listeners.forEach((listener) => listener(connectionType));
  };

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener((localStorage.getItem(CONNECTION_TYPE_KEY) ?? 'wifi') as ConnectionType);
      return () => listeners.delete(listener);
    },
  };
}
