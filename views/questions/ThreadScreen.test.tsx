import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Thread, User } from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { cacheCreatedThread } from '../../hooks/useThreads';
import { buildMessage, buildThread, getInstantInHours } from '../../test/builders/thread';
import { buildUser } from '../../test/builders/user';
import { failWith, fakeApi } from '../../test/fakes/api';
import { serveThreads } from '../../test/fakes/threads';
import { FakeWebSocket } from '../../test/fakes/webSocket';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
import { QuestionSync } from './QuestionSync';
import { ThreadScreen } from './ThreadScreen';

const ANSWER = buildMessage({
  id: 'message-2',
  sequence: 2,
  senderId: 'instructor-1',
  text: 'Lower the lamp.',
});

const getComposer = () => screen.getByLabelText('Write a message');
const renderThread = (user?: User) =>
  renderScreen(ThreadScreen, { params: { threadId: 'thread-1' }, background: <QuestionSync />, user });

async function openThread(overrides: Partial<Thread> = {}, user?: User) {
  const server = serveThreads([buildThread(overrides)], [buildMessage()]);
  const rendered = await renderThread(user);
  await screen.findByText('Is the brooder too cold?');
  return { server, ...rendered };
}

async function pressButtons(...names: string[]) {
  for (const name of names) await pressButton(name);
}

async function sendMessage(text: string) {
  await userEvent.paste(getComposer(), text);
  await pressButton('Send');
}

test('a waiting thread shows its instructor, status and deadline', async () => {
  await openThread();

  expect(screen.getByText('Sarah Namuli')).toBeOnTheScreen();
  expect(screen.getByText('Waiting')).toBeOnTheScreen();
  expect(screen.getByText(/^Answer due /)).toBeOnTheScreen();
});

test.each([
  { type: 'message.new', threadId: 'thread-1', messageId: ANSWER.id } as const,
  { type: 'ready' } as const,
])('a $type event fetches the answer', async (event) => {
  const { server } = await openThread();
  server.messages.push(ANSWER);
  server.threads = [buildThread({ status: 'answered', answeredAt: getInstantInHours(0) })];

  await act(() => FakeWebSocket.getLatest().receiveEvent(event));

  expect(await screen.findByText(ANSWER.text)).toBeOnTheScreen();
  expect(await screen.findByText('Answered')).toBeOnTheScreen();
});

test('opening an unread thread marks it read up to its newest message', async () => {
  serveThreads([buildThread({ isUnread: true })], [buildMessage(), ANSWER]);

  await renderThread();

  const getBodies = () => fakeApi.getRequests('PUT /threads/:id/read-position').map(({ body }) => body);
  await waitFor(() => expect(getBodies()).toEqual([{ sequence: 2 }]));
});

test('a message written offline shows as unsent until the connection returns', async () => {
  const { services } = await openThread();
  await act(() => services.network.setConnectionType('none'));

  await sendMessage('Thank you');
  expect(screen.getByText('Sends when you are back online')).toBeOnTheScreen();
  await act(() => services.network.setConnectionType('cellular'));

  await waitFor(() => expect(screen.getAllByText('5 hours ago')).toHaveLength(2));
  expect(screen.getAllByText('Thank you')).toHaveLength(1);
});

test('the draft survives leaving the screen', async () => {
  await openThread();
  await userEvent.paste(getComposer(), 'They are five days');

  await screen.unmount();
  await openThread();

  expect(getComposer()).toHaveDisplayValue('They are five days');
});

