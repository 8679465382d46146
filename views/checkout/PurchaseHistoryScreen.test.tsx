// The purchase history and its receipts.
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { queryClient } from '../../api/queryClient';
import { COURSE_TITLE } from '../../test/builders/catalog';
import { buildPurchase } from '../../test/builders/purchase';
import { failWith, fakeApi } from '../../test/fakes/api';
import { renderScreen } from '../../test/renderScreen';
import { PurchaseHistoryScreen } from './PurchaseHistoryScreen';
import { ReceiptScreen } from './ReceiptScreen';

test.each([
  { changes: { status: 'succeeded' }, expected: 'Paid' },
  { changes: { status: 'succeeded', isLate: true }, expected: 'Paid late' },
  { changes: { status: 'failed' }, expected: 'Failed' },
  { changes: { status: 'expired' }, expected: 'Expired' },
  { changes: { status: 'succeeded', isLate: true, refund: { status: 'sent' } }, expected: 'Refunded' },
  { changes: { status: 'succeeded', refund: { status: 'failed' } }, expected: 'Refund delayed' },
] as const)('the history labels $changes as $expected', async ({ changes, expected }) => {
  fakeApi.on('GET /purchases', { items: [buildPurchase(changes)] });
  await renderScreen(PurchaseHistoryScreen);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('an empty history says so', async () => {
  fakeApi.on('GET /purchases', { items: [] });
  await renderScreen(PurchaseHistoryScreen);

  expect(await screen.findByText('No payments yet')).toBeOnTheScreen();
});

test('a payment opens its receipt', async () => {
  fakeApi.on('GET /purchases', { items: [buildPurchase()] });
  const { navigations } = await renderScreen(PurchaseHistoryScreen);

  await userEvent.press(await screen.findByText(COURSE_TITLE));

  expect(navigations).toMatchObject([{ name: 'Receipt', params: { purchaseId: 'purchase-1' } }]);
});

test('a receipt shows the amount, the date and the reference', async () => {
  fakeApi.on('GET /purchases/:id', buildPurchase({ status: 'succeeded', settledAt: '2027-01-06T12:00:00Z' }));
  await renderScreen(ReceiptScreen, { params: { purchaseId: 'purchase-1' } });

  expect(await screen.findByText('UGX 20,000')).toBeOnTheScreen();
  expect(screen.getByText(/^6 Jan 2027/)).toBeOnTheScreen();
  expect(screen.getByText('ENS-7K2M9Q')).toBeOnTheScreen();
});

test("a receipt that fails to load shows the history's copy", async () => {
  queryClient.setQueryData(['purchases', 'history'], { pages: [{ items: [buildPurchase()] }] });
  fakeApi.on('GET /purchases/:id', failWith(500, 'internal'));

  await renderScreen(ReceiptScreen, { params: { purchaseId: 'purchase-1' } });

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.getByText('ENS-7K2M9Q')).toBeOnTheScreen();
});
