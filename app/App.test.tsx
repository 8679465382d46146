// The app as a whole: tabs by role, language, connectivity, links and the minimum version.
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import type { User, UserUpdate } from '../api/generated';
import { checkReachability } from '../api/reachability';
import { startSession } from '../api/session';
import { buildUser, SESSION_TOKEN } from '../test/builders/user';
import { fakeApi } from '../test/fakes/api';
import { renderApp } from '../test/renderApp';

const COURSE_ID = '0b9f6c1e-52d4-4c55-8a37-3f1d2f7c9e10';

async function openProfile() {
  const app = await renderApp({ user: buildUser() });
  await userEvent.press(await screen.findByLabelText('Profile'));
  return app;
}

test.each<[string, Partial<User>, string[]]>([
  ['a learner', {}, []],
  ['an applicant', { applicationStatus: 'pending' }, ['Teach']],
  ['an instructor', { role: 'instructor', applicationStatus: 'approved' }, ['Teach']],
  ['a reviewer', { role: 'reviewer' }, ['Review']],
])('%s has the tabs of their role', async (_description, overrides, expected) => {
  await renderApp({ user: buildUser(overrides) });
  await screen.findByLabelText('Profile');

  const actual = ['Teach', 'Review'].filter((label) => screen.queryByLabelText(label));

  expect(actual).toEqual(expected);
});

test('a language chosen offline applies at once and reaches the server on reconnect', async () => {
  fakeApi.on<UserUpdate>('PATCH /me', ({ body }) => buildUser(body));
  const { services } = await openProfile();
  await act(() => services.network.setConnectionType('none'));

  await userEvent.press(screen.getByRole('button', { name: /Language/ }));
  await userEvent.press(screen.getByRole('radio', { name: 'Luganda' }));
  expect(screen.getByText('Olulimi')).toBeOnTheScreen();
  await act(() => services.network.setConnectionType('cellular'));

  await waitFor(() => expect(fakeApi.getRequests('PATCH /me')).toMatchObject([{ body: { language: 'lg' } }]));
});

test('a connection on which every request times out counts as offline and stays signed in', async () => {
  fakeApi.isReachable = false;
  await openProfile();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('David Kato')).toBeOnTheScreen();
});

test('the offline banner disappears when the server answers again', async () => {
  fakeApi.isReachable = false;
  await openProfile();
  await screen.findByText("You're offline");

  fakeApi.isReachable = true;
  await act(checkReachability);

  expect(screen.queryByText("You're offline")).toBeNull();
});

test('returning to the foreground while offline checks the server at once', async () => {
  fakeApi.isReachable = false;
  await openProfile();
  await screen.findByText("You're offline");

  fakeApi.isReachable = true;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('active')));

  expect(screen.queryByText("You're offline")).toBeNull();
});

test('a course link that opens the app is followed after sign-in', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`ensigo://courses/${COURSE_ID}`);
  const { services } = await renderApp();
  await screen.findByLabelText('Phone number');

  await act(() => startSession({ token: SESSION_TOKEN, user: buildUser() }, services));

  await waitFor(() => expect(fakeApi.getRequests(`GET /courses/${COURSE_ID}`)).not.toEqual([]));
});

test("an app older than the server's minimum offers only the update", async () => {
  fakeApi.on('GET /config', { minimumAppVersion: '1.0.1', downloadUrl: 'https://ensigo.test/download' });
  const { services } = await renderApp({ user: buildUser() });

  await userEvent.press(await screen.findByRole('button', { name: 'Get the update' }));

  expect(services.sharing.openedUrls).toEqual(['https://ensigo.test/download']);
  expect(screen.queryByLabelText('Profile')).toBeNull();
});
