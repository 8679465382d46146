// Paying by Mobile Money, against the real server and the fake gateway's five payers.
import type { Earnings, PurchasePage } from '../../api/generated';
import { publishCourse } from './builders/courses';
import { createInstructor } from './builders/instructors';
import type { DevServer } from './harness/devServer';
import { expect, test } from './harness/fixtures';
import { buyInApp, getButton, restartInLibrary, submitPayment } from './steps/learner';

const FAILING_PAYER = '0772 000 001';
const SILENT_PAYER = '0772 000 002';
const LATE_PAYER = '0772 000 003';
const LOST_CALLBACK_PAYER = '0772 000 004';
const WAITING_TITLE = 'Approve the prompt on your phone';
const EXPIRY_SEC = 180;

async function createSale(server: DevServer) {
  const instructor = await createInstructor(server);
  const course = await publishCourse(server, instructor, { lessonTitles: ['What 500 layers really cost'] });
  const learner = await server.createLearner({ phone: '+256772123456' });
  const listPurchases = async () => (await learner.get<PurchasePage>('/purchases')).items;
  return { instructor, course, learner, listPurchases, path: `/courses/${course.id}` };
}

test('an MTN payment adds the course to My Library and 75% to the earnings', async ({ server, openApp }) => {
  const { instructor, course, learner } = await createSale(server);
  const page = await openApp(learner);
  await getButton(page, course.title).click();

  await buyInApp(page);

  await expect(page.getByRole('heading', { name: 'Payment received' })).toBeVisible();
  await getButton(page, 'Dismiss').click({ position: { x: 10, y: 10 } });
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'My Library' }).click();
  await expect(getButton(page, `Play ${course.title}`)).toBeInViewport();
  expect(await instructor.get<Earnings>('/instructor/earnings')).toMatchObject({ pendingUgx: 15_000 });
});

test('with no callback in 3 minutes the purchase expires, grants nothing and offers Retry', async ({
  server,
  openApp,
}) => {
  const { learner, path } = await createSale(server);
  const page = await openApp(learner, { path });
  await buyInApp(page, SILENT_PAYER);
  await expect(page.getByText(WAITING_TITLE)).toBeVisible();

  await server.advanceClock(EXPIRY_SEC);

  await expect(page.getByText('The payment expired')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeEnabled();
  await restartInLibrary(page);
  await expect(page.getByText("You haven't bought a course yet")).toBeInViewport();
});

test('a refused payment shows its reason, and Retry keeps the number', async ({ server, openApp }) => {
  const { learner, path } = await createSale(server);
  const page = await openApp(learner, { path });

  await buyInApp(page, FAILING_PAYER);

  await expect(page.getByText(/does not have enough money/)).toBeVisible();
  await getButton(page, 'Retry').click();
  await expect(page.getByLabel('Mobile Money number')).toHaveValue(FAILING_PAYER);
});

test('a restart returns to the open purchase', async ({ server, openApp }) => {
  const { learner, listPurchases, path } = await createSale(server);
  const page = await openApp(learner, { path });
  await buyInApp(page, SILENT_PAYER);
  await expect(page.getByText(WAITING_TITLE)).toBeVisible();

  await page.goto('/');

  await expect(page.getByText(WAITING_TITLE)).toBeVisible();
  expect(await listPurchases()).toHaveLength(1);
});

test('a lost response leads to the prompt that was sent', async ({ server, openApp }) => {
  const { learner, listPurchases, path } = await createSale(server);
  const page = await openApp(learner, { path });
  await page.route('**/v1/purchases', async (route) => {
    await route.fetch();
    await route.abort('timedout');
  });

  await buyInApp(page, SILENT_PAYER);

  await expect(page.getByText(WAITING_TITLE)).toBeVisible();
  expect(await listPurchases()).toHaveLength(1);
});

test('a payer whose callback is lost gets the course', async ({ server, openApp }) => {
  const { learner, path } = await createSale(server);
  const page = await openApp(learner, { path });
  await buyInApp(page, LOST_CALLBACK_PAYER);
  await expect(page.getByRole('heading', { name: /Approve the prompt|Payment received/ })).toBeVisible();

  await server.advanceClock(30);

  await expect(page.getByRole('heading', { name: 'Payment received' })).toBeVisible();
});

test('a late payer who retries with another number gets one course and one refund', async ({
  server,
  openApp,
}) => {
  const { instructor, course, learner, listPurchases, path } = await createSale(server);
  const page = await openApp(learner, { path });
  await buyInApp(page, LATE_PAYER);
  await expect(page.getByText(WAITING_TITLE)).toBeVisible();
  await server.advanceClock(EXPIRY_SEC);
  await getButton(page, 'Retry').click();
  await submitPayment(page, '0772 123 456');
  await expect(getButton(page, 'Start learning')).toBeVisible();

  await server.advanceClock(30);

  const listRefundStatuses = async () =>
    (await listPurchases()).flatMap(({ refund }) => refund?.status ?? []);
  await expect.poll(listRefundStatuses).toEqual(['sent']);
  await restartInLibrary(page);
  await expect(getButton(page, `Play ${course.title}`)).toHaveCount(1);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, /Purchases/).click();
  await expect(page.getByText('Refunded', { exact: true })).toHaveCount(1);
  expect(await instructor.get<Earnings>('/instructor/earnings')).toMatchObject({ pendingUgx: 15_000 });
});
