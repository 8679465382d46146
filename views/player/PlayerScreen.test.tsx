// Watching a lesson: starting, resuming, completing and moving on.
import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { CourseDetail } from '../../api/generated';
import type { RootStackParamList } from '../../app/routes';
import * as lessonProgressHooks from '../../hooks/useLessonProgress';
import type { ConnectionType } from '../../services/network';
import { getProgressEntries, saveLocalProgress } from '../../stores/progressStore';
import { buildCourse, buildLesson, buildPlayback, COURSE_ID } from '../../test/builders/catalog';
import { failWith, fakeApi } from '../../test/fakes/api';
import { createFakeServices } from '../../test/fakes/services';
import { emitPosition, emitStatus, recordVideoLoads } from '../../test/fakes/videoPlayer';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
import { PlayerScreen } from './PlayerScreen';

const PLAYBACK_ROUTE = 'GET /lessons/:id/playback';
const PROGRESS_ROUTE = 'PUT /lessons/:id/progress';
const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
let videoLoads: ReturnType<typeof recordVideoLoads>;

beforeEach(() => {
  focusManager.setFocused(true);
  videoLoads = recordVideoLoads();
  fakeApi.on(PLAYBACK_ROUTE, ({ params }) => buildPlayback(`${params.id}.m3u8`));
  fakeApi.on(PROGRESS_ROUTE, undefined);
});

interface PlayerOptions extends Partial<RootStackParamList['Player']> {
  course?: CourseDetail;
  connectionType?: ConnectionType;
}

function renderPlayer({
  course = buildCourse({ isOwned: true }),
  connectionType = 'wifi',
  ...params
}: PlayerOptions = {}) {
  const services = createFakeServices();
  services.network.setConnectionType(connectionType);
  fakeApi.on('GET /courses/:id', course);
  return renderScreen(PlayerScreen, { params: { courseId: COURSE_ID, ...params }, services });
}

async function playTo(positionSec: number, lessonId = 'lesson-1') {
  const player = await videoLoads.findPlayingPlayer(`${lessonId}.m3u8`);
  await act(() => {
    emitStatus(player, 'readyToPlay');
    emitPosition(player, positionSec);
  });
  return player;
}

test('on mobile data nothing is requested before a tap on the size', async () => {
  await renderPlayer({ connectionType: 'cellular' });
  const playButton = await findButton(/Tap to play · 11\sMB/);
  expect(fakeApi.getRequests(PLAYBACK_ROUTE)).toEqual([]);

  await userEvent.press(playButton);

  await videoLoads.findPlayingPlayer('lesson-1.m3u8');
});

test('losing Wi-Fi stops the video until a tap', async () => {
  const { services } = await renderPlayer();
  const player = await playTo(10);

  await act(() => services.network.setConnectionType('cellular'));

  expect(player).toMatchObject({ playing: false, source: null });
  expect(await findButton(/Tap to play/)).toBeEnabled();
});

test('the video pauses when the app goes to the background', async () => {
  await renderPlayer();
  const player = await playTo(10);

  await act(() => focusManager.setFocused(false));

  expect(player.playing).toBe(false);
});

test('a course that loads while the app is in the background does not play', async () => {
  focusManager.setFocused(false);

  await renderPlayer();

  expect(await findButton(/Tap to play/)).toBeEnabled();
  expect(fakeApi.getRequests(PLAYBACK_ROUTE)).toEqual([]);
});

test('on mobile data the replacement of a removed lesson waits for a tap', async () => {
  await renderPlayer({ connectionType: 'cellular', lessonId: 'removed-lesson', shouldPlay: true });

  expect(await findButton(/Tap to play/)).toBeEnabled();
  expect(fakeApi.getRequests(PLAYBACK_ROUTE)).toEqual([]);
});

test('on mobile data Next lesson shows the size before it plays', async () => {
  await renderPlayer({ connectionType: 'cellular', lessonId: 'lesson-1', shouldPlay: true });
  await playTo(95);

  await pressButton('Next lesson');

  expect(await findButton(/Tap to play · 11\sMB/)).toBeEnabled();
  expect(videoLoads.listUrls()).toEqual(['lesson-1.m3u8']);
});

test('playback is disabled while offline', async () => {
  const { services } = await renderPlayer({ connectionType: 'cellular' });
  await findButton(/Tap to play/);

  await act(() => services.network.setConnectionType('none'));

  expect(await findButton("You're offline")).toBeDisabled();
});

