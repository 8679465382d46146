// The My Library tab.
import { act, screen, userEvent } from '@testing-library/react-native';

import type { LibraryCourse } from '../../api/generated';
import { buildLibraryCourse, COURSE_ID, COURSE_TITLE } from '../../test/builders/catalog';
import { fakeApi } from '../../test/fakes/api';
import { renderScreen } from '../../test/renderScreen';
import { LibraryScreen } from './LibraryScreen';

function renderLibrary(items: LibraryCourse[] = [buildLibraryCourse()]) {
  fakeApi.on('GET /library', { items });
  return renderScreen(LibraryScreen);
}

test('an empty library leads to the catalog', async () => {
  const { navigations } = await renderLibrary([]);
  await screen.findByText("You haven't bought a course yet");

  await userEvent.press(screen.getByRole('button', { name: 'Browse' }));

  expect(navigations).toMatchObject([
    { name: 'Tabs', params: { screen: 'Home', params: { screen: 'Courses' } } },
  ]);
});

test('a course shows its progress and its next lesson', async () => {
  await renderLibrary();

  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 17 });
  expect(screen.getByText('Next: Setting up the brooder')).toBeOnTheScreen();
});

test('a course with no lesson left is completed', async () => {
  await renderLibrary([buildLibraryCourse({ completedLessonCount: 12, nextLesson: undefined })]);

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

test('Play opens the next lesson', async () => {
  const { navigations } = await renderLibrary();

  await userEvent.press(await screen.findByRole('button', { name: `Play ${COURSE_TITLE}` }));

  expect(navigations).toMatchObject([
    { name: 'Player', params: { courseId: COURSE_ID, lessonId: 'lesson-3' } },
  ]);
});

test('offline, the list stays under the banner and Play is disabled', async () => {
  const { services } = await renderLibrary();
  await screen.findByText(COURSE_TITLE);

  await act(() => services.network.setConnectionType('none'));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `Play ${COURSE_TITLE}` })).toBeDisabled();
});
