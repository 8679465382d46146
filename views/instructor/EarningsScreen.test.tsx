// The earnings screen.
import { screen, userEvent } from '@testing-library/react-native';

import type { Earnings } from '../../api/generated';
import { buildApplication, buildEarnings, buildPayout } from '../../test/builders/authoring';
import { INSTRUCTOR } from '../../test/builders/instructor';
import { fakeApi } from '../../test/fakes/api';
import { renderScreen } from '../../test/renderScreen';
import { EarningsScreen } from './EarningsScreen';

beforeEach(() => {
  fakeApi.on('GET /instructor/application', buildApplication({ status: 'approved' }));
  fakeApi.on('GET /instructor/sales', { items: [] });
  fakeApi.on('GET /instructor/payouts', { items: [] });
});

async function renderEarnings(overrides: Partial<Earnings> = {}) {
  fakeApi.on('GET /instructor/earnings', buildEarnings(overrides));
  await renderScreen(EarningsScreen, { user: INSTRUCTOR });
}

test('a balance at the minimum shows the next payout date', async () => {
  await renderEarnings({ pendingUgx: 5000 });

  expect(await screen.findByText('Pays out on Friday 15 Jan')).toBeOnTheScreen();
});

test('a balance under the minimum shows the shortfall', async () => {
  await renderEarnings({ pendingUgx: 3750 });

  expect(await screen.findByText('UGX 1,250 more to reach a payout')).toBeOnTheScreen();
});

test('a queued amount is shown as on its way', async () => {
  await renderEarnings({ queuedUgx: 60_000 });

  expect(await screen.findByText('UGX 60,000 is on its way to you')).toBeOnTheScreen();
});

test('a press on a week shows its amount', async () => {
  await renderEarnings();

  await userEvent.press(await screen.findByRole('radio', { name: /^Week of 4 Jan/ }));

  expect(screen.getByText('UGX 90,000')).toBeOnTheScreen();
});

test('each course shows its sales', async () => {
  const sales = {
    courseId: 'course-1',
    courseTitle: 'Layers',
    saleCount: 2,
    grossUgx: 40_000,
    shareUgx: 30_000,
  };
  fakeApi.on('GET /instructor/sales', { items: [sales] });
  await renderEarnings();

  expect(await screen.findByText('2 sales · UGX 40,000')).toBeOnTheScreen();
});

test('a failed payout says why, and that the money is pending again', async () => {
  fakeApi.on('GET /instructor/payouts', {
    items: [buildPayout({ status: 'failed', failure: 'account_not_found' })],
  });
  await renderEarnings();

  expect(
    await screen.findByText(/has no Mobile Money account.*back to your pending balance/),
  ).toBeOnTheScreen();
});
