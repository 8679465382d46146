import { useSessionStore } from '../stores/sessionStore';
import { SESSION_TOKEN, signInAs } from '../test/builders/user';
import { FakeWebSocket } from '../test/fakes/webSocket';
import { connectEventSocket } from './eventSocket';

const ABNORMAL_CLOSE_CODE = 1006;

let disconnect: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  signInAs();
  disconnect = connectEventSocket(SESSION_TOKEN, jest.fn());
});

afterEach(() => {
  disconnect();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function measureReconnectDelayMs(): number {
  const droppedAtMs = Date.now();
  FakeWebSocket.getLatest().close(ABNORMAL_CLOSE_CODE);
  jest.advanceTimersToNextTimer();
  return Date.now() - droppedAtMs;
}

test('sends the token in the first frame, and not in the URL', () => {
  const socket = FakeWebSocket.getLatest();

  socket.onopen?.();

  expect(socket.url).toBe('wss://ensigo.test/v1/events');
  expect(socket.sentFrames).toEqual([JSON.stringify({ token: SESSION_TOKEN })]);
});

test('waits longer after each failed connection', () => {
  const actual = [measureReconnectDelayMs(), measureReconnectDelayMs(), measureReconnectDelayMs()];

  expect(actual).toEqual([1000, 2000, 4000]);
  expect(FakeWebSocket.instances).toHaveLength(4);
});

test('a ready event resets the back-off', () => {
  measureReconnectDelayMs();

  FakeWebSocket.getLatest().receiveEvent({ type: 'ready' });

  expect(measureReconnectDelayMs()).toBe(1000);
});

test('close code 4401 ends the session and does not reconnect', () => {
  FakeWebSocket.getLatest().close(4401);
  jest.runAllTimers();

  expect(useSessionStore.getState()).toEqual({ token: null, hasExpired: true });
  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('disconnecting cancels a pending reconnection', () => {
  FakeWebSocket.getLatest().close(ABNORMAL_CLOSE_CODE);

  disconnect();
  jest.runAllTimers();

  expect(FakeWebSocket.instances).toHaveLength(1);
});
