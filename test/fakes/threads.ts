// The thread routes of the fake API. Like the server, they store each client-generated ID once.
import type { Message, MessageRequest, Thread, ThreadRequest } from '../../api/generated';
import { buildMessage, buildThread } from '../builders/thread';
import { failWith, fakeApi, NO_RESPONSE } from './api';

/** `messages` is oldest first. A test may change the returned state. */
export function serveThreads(threads: Thread[] = [], messages: Message[] = []) {
  const server = { threads, messages, isLosingResponses: false };
  const findThread = (id: string | undefined) => server.threads.find((thread) => thread.id === id);

  function storeMessage(threadId: string, { id, text }: MessageRequest): Message | undefined {
    if (!server.messages.some((message) => message.id === id)) {
      server.messages.push(buildMessage({ id, threadId, text, sequence: server.messages.length + 1 }));
    }
    return server.messages.find((message) => message.id === id);
  }

  fakeApi.on('GET /threads', () => ({ items: server.threads }));
  fakeApi.on('GET /threads/:id', ({ params }) => findThread(params.id) ?? failWith(404, 'not_found'));
  fakeApi.on('GET /threads/:id/messages', () => ({ items: [...server.messages].reverse() }));
  fakeApi.on('PUT /threads/:id/read-position', undefined);
  fakeApi.on<ThreadRequest>('POST /threads', ({ body: { id, message } }) => {
    if (!findThread(id)) server.threads.push(buildThread({ id, excerpt: message.text }));
    storeMessage(id, message);
    return server.isLosingResponses ? NO_RESPONSE : findThread(id);
  });
  fakeApi.on<MessageRequest>('POST /threads/:id/messages', ({ params, body }) => {
    const message = storeMessage(params.id ?? '', body);
    return server.isLosingResponses ? NO_RESPONSE : message;
  });
  return server;
}
