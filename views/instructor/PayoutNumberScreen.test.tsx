// Changing the payout number with an SMS code.
import { screen, userEvent } from '@testing-library/react-native';

import { buildApplication } from '../../test/builders/authoring';
import { INSTRUCTOR } from '../../test/builders/instructor';
import { failWith, fakeApi } from '../../test/fakes/api';
import { pressButton } from '../../test/pressButton';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '../../test/renderScreen';
import { PayoutNumberScreen } from './PayoutNumberScreen';

const CODE_ROUTE = 'POST /instructor/payout-number/codes';
const CHANGE_ROUTE = 'PUT /instructor/payout-number';

beforeEach(() => fakeApi.on(CODE_ROUTE, { resendAfterSec: 60 }));

async function requestCode(momoNumber = '0701 234567') {
  await renderScreen(PayoutNumberScreen, { user: INSTRUCTOR });
  await userEvent.paste(screen.getByLabelText('Mobile Money number'), momoNumber);
  await pressButton('Send code');
}

async function confirmCode() {
  await userEvent.paste(await screen.findByLabelText('6-digit code'), '123456');
  await pressButton('Confirm new number');
}

test('the new number is sent with the code', async () => {
  fakeApi.on(CHANGE_ROUTE, buildApplication());
  await requestCode();

  await confirmCode();

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  const expected = { code: '123456', momoNumber: '+256701234567', momoNetwork: 'AIRTEL' };
  expect(fakeApi.getRequests(CHANGE_ROUTE)[0]?.body).toEqual(expected);
});

test('an invalid number costs no SMS', async () => {
  await requestCode('0701 23456');

  expect(await screen.findByText(/too few digits/)).toBeOnTheScreen();
  expect(fakeApi.getRequests(CODE_ROUTE)).toEqual([]);
});

test('a wrong code shows the remaining tries', async () => {
  fakeApi.on(CHANGE_ROUTE, failWith(422, 'wrong_code', { remainingAttempts: 4 }));
  await requestCode();

  await confirmCode();

  expect(await screen.findByText('That code is not right. 4 tries left.')).toBeOnTheScreen();
});

test('a failure to resend the code replaces the message about a wrong code', async () => {
  fakeApi.on(CODE_ROUTE, { resendAfterSec: 0 });
  fakeApi.on(CHANGE_ROUTE, failWith(422, 'wrong_code', { remainingAttempts: 4 }));
  await requestCode();
  await confirmCode();
  await screen.findByText(/code is not right/);
  fakeApi.on(CODE_ROUTE, failWith(500, 'internal'));

  await pressButton('Send a new code');

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
});

test('a second request within a minute asks for the first code', async () => {
  fakeApi.on(CODE_ROUTE, failWith(429, 'resend_too_soon', { retryAfterSec: 40 }));

  await requestCode();

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});
