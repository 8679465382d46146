// Sign-in, from the phone number to Home.
import { act, screen, userEvent } from '@testing-library/react-native';

import type { UserUpdate } from '../api/generated';
import { lg } from '../locales/lg';
import { buildUser, SESSION_TOKEN } from '../test/builders/user';
import { failWith, fakeApi } from '../test/fakes/api';
import { renderApp } from '../test/renderApp';

const newUser = buildUser({ name: '', district: undefined, enterprises: [], isProfileComplete: false });

beforeEach(() => {
  fakeApi.on('POST /auth/codes', { resendAfterSec: 60 });
  fakeApi.on('POST /auth/sessions', { token: SESSION_TOKEN, user: buildUser() });
});

async function requestCode(phone = '0772 123456') {
  const app = await renderApp();
  await userEvent.paste(await screen.findByLabelText('Phone number'), phone);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return app;
}

async function enterCode(code = '123456') {
  await userEvent.paste(await screen.findByLabelText('6-digit code'), code);
}

test('a returning user goes to Home with the token in secure storage', async () => {
  const { services } = await requestCode();
  await enterCode();

  expect(await screen.findByRole('tab', { name: 'My Library' })).toBeOnTheScreen();
  expect(services.tokenStorage.token).toBe(SESSION_TOKEN);
});

test('a new user sets up a profile before Home', async () => {
  fakeApi.on('POST /auth/sessions', { token: SESSION_TOKEN, user: newUser });
  fakeApi.on<UserUpdate>('PATCH /me', ({ body }) => ({ ...newUser, ...body, isProfileComplete: true }));
  await requestCode();
  await enterCode();

  await userEvent.paste(await screen.findByLabelText('Your name'), ' Ruth Akello ');
  await userEvent.press(screen.getByRole('button', { name: /^District/ }));
  await userEvent.paste(screen.getByLabelText('Search districts'), 'luweero');
  await userEvent.press(await screen.findByRole('radio', { name: 'Luwero' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Dairy' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save and continue' }));

  expect(await screen.findByRole('tab', { name: 'My Library' })).toBeOnTheScreen();
  const expected = { name: 'Ruth Akello', district: 'Luwero', enterprises: ['dairy'] };
  expect(fakeApi.getRequests('PATCH /me')[0]?.body).toEqual(expected);
});

test('a number with a missing digit is refused before any request', async () => {
  await requestCode('0772 12345');

  expect(await screen.findByText(/too few digits/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /auth/codes')).toEqual([]);
});

test('a failed request shows its reason and keeps the number', async () => {
  fakeApi.on('POST /auth/codes', failWith(429, 'code_limit_reached', { retryAfterSec: 1800 }));
  await requestCode();

  expect(
    await screen.findByText('You have asked for too many codes. Try again in 30 min.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0772 123456');
});

test('a second request within a minute opens the code screen for the first code', async () => {
  fakeApi.on('POST /auth/codes', failWith(429, 'resend_too_soon', { retryAfterSec: 40 }));
  await requestCode();

  expect(await screen.findByRole('button', { name: /^New code in/ })).toBeDisabled();
});

test('a resend is possible once the countdown has ended', async () => {
  fakeApi.on('POST /auth/codes', { resendAfterSec: 0 });
  await requestCode();
  fakeApi.on('POST /auth/codes', { resendAfterSec: 60 });

  await userEvent.press(await screen.findByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByRole('button', { name: /^New code in/ })).toBeDisabled();
  expect(fakeApi.getRequests('POST /auth/codes')).toHaveLength(2);
});

test('a wrong code shows the remaining tries and keeps the digits', async () => {
  fakeApi.on('POST /auth/sessions', failWith(422, 'wrong_code', { remainingAttempts: 4 }));
  await requestCode();
  await enterCode('111111');

  expect(await screen.findByText('That code is not right. 4 tries left.')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('111111');
});

test('a lockout disables Verify and shows the wait', async () => {
  fakeApi.on('POST /auth/sessions', failWith(429, 'phone_locked', { retryAfterSec: 600 }));
  await requestCode();
  await enterCode();

  expect(await screen.findByText(/wait \d+:\d\d and try again/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();
});

test('the language chosen before sign-in applies to the screen and the SMS', async () => {
  await renderApp();
  await userEvent.press(await screen.findByRole('radio', { name: 'Luganda' }));
  await userEvent.paste(screen.getByLabelText('Ennamba y’essimu'), '772123456');
  await userEvent.press(screen.getByRole('button', { name: 'Weereza koodi' }));

  await screen.findByText('Wandiika koodi yo');
  expect(fakeApi.getRequests('POST /auth/codes')[0]?.body).toEqual({
    phone: '+256772123456',
    language: 'lg',
  });
});

test('switching the language translates the error on screen', async () => {
  await requestCode('0772 12345');
  await screen.findByText(/too few digits/);

  await userEvent.press(screen.getByRole('radio', { name: 'Luganda' }));

  expect(await screen.findByText(lg.errors.fields.phone_too_short)).toBeOnTheScreen();
});

test('sign-in says when the phone is offline', async () => {
  const { services } = await renderApp();
  await screen.findByLabelText('Phone number');

  await act(() => services.network.setConnectionType('none'));

  expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
});

test('a fresh install adopts the language of the account', async () => {
  fakeApi.on('POST /auth/sessions', { token: SESSION_TOKEN, user: buildUser({ language: 'lg' }) });
  await requestCode();
  await enterCode();

  expect(await screen.findByRole('tab', { name: 'Etterekero' })).toBeOnTheScreen();
});
