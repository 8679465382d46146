// Sign-in, profile setup, the Profile tab and the screens that replace the whole app.
import type { Page } from '@playwright/test';

import { MAX_NAME_LENGTH } from '../../constants/limits';
import { type DevServer, generatePhone } from '../e2e/harness/devServer';
import { getButton } from '../e2e/steps/learner';
import { declareScreen } from './harness/declareScreen';
import { rewriteResponses } from './harness/responses';

const OVERLONG_NAME = 'Nakato '.padEnd(MAX_NAME_LENGTH + 1, 'Ssekabira');

const signInNewUser = (server: DevServer) => server.signIn(generatePhone());
const openProfile = (page: Page) => page.getByRole('tab', { name: 'Profile' }).click();

async function openFromProfile(page: Page, buttonName: string) {
  await openProfile(page);
  await getButton(page, buttonName).click();
}

async function requestCode(page: Page, phone = generatePhone()) {
  await page.getByLabel('Phone number').fill(phone);
  await getButton(page, 'Send code').click();
}

async function enterRefusedCode(page: Page, status: number, refusal: object) {
  await page.route('**/v1/auth/sessions', (route) =>
    route.fulfill({ status, json: { message: 'simulated refusal', ...refusal } }),
  );
  await requestCode(page);
  await page.getByLabel('6-digit code').fill('482913');
}

declareScreen('sign-in', { fillLongText: (page) => requestCode(page, '0772 123 4567') });

declareScreen('code', {
  open: async (page) => {
    await requestCode(page);
    await page.getByLabel('6-digit code').fill('482');
  },
});

declareScreen('code-wrong', {
  open: (page) => enterRefusedCode(page, 422, { code: 'wrong_code', remainingAttempts: 4 }),
});

declareScreen('code-locked', {
  open: (page) => enterRefusedCode(page, 429, { code: 'phone_locked', retryAfterSec: 600 }),
});

declareScreen('profile-setup', {
  user: signInNewUser,
  fillLongText: async (page) => {
    await page.getByLabel('Your name').fill(OVERLONG_NAME);
    await getButton(page, 'Save and continue').click();
  },
});

declareScreen('district-sheet', {
  user: signInNewUser,
  open: (page) => getButton(page, /^District/).click(),
  fillLongText: (page) => page.getByLabel('Search districts').fill(OVERLONG_NAME),
});

declareScreen('profile', { user: 'learner', open: openProfile });
declareScreen('profile-applicant', { user: 'applicant', open: openProfile });
declareScreen('profile-instructor', { user: 'instructor', open: openProfile });
declareScreen('language-sheet', { user: 'reviewer', open: (page) => openFromProfile(page, 'Language') });
declareScreen('edit-profile', { user: 'learner', open: (page) => openFromProfile(page, 'Edit profile') });

declareScreen('discard-changes-sheet', {
  user: 'learner',
  open: async (page) => {
    await openFromProfile(page, 'Edit profile');
    await page.getByLabel('Your name').fill('Amina');
    await getButton(page, 'Back').click();
  },
});

declareScreen('sign-out-sheet', {
  user: 'learner',
  open: async (page) => {
    await page.getByRole('tab', { name: /^Questions/ }).click();
    await getButton(page, 'The bottoms of my tomatoes').click();
    await page.getByLabel('Write a message').fill('It has spread to the next row.');
    await getButton(page, 'Back').click();
    await openFromProfile(page, 'Sign out');
  },
});

declareScreen('delete-account', {
  user: 'instructor',
  open: (page) => openFromProfile(page, 'Delete my data'),
});

declareScreen('delete-account-sheet', {
  user: 'learner',
  open: async (page) => {
    await openFromProfile(page, 'Delete my data');
    await page.getByRole('heading', { name: 'What you lose' }).waitFor();
    await getButton(page, 'Delete my data').click();
  },
});

declareScreen('update-required', {
  open: async (page) => {
    const config = { minimumAppVersion: '99.0.0', downloadUrl: 'https://ensigo.test/download' };
    await page.route('**/v1/config', (route) => route.fulfill({ json: config }));
    // An hour later, the saved configuration is stale.
    await page.clock.setSystemTime(Date.now() + 3_600_000);
    await page.reload();
    await getButton(page, 'Get the update').waitFor();
  },
});

declareScreen('crash', {
  user: 'learner',
  open: async (page) => {
    // React throws when it renders an object as text.
    await rewriteResponses(page, ['/courses/*'], (course: object) => ({ ...course, title: {} }));
    await getButton(page, 'Your first 500 layers').first().click();
    await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
  },
});
