// The instructor's application, dashboard, shorts and earnings.
import type { Page } from '@playwright/test';

import type { AuthoredShortPage, Earnings, PendingApplicationPage } from '../../api/generated';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import { buildAuthoredCourseSummary, buildAuthoredShort, buildPayout } from '../builders/authoring';
import { createApplicant } from '../e2e/builders/instructors';
import type { DevServer } from '../e2e/harness/devServer';
import { PHOTO_PATH, VIDEO_PATH } from '../e2e/harness/paths';
import { chooseFromGallery, openTeachTab, pressButton } from '../e2e/steps/instructor';
import { declareScreen, makeEmptyPage, signInDemoUser } from './harness/declareScreen';
import { rewriteResponses } from './harness/responses';

const BIO_LABEL = 'About you and your farm';

function makeEmptyEarnings(body: Earnings | { items: unknown[] }) {
  if ('items' in body) return makeEmptyPage();
  const weeks = body.weeks.map((week) => ({ ...week, shareUgx: 0 }));
  return { ...body, weeks, grossUgx: 0, shareUgx: 0, paidUgx: 0, queuedUgx: 0, pendingUgx: 0 };
}

async function createRejectedApplicant(server: DevServer) {
  const applicant = await createApplicant(server, { name: 'Joseph Mukasa' });
  const reviewer = await signInDemoUser(server, 'reviewer');
  const { items } = await reviewer.get<PendingApplicationPage>('/review/applications');
  const { id, submissionId } = items.at(-1) ?? {};
  const reason = 'Add a photo of your poultry house, and say how you feed your birds.';
  await reviewer.post(`/review/applications/${id}/decision`, { submissionId, decision: 'reject', reason });
  return applicant;
}

function openFromTeachTab(...buttonNames: (string | RegExp)[]) {
  return async (page: Page) => {
    await openTeachTab(page);
    for (const name of buttonNames) await pressButton(page, name);
  };
}

async function openApplicationForm(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, /Become an instructor/);
}

declareScreen('application-form', {
  user: 'learner',
  open: openApplicationForm,
  fillLongText: async (page) => {
    await page.getByLabel(BIO_LABEL).fill(''.padEnd(MAX_DESCRIPTION_LENGTH + 1, 'I keep 40 sows. '));
    await pressButton(page, 'Send application');
  },
});

declareScreen('application-confirm-sheet', {
  user: 'learner',
  open: async (page) => {
    await openApplicationForm(page);
    await page.getByLabel(BIO_LABEL).fill('I keep 40 sows and mix my own feed.');
    await page.getByLabel('Years of farming').fill('8');
    await pressButton(page, 'Add photo');
    await chooseFromGallery(page, PHOTO_PATH);
    await page.getByLabel('Remove photo 1').waitFor();
    await pressButton(page, 'Send application');
  },
});

declareScreen('application-pending', {
  user: 'applicant',
  open: openFromTeachTab('See your application'),
  requests: ['/instructor/application'],
});

declareScreen('application-rejected', {
  user: createRejectedApplicant,
  open: openFromTeachTab('Edit and send again'),
});

declareScreen('teach-applicant', {
  user: 'applicant',
  open: openTeachTab,
  requests: ['/instructor/courses'],
  makeEmpty: makeEmptyPage,
});

declareScreen('teach-rejected-applicant', { user: createRejectedApplicant, open: openTeachTab });

declareScreen('teach', {
  user: 'instructor',
  open: openTeachTab,
  requests: ['/instructor/earnings', '/instructor/courses', '/instructor/shorts', '/instructor/threads'],
  makeEmpty: makeEmptyEarnings,
});

