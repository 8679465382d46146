// Editing a course's outline, and the changes of its state.
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { RevisionLesson } from '../../api/generated';
import { buildAuthoredCourse, buildRevisionLesson, buildRevisionModule } from '../../test/builders/authoring';
import { INSTRUCTOR } from '../../test/builders/instructor';
import { failWith, fakeApi } from '../../test/fakes/api';
import { FakeAuthoringServer } from '../../test/fakes/authoringServer';
import { pressButton } from '../../test/pressButton';
import { chooseLessonAction, renameLesson, renderCourseEditor } from '../../test/renderCourseEditor';
import { PREVIOUS_SCREEN_TEXT, renderScreen } from '../../test/renderScreen';
import { CourseEditorScreen } from './CourseEditorScreen';

const renderCourse = (overrides: Parameters<typeof buildAuthoredCourse>[0]) =>
  renderCourseEditor(new FakeAuthoringServer(buildAuthoredCourse(overrides)));
const renderLessons = (...lessons: RevisionLesson[]) =>
  renderCourse({ modules: [buildRevisionModule('Ingredients', lessons)] });
const getSubmitButton = () => screen.getByRole('button', { name: 'Submit for review' });

test('the details show the share per sale', async () => {
  await renderCourseEditor();

  expect(screen.getByText('You earn UGX 11,250 a sale')).toBeOnTheScreen();
});

