// How NetInfo's states map to connection types.
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { type ConnectionType, createNetworkService } from './network';

const WIFI = { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } };

function collectConnectionTypes(states: object[]): ConnectionType[] {
  const connectionTypes: ConnectionType[] = [];
  createNetworkService().subscribe((connectionType) => connectionTypes.push(connectionType));
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  states.forEach((state) => listener?.(state as NetInfoState));
  return connectionTypes;
}

test.each([
  ['Wi-Fi', WIFI, 'wifi'],
  ['a metered hotspot', { ...WIFI, details: { isConnectionExpensive: true } }, 'cellular'],
  ['an unknown state', { type: 'unknown', isConnected: null }, 'cellular'],
  ['airplane mode', { type: 'none', isConnected: false }, 'none'],
])('%s has its connection type', (_description, state, expected) => {
  expect(collectConnectionTypes([state])).toEqual([expected]);
});

test('a repeated state is reported once', () => {
  expect(collectConnectionTypes([WIFI, WIFI])).toEqual(['wifi']);
});
