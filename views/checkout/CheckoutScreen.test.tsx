// The checkout form and every outcome of a payment.
import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import type { Purchase, PurchaseRequest } from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { buildCourse, COURSE_ID } from '../../test/builders/catalog';
import { buildPurchase } from '../../test/builders/purchase';
import { buildUser } from '../../test/builders/user';
import { failWith, fakeApi, NO_RESPONSE } from '../../test/fakes/api';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
import { CheckoutScreen } from './CheckoutScreen';
import { PurchaseWatcher } from './PurchaseWatcher';

const WAITING_TITLE = 'Approve the prompt on your phone';
const NO_RESPONSE_MESSAGE = /If it appears on your phone, approve it/;
const getPayments = () => fakeApi.getRequests<PurchaseRequest>('POST /purchases').map(({ body }) => body);
const enterPhone = (phone: string) => userEvent.paste(screen.getByLabelText('Mobile Money number'), phone);

beforeEach(() => {
  fakeApi.on('GET /courses/:id', buildCourse());
  fakeApi.on('POST /purchases', () => buildPurchase({ id: `purchase-${getPayments().length}` }));
  fakeApi.on('GET /purchases/:id', ({ params }) => buildPurchase({ id: params.id }));
});

async function renderCheckout(user = buildUser()) {
  const result = await renderScreen(CheckoutScreen, {
    params: { courseId: COURSE_ID },
    user,
    background: <PurchaseWatcher />,
  });
  await screen.findByText('Checkout', { includeHiddenElements: true });
  return result;
}

async function startPayment() {
  const result = await renderCheckout();
  await pressButton(/^Pay UGX/);
  await screen.findByText(WAITING_TITLE);
  return result;
}

/** Changes the first purchase on the server, and runs the next poll without its delay. */
async function settlePurchase(changes: Partial<Purchase>) {
  fakeApi.on('GET /purchases/purchase-1', buildPurchase(changes));
  if (changes.status === 'succeeded') fakeApi.on('GET /courses/:id', buildCourse({ isOwned: true }));
  await act(() => queryClient.refetchQueries({ queryKey: ['purchases'] }));
}

test("Pay sends the account's number, its network and the shown price", async () => {
  await renderCheckout(buildUser({ phone: '+256701234567' }));

  await pressButton(/^Pay UGX/);

  await screen.findByText(WAITING_TITLE);
  expect(getPayments()).toMatchObject([
    { courseId: COURSE_ID, network: 'AIRTEL', payerPhone: '+256701234567', amountUgx: 20_000 },
  ]);
});

test('another number preselects its network', async () => {
  await renderCheckout();

  await enterPhone('0752 111222');

  expect(screen.getByRole('radio', { name: 'Airtel' })).toBeChecked();
});

test('a chosen network is kept whatever the prefix', async () => {
  await renderCheckout();
  await userEvent.press(screen.getByRole('radio', { name: 'MTN' }));

  await enterPhone('0752 111222');

  expect(screen.getByRole('radio', { name: 'MTN' })).toBeChecked();
});

test('a number with a missing digit sends no prompt', async () => {
  await renderCheckout();
  await enterPhone('0772 12345');

  await pressButton(/^Pay UGX/);

  expect(await screen.findByText(/too few digits/)).toBeOnTheScreen();
  expect(getPayments()).toEqual([]);
});

test('Pay is disabled while offline', async () => {
  const { services } = await renderCheckout();

  await act(() => services.network.setConnectionType('none'));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Pay UGX/ })).toBeDisabled();
});

test('polling finds the success, which leads to the Player', async () => {
  const { navigations } = await startPayment();
  fakeApi.on('GET /purchases/:id', buildPurchase({ status: 'succeeded' }));

  await pressButton('Start learning');

  expect(navigations).toMatchObject([{ name: 'Player', params: { courseId: COURSE_ID } }]);
});

test('a failure says what to do', async () => {
  await startPayment();

  await settlePurchase({ status: 'failed', failure: 'insufficient_funds' });

  expect(
    await screen.findByText(/0772 123 456 does not have enough money. Add UGX 20,000/),
  ).toBeOnTheScreen();
});

test('a retry after expiry is a new payment', async () => {
  await startPayment();
  await settlePurchase({ status: 'expired', expiresInSec: 0 });
  await screen.findByText('The payment expired');

  await pressButton('Retry');
  await pressButton(/^Pay UGX/);

  await screen.findByText(WAITING_TITLE);
  expect(new Set(getPayments().map(({ idempotencyKey }) => idempotencyKey)).size).toBe(2);
});

