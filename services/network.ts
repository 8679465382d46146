// Reports the phone's connection.
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

/** `cellular` stands for every connection that may cost money. */
export type ConnectionType = 'wifi' | 'cellular' | 'none';

export interface NetworkService {
  /** Calls `listener` with the current type and on each change. Returns a function that unsubscribes. */
  subscribe: (listener: (connectionType: ConnectionType) => void) => () => void;
}

function getConnectionType(state: NetInfoState): ConnectionType {
  if (state.isConnected === false) return 'none';
  // Another phone's hotspot is Wi-Fi that spends a data bundle; Android reports it as expensive.
  return state.type === 'wifi' && !state.details.isConnectionExpensive ? 'wifi' : 'cellular';
}

export function createNetworkService(): NetworkService {
  // NetInfo would poll a third party's URL. The app asks its own server, in api/reachability.ts.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      let lastType: ConnectionType | undefined;
      return NetInfo.addEventListener((state) => {
        // NetInfo also reports changes of signal strength.
        const connectionType = getConnectionType(state);
        if (connectionType !== lastType) listener(connectionType);
        lastType = connectionType;
      });
    },
  };
}
