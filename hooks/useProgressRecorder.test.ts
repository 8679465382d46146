// When a buyer's position is saved on the phone and sent to the server.
import { renderHook } from '@testing-library/react-native';
import { createVideoPlayer } from 'expo-video';

import type { ProgressRequest } from '../api/generated';
import { PlaybackController } from '../services/playbackController';
import { resetAccountStores } from '../stores/accountStore';
import { setConnectionType } from '../stores/connectivityStore';
import { getProgressEntries } from '../stores/progressStore';
import { buildPlayback } from '../test/builders/catalog';
import { signInAs } from '../test/builders/user';
import { failWith, fakeApi } from '../test/fakes/api';
import { emitPosition, emitStatus } from '../test/fakes/videoPlayer';
import { flushProgress } from './useLessonProgress';
import { useProgressRecorder } from './useProgressRecorder';

const PROGRESS_ROUTE = 'PUT /lessons/lesson-1/progress';
const getSentProgress = () => fakeApi.getRequests<ProgressRequest>(PROGRESS_ROUTE).map(({ body }) => body);
const getEntry = () => getProgressEntries()['lesson-1'];
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers();
  signInAs();
  fakeApi.on(PROGRESS_ROUTE, undefined);
});

afterEach(() => jest.useRealTimers());

async function watchLesson(watchedSec: number) {
  const controller = new PlaybackController(createVideoPlayer(null));
  controller.attachListeners();
  const { unmount } = await renderHook(() => useProgressRecorder(controller, 'lesson-1', true));
  controller.setClip({
    id: 'lesson-1',
    durationSec: 100,
    startPositionSec: 0,
    fetchPlayback: async () => buildPlayback('url'),
  });
  controller.play();
  await flushPromises();
  emitStatus(controller.player, 'readyToPlay');
  for (let positionSec = 1; positionSec <= watchedSec; positionSec++) {
    await jest.advanceTimersByTimeAsync(1000);
    emitPosition(controller.player, positionSec);
  }
  await flushPromises();
  return { controller, unmount };
}

test('the phone saves every 5 s', async () => {
  await watchLesson(14);

  expect(getEntry()).toMatchObject({ progress: { positionSec: 10 }, isSynced: false });
});

test('the server gets the position every 15 s', async () => {
  await watchLesson(44);

  expect(getSentProgress()).toMatchObject([{ positionSec: 15 }, { positionSec: 30 }]);
});

test('a pause sends the position', async () => {
  const { controller } = await watchLesson(3);

  controller.pause();
  await flushPromises();

  expect(getSentProgress()).toMatchObject([{ positionSec: 3, completed: false }]);
});

test('a lesson that never played records nothing', async () => {
  const { unmount } = await watchLesson(0);

  await unmount();

  expect(getEntry()).toBeUndefined();
});

test('completion survives a seek back', async () => {
  const { controller, unmount } = await watchLesson(90);

  controller.seekTo(10);
  await unmount();

  expect(getEntry()?.progress).toMatchObject({ positionSec: 10, completed: true });
});

test('progress made offline is sent later with its own time', async () => {
  setConnectionType('none');
  const { unmount } = await watchLesson(20);
  await unmount();
  const watchedAt = new Date().toISOString();
  await jest.advanceTimersByTimeAsync(60_000);

  setConnectionType('cellular');
  await flushProgress();

  expect(getSentProgress()).toEqual([{ positionSec: 20, completed: false, watchedAt }]);
});

test.each([
  { failure: failWith(500, 'internal'), failureName: 'a server fault', isSynced: false },
  { failure: failWith(404, 'not_found'), failureName: 'a removed lesson', isSynced: true },
])('after $failureName, isSynced is $isSynced', async ({ failure, isSynced }) => {
  fakeApi.on(PROGRESS_ROUTE, failure);

  await watchLesson(15);

  expect(getEntry()?.isSynced).toBe(isSynced);
});

test('nothing is saved after a sign-out', async () => {
  const { unmount } = await watchLesson(3);

  resetAccountStores();
  await unmount();

  expect(getEntry()).toBeUndefined();
});
