// Changing the payout number with the code from a real SMS.
import { createInstructor } from './builders/instructors';
import { expect, test } from './harness/fixtures';
import { openTeachTab, pressButton } from './steps/instructor';

test('the payout number changes with the code sent to the phone of the account', async ({
  server,
  openApp,
}) => {
  const instructor = await createInstructor(server);
  const page = await openApp(instructor);
  await openTeachTab(page);
  await pressButton(page, /^Pending/);
  await pressButton(page, /Payout number/);
  await page.getByLabel('Mobile Money number').fill('0701 234567');
  await pressButton(page, 'Send code');
  await expect(page.getByLabel('6-digit code')).toBeVisible();

  await page.getByLabel('6-digit code').fill(await server.getLatestCode(instructor.user.phone));
  await pressButton(page, 'Confirm new number');

  await expect(page.getByText('0701 234 567 · Airtel')).toBeVisible();
});
