// Vetting and deciding applications, one at a time.
import { screen, userEvent } from '@testing-library/react-native';

import { buildPendingApplication, REVIEWER, serveReviewQueues } from '../../test/builders/review';
import { failWith, fakeApi } from '../../test/fakes/api';
import { renderScreen } from '../../test/renderScreen';
import { ApplicationQueue } from './ApplicationQueue';

const DECISION_ROUTE = 'POST /review/applications/:id/decision';

async function renderQueue(
  applications = ['Peter', 'Grace', 'Moses'].map((name) => buildPendingApplication(name)),
) {
  const queues = serveReviewQueues({ applications });
  const result = await renderScreen(ApplicationQueue, { user: REVIEWER });
  await screen.findByText('Bio of Peter');
  return { ...result, queues };
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await userEvent.press(screen.getByRole('button', { name }));
}

test('only the oldest application is open at first', async () => {
  await renderQueue();

  expect(screen.getAllByText(/^Bio of/)).toHaveLength(1);
  expect(screen.getByText('Grace')).toBeOnTheScreen();
});

test('an approval names the submission that was shown', async () => {
  await renderQueue();

  await pressButtons('Approve', 'Approve application');

  await screen.findByText('Approved: Peter');
  expect(fakeApi.getRequests(DECISION_ROUTE)).toMatchObject([
    { params: { id: 'Peter' }, body: { submissionId: 'submission of Peter', decision: 'approve' } },
  ]);
});

test('a decision opens the following application without downloading the queue again', async () => {
  await renderQueue();

  await pressButtons(/Grace/, 'Approve', 'Approve application');

  expect(await screen.findByText('Bio of Moses')).toBeOnTheScreen();
  expect(screen.queryByText('Grace')).toBeNull();
  expect(fakeApi.getRequests('GET /review/applications')).toHaveLength(1);
});

test('the next page loads before the loaded applications run out', async () => {
  serveReviewQueues(
    { applications: ['Peter', 'Grace'].map((name) => buildPendingApplication(name)) },
    { pageSize: 1 },
  );

  await renderScreen(ApplicationQueue, { user: REVIEWER });

  expect(await screen.findByText('Grace')).toBeOnTheScreen();
});

test('a rejection with a blank reason is not sent', async () => {
  await renderQueue();
  await pressButtons('Reject');
  await userEvent.paste(screen.getByLabelText('Reason'), '   ');

  await pressButtons('Reject application');

  expect(await screen.findByText('Write the reason, so that they know what to fix.')).toBeOnTheScreen();
  expect(fakeApi.getRequests(DECISION_ROUTE)).toEqual([]);
});

test('a suggested reason is appended to the typed one', async () => {
  await renderQueue();
  await pressButtons('Reject');
  await userEvent.paste(screen.getByLabelText('Reason'), 'Thank you.');

  await pressButtons('Photos', 'Reject application');

  await screen.findByText('Rejected: Peter');
  expect(fakeApi.getRequests(DECISION_ROUTE)).toMatchObject([
    { body: { decision: 'reject', reason: 'Thank you. Please add clear photos of your own farm.' } },
  ]);
});

test('a failed rejection keeps its reason, also after the sheet is closed', async () => {
  await renderQueue();
  fakeApi.on(DECISION_ROUTE, failWith(500, 'internal'));
  await pressButtons('Reject');
  await userEvent.paste(screen.getByLabelText('Reason'), 'No farm.');
  await pressButtons('Reject application');
  await screen.findByText(/went wrong/);

  await pressButtons('Cancel', 'Reject');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('No farm.');
});

test('a typed reason stays with its application while another is open', async () => {
  await renderQueue();
  await pressButtons('Reject');
  await userEvent.paste(screen.getByLabelText('Reason'), 'No farm.');

  await pressButtons('Cancel', /Grace/, 'Reject');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('');
  await pressButtons('Cancel', /Peter/, 'Reject');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('No farm.');
});

test('a decision that another reviewer made first says so and refreshes the queue', async () => {
  const { queues } = await renderQueue();
  queues.applications.shift();
  fakeApi.on(DECISION_ROUTE, failWith(409, 'stale_decision'));

  await pressButtons('Approve', 'Approve application');

  expect(await screen.findByText(/already decided/)).toBeOnTheScreen();
  expect(await screen.findByText('Bio of Grace')).toBeOnTheScreen();
});

test('a farm photo opens at full size', async () => {
  await renderQueue();

  await pressButtons('Farm photo 1');

  expect(screen.getByLabelText('Photo')).toBeOnTheScreen();
});

test('Call dials the applicant', async () => {
  const { services } = await renderQueue();

  await pressButtons(/Call/);

  expect(services.sharing.openedUrls).toEqual(['tel:+256772000111']);
});

test('a submitted first course opens its review', async () => {
  const firstCourse = { id: 'course-1', title: 'Low-cost pig feed', status: 'in_review' } as const;
  const { navigations } = await renderQueue([buildPendingApplication('Peter', { firstCourse })]);

  await pressButtons(/Low-cost pig feed/);

  expect(navigations).toMatchObject([{ name: 'CourseReview', params: { courseId: 'course-1' } }]);
});