declareScreen('teach-course-states', {
  user: 'instructor',
  open: async (page) => {
    const items = [
      buildAuthoredCourseSummary('Ten hives', { status: 'rejected', reviewReason: 'Lesson 2 has no sound.' }),
      buildAuthoredCourseSummary('Hatching', { status: 'in_review', submittedAt: new Date().toISOString() }),
      buildAuthoredCourseSummary('Your first 500 layers', { revisionStatus: 'draft' }),
      buildAuthoredCourseSummary('Broilers in six weeks', { status: 'unlisted' }),
    ];
    await rewriteResponses(page, ['/instructor/courses'], () => ({ items }));
    await openTeachTab(page);
    await page.getByText('Broilers in six weeks').scrollIntoViewIfNeeded();
  },
});

async function openShorts(page: Page) {
  await openTeachTab(page);
  await page.getByRole('heading', { name: 'Shorts' }).locator('..').getByRole('button').click();
}

async function pickShort(page: Page) {
  await openFromTeachTab('New short')(page);
  await chooseFromGallery(page, VIDEO_PATH);
  await page.getByLabel('Title', { exact: true }).fill('Clean water every day');
  await page.getByRole('radio', { name: 'Poultry' }).last().click();
}

async function queueShort(page: Page) {
  await pickShort(page);
  await pressButton(page, 'Wait for Wi-Fi');
}

declareScreen('new-short', { user: 'instructor', open: openFromTeachTab('New short') });

declareScreen('new-short-details', {
  user: 'instructor',
  connectionType: 'cellular',
  open: pickShort,
  fillLongText: (page) =>
    page.getByLabel('Title', { exact: true }).fill(''.padEnd(MAX_TITLE_LENGTH, 'Clean water. ')),
});

declareScreen('authored-shorts', {
  user: 'instructor',
  connectionType: 'cellular',
  open: async (page) => {
    const otherStates = [
      buildAuthoredShort({ id: 'a', status: 'rejected', reviewReason: 'The picture is too dark.' }),
      buildAuthoredShort({ id: 'b', video: { id: 'b', mediaState: 'failed', failure: 'truncated_input' } }),
      buildAuthoredShort({ id: 'c', status: 'in_review' }),
    ];
    await rewriteResponses<AuthoredShortPage>(page, ['/instructor/shorts'], ({ items }) => ({
      items: [...items, ...otherStates],
    }));
    await queueShort(page);
  },
});

declareScreen('short-mobile-data-sheet', {
  user: 'instructor',
  connectionType: 'cellular',
  open: async (page) => {
    await queueShort(page);
    await pressButton(page, 'Use mobile data');
  },
});

declareScreen('short-delete-sheet', {
  user: 'instructor',
  open: async (page) => {
    await openShorts(page);
    await pressButton(page, /views/);
    await pressButton(page, 'Delete short');
  },
});

declareScreen('earnings', {
  user: 'instructor',
  open: openFromTeachTab(/^Pending/),
  requests: ['/instructor/sales', '/instructor/payouts'],
  makeEmpty: makeEmptyPage,
});

declareScreen('earnings-payout-states', {
  user: 'instructor',
  open: async (page) => {
    const items = [
      buildPayout({ id: 'a', status: 'queued' }),
      buildPayout({ id: 'b', status: 'failed', failure: 'account_restricted' }),
    ];
    await rewriteResponses(page, ['/instructor/payouts'], () => ({ items }));
    await rewriteResponses<Earnings>(page, ['/instructor/earnings'], (earnings) => ({
      ...earnings,
      grossUgx: 125_000_000,
      shareUgx: 93_750_000,
      paidUgx: 81_190_000,
      queuedUgx: 60_000,
      pendingUgx: 12_500_000,
    }));
    await openFromTeachTab(/^Pending/)(page);
  },
});

const openPayoutNumber = openFromTeachTab(/^Pending/, /Payout number/);

declareScreen('payout-number', { user: 'instructor', open: openPayoutNumber });

declareScreen('payout-number-code', {
  user: 'instructor',
  open: async (page) => {
    await openPayoutNumber(page);
    await page.getByLabel('Mobile Money number').fill('0701 234567');
    await pressButton(page, 'Send code');
    await page.getByLabel('6-digit code').waitFor();
  },
});
