// The Profile tab's content and links.
import { screen, userEvent } from '@testing-library/react-native';

import { queueReply, updateDraft } from '../../stores/messageStore';
import { addUpload } from '../../stores/uploadStore';
import { buildUser } from '../../test/builders/user';
import { fakeApi } from '../../test/fakes/api';
import { renderScreen } from '../../test/renderScreen';
import { ProfileScreen } from './ProfileScreen';

test('shows the name, phone number and app version', async () => {
  await renderScreen(ProfileScreen);

  expect(screen.getByText('David Kato')).toBeOnTheScreen();
  expect(screen.getByText('0772 123 456 · Wakiso')).toBeOnTheScreen();
  expect(screen.getByText('Ensigo 1.0.0')).toBeOnTheScreen();
});

test('Become an instructor opens the application', async () => {
  const { navigations } = await renderScreen(ProfileScreen);

  await userEvent.press(screen.getByRole('button', { name: 'Become an instructor' }));

  expect(navigations).toMatchObject([{ name: 'InstructorApplication' }]);
});

test('an applicant sees the state of their application', async () => {
  await renderScreen(ProfileScreen, { user: buildUser({ applicationStatus: 'pending' }) });

  expect(screen.getByRole('button', { name: /Instructor application/ })).toHaveTextContent(/Pending/);
});

test.each(['instructor', 'reviewer'] as const)('the role %s is not invited to apply', async (role) => {
  await renderScreen(ProfileScreen, { user: buildUser({ role }) });

  expect(screen.queryByRole('button', { name: 'Become an instructor' })).toBeNull();
});

test('Call support dials the configured number', async () => {
  fakeApi.on('GET /config', { minimumAppVersion: '1.0.0', supportPhone: '+256700000000' });
  const { services } = await renderScreen(ProfileScreen);

  await userEvent.press(await screen.findByRole('button', { name: /Call support/ }));

  expect(services.sharing.openedUrls).toEqual(['tel:+256700000000']);
});

test('an approval since the last refresh appears', async () => {
  fakeApi.on('GET /me', buildUser({ role: 'instructor', applicationStatus: 'approved' }));

  await renderScreen(ProfileScreen, { user: buildUser({ applicationStatus: 'pending' }) });

  expect(await screen.findByText('Instructor')).toBeOnTheScreen();
});

test('Sign out counts the messages and videos that it would remove', async () => {
  updateDraft('thread-1', { text: 'Queued' });
  queueReply('thread-1');
  updateDraft('thread-2', { text: 'Still typing' });
  addUpload({
    id: 'video-1',
    file: { name: 'lesson.mp4', sizeBytes: 1000 },
    target: { kind: 'lesson', courseId: 'course-1' },
    allowsMobileData: false,
  });
  await renderScreen(ProfileScreen);

  await userEvent.press(screen.getByRole('button', { name: /Sign out/ }));

  const expected = '2 messages that have not been sent\n1 video that has not been uploaded';
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('Sign out has no warning when everything has been sent', async () => {
  await renderScreen(ProfileScreen);

  await userEvent.press(screen.getByRole('button', { name: /Sign out/ }));

  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  expect(screen.queryByText(/you lose/)).toBeNull();
});
