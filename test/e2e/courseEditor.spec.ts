// The course editor against the real server.
import type { AuthoredCourse } from '../../api/generated';
import { listLessons } from '../../utils/courseContent';
import { createDraftCourse } from './builders/courses';
import { createInstructor } from './builders/instructors';
import { setConnectionType } from './harness/connection';
import type { DevServer } from './harness/devServer';
import { expect, test } from './harness/fixtures';
import {
  addModule,
  chooseLessonAction,
  getLessonRow,
  openCourseEditor,
  pressButton,
} from './steps/instructor';
import { expectPlayback } from './steps/learner';

const COURSE_TITLE = 'Low-cost pig feed';

async function createAuthor(server: DevServer) {
  const instructor = await createInstructor(server);
  const { id } = await createDraftCourse(instructor, {
    title: COURSE_TITLE,
    lessonTitles: ['Bran', 'Mixing'],
  });
  const getRevision = async () =>
    (await instructor.get<AuthoredCourse>(`/instructor/courses/${id}`)).revision;
  const listLessonTitles = async () => listLessons(await getRevision()).map((lesson) => lesson.title);
  return { instructor, getRevision, listLessonTitles };
}

test("a course with two ready lessons is submitted and appears in the reviewer's queue", async ({
  server,
  openApp,
}) => {
  const { instructor } = await createAuthor(server);
  const page = await openApp(instructor);
  await openCourseEditor(page, COURSE_TITLE);

  await pressButton(page, 'Submit for review');

  await expect(page.getByRole('button', { name: 'Withdraw to edit' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: COURSE_TITLE })).toContainText('In review');
  const reviewerPage = await openApp(await server.getReviewer());
  await reviewerPage.getByRole('tab', { name: /^Review/ }).click();
  await reviewerPage.getByRole('tab', { name: 'Courses 1' }).click();
  await expect(reviewerPage.getByRole('button', { name: COURSE_TITLE })).toBeInViewport();
});

test('the author plays a lesson of a draft', async ({ server, openApp }) => {
  const page = await openApp((await createAuthor(server)).instructor);
  await openCourseEditor(page, COURSE_TITLE);

  await chooseLessonAction(page, 'Mixing', 'Play');

  await expectPlayback(page);
});

test('dragging a lesson by its handle reorders it', async ({ server, openApp }) => {
  const { instructor, listLessonTitles } = await createAuthor(server);
  const page = await openApp(instructor);
  await openCourseEditor(page, COURSE_TITLE);
  const handles = page.getByTestId('drag-handle');

  await handles.first().dragTo(handles.last(), { steps: 10 });

  await expect.poll(listLessonTitles).toEqual(['Mixing', 'Bran']);
});

test('an offline edit survives a restart and merges with an edit from another phone', async ({
  server,
  openApp,
}) => {
  const { instructor, getRevision } = await createAuthor(server);
  const offlinePage = await openApp(instructor);
  await openCourseEditor(offlinePage, COURSE_TITLE);
  await expect(getLessonRow(offlinePage, 'Bran')).toBeVisible();
  await setConnectionType(offlinePage, 'none');
  await chooseLessonAction(offlinePage, 'Mixing', 'Move up');
  const otherPage = await openApp(instructor);
  await openCourseEditor(otherPage, COURSE_TITLE);
  await addModule(otherPage, 'Feeding');
  await expect.poll(async () => (await getRevision()).modules).toHaveLength(2);

  await offlinePage.goto('/');
  await expect(offlinePage.getByRole('tab', { name: /^Teach/ })).toBeVisible();
  await setConnectionType(offlinePage, 'wifi');

  await expect.poll(getRevision).toMatchObject({
    modules: [{ lessons: [{ title: 'Mixing' }, { title: 'Bran' }] }, { title: 'Feeding' }],
  });
});