test('a message over the limit keeps its text and cannot be sent', async () => {
  await openThread();

  await userEvent.paste(getComposer(), 'a'.repeat(2001));

  expect(screen.getByText('Use at most 2,000 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a refused message shows the reason, and can be edited and sent again', async () => {
  await openThread();
  fakeApi.on('POST /threads/:id/messages', failWith(422, 'photo_unreadable'));
  await sendMessage('Frist');
  await screen.findByText('We could not open that photo. Choose another one.');
  const server = serveThreads([buildThread()]);

  await pressButton('Edit');
  await userEvent.paste(screen.getByLabelText('Your message'), 'First');
  await pressButton('Send again');

  await waitFor(() => expect(server.messages.map(({ text }) => text)).toEqual(['First']));
});

test('a refused photo can be replaced, and the new one gets its own ID', async () => {
  const { server } = await openThread();
  fakeApi.on('PUT /photos/:id', failWith(422, 'photo_unreadable'));
  await pressButtons('Add a photo', 'Choose from gallery');
  await screen.findByRole('button', { name: 'Remove the photo' });
  await pressButtons('Send', 'Edit', 'Remove the photo');
  const [sheetButton] = screen.getAllByRole('button', { name: 'Add a photo' });
  await userEvent.press(sheetButton!);
  await pressButton('Choose from gallery');
  await screen.findByRole('button', { name: 'Remove the photo' });
  fakeApi.on('PUT /photos/:id', ({ params }) => ({ id: params.id }));

  await pressButton('Send again');

  await waitFor(() => expect(server.messages).toHaveLength(2));
  expect(new Set(fakeApi.getRequests('PUT /photos/:id').map(({ params }) => params.id)).size).toBe(2);
});

test('a reply to a thread that has been closed stays, and is not offered to be sent again', async () => {
  await openThread();
  fakeApi.on('POST /threads/:id/messages', failWith(409, 'thread_closed'));

  await sendMessage('One more thing');

  expect(await screen.findByRole('button', { name: 'Delete' })).toBeOnTheScreen();
  expect(screen.getByText('One more thing')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send again' })).toBeNull();
});

test('a draft stays visible when the other person closes the thread', async () => {
  const { server } = await openThread();
  await userEvent.paste(getComposer(), 'Give them glucose');
  server.threads = [buildThread({ status: 'closed' })];

  await act(() => FakeWebSocket.getLatest().receiveEvent({ type: 'ready' }));

  expect(await screen.findByText('This question was closed before you sent this.')).toBeOnTheScreen();
  expect(screen.getByText('Give them glucose')).toBeOnTheScreen();
});

test('a screen reader hears who wrote each message', async () => {
  serveThreads([buildThread()], [buildMessage(), ANSWER]);

  await renderThread();

  expect(await screen.findByLabelText('Sarah Namuli: Lower the lamp.')).toBeOnTheScreen();
});

test('the lesson reference opens the player at that position', async () => {
  const { navigations } = await openThread({
    lesson: { id: 'lesson-3', title: 'Brooding', number: 3, positionSec: 190 },
  });

  await pressButton('Lesson 3 at 3:10, Brooding');

  expect(navigations).toMatchObject([
    { name: 'Player', params: { courseId: 'course-1', lessonId: 'lesson-3', positionSec: 190 } },
  ]);
});

test('closing a thread replaces the composer', async () => {
  await openThread();
  fakeApi.on('POST /threads/:id/closure', buildThread({ status: 'closed' }));

  await pressButton('Close question');
  await pressButton('Close question');

  expect(await screen.findByText('This question is closed.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});

test('a reviewer can only read', async () => {
  await openThread({}, buildUser({ id: 'reviewer-1', role: 'reviewer' }));

  expect(screen.queryByLabelText('Write a message')).toBeNull();
  expect(screen.queryByText('Close question')).toBeNull();
});

test('a thread that failed to load shows the reason, and Retry loads it', async () => {
  await renderThread();
  await screen.findByText('This is no longer available.');
  serveThreads([buildThread()], [buildMessage()]);

  await pressButton('Retry');

  expect(await screen.findByText('Is the brooder too cold?')).toBeOnTheScreen();
});

test('a listed thread keeps its composer when it fails to load', async () => {
  cacheCreatedThread(buildThread());
  queryClient.removeQueries({ queryKey: ['threads', 'thread-1'] });
  fakeApi.on('GET /threads/:id', failWith(500, 'internal'));
  fakeApi.on('GET /threads/:id/messages', failWith(500, 'internal'));

  await renderThread();

  await screen.findByText('That did not load');
  expect(getComposer()).toBeOnTheScreen();
});
