// The checkout, each outcome of a payment, the purchase history and a receipt.
import type { Page } from '@playwright/test';

import type { Purchase, PurchaseRequest } from '../../api/generated';
import { buildPurchase } from '../builders/purchase';
import { buyInApp, getButton } from '../e2e/steps/learner';
import { declareScreen, makeEmptyPage } from './harness/declareScreen';
import { createVisitor, openCourse } from './steps/learner';

const OUTCOMES = {
  waiting: { expiresInSec: 148 },
  checking: { expiresInSec: 0 },
  paid: { status: 'succeeded' },
  'paid-late': { status: 'succeeded', isLate: true },
  failed: { status: 'failed', failure: 'insufficient_funds' },
  expired: { status: 'expired' },
  refund: { status: 'succeeded', refund: { status: 'queued' } },
} satisfies Record<string, Partial<Purchase>>;

async function payWithOutcome(page: Page, outcome: Partial<Purchase>) {
  let purchase: Purchase;
  await page.route('**/v1/purchases', (route) => {
    const { courseId, amountUgx }: PurchaseRequest = route.request().postDataJSON();
    purchase = buildPurchase({ courseId, amountUgx, ...outcome });
    return route.fulfill({ json: purchase });
  });
  await page.route('**/v1/purchases/*', (route) => route.fulfill({ json: purchase }));
  await openCourse(page);
  await buyInApp(page);
  await getButton(page, 'Dismiss').waitFor();
}

async function openHistory(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, /Purchases/).click();
}

declareScreen('checkout', {
  user: createVisitor,
  open: async (page) => {
    await openCourse(page);
    await getButton(page, /^Buy/).click();
  },
});

for (const [name, outcome] of Object.entries(OUTCOMES)) {
  declareScreen(`checkout-${name}`, { user: createVisitor, open: (page) => payWithOutcome(page, outcome) });
}

declareScreen('checkout-no-response', {
  user: createVisitor,
  open: async (page) => {
    await page.route('**/v1/purchases', (route) => route.abort('timedout'));
    await openCourse(page);
    await buyInApp(page);
    await page.getByRole('alert').waitFor();
  },
});

declareScreen('checkout-owned', {
  user: 'learner',
  open: async (page) => {
    // Only the first response hides the ownership, as a copy saved before a purchase on another phone does.
    await page.route(
      '**/v1/courses/*',
      async (route) => {
        const course = await (await route.fetch()).json();
        await route.fulfill({ json: { ...course, isOwned: false, canPlayAll: false } });
      },
      { times: 1 },
    );
    await openCourse(page);
    await getButton(page, /^Buy/).click();
    await getButton(page, 'Start learning').waitFor();
  },
});

declareScreen('purchases', {
  user: 'learner',
  open: openHistory,
  requests: ['/purchases'],
  makeEmpty: makeEmptyPage,
});

declareScreen('receipt', {
  user: 'learner',
  open: async (page) => {
    await openHistory(page);
    await getButton(page, /Paid/).first().click();
  },
});
