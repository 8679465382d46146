// Changes made on the Profile tab, against the real server.
import type { User } from '../../api/generated';
import { expect, test } from './harness/fixtures';

test('Luganda applies at once, to the account, and after a restart', async ({ server, openApp }) => {
  const learner = await server.createLearner();
  const page = await openApp(learner);
  await page.getByRole('tab', { name: 'Profile' }).click();

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Luganda' }).click();

  await expect(page.getByRole('heading', { name: 'Akawunti' })).toBeVisible();
  await expect.poll(() => learner.get<User>('/me')).toMatchObject({ language: 'lg' });
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Etterekero' })).toBeVisible();
});

test('an edited name shows on Profile', async ({ server, openApp }) => {
  const page = await openApp(await server.createLearner());
  await page.getByRole('tab', { name: 'Profile' }).click();

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Your name').fill('Daudi Ssekabira');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Daudi Ssekabira')).toBeVisible();
});

test('data deletion ends the session and leaves nothing personal on the phone', async ({
  server,
  openApp,
}) => {
  const learner = await server.createLearner();
  const page = await openApp(learner);
  await page.getByRole('tab', { name: 'Profile' }).click();

  await page.getByRole('button', { name: 'Delete my data' }).click();
  await expect(page.getByRole('heading', { name: 'What you lose' })).toBeVisible();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Yes, delete my data' }).click();

  await expect(page.getByText('Your data has been deleted.')).toBeVisible();
  await expect(learner.get('/me')).rejects.toThrow('401');
  const storedText = await page.evaluate(() => Object.values(localStorage).join());
  for (const personalText of [learner.token, learner.user.phone, learner.user.name]) {
    expect(storedText).not.toContain(personalText);
  }
});
