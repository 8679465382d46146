// Reviewing a submitted course.
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { CourseSubmission } from '../../api/generated';
import {
  buildCourseSubmission,
  buildPendingCourse,
  buildSubmittedLesson,
  buildSubmittedRevision,
  REVIEWER,
  serveReviewQueues,
} from '../../test/builders/review';
import { failWith, fakeApi } from '../../test/fakes/api';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '../../test/renderScreen';
import { CourseReviewScreen } from './CourseReviewScreen';

const DECISION_ROUTE = 'POST /review/courses/:id/decision';

async function renderReview(queuedTitles: string[], overrides: Partial<CourseSubmission> = {}) {
  serveReviewQueues({ courses: queuedTitles.map(buildPendingCourse) });
  fakeApi.on('GET /review/courses/Layers', buildCourseSubmission('Layers', overrides));
  const result = await renderScreen(CourseReviewScreen, {
    user: REVIEWER,
    params: { courseId: 'Layers', isFromQueue: true },
  });
  await screen.findByText('Layers');
  await screen.findByText(`${queuedTitles.length} left to review`);
  return result;
}

async function approveCourse() {
  await userEvent.press(screen.getByRole('button', { name: 'Approve' }));
  await userEvent.press(screen.getByRole('button', { name: 'Publish course' }));
}

test('any lesson can be played', async () => {
  const { navigations } = await renderReview(['Layers']);

  await userEvent.press(screen.getByRole('button', { name: /Feeding/ }));

  expect(navigations).toMatchObject([
    { name: 'VideoPreview', params: { videoId: 'video of Feeding', title: 'Feeding' } },
  ]);
});

test('an update lists what it changes from the live course', async () => {
  const lessons = [
    buildSubmittedLesson('Housing', { videoId: 'old video' }),
    buildSubmittedLesson('Debeaking'),
  ];

  await renderReview(['Layers'], { live: buildSubmittedRevision({ priceUgx: 15_000 }, lessons) });

  for (const expected of [
    'Price: UGX 20,000',
    'Before: UGX 15,000',
    '1 new lesson',
    '1 video replaced',
    'Debeaking',
  ]) {
    expect(screen.getByText(expected)).toBeOnTheScreen();
  }
  expect(screen.getByRole('button', { name: /Housing/ })).toHaveTextContent(/New video/);
});

test('a first course cannot be approved before its application', async () => {
  await renderReview(['Layers'], { isAuthorApproved: false });

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByText('Approve the application of Sarah Namuli first.')).toBeOnTheScreen();
});

test('a decision opens the next course and lowers the remaining count', async () => {
  await renderReview(['Layers', 'Goats']);

  await approveCourse();

  expect(await screen.findByText('Goats')).toBeOnTheScreen();
  expect(await screen.findByText('1 left to review')).toBeOnTheScreen();
});

test('the last decision returns to the queue', async () => {
  await renderReview(['Layers']);

  await approveCourse();

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

test('Skip opens the next course without a decision', async () => {
  await renderReview(['Layers', 'Goats']);

  await userEvent.press(await screen.findByRole('button', { name: 'Skip' }));

  expect(await screen.findByText('Goats')).toBeOnTheScreen();
  expect(fakeApi.getRequests(DECISION_ROUTE)).toEqual([]);
});

test('Skip continues past the loaded pages of the queue', async () => {
  const titles = Array.from({ length: 8 }, (_, index) => `Course ${index + 1}`);
  serveReviewQueues({ courses: titles.map(buildPendingCourse) }, { pageSize: 7 });
  const params = { courseId: 'Course 7', isFromQueue: true };
  await renderScreen(CourseReviewScreen, { user: REVIEWER, params });
  await waitFor(() => expect(fakeApi.getRequests('GET /review/courses')).toHaveLength(2));

  await userEvent.press(await screen.findByRole('button', { name: 'Skip', busy: false }));

  expect(await screen.findByText('Course 8')).toBeOnTheScreen();
});

test('a course that was resubmitted meanwhile is shown again before it can be approved', async () => {
  await renderReview(['Layers']);
  const submitted = buildSubmittedRevision({ title: 'Layers, edited' });
  fakeApi.on(
    'GET /review/courses/Layers',
    buildCourseSubmission('Layers', { submissionId: 'later', submitted }),
  );
  fakeApi.on(DECISION_ROUTE, failWith(409, 'stale_decision'));

  await approveCourse();

  expect(await screen.findByText('Layers, edited')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Publish course' })).toBeNull();
});
