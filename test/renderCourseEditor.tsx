// Opens the course editor on a fake server, with autosave and the upload queue running.
import { act, screen, userEvent } from '@testing-library/react-native';

import type { ConnectionType } from '../services/network';
import { CourseEditorScreen } from '../views/instructor/CourseEditorScreen';
import { UploadRunner } from '../views/instructor/UploadRunner';
import { buildAuthoredCourse } from './builders/authoring';
import { INSTRUCTOR } from './builders/instructor';
import { FakeAuthoringServer } from './fakes/authoringServer';
import { createFakeServices } from './fakes/services';
import { pressButton } from './pressButton';
import { renderScreen } from './renderScreen';

export async function renderCourseEditor(
  server = new FakeAuthoringServer(buildAuthoredCourse()),
  services = createFakeServices(),
) {
  const { navigations } = await renderScreen(CourseEditorScreen, {
    params: { courseId: server.course.id },
    user: INSTRUCTOR,
    services,
    background: <UploadRunner />,
  });
  await screen.findByText(/^You earn/);
  const setConnectionType = (type: ConnectionType) => act(() => services.network.setConnectionType(type));
  return { server, services, navigations, setConnectionType };
}

export async function chooseLessonAction(lessonTitle: string, action: string): Promise<void> {
  await userEvent.press(screen.getByText(lessonTitle));
  await pressButton(action);
}

export async function renameLesson(title: string, newTitle: string): Promise<void> {
  await chooseLessonAction(title, 'Rename lesson');
  await userEvent.paste(screen.getByLabelText('Lesson title'), newTitle);
  await pressButton('Save');
}
