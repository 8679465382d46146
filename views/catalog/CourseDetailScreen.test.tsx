// What a course's screen offers to a visitor, a buyer and its author.
import { act, screen, userEvent } from '@testing-library/react-native';

import type { CourseDetail, RatingRequest } from '../../api/generated';
import { invalidateCourse } from '../../hooks/useCourses';
import { useToastStore } from '../../stores/toastStore';
import { buildCourse, buildLesson, COURSE_ID, COURSE_TITLE } from '../../test/builders/catalog';
import { failWith, fakeApi } from '../../test/fakes/api';
import { renderScreen } from '../../test/renderScreen';
import { CourseDetailScreen } from './CourseDetailScreen';

const { instructor } = buildCourse();
const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const getToastMessage = () => useToastStore.getState().toast?.message;

async function renderCourse(course: CourseDetail = buildCourse()) {
  fakeApi.on('GET /courses/:id', course);
  const result = await renderScreen(CourseDetailScreen, { params: { courseId: COURSE_ID } });
  await screen.findByText('Building the house');
  return result;
}

describe('a visitor', () => {
  test('buys at the shown price', async () => {
    const { navigations } = await renderCourse();

    await userEvent.press(getButton(/Buy · UGX\s20,000/));

    expect(navigations).toMatchObject([{ name: 'Checkout', params: { courseId: COURSE_ID } }]);
  });

  test('plays the preview from a button that shows its size', async () => {
    const { navigations } = await renderCourse();

    await userEvent.press(getButton(/Free preview · 11\sMB/));

    expect(navigations).toMatchObject([
      { name: 'Player', params: { lessonId: 'lesson-1', shouldPlay: true } },
    ]);
  });

  test('cannot open a paid lesson', async () => {
    const { navigations } = await renderCourse();

    await userEvent.press(getButton(/Building the house, locked/));

    expect(navigations).toEqual([]);
    expect(getToastMessage()).toBe('Buy this course first.');
  });

  test('cannot ask a question', async () => {
    await renderCourse();

    expect(screen.queryByText('Ask question')).toBeNull();
  });

  test('is led back to a payment that awaits approval', async () => {
    await renderCourse(buildCourse({ openPurchaseId: 'purchase-1' }));

    expect(getButton('Finish your payment')).toBeEnabled();
  });

  test('can neither buy nor preview while offline', async () => {
    const { services } = await renderCourse();

    await act(() => services.network.setConnectionType('none'));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(getButton(/^Buy/)).toBeDisabled();
    expect(getButton(/^Free preview/)).toBeDisabled();
  });

  test('loses a cached course once it is unlisted', async () => {
    await renderCourse();
    fakeApi.on('GET /courses/:id', failWith(404, 'not_found'));

    await act(() => invalidateCourse(COURSE_ID));

    expect(await screen.findByText('This course is not available')).toBeOnTheScreen();
  });
});

describe('a buyer', () => {
  test('continues the course', async () => {
    const { navigations } = await renderCourse(buildCourse({ isOwned: true }));

    await userEvent.press(getButton('Continue'));

    expect(navigations).toMatchObject([{ name: 'Player', params: { courseId: COURSE_ID } }]);
  });

  test('asks a question also while offline', async () => {
    const { navigations, services } = await renderCourse(buildCourse({ isOwned: true }));
    await act(() => services.network.setConnectionType('none'));

    await userEvent.press(getButton('Ask question'));

    expect(navigations).toMatchObject([
      { name: 'NewQuestion', params: { courseId: COURSE_ID, courseTitle: COURSE_TITLE } },
    ]);
  });

  test('is told why a deleted instructor takes no question', async () => {
    const { navigations } = await renderCourse(
      buildCourse({ isOwned: true, instructor: { ...instructor, isDeleted: true } }),
    );

    await userEvent.press(getButton('Ask question'));

    expect(navigations).toEqual([]);
    expect(getToastMessage()).toMatch(/has left Ensigo/);
  });

  test('keeps an unlisted course', async () => {
    await renderCourse(buildCourse({ isOwned: true, isListed: false }));

    expect(screen.getByText(/It stays yours/)).toBeOnTheScreen();
    expect(getButton('Continue')).toBeEnabled();
  });

  test('sees the reason for a blocked lesson', async () => {
    const lessons = [buildLesson(1, { blockedReason: 'Unsafe dose' }), buildLesson(2)];
    await renderCourse(buildCourse({ isOwned: true, lessons }));

    expect(getButton(/Removed by our review team: Unsafe dose/)).toBeOnTheScreen();
  });

  test('changes their rating', async () => {
    await renderCourse(buildCourse({ isOwned: true, ownRating: 2 }));
    fakeApi.on<RatingRequest>('PUT /courses/:id/rating', ({ body }) =>
      fakeApi.on('GET /courses/:id', buildCourse({ isOwned: true, ownRating: body.stars })),
    );

    await userEvent.press(screen.getByRole('radio', { name: '5 stars' }));

    expect(await screen.findByRole('radio', { name: '5 stars', checked: true })).toBeOnTheScreen();
    expect(fakeApi.getRequests('PUT /courses/:id/rating')).toMatchObject([{ body: { stars: 5 } }]);
  });

  test('sees a rating that failed to save return to its previous value', async () => {
    await renderCourse(buildCourse({ isOwned: true, ownRating: 2 }));
    fakeApi.on('PUT /courses/:id/rating', failWith(500, 'internal'));

    await userEvent.press(screen.getByRole('radio', { name: '5 stars' }));

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '2 stars' })).toBeChecked();
  });
});

test('the author plays the lessons and cannot buy', async () => {
  await renderCourse(buildCourse({ canPlayAll: true }));

  expect(getButton('Play lessons')).toBeEnabled();
  expect(screen.queryByText(/^Buy/)).toBeNull();
});

test.each([
  { medianAnswerSec: undefined, expected: 'Answers questions within 48 hours' },
  { medianAnswerSec: 600, expected: 'Usually answers within 1 hour' },
  { medianAnswerSec: 5.2 * 3600, expected: 'Usually answers within 6 hours' },
])('a median answer time of $medianAnswerSec s reads "$expected"', async ({ medianAnswerSec, expected }) => {
  await renderCourse(buildCourse({ instructor: { ...instructor, medianAnswerSec } }));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the share text has the title and the link', async () => {
  const { services } = await renderCourse();

  await userEvent.press(getButton('Share this course'));

  const expected = `${COURSE_TITLE}, a video course on Ensigo: https://ensigo.test/courses/${COURSE_ID}`;
  expect(services.sharing.sharedTexts).toEqual([expected]);
});
