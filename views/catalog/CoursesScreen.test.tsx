// The Courses tab: cards, categories, paging and its states.
import { act, screen, userEvent } from '@testing-library/react-native';

import { buildCourseSummary, COURSE_ID, COURSE_TITLE } from '../../test/builders/catalog';
import { failWith, fakeApi } from '../../test/fakes/api';
import { renderScreen } from '../../test/renderScreen';
import { CoursesScreen } from './CoursesScreen';

const pigCourse = buildCourseSummary({ id: 'course-2', title: 'Low-cost pig feed', category: 'piggery' });

beforeEach(() => {
  fakeApi.on('GET /courses', ({ query }) => ({
    items: [buildCourseSummary(), pigCourse].filter(
      ({ category }) => !query.category || category === query.category,
    ),
  }));
});

test('a card shows the instructor, lessons, language, rating and price', async () => {
  fakeApi.on('GET /courses', { items: [buildCourseSummary({ rating: { average: 4.8, count: 126 } })] });
  await renderScreen(CoursesScreen);

  expect(await screen.findByRole('button', { name: new RegExp(COURSE_TITLE) })).toHaveTextContent(
    /Sarah Namuli.*12 lessons · Luganda.*4\.8\(126\)UGX 20,000/,
  );
});

test('a course with no rating is marked New', async () => {
  await renderScreen(CoursesScreen);

  expect(await screen.findByRole('button', { name: new RegExp(COURSE_TITLE) })).toHaveTextContent(/New/);
});

test('an owned course shows no price', async () => {
  fakeApi.on('GET /courses', { items: [buildCourseSummary({ isOwned: true })] });
  await renderScreen(CoursesScreen);

  expect(await screen.findByText('In your library')).toBeOnTheScreen();
  expect(screen.queryByText(/UGX/)).toBeNull();
});

test('a card opens its course', async () => {
  const { navigations } = await renderScreen(CoursesScreen);

  await userEvent.press(await screen.findByText(COURSE_TITLE));

  expect(navigations).toMatchObject([{ name: 'CourseDetail', params: { courseId: COURSE_ID } }]);
});

test('a chip filters the list by category', async () => {
  await renderScreen(CoursesScreen);

  await userEvent.press(screen.getByRole('radio', { name: 'Piggery' }));

  expect(await screen.findByText(pigCourse.title)).toBeOnTheScreen();
  expect(screen.queryByText(COURSE_TITLE)).toBeNull();
});

test('an empty category leads back to all courses', async () => {
  await renderScreen(CoursesScreen);
  await userEvent.press(screen.getByRole('radio', { name: 'Dairy' }));
  await screen.findByText('No courses in this category yet');

  await userEvent.press(screen.getByRole('button', { name: 'See all courses' }));

  expect(await screen.findByText(COURSE_TITLE)).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  fakeApi.on('GET /courses', ({ query }) =>
    query.cursor === 'page-2'
      ? { items: [pigCourse] }
      : { items: [buildCourseSummary()], nextCursor: 'page-2' },
  );
  await renderScreen(CoursesScreen);

  expect(await screen.findByText(pigCourse.title)).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  fakeApi.on('GET /courses', failWith(500, 'internal'));
  await renderScreen(CoursesScreen);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  fakeApi.on('GET /courses', { items: [pigCourse] });

  await userEvent.press(retryButton);

  expect(await screen.findByText(pigCourse.title)).toBeOnTheScreen();
});

test('offline, a category that was never opened is filtered from the saved list', async () => {
  const { services } = await renderScreen(CoursesScreen);
  await screen.findByText(COURSE_TITLE);
  await act(() => services.network.setConnectionType('none'));

  await userEvent.press(screen.getByRole('radio', { name: 'Piggery' }));

  expect(await screen.findByText(pigCourse.title)).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
