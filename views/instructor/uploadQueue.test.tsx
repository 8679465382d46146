// A lesson's video, from the picker to the server.
import { screen, waitFor } from '@testing-library/react-native';
import * as keepAwake from 'expo-keep-awake';

import { useUploadStore } from '../../stores/uploadStore';
import { buildAuthoredCourse, buildRevisionLesson, buildRevisionModule } from '../../test/builders/authoring';
import { failWith, fakeApi, NO_RESPONSE } from '../../test/fakes/api';
import { FakeAuthoringServer } from '../../test/fakes/authoringServer';
import { pressButton } from '../../test/pressButton';
import { chooseLessonAction, renderCourseEditor } from '../../test/renderCourseEditor';
import { restartWithStore } from '../../test/restartWithStore';

const CHUNK_ROUTE = 'PUT /uploads/:id/chunks/:index';
const VIDEO_URI = 'file:///cache/video.mp4';
// Four chunks, of which the last is short.
const VIDEO_CONTENT = 'AAAABBBBCCCCDD';

async function renderLessonWithoutVideo() {
  const modules = [buildRevisionModule('Ingredients', [buildRevisionLesson('Bran', { video: undefined })])];
  const editor = await renderCourseEditor(new FakeAuthoringServer(buildAuthoredCourse({ modules })));
  editor.services.files.cachedFiles.set(VIDEO_URI, new Uint8Array(Buffer.from(VIDEO_CONTENT)));
  return editor;
}

async function pickVideo() {
  await chooseLessonAction('Bran', 'Add video');
  await pressButton('Choose from gallery');
}

async function startUpload() {
  await pickVideo();
  await pressButton(/^Upload 0/);
}

/** Starts an upload whose third chunk gets no response until `restoreChunks` is called. */
async function startStalledUpload() {
  const editor = await renderLessonWithoutVideo();
  let isStalled = true;
  fakeApi.on<ArrayBuffer>(CHUNK_ROUTE, ({ params, body }) =>
    isStalled && params.index === '2' ? NO_RESPONSE : editor.server.saveChunk(params, body),
  );
  await startUpload();
  await screen.findByText(/^Trying again/);
  return { ...editor, restoreChunks: () => (isStalled = false) };
}

const waitForProcessing = () => screen.findByText('Processing');
const countChunkRequests = (index: number) => fakeApi.getRequests(`PUT /uploads/:id/chunks/${index}`).length;

test('the chunks add up to the file, and the lesson names the video', async () => {
  const { server } = await renderLessonWithoutVideo();

  await startUpload();
  await waitForProcessing();

  expect(server.listUploadedTexts()).toEqual([VIDEO_CONTENT]);
  await waitFor(() =>
    expect(server.course.revision.modules[0]?.lessons[0]?.video?.mediaState).toBe('processing'),
  );
});

test('the kept file is deleted once it is uploaded', async () => {
  const { services } = await renderLessonWithoutVideo();

  await startUpload();
  await waitForProcessing();

  expect(services.files.keptFiles.size).toBe(0);
});

test('a video over 60 minutes is refused before any request', async () => {
  const { services } = await renderLessonWithoutVideo();
  services.mediaPicker.videoResult = { status: 'picked', media: { uri: VIDEO_URI, durationSec: 3661 } };

  await pickVideo();

  expect(await screen.findByText(/too long \(1:01:01\)/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /uploads')).toEqual([]);
});

test('a failed chunk is retried without a tap', async () => {
  const { server, restoreChunks } = await startStalledUpload();

  restoreChunks();
  await waitForProcessing();

  expect(server.listUploadedTexts()).toEqual([VIDEO_CONTENT]);
});

test('after a restart only the missing chunks are sent', async () => {
  const { server, services, restoreChunks } = await startStalledUpload();

  await restartWithStore(useUploadStore);
  restoreChunks();
  await renderCourseEditor(server, services);
  await waitForProcessing();

  expect(server.listUploadedTexts()).toEqual([VIDEO_CONTENT]);
  expect([0, 1, 3].map(countChunkRequests)).toEqual([1, 1, 1]);
});

test('a paused upload keeps its progress and continues on Resume', async () => {
  const { restoreChunks } = await startStalledUpload();

  await pressButton('Pause upload');
  restoreChunks();
  expect(screen.getByText(/^Paused/)).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 57 });
  await pressButton('Resume upload');

  expect(await waitForProcessing()).toBeOnTheScreen();
});

test('a cancelled upload is removed from the server, the phone and the lesson', async () => {
  const { services } = await startStalledUpload();

  await chooseLessonAction('Bran', 'Cancel upload');
  await pressButton('Cancel upload');

  expect(await screen.findByText(/^No video yet/)).toBeOnTheScreen();
  expect(services.files.keptFiles.size).toBe(0);
  await waitFor(() => expect(fakeApi.getRequests('DELETE /uploads/:id')).toHaveLength(1));
});

