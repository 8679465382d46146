// What ends a session, and what happens to the account's data on the phone.
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { User } from '../api/generated';
import { queryClient } from '../api/queryClient';
import { startSession } from '../api/session';
import { refreshCurrentUser } from '../hooks/useCurrentUser';
import { createAccountStore } from '../stores/accountStore';
import { accountStorage } from '../stores/storage';
import { buildUser, SESSION_TOKEN } from '../test/builders/user';
import { failWith, fakeApi } from '../test/fakes/api';
import { createFakeServices } from '../test/fakes/services';
import { renderApp } from '../test/renderApp';

const SIGN_OUT_ROUTE = 'DELETE /auth/sessions/current';

const useDraftStore = createAccountStore('testDraft', { text: '' });

beforeEach(() => fakeApi.on(SIGN_OUT_ROUTE, undefined));

async function openProfileWithDraft() {
  const app = await renderApp({ user: buildUser() });
  useDraftStore.setState({ text: 'unsent' });
  await userEvent.press(await screen.findByLabelText('Profile'));
  return app;
}

async function pressButtons(...names: string[]) {
  for (const name of names)
    await userEvent.press(await screen.findByRole('button', { name: new RegExp(name) }));
}

async function signOutOffline() {
  const { services } = await openProfileWithDraft();
  fakeApi.isReachable = false;
  await act(() => services.network.setConnectionType('none'));
  await pressButtons('Sign out', 'Yes, sign out');
  await screen.findByLabelText('Phone number');
  return { services };
}

async function signInAfterExpiry(user: User) {
  const { services } = await openProfileWithDraft();
  fakeApi.on('GET /me', ({ token }) => (token === SESSION_TOKEN ? failWith(401, 'unauthenticated') : user));
  await act(refreshCurrentUser);
  await screen.findByText(/^You were signed out/);
  await act(() => startSession({ token: 'new-token', user }, services));
}

test("signing out removes the token and the account's stores, cache and files", async () => {
  const { services } = await openProfileWithDraft();
  queryClient.setQueryData(['personal'], 'data');
  await services.files.keepFile('file:///cache/photo.jpg');

  await pressButtons('Sign out', 'Yes, sign out');

  await screen.findByLabelText('Phone number');
  expect(services.tokenStorage.token).toBeNull();
  expect(useDraftStore.getState().text).toBe('');
  expect(accountStorage.getItem('testDraft')).toBeNull();
  expect(queryClient.getQueryData(['personal'])).toBeUndefined();
  expect(services.files.keptFiles.size).toBe(0);
});

test("signing out removes the account's notifications from the tray", async () => {
  const { services } = await openProfileWithDraft();
  services.notifications.presentedCount = 2;

  await pressButtons('Sign out', 'Yes, sign out');

  await waitFor(() => expect(services.notifications.presentedCount).toBe(0));
});

test('signing out revokes the session', async () => {
  await openProfileWithDraft();

  await pressButtons('Sign out', 'Yes, sign out');

  await screen.findByLabelText('Phone number');
  expect(fakeApi.getRequests(SIGN_OUT_ROUTE)).toMatchObject([{ token: SESSION_TOKEN }]);
});

test('signing out offline clears the account from the phone', async () => {
  const { services } = await signOutOffline();

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('');
  expect(services.tokenStorage.token).toBeNull();
});

test('a session that was signed out offline is revoked on reconnect', async () => {
  const { services } = await signOutOffline();

  fakeApi.isReachable = true;
  await act(() => services.network.setConnectionType('cellular'));

  await waitFor(() => expect(services.signedOutTokenStorage.token).toBeNull());
  expect(fakeApi.getRequests(SIGN_OUT_ROUTE)).toMatchObject([{ token: SESSION_TOKEN }]);
});

test('a 401 for a signed-out token leaves the current session alone', async () => {
  fakeApi.on(SIGN_OUT_ROUTE, failWith(401, 'unauthenticated'));
  const services = createFakeServices();
  services.signedOutTokenStorage.token = 'signed-out-token';

  await renderApp({ user: buildUser(), services });

  await waitFor(() => expect(services.signedOutTokenStorage.token).toBeNull());
  expect(fakeApi.getRequests(SIGN_OUT_ROUTE)).toMatchObject([{ token: 'signed-out-token' }]);
  expect(screen.getByLabelText('Profile')).toBeOnTheScreen();
});

test('an expired session keeps unsent data for the same user', async () => {
  await signInAfterExpiry(buildUser());

  expect(useDraftStore.getState().text).toBe('unsent');
});

test('an expired session drops unsent data when another user signs in', async () => {
  await signInAfterExpiry(buildUser({ id: 'user-2' }));

  expect(useDraftStore.getState().text).toBe('');
});

test('a token left in the keychain by an earlier install is ignored', async () => {
  const services = createFakeServices();
  services.tokenStorage.token = 'leftover-token';
  await renderApp({ services });

  await screen.findByLabelText('Phone number');
  expect(fakeApi.getRequests('GET /config')[0]?.token).toBeUndefined();
});

test('deleting the account asks for confirmation, then returns to sign-in', async () => {
  fakeApi.on('DELETE /me', undefined);
  await openProfileWithDraft();
  await pressButtons('Delete my data', 'Delete my data');
  expect(fakeApi.getRequests('DELETE /me')).toEqual([]);

  await pressButtons('Yes, delete my data');

  expect(await screen.findByText('Your data has been deleted.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('');
});

test('a failed deletion shows its reason and keeps the session', async () => {
  fakeApi.on('DELETE /me', failWith(500, 'internal'));
  const { services } = await openProfileWithDraft();

  await pressButtons('Delete my data', 'Delete my data', 'Yes, delete my data');

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(services.tokenStorage.token).toBe(SESSION_TOKEN);
});