test('Continue resumes the lesson that was last watched on this phone', async () => {
  saveLocalProgress('lesson-2', { positionSec: 42, completed: false, watchedAt: '2027-01-05T08:00:00Z' });
  await renderPlayer();

  expect((await videoLoads.findPlayingPlayer('lesson-2.m3u8')).currentTime).toBe(40);
});

test('a position in the route overrides the saved one', async () => {
  saveLocalProgress('lesson-3', { positionSec: 80, completed: false, watchedAt: '2027-01-05T08:00:00Z' });
  await renderPlayer({ lessonId: 'lesson-3', positionSec: 19 });

  expect((await videoLoads.findPlayingPlayer('lesson-3.m3u8')).currentTime).toBe(19);
});

test('Next lesson unlocks at 90%', async () => {
  await renderPlayer();
  await playTo(89);
  expect(await findButton('Next lesson')).toBeDisabled();

  await playTo(90);

  expect(await findButton('Next lesson')).toBeEnabled();
  expect(screen.getByText('Lesson 1 of 3')).toBeOnTheScreen();
});

test('Next lesson plays the following lesson', async () => {
  await renderPlayer();
  await playTo(95);

  await pressButton('Next lesson');

  expect((await videoLoads.findPlayingPlayer('lesson-2.m3u8')).currentTime).toBe(0);
});

test('a completed lesson asks for a rating', async () => {
  await renderPlayer();

  await playTo(95);

  expect(await screen.findByText('How do you like this course?')).toBeOnTheScreen();
});

test('a playback tick renders no row of the lesson list', async () => {
  await renderPlayer();
  const player = await playTo(1);
  const rowHook = jest.spyOn(lessonProgressHooks, 'useLessonProgress');

  await act(() => emitPosition(player, 2));

  // The 5 s save renders the row of the current lesson, whose time left has changed.
  expect(rowHook.mock.calls.filter(([lesson]) => lesson.id !== 'lesson-1')).toEqual([]);
});

test('returning to a lesson reuses its URL', async () => {
  await renderPlayer();
  await playTo(1);
  await pressButton(/^Setting up the brooder/);
  await playTo(1, 'lesson-3');

  await pressButton(/^What layers cost/);

  await waitFor(() => expect(videoLoads.listUrls()).toHaveLength(3));
  expect(fakeApi.getRequests('GET /lessons/lesson-1/playback')).toHaveLength(1);
});

test('a renewed URL that also fails shows Retry', async () => {
  await renderPlayer();
  const player = await playTo(10);
  fakeApi.on(PLAYBACK_ROUTE, buildPlayback('renewed.m3u8'));
  await act(() => emitStatus(player, 'error'));
  await videoLoads.findPlayingPlayer('renewed.m3u8');

  await act(() => emitStatus(player, 'error'));

  expect(await findButton('Retry')).toBeEnabled();
});

test('a refused lesson shows the reason', async () => {
  fakeApi.on(PLAYBACK_ROUTE, failWith(403, 'lesson_blocked'));
  await renderPlayer();

  expect(await screen.findByText('Our review team has removed this lesson.')).toBeOnTheScreen();
});

test('a blocked lesson is not requested', async () => {
  const course = buildCourse({ isOwned: true, lessons: [buildLesson(1, { blockedReason: 'Unsafe dose' })] });
  await renderPlayer({ course, lessonId: 'lesson-1' });

  expect(await screen.findAllByText(/Unsafe dose/)).not.toHaveLength(0);
  expect(fakeApi.getRequests(PLAYBACK_ROUTE)).toEqual([]);
});

test('a question carries the lesson and the position', async () => {
  const { navigations } = await renderPlayer({ lessonId: 'lesson-2' });
  await playTo(31.7, 'lesson-2');

  await pressButton('Ask question');

  const lesson = { id: 'lesson-2', title: 'Building the house', number: 2, positionSec: 31 };
  expect(navigations).toMatchObject([{ name: 'NewQuestion', params: { courseId: COURSE_ID, lesson } }]);
});

test('a preview offers Buy in place of Ask question', async () => {
  await renderPlayer({ course: buildCourse() });

  expect(await findButton(/^Buy/)).toBeEnabled();
  expect(screen.queryByText('Ask question')).toBeNull();
});

test('a preview records no progress', async () => {
  await renderPlayer({ course: buildCourse() });

  await playTo(95);

  expect(getProgressEntries()).toEqual({});
});

test('leaving the screen sends the position', async () => {
  await renderPlayer();
  await playTo(33);

  await pressButton('Back');

  await waitFor(() =>
    expect(fakeApi.getRequests(PROGRESS_ROUTE)).toMatchObject([{ body: { positionSec: 33 } }]),
  );
});
