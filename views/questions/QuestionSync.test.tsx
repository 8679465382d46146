import { act, screen, waitFor } from '@testing-library/react-native';

import type { ThreadRequest } from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import {
  type Draft,
  queueQuestion,
  queueReply,
  updateDraft,
  useMessageStore,
} from '../../stores/messageStore';
import { accountStorage } from '../../stores/storage';
import { failWith, fakeApi } from '../../test/fakes/api';
import { createFakeServices } from '../../test/fakes/services';
import { serveThreads } from '../../test/fakes/threads';
import { FakeWebSocket } from '../../test/fakes/webSocket';
import { renderScreen } from '../../test/renderScreen';
import { QuestionSync } from './QuestionSync';

const getQueue = () => useMessageStore.getState().queue;
const waitForEmptyQueue = () => waitFor(() => expect(getQueue()).toEqual([]));

function typeQuestion(draft: Draft): string {
  updateDraft('course-1', draft);
  return queueQuestion({ courseId: 'course-1', courseTitle: 'Layers' }) ?? '';
}

function typeReply(threadId: string, text: string): void {
  updateDraft(threadId, { text });
  queueReply(threadId);
}

/** Drops everything in memory, and loads the store from what was on disk. */
async function restartApp(): Promise<void> {
  await screen.unmount();
  const savedState = accountStorage.getItem('messages') ?? '';
  useMessageStore.setState({ drafts: {}, queue: [] });
  queryClient.clear();
  accountStorage.setItem('messages', savedState);
  await useMessageStore.persist.rehydrate();
}

test('a question typed offline arrives once after a lost response and a restart', async () => {
  const server = serveThreads();
  server.isLosingResponses = true;
  const { services } = await renderScreen(QuestionSync);
  await act(() => services.network.setConnectionType('none'));
  await act(() => void typeQuestion({ text: 'Too cold?' }));
  expect(fakeApi.getRequests('POST /threads')).toEqual([]);
  await act(() => services.network.setConnectionType('cellular'));
  await waitFor(() => expect(server.threads).toHaveLength(1));

  await restartApp();
  expect(getQueue()).toHaveLength(1);
  server.isLosingResponses = false;
  await renderScreen(QuestionSync);

  await waitForEmptyQueue();
  expect(server.threads).toHaveLength(1);
  expect(server.messages.map(({ text }) => text)).toEqual(['Too cold?']);
});

test('messages go out in the order in which they were written', async () => {
  const server = serveThreads();
  const threadId = typeQuestion({ text: 'First' });
  typeReply(threadId, 'Second');
  typeReply(threadId, 'Third');

  await renderScreen(QuestionSync);

  await waitForEmptyQueue();
  expect(server.messages.map(({ text }) => text)).toEqual(['First', 'Second', 'Third']);
});

test('a server fault is retried with no action by the user', async () => {
  fakeApi.on('POST /threads', failWith(503, 'service_unavailable'));
  typeQuestion({ text: 'Too cold?' });
  await renderScreen(QuestionSync);
  await waitFor(() => expect(fakeApi.getRequests('POST /threads')).not.toEqual([]));

  const server = serveThreads();

  await waitForEmptyQueue();
  expect(server.threads).toHaveLength(1);
});

test('a photo is uploaded with its message, and then deleted from the phone', async () => {
  serveThreads();
  fakeApi.on('PUT /photos/:id', ({ params }) => ({ id: params.id }));
  const services = createFakeServices();
  typeQuestion({ text: '', photo: await services.files.keepFile('file:///cache/photo.jpg') });

  await renderScreen(QuestionSync, { services });

  await waitForEmptyQueue();
  const expectedPhotoId = fakeApi.getRequests('PUT /photos/:id')[0]?.params.id;
  expect(fakeApi.getRequests<ThreadRequest>('POST /threads')[0]?.body.message.photoId).toBe(expectedPhotoId);
  expect(services.files.keptFiles.size).toBe(0);
});

test('a retry after a restart does not upload the photo again', async () => {
  serveThreads().isLosingResponses = true;
  fakeApi.on('PUT /photos/:id', ({ params }) => ({ id: params.id }));
  const services = createFakeServices();
  typeQuestion({ text: '', photo: await services.files.keepFile('file:///cache/photo.jpg') });
  await renderScreen(QuestionSync, { services });
  await waitFor(() => expect(fakeApi.getRequests('POST /threads')).not.toEqual([]));

  await restartApp();
  serveThreads();
  await renderScreen(QuestionSync, { services });

  await waitForEmptyQueue();
  expect(fakeApi.getRequests('PUT /photos/:id')).toHaveLength(1);
});

test('a refusal is announced on whichever screen is open', async () => {
  fakeApi.on('POST /threads/:id/messages', failWith(409, 'thread_closed'));
  typeReply('thread-1', 'Too late');

  await renderScreen(QuestionSync);

  expect(await screen.findByText(/^A message was not sent/)).toBeOnTheScreen();
});

test('a refused question holds back its own follow-up and no other thread', async () => {
  const server = serveThreads();
  fakeApi.on('POST /threads', failWith(409, 'waiting_limit_reached'));
  typeReply(typeQuestion({ text: 'Refused' }), 'Held');
  typeReply('thread-2', 'Delivered');

  await renderScreen(QuestionSync);

  await waitFor(() => expect(getQueue().map(({ text }) => text)).toEqual(['Refused', 'Held']));
  expect(server.messages.map(({ text }) => text)).toEqual(['Delivered']);
});

test('an expired session leaves the message ready to send', async () => {
  fakeApi.on('POST /threads', failWith(401, 'unauthenticated'));
  typeQuestion({ text: 'Too cold?' });

  await renderScreen(QuestionSync);

  await waitFor(() => expect(FakeWebSocket.getLatest().isClosed).toBe(true));
  expect(getQueue().map(({ text, refusal }) => [text, refusal])).toEqual([['Too cold?', undefined]]);
});

test('the socket closes offline and opens again on reconnecting', async () => {
  const { services } = await renderScreen(QuestionSync);

  await act(() => services.network.setConnectionType('none'));
  await act(() => services.network.setConnectionType('wifi'));

  expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});
