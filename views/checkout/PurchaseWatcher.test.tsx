// What happens to a purchase after its checkout has been left.
import { screen, waitFor } from '@testing-library/react-native';

import type { Purchase } from '../../api/generated';
import { useToastStore } from '../../stores/toastStore';
import { useWatchedPurchaseStore } from '../../stores/watchedPurchaseStore';
import { buildLibraryCourse, COURSE_ID, COURSE_TITLE } from '../../test/builders/catalog';
import { buildPurchase } from '../../test/builders/purchase';
import { fakeApi } from '../../test/fakes/api';
import { renderScreen } from '../../test/renderScreen';
import { LibraryScreen } from '../library/LibraryScreen';
import { PurchaseWatcher } from './PurchaseWatcher';

const getToastMessage = () => useToastStore.getState().toast?.message;
const getWatchedPurchases = () => useWatchedPurchaseStore.getState().purchases;

function restartWithPurchase(changes: Partial<Purchase>, ageHours = 0) {
  useWatchedPurchaseStore.setState({
    purchases: [{ id: 'purchase-1', startedAtMs: Date.now() - ageHours * 3_600_000 }],
  });
  fakeApi.on('GET /library', { items: [] });
  fakeApi.on('GET /purchases/:id', buildPurchase(changes));
  return renderScreen(LibraryScreen, { background: <PurchaseWatcher /> });
}

test('a restart returns to the checkout of an open purchase', async () => {
  const { navigations } = await restartWithPurchase({ status: 'pending' });

  await waitFor(() =>
    expect(navigations).toMatchObject([{ name: 'Checkout', params: { courseId: COURSE_ID } }]),
  );
});

test('a payment that arrives on another screen fills the library', async () => {
  await restartWithPurchase({ status: 'pending' });
  await screen.findByText("You haven't bought a course yet");

  fakeApi.on('GET /library', { items: [buildLibraryCourse()] });
  fakeApi.on('GET /purchases/:id', buildPurchase({ status: 'succeeded' }));

  expect(await screen.findByText(COURSE_TITLE)).toBeOnTheScreen();
  expect(getToastMessage()).toBe(`Payment received. ${COURSE_TITLE} is in My Library.`);
});

test('a purchase asks for the notification permission', async () => {
  const { services } = await restartWithPurchase({ status: 'succeeded' });

  await waitFor(() => expect(services.notifications.promptCount).toBe(1));
});

test('a second payment is announced with its refund', async () => {
  await restartWithPurchase({ status: 'succeeded', refund: { status: 'queued' } });

  await waitFor(() => expect(getToastMessage()).toMatch(/sending UGX\s20,000 back to 0772\s123\s456/));
});

test('a failed purchase is no longer watched', async () => {
  await restartWithPurchase({ status: 'failed' });

  await waitFor(() => expect(getWatchedPurchases()).toEqual([]));
});

test('an expired purchase is no longer watched after 72 hours', async () => {
  await restartWithPurchase({ status: 'expired' }, 73);

  await waitFor(() => expect(getWatchedPurchases()).toEqual([]));
});
