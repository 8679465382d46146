// The published courses of one instructor.
import { screen } from '@testing-library/react-native';

import { buildCourseSummary, COURSE_TITLE } from '../../test/builders/catalog';
import { fakeApi } from '../../test/fakes/api';
import { renderScreen } from '../../test/renderScreen';
import { InstructorCoursesScreen } from './InstructorCoursesScreen';

const params = { instructorId: 'instructor-1', instructorName: 'Sarah' };

test("only the instructor's courses are requested", async () => {
  fakeApi.on('GET /courses', { items: [buildCourseSummary()] });
  await renderScreen(InstructorCoursesScreen, { params });

  await screen.findByText(COURSE_TITLE);
  expect(fakeApi.getRequests('GET /courses')).toMatchObject([{ query: { instructorId: 'instructor-1' } }]);
});

test('an instructor with no published course is named in the empty state', async () => {
  fakeApi.on('GET /courses', { items: [] });
  await renderScreen(InstructorCoursesScreen, { params });

  expect(await screen.findByText('Sarah has no course on sale now.')).toBeOnTheScreen();
});
