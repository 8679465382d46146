import { screen, userEvent } from '@testing-library/react-native';

import { LIGHT_PALETTE } from '../../constants/theme';
import { queueReply, updateDraft } from '../../stores/messageStore';
import { buildThread, getInstantInHours } from '../../test/builders/thread';
import { fakeApi } from '../../test/fakes/api';
import { renderScreen } from '../../test/renderScreen';
import { InboxScreen } from './InboxScreen';
import { InboxSection } from './InboxSection';

beforeEach(() => {
  fakeApi.on('GET /thread-counts', { unreadCount: 0, inboxCount: 3 });
  fakeApi.on('GET /instructor/threads', {
    items: [
      buildThread({ id: 'overdue', dueAt: getInstantInHours(-2.5) }),
      buildThread({ id: 'waiting', dueAt: getInstantInHours(9.5) }),
      buildThread({ id: 'follow-up', status: 'answered', isUnread: true }),
      buildThread({ id: 'answered', status: 'answered' }),
    ],
  });
});

test('an overdue thread is red', async () => {
  await renderScreen(InboxScreen);

  expect(await screen.findByText('2 h overdue')).toHaveStyle({ color: LIGHT_PALETTE.error });
});

test('pressing a thread opens it', async () => {
  const { navigations } = await renderScreen(InboxScreen);

  await userEvent.press(await screen.findByText('9 h left'));

  expect(navigations).toMatchObject([{ name: 'Thread', params: { threadId: 'waiting' } }]);
});

test('a thread whose answer is still on the phone is marked', async () => {
  updateDraft('waiting', { text: 'Lower the lamp.' });
  queueReply('waiting');

  await renderScreen(InboxScreen);

  expect(await screen.findByRole('button', { name: /9 h left.*Reply not sent yet/ })).toBeOnTheScreen();
});

test('the dashboard section shows only the threads that need the instructor, and their count', async () => {
  await renderScreen(InboxSection);

  expect(await screen.findByText('New message')).toBeOnTheScreen();
  expect(await screen.findByText('See all 3')).toBeOnTheScreen();
  expect(screen.queryByText('Answered')).toBeNull();
});

test('the dashboard section says when no one is waiting', async () => {
  fakeApi.on('GET /instructor/threads', { items: [buildThread({ status: 'answered' })] });

  await renderScreen(InboxSection);

  expect(await screen.findByText('No one is waiting for you')).toBeOnTheScreen();
});
