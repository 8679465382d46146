// Autosave keeps a course's edits through every kind of failure.
import { screen, waitFor } from '@testing-library/react-native';

import type { CourseDraft } from '../../api/generated';
import { useCourseDraftStore } from '../../stores/courseDraftStore';
import { buildAuthoredCourse } from '../../test/builders/authoring';
import { failWith, fakeApi, NO_RESPONSE } from '../../test/fakes/api';
import { pressButton } from '../../test/pressButton';
import { chooseLessonAction, renameLesson, renderCourseEditor } from '../../test/renderCourseEditor';
import { restartWithStore } from '../../test/restartWithStore';
import { extractContent, updateLesson } from '../../utils/courseContent';

const SAVE_ROUTE = 'PUT /instructor/courses/:id/draft';

test('an offline edit stays on the phone and is saved on reconnecting', async () => {
  const { server, setConnectionType } = await renderCourseEditor();
  await setConnectionType('none');

  await renameLesson('Bran', 'Maize bran');
  expect(await screen.findByText('Saved on phone')).toBeOnTheScreen();
  await setConnectionType('wifi');

  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  expect(server.listLessonTitles()).toEqual(['Maize bran', 'Mixing']);
});

test('Submit is disabled until the edits are saved', async () => {
  const { setConnectionType } = await renderCourseEditor();
  await setConnectionType('none');

  await renameLesson('Bran', 'Maize bran');

  expect(await screen.findByText('Your latest changes must be saved first.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
});

test('an unsaved edit is saved after a restart', async () => {
  const { server, services, setConnectionType } = await renderCourseEditor();
  await setConnectionType('none');
  await renameLesson('Bran', 'Maize bran');

  await restartWithStore(useCourseDraftStore);
  await renderCourseEditor(server, services);
  await setConnectionType('wifi');

  await waitFor(() => expect(server.listLessonTitles()).toEqual(['Maize bran', 'Mixing']));
});

test('undoing an edit whose response was lost restores the old content', async () => {
  const { server } = await renderCourseEditor();
  let isResponseLost = true;
  fakeApi.on<CourseDraft>(SAVE_ROUTE, ({ body }) => {
    const response = server.saveDraft(body);
    return isResponseLost ? NO_RESPONSE : response;
  });

  await chooseLessonAction('Mixing', 'Move up');
  await waitFor(() => expect(server.listLessonTitles()).toEqual(['Mixing', 'Bran']));
  await chooseLessonAction('Mixing', 'Move down');
  isResponseLost = false;

  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  expect(server.listLessonTitles()).toEqual(['Bran', 'Mixing']);
});

test('an edit is merged with one from another phone', async () => {
  const { server } = await renderCourseEditor();
  const otherContent = updateLesson(extractContent(server.course.revision), 'Mixing', {
    title: 'Mixing by hand',
  });
  server.saveDraft({ baseVersion: server.course.version, ...otherContent });

  await renameLesson('Bran', 'Maize bran');

  await waitFor(() => expect(server.listLessonTitles()).toEqual(['Maize bran', 'Mixing by hand']));
  expect(await screen.findByText('Mixing by hand')).toBeOnTheScreen();
});

test('a refused edit stays on screen with the reason', async () => {
  await renderCourseEditor();
  fakeApi.on(SAVE_ROUTE, failWith(403, 'forbidden'));

  await renameLesson('Bran', 'Maize bran');

  expect(await screen.findByText('Your account is not allowed to do that.')).toBeOnTheScreen();
  expect(screen.getByText('Maize bran')).toBeOnTheScreen();
  expect(fakeApi.getRequests(SAVE_ROUTE)).toHaveLength(1);
});

test('an edit that was refused during a review is saved after withdrawal', async () => {
  const { server } = await renderCourseEditor();
  server.course = buildAuthoredCourse({ status: 'in_review', revisionStatus: 'in_review' });
  fakeApi.on('DELETE /instructor/courses/:id/submission', () => (server.course = buildAuthoredCourse()));
  await renameLesson('Bran', 'Maize bran');

  await pressButton('Withdraw to edit');
  await pressButton('Withdraw');

  await waitFor(() => expect(server.listLessonTitles()).toEqual(['Maize bran', 'Mixing']));
});

test('an expired session keeps the edit, and does not count as a refusal', async () => {
  await renderCourseEditor();
  fakeApi.on(SAVE_ROUTE, failWith(401, 'unauthenticated'));

  await renameLesson('Bran', 'Maize bran');

  await waitFor(() => expect(fakeApi.getRequests(SAVE_ROUTE)).toHaveLength(1));
  expect(screen.getByText('Maize bran')).toBeOnTheScreen();
  expect(screen.queryByText('Not saved')).not.toBeOnTheScreen();
});