test('cancelling a replacement gives the lesson its earlier video back', async () => {
  const lesson = buildRevisionLesson('Bran');
  const modules = [buildRevisionModule('Ingredients', [lesson])];
  const { server, services } = await renderCourseEditor(
    new FakeAuthoringServer(buildAuthoredCourse({ modules })),
  );
  const getSavedVideoId = () => server.course.revision.modules[0]?.lessons[0]?.video?.id;
  services.files.cachedFiles.set(VIDEO_URI, new Uint8Array(Buffer.from(VIDEO_CONTENT)));
  fakeApi.on(CHUNK_ROUTE, NO_RESPONSE);
  await chooseLessonAction('Bran', 'Replace video');
  await pressButton('Choose from gallery');
  await pressButton(/^Upload 0/);
  await waitFor(() => expect(getSavedVideoId()).not.toBe(lesson.video?.id));

  await chooseLessonAction('Bran', 'Cancel upload');
  await pressButton('Cancel upload');

  await waitFor(() => expect(getSavedVideoId()).toBe(lesson.video?.id));
});

test('deleting a lesson cancels its upload', async () => {
  await startStalledUpload();

  await chooseLessonAction('Bran', 'Delete lesson');
  await pressButton('Delete lesson');

  await waitFor(() => expect(fakeApi.getRequests('DELETE /uploads/:id')).toHaveLength(1));
});

describe('a change from another phone', () => {
  async function reopenAfterChange(changeCourse: (server: FakeAuthoringServer) => void) {
    const { server, services } = await startStalledUpload();
    await screen.findByText('Draft saved');
    await restartWithStore(useUploadStore);
    changeCourse(server);
    await renderCourseEditor(server, services);
    return services;
  }

  test('that deletes the lesson cancels its upload', async () => {
    await reopenAfterChange((server) => (server.course = buildAuthoredCourse({ modules: [] })));

    await waitFor(() => expect(fakeApi.getRequests('DELETE /uploads/:id')).toHaveLength(1));
  });

  test('that keeps the lesson keeps its upload', async () => {
    const { files } = await reopenAfterChange((server) => {
      server.course = { ...server.course, reviewReason: 'Too quiet.' };
    });

    await screen.findByText('Too quiet.');

    expect(files.keptFiles.size).toBe(1);
  });
});

test('the screen is kept awake during an upload', async () => {
  const useKeepAwake = jest.spyOn(keepAwake, 'useKeepAwake');

  await startStalledUpload();

  expect(useKeepAwake).toHaveBeenCalled();
});

test('a refused upload shows the reason and keeps the file', async () => {
  const { services } = await renderLessonWithoutVideo();
  fakeApi.on('POST /uploads', failWith(409, 'upload_limit_reached'));

  await startUpload();

  expect(await screen.findByText(/too many unfinished uploads/)).toBeOnTheScreen();
  expect(services.files.keptFiles.size).toBe(1);
});

test('an expired upload starts again under a new ID', async () => {
  const { server, restoreChunks } = await startStalledUpload();
  await pressButton('Pause upload');
  server.uploads.forEach(({ video }) =>
    Object.assign(video, { mediaState: 'failed', failure: 'upload_expired' }),
  );
  restoreChunks();
  await pressButton('Resume upload');

  await pressButton('Try the upload again');
  await waitForProcessing();

  expect(server.listUploadedTexts()).toEqual(['AAAABBBB', VIDEO_CONTENT]);
});

describe('mobile data', () => {
  test('the size is shown before anything is sent', async () => {
    const { setConnectionType } = await renderLessonWithoutVideo();
    await setConnectionType('cellular');

    await pickVideo();

    expect(await screen.findByText('This will use 0.1 MB of your mobile data.')).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /uploads')).toEqual([]);
  });

  test('an upload that waits for Wi-Fi starts when Wi-Fi returns', async () => {
    const { setConnectionType } = await renderLessonWithoutVideo();
    await setConnectionType('cellular');
    await pickVideo();

    await pressButton('Wait for Wi-Fi');
    expect(await screen.findByText(/^Waiting for Wi-Fi/)).toBeOnTheScreen();
    expect(fakeApi.getRequests('POST /uploads')).toEqual([]);
    await setConnectionType('wifi');

    expect(await waitForProcessing()).toBeOnTheScreen();
  });

  test('an upload that began on Wi-Fi needs consent to continue on mobile data', async () => {
    const { setConnectionType, restoreChunks } = await startStalledUpload();

    await setConnectionType('cellular');
    restoreChunks();
    await pressButton('Use mobile data');
    expect(countChunkRequests(3)).toBe(0);
    await pressButton('Use mobile data');

    expect(await waitForProcessing()).toBeOnTheScreen();
  });
});
