// Sign-in and the session, against the real server.
import type { Page } from '@playwright/test';

import type { DevServer } from './harness/devServer';
import { expect, test } from './harness/fixtures';

const PHONE = '+256 772 123 456';

async function requestCode(page: Page) {
  await page.getByLabel('Phone number').fill(PHONE);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
}

async function signIn(page: Page, server: DevServer) {
  await requestCode(page);
  await page.getByLabel('6-digit code').fill(await server.getLatestCode(PHONE));
}

async function createReturningUser(server: DevServer) {
  await server.createLearner({ phone: PHONE });
  await server.advanceClock(60);
}

test('a first sign-in leads through profile setup to three empty tabs', async ({ server, openApp }) => {
  const page = await openApp();
  await signIn(page, server);

  await expect(page.getByRole('heading', { name: 'Profile setup' })).toBeVisible();
  await page.getByLabel('Your name').fill('Ruth Akello');
  await page.getByRole('button', { name: /^District/ }).click();
  await page.getByLabel('Search districts').fill('gul');
  await page.getByRole('radio', { name: 'Gulu', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Piggery' }).click();
  await page.getByRole('button', { name: 'Save and continue' }).click();

  await expect(page.getByText('No courses in this category yet')).toBeInViewport();
  await page.getByRole('tab', { name: 'Shorts' }).click();
  await expect(page.getByText('No shorts yet')).toBeInViewport();
  await page.getByRole('tab', { name: 'My Library' }).click();
  await expect(page.getByText("You haven't bought a course yet")).toBeInViewport();
});

test('a returning user goes to Home and stays signed in after a restart', async ({ server, openApp }) => {
  await createReturningUser(server);
  const page = await openApp();
  await signIn(page, server);
  await expect(page.getByRole('tab', { name: 'My Library' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'My Library' })).toBeVisible();
});

test('the fifth wrong code locks sign-in', async ({ server, openApp }) => {
  const page = await openApp();
  await requestCode(page);
  const code = await server.getLatestCode(PHONE);
  const wrongCodes = ['111111', '222222', '333333', '444444', '555555', '666666'].filter(
    (other) => other !== code,
  );

  for (const [index, wrongCode] of wrongCodes.slice(0, 5).entries()) {
    await page.getByLabel('6-digit code').fill(wrongCode);
    await expect(
      page.getByText(index < 4 ? new RegExp(`${4 - index} tr(y|ies) left`) : 'Too many wrong codes'),
    ).toBeVisible();
  }

  await expect(page.getByRole('button', { name: 'Verify' })).toBeDisabled();
});

test('a revoked session returns to sign-in with the number filled in', async ({ server, openApp }) => {
  const learner = await server.createLearner({ phone: PHONE });
  const page = await openApp(learner);
  await expect(page.getByRole('tab', { name: 'My Library' })).toBeVisible();

  await learner.delete('/auth/sessions/current');
  await page.reload();

  await expect(page.getByText(/^You were signed out/)).toBeVisible();
  await expect(page.getByLabel('Phone number')).toHaveValue('772 123 456');
});
