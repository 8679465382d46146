// The WebSocket that carries thread events. It authenticates with its first frame, so the token is in no URL.
import { expireSession } from '../stores/sessionStore';
import { getBackoffDelayMs } from '../utils/backoff';
import { getApiUrl } from './axiosInstance';
import type { RealtimeEvent, SocketAuthentication } from './generated';

const SESSION_ENDED_CLOSE_CODE = 4401;

/** Stays connected, with back-off, until the returned function is called. Each connection starts with `ready`. */
export function connectEventSocket(token: string, onEvent: (event: RealtimeEvent) => void): () => void {
  let socket: WebSocket;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function openSocket() {
    socket = new WebSocket(`${getApiUrl().replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token } satisfies SocketAuthentication));
    socket.onmessage = ({ data }) => {
      failureCount = 0;
      onEvent(JSON.parse(data) as RealtimeEvent);
    };
    socket.onclose = ({ code }) => {
      if (code === SESSION_ENDED_CLOSE_CODE) return expireSession(token);
      failureCount += 1;
      reconnectTimer = setTimeout(openSocket, getBackoffDelayMs(failureCount, Math.random()));
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
