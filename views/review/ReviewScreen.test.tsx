// The Review tab's counts, states and links.
import { act, screen, userEvent } from '@testing-library/react-native';

import {
  buildPendingApplication,
  buildPendingCourse,
  buildPendingShort,
  REVIEWER,
  serveReviewQueues,
} from '../../test/builders/review';
import { failWith, fakeApi } from '../../test/fakes/api';
import { renderScreen } from '../../test/renderScreen';
import { ReviewScreen } from './ReviewScreen';
import { CourseQueue } from './CourseQueue';
import { ShortQueue } from './ShortQueue';

test('each tab shows the length of its queue', async () => {
  serveReviewQueues({
    applications: [buildPendingApplication('Peter')],
    shorts: ['A', 'B'].map(buildPendingShort),
  });

  await renderScreen(ReviewScreen, { user: REVIEWER });

  expect(await screen.findByRole('tab', { name: 'Applications 1' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Courses' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Shorts 2' })).toBeOnTheScreen();
});

test('the overdue badge opens the overdue questions', async () => {
  serveReviewQueues({}, { overdueThreadCount: 3 });
  const { navigations } = await renderScreen(ReviewScreen, { user: REVIEWER });

  await userEvent.press(await screen.findByRole('button', { name: '3 overdue questions' }));

  expect(navigations).toMatchObject([{ name: 'OverdueThreads' }]);
});

test('Check again on an empty queue finds a new item and its count', async () => {
  const queues = serveReviewQueues({});
  await renderScreen(ReviewScreen, { user: REVIEWER });
  await screen.findByText('No applications to review');
  queues.applications.push(buildPendingApplication('Peter'));

  await userEvent.press(screen.getByRole('button', { name: 'Check again' }));

  expect(await screen.findByText('Bio of Peter')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Applications 1' })).toBeOnTheScreen();
});

test('a queue that fails to load offers Retry', async () => {
  fakeApi.on('GET /review/applications', failWith(500, 'internal'));
  await renderScreen(ReviewScreen, { user: REVIEWER });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  serveReviewQueues({ applications: [buildPendingApplication('Peter')] });

  await userEvent.press(retryButton);

  expect(await screen.findByText('Bio of Peter')).toBeOnTheScreen();
});

test('a loaded queue stays under the offline banner', async () => {
  serveReviewQueues({ applications: [buildPendingApplication('Peter')] });
  const { services } = await renderScreen(ReviewScreen, { user: REVIEWER });
  await screen.findByText('Bio of Peter');

  await act(() => services.network.setConnectionType('none'));

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByText('Bio of Peter')).toBeOnTheScreen();
});

test('a queued course opens its review', async () => {
  serveReviewQueues({ courses: [buildPendingCourse('Layers')] });
  const { navigations } = await renderScreen(CourseQueue, { user: REVIEWER });

  await userEvent.press(await screen.findByRole('button', { name: /Layers/ }));

  expect(navigations).toMatchObject([
    { name: 'CourseReview', params: { courseId: 'Layers', isFromQueue: true } },
  ]);
});

test('a queued short shows its size, and plays on a tap', async () => {
  serveReviewQueues({ shorts: [buildPendingShort('Milking')] });
  const { navigations } = await renderScreen(ShortQueue, { user: REVIEWER });

  await userEvent.press(await screen.findByRole('button', { name: /^Play Milking, .*18\sMB/ }));

  expect(navigations).toMatchObject([{ name: 'VideoPreview', params: { videoId: 'video of Milking' } }]);
});
