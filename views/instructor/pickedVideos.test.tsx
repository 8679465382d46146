// A recording stays on the phone between the camera and its upload.
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { PickedVideo } from '../../services/mediaPicker';
import { usePickedVideoStore } from '../../stores/pickedVideoStore';
import { pressButton } from '../../test/pressButton';
import { chooseLessonAction, renderCourseEditor } from '../../test/renderCourseEditor';
import { restartWithStore } from '../../test/restartWithStore';

async function recordVideo() {
  const editor = await renderCourseEditor();
  await chooseLessonAction('Bran', 'Replace video');
  await pressButton('Record a video');
  await screen.findByText('Your video');
  return editor;
}

async function restartDuringRecording(recoverableVideo: PickedVideo | undefined) {
  const { server, services } = await renderCourseEditor();
  Object.assign(services.mediaPicker, { recoverableVideo, pickVideo: () => new Promise(() => {}) });
  await chooseLessonAction('Bran', 'Replace video');
  await pressButton('Record a video');
  await restartWithStore(usePickedVideoStore);
  return renderCourseEditor(server, services);
}

test('a recording is still there after its sheet was dismissed', async () => {
  await recordVideo();

  await pressButton('Dismiss');

  expect(screen.getByRole('button', { name: /Bran/ })).toHaveTextContent(/Not uploaded yet/);
});

test('a recording can be uploaded after a restart', async () => {
  const { server, services } = await recordVideo();

  await restartWithStore(usePickedVideoStore);
  await renderCourseEditor(server, services);
  await userEvent.press(screen.getByText('Bran'));
  await pressButton(/^Upload 0/);

  expect(await screen.findByText('Processing')).toBeOnTheScreen();
});

test('a recording is removed only after confirmation', async () => {
  const { services } = await recordVideo();

  await pressButton('Remove video');
  expect(services.files.keptFiles.size).toBe(1);
  await pressButton('Remove video');

  expect(services.files.keptFiles.size).toBe(0);
});

test("deleting a module deletes its lessons' recordings", async () => {
  const { services } = await recordVideo();
  await pressButton('Dismiss');

  await pressButton('Options for Ingredients');
  await pressButton('Delete module');
  await pressButton('Delete module');

  await waitFor(() => expect(services.files.keptFiles.size).toBe(0));
});

describe('after Android closed the app during a recording', () => {
  test('a recovered video waits in its lesson', async () => {
    await restartDuringRecording({ uri: 'file:///cache/recovered.mp4', durationSec: 600 });

    expect(await screen.findByText('Your recording is safe')).toBeOnTheScreen();
    expect(screen.getByText(/^Not uploaded yet/)).toBeOnTheScreen();
  });

  test('a lost video is reported, with the way back to its course', async () => {
    const { navigations, server } = await restartDuringRecording(undefined);

    expect(await screen.findByText('Your recording was not saved')).toBeOnTheScreen();
    await pressButton('Open the course');

    expect(navigations).toMatchObject([{ name: 'CourseEditor', params: { courseId: server.course.id } }]);
  });
});
