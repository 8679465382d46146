// A connection whose type a test sets. Without one, the fake API is unreachable too.
import type { ConnectionType, NetworkService } from '../../services/network';
import { fakeApi } from './api';

export function createFakeNetworkService() {
  const listeners = new Set<(connectionType: ConnectionType) => void>();
  let currentType: ConnectionType = 'wifi';

  const subscribe: NetworkService['subscribe'] = (listener) => {
    listeners.add(listener);
    listener(currentType);
    return () => listeners.delete(listener);
  };

  function setConnectionType(connectionType: ConnectionType): void {
    currentType = connectionType;
    fakeApi.isReachable = connectionType !== 'none';
    listeners.forEach((listener) => listener(connectionType));
  }

  return { subscribe, setConnectionType };
}