test('a countdown that ends before the server answers offers no Retry', async () => {
  await startPayment();

  await settlePurchase({ expiresInSec: 0 });

  expect(await screen.findByText('Checking your payment')).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
});

test('a late success replaces the expiry', async () => {
  await startPayment();
  await settlePurchase({ status: 'expired' });
  await screen.findByText('The payment expired');

  await settlePurchase({ status: 'succeeded', isLate: true });

  expect(await screen.findByText(/arrived late/)).toBeOnTheScreen();
});

test('a late success during a retry warns against approving the second prompt', async () => {
  await startPayment();
  await settlePurchase({ status: 'expired' });
  await pressButton('Retry');
  await pressButton(/^Pay UGX/);
  await screen.findByText(WAITING_TITLE);

  await settlePurchase({ status: 'succeeded', isLate: true });

  expect(await screen.findByText(/do not approve it/)).toBeOnTheScreen();
});

test('a second payment is shown as refunded', async () => {
  await startPayment();

  await settlePurchase({ status: 'succeeded', refund: { status: 'queued' } });

  expect(await screen.findByText('You paid twice')).toBeOnTheScreen();
});

test('a course that is already owned leads to the Player', async () => {
  await renderCheckout();
  fakeApi.on('POST /purchases', failWith(409, 'already_owned'));
  fakeApi.on('GET /courses/:id', buildCourse({ isOwned: true }));

  await pressButton(/^Pay UGX/);

  expect(await screen.findByText('This course is already yours')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start learning' })).toBeEnabled();
});

test('a changed price is shown before another payment', async () => {
  await renderCheckout();
  fakeApi.on('POST /purchases', failWith(409, 'price_changed'));
  fakeApi.on('GET /courses/:id', buildCourse({ priceUgx: 25_000 }));

  await pressButton(/^Pay UGX/);

  expect(await screen.findByRole('button', { name: /Pay UGX\s25,000/ })).toBeEnabled();
  expect(screen.getByText(/The price has changed/)).toBeOnTheScreen();
});

test('a payment with no response is repeated with the same key', async () => {
  fakeApi.on('POST /purchases', () => (getPayments().length === 1 ? NO_RESPONSE : buildPurchase()));
  await renderCheckout();
  await pressButton(/^Pay UGX/);
  await screen.findByText(NO_RESPONSE_MESSAGE);

  await pressButton(/^Pay UGX/);

  await screen.findByText(WAITING_TITLE);
  const [firstPayment, secondPayment] = getPayments();
  expect(secondPayment).toEqual(firstPayment);
});

test('a prompt whose response was lost is found through the course', async () => {
  await renderCheckout();
  fakeApi.on('POST /purchases', NO_RESPONSE);
  fakeApi.on('GET /courses/:id', buildCourse({ openPurchaseId: 'purchase-1' }));

  await pressButton(/^Pay UGX/);

  expect(await screen.findByText(WAITING_TITLE)).toBeOnTheScreen();
});

test('a retry after a lost response and a failure is a new payment', async () => {
  await renderCheckout();
  fakeApi.on('POST /purchases', NO_RESPONSE);
  fakeApi.on('GET /courses/:id', buildCourse({ openPurchaseId: 'purchase-1' }));
  await pressButton(/^Pay UGX/);
  await screen.findByText(WAITING_TITLE);
  fakeApi.on('GET /courses/:id', buildCourse());
  await settlePurchase({ status: 'failed' });
  fakeApi.on('POST /purchases', buildPurchase({ id: 'purchase-2' }));

  await pressButton('Retry');
  await pressButton(/^Pay UGX/);

  await screen.findByText(WAITING_TITLE);
  expect(new Set(getPayments().map(({ idempotencyKey }) => idempotencyKey)).size).toBe(2);
});

test('a payment approved while the PIN prompt covered the app is shown on return', async () => {
  await startPayment();
  await act(() => focusManager.setFocused(false));
  fakeApi.on('GET /purchases/:id', buildPurchase({ status: 'succeeded' }));

  await act(() => focusManager.setFocused(true));

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
});

test('the checkout names the spoken language', async () => {
  await renderCheckout();

  expect(screen.getByText(/Taught in Luganda/)).toBeOnTheScreen();
});

test('a purchase that is paid before its response is shown as received', async () => {
  await renderCheckout();
  fakeApi.on('POST /purchases', buildPurchase({ status: 'succeeded' }));
  fakeApi.on('GET /purchases/:id', buildPurchase({ status: 'succeeded' }));
  fakeApi.on('GET /courses/:id', buildCourse({ isOwned: true }));

  await pressButton(/^Pay UGX/);

  expect(await screen.findByText('Payment received')).toBeOnTheScreen();
});
