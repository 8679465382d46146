// The Profile tab's content and links.
import { screen, userEvent } from '@testing-library/react-native';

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