test('a failed load offers Retry', async () => {
  fakeApi.on('GET /instructor/courses/:id', failWith(500, 'internal'));
  await renderScreen(CourseEditorScreen, { params: { courseId: 'course-1' }, user: INSTRUCTOR });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

describe('outline', () => {
  test('a new module is saved', async () => {
    const { server } = await renderCourseEditor();

    await pressButton('Add module');
    await userEvent.paste(screen.getByLabelText('Module title'), ' Feeding ');
    await pressButton('Save');

    await waitFor(() => expect(server.course.revision.modules[1]?.title).toBe('Feeding'));
  });

  test('a typed title is still there after its sheet was dismissed', async () => {
    await renderCourseEditor();
    await pressButton('Add module');
    await userEvent.paste(screen.getByLabelText('Module title'), 'Feeding');

    await pressButton('Dismiss');
    await pressButton('Add module');

    expect(screen.getByLabelText('Module title')).toHaveDisplayValue('Feeding');
  });

  test('an empty title is refused in its sheet', async () => {
    await renderCourseEditor();

    await renameLesson('Bran', '  ');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });

  test('a moved lesson is saved in its new position', async () => {
    const { server } = await renderCourseEditor();

    await chooseLessonAction('Mixing', 'Move up');

    await waitFor(() => expect(server.listLessonTitles()).toEqual(['Mixing', 'Bran']));
  });

  test('a moved module is saved in its new position', async () => {
    const modules = [buildRevisionModule('First', []), buildRevisionModule('Second', [])];
    const { server } = await renderCourse({ modules });

    await pressButton('Options for First');
    await pressButton('Move down');

    await waitFor(() =>
      expect(server.course.revision.modules.map(({ title }) => title)).toEqual(['Second', 'First']),
    );
  });

  test('a lesson is deleted only after confirmation', async () => {
    const { server } = await renderCourseEditor();

    await chooseLessonAction('Bran', 'Delete lesson');
    expect(server.listLessonTitles()).toEqual(['Bran', 'Mixing']);
    await pressButton('Delete lesson');

    await waitFor(() => expect(server.listLessonTitles()).toEqual(['Mixing']));
  });

  test('only the first lesson is marked as the free preview', async () => {
    await renderCourseEditor();

    expect(screen.getByRole('button', { name: /Free preview/ })).toHaveTextContent(/Bran/);
  });

  test('a course with one lesson warns that it is all free', async () => {
    await renderLessons(buildRevisionLesson('Bran'));

    expect(screen.getByText(/anyone can watch your whole course/)).toBeOnTheScreen();
  });

  test('a failed video shows its cause', async () => {
    await renderLessons(
      buildRevisionLesson('Bran', {
        video: { id: 'video-1', mediaState: 'failed', failure: 'duration_exceeded' },
      }),
    );

    expect(screen.getByText('Longer than 60 minutes')).toBeOnTheScreen();
  });

  test('a course of 300 lessons renders only its first modules', async () => {
    const modules = Array.from({ length: 50 }, (_, moduleIndex) =>
      buildRevisionModule(
        `Module ${moduleIndex}`,
        Array.from({ length: 6 }, (_, index) => buildRevisionLesson(`Lesson ${moduleIndex}.${index}`)),
      ),
    );

    await renderCourse({ modules });

    expect(await screen.findByText('Lesson 0.0')).toBeOnTheScreen();
    expect(screen.queryByText('Lesson 49.5')).not.toBeOnTheScreen();
  });

  test('a course with 50 modules takes no more', async () => {
    await renderCourse({
      modules: Array.from({ length: 50 }, (_, index) => buildRevisionModule(`${index}`, [])),
    });

    expect(screen.getByRole('button', { name: 'A course can have 50 modules' })).toBeDisabled();
  });

  test('Play opens the video of a ready lesson', async () => {
    const { navigations } = await renderCourseEditor();

    await chooseLessonAction('Bran', 'Play');

    expect(navigations).toMatchObject([
      { name: 'VideoPreview', params: { videoId: 'video-Bran', title: 'Bran' } },
    ]);
  });
});

describe('submission', () => {
  test('Submit is disabled and names the cause while a lesson is processing', async () => {
    await renderLessons(buildRevisionLesson('Bran', { video: { id: 'video-1', mediaState: 'processing' } }));

    expect(screen.getByText('1 lesson is not ready yet.')).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  test('a submitted course is in review and cannot be edited', async () => {
    await renderCourseEditor();
    fakeApi.on(
      'POST /instructor/courses/:id/submission',
      buildAuthoredCourse({ status: 'in_review', revisionStatus: 'in_review' }),
    );

    await pressButton('Submit for review');

    expect(await screen.findByText('In review')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add module' })).not.toBeOnTheScreen();
  });

  test('a withdrawn course can be edited again', async () => {
    await renderCourse({ status: 'in_review', revisionStatus: 'in_review' });
    fakeApi.on('DELETE /instructor/courses/:id/submission', buildAuthoredCourse());

    await pressButton('Withdraw to edit');
    await pressButton('Withdraw');

    expect(await screen.findByRole('button', { name: 'Add module' })).toBeOnTheScreen();
  });

  test('a rejected course shows the reason, and can be submitted after an edit', async () => {
    await renderCourse({ status: 'rejected', revisionStatus: 'rejected', reviewReason: 'Name the bran.' });
    expect(screen.getByText('Name the bran.')).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();

    await renameLesson('Bran', 'Maize bran');

    await waitFor(() => expect(getSubmitButton()).toBeEnabled());
  });

  test('deleting a course that was never published closes the editor', async () => {
    await renderCourseEditor();
    fakeApi.on('DELETE /instructor/courses/:id/draft', undefined);

    await pressButton('Delete course');
    await pressButton('Delete');

    expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
  });
});

describe('a published course', () => {
  const published = { status: 'published', revisionStatus: undefined } as const;

  test('an edit opens a revision that can be submitted', async () => {
    await renderCourse(published);
    expect(screen.queryByRole('button', { name: 'Submit for review' })).not.toBeOnTheScreen();

    await renameLesson('Bran', 'Maize bran');

    expect(await screen.findByText(/Learners still see the published version/)).toBeOnTheScreen();
    await waitFor(() => expect(getSubmitButton()).toBeEnabled());
  });

  test('discarding a revision brings back the live content', async () => {
    const { server } = await renderCourse({ status: 'published', modules: [] });
    fakeApi.on('DELETE /instructor/courses/:id/draft', () => {
      server.course = buildAuthoredCourse(published);
    });

    await pressButton('Discard changes');
    await pressButton('Discard');

    expect(await screen.findByText('Bran')).toBeOnTheScreen();
  });

  test('an unlisted course can be submitted again as it is', async () => {
    await renderCourse(published);
    fakeApi.on(
      'POST /instructor/courses/:id/unlisting',
      buildAuthoredCourse({ ...published, status: 'unlisted' }),
    );

    await pressButton('Unlist course');
    await pressButton('Unlist');

    expect(await screen.findByText('Unlisted')).toBeOnTheScreen();
    expect(getSubmitButton()).toBeEnabled();
  });
});
