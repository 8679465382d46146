// A WebSocket that connects to nothing. A test plays the server's side.
import type { RealtimeEvent } from '../../api/generated';

export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly url: string;
  readonly sentFrames: string[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) throw new Error('no WebSocket has been opened');
    return socket;
  }

  send(frame: string): void {
    this.sentFrames.push(frame);
  }

  close(code = 1000): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }

  receiveEvent(event: RealtimeEvent): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}

/** Replaces the global WebSocket, and forgets the sockets of earlier tests. */
export function installFakeWebSocket(): void {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
}
