// A playback tick or a keystroke must not render a list again, which a cheap phone would show as lag.
import { act, screen, userEvent } from '@testing-library/react-native';

import * as pagedListModule from '../components/PagedList';
import {
  buildCourse,
  buildCourseSummary,
  buildPlayback,
  buildShort,
  COURSE_ID,
  COURSE_TITLE,
} from '../test/builders/catalog';
import { buildMessage, buildThread } from '../test/builders/thread';
import { fakeApi } from '../test/fakes/api';
import { serveThreads } from '../test/fakes/threads';
import { emitPosition, emitStatus, recordVideoLoads } from '../test/fakes/videoPlayer';
import { renderScreen } from '../test/renderScreen';
import * as courseOutlineModule from './catalog/CourseOutline';
import { SearchScreen } from './catalog/SearchScreen';
import { PlayerScreen } from './player/PlayerScreen';
import * as messageListModule from './questions/thread/MessageList';
import { ThreadScreen } from './questions/ThreadScreen';
import { ShortsScreen } from './shorts/ShortsScreen';

const VIDEO_NAME = 'video.mp4';
const pagedList = jest.spyOn(pagedListModule, 'PagedList');
const courseOutline = jest.spyOn(courseOutlineModule, 'CourseOutline');
const messageList = jest.spyOn(messageListModule, 'MessageList');
let videoLoads: ReturnType<typeof recordVideoLoads>;

beforeEach(() => {
  [pagedList, courseOutline, messageList].forEach((list) => list.mockClear());
  videoLoads = recordVideoLoads();
  fakeApi.on('GET /:kind/:id/playback', buildPlayback(VIDEO_NAME));
});

/** Returns how often `action` renders a list that is already on screen. */
async function countRenders(list: jest.SpyInstance, action: () => Promise<unknown>): Promise<number> {
  expect(list).toHaveBeenCalled();
  list.mockClear();
  await action();
  return list.mock.calls.length;
}

/** Returns the function that emits the next tick. */
async function startPlayback() {
  const player = await videoLoads.findPlayingPlayer(VIDEO_NAME);
  await act(() => {
    emitStatus(player, 'readyToPlay');
    emitPosition(player, 2);
  });
  return () => act(() => emitPosition(player, 3));
}

test("a lesson's playback tick does not render the outline", async () => {
  fakeApi.on('GET /courses/:id', buildCourse({ isOwned: true }));
  await renderScreen(PlayerScreen, { params: { courseId: COURSE_ID } });
  const emitTick = await startPlayback();

  expect(await countRenders(courseOutline, emitTick)).toBe(0);
});

test("a short's playback tick does not render the feed", async () => {
  fakeApi.on('GET /shorts', { items: [buildShort(1)] });
  await renderScreen(ShortsScreen);
  const emitTick = await startPlayback();

  expect(await countRenders(pagedList, emitTick)).toBe(0);
});

test('a keystroke in the search field does not render the results', async () => {
  fakeApi.on('GET /courses', { items: [buildCourseSummary()] });
  await renderScreen(SearchScreen);
  const field = screen.getByLabelText('Search courses');
  await userEvent.paste(field, 'layers');
  await screen.findByText(COURSE_TITLE);

  // A trailing space starts no new search, however long the test takes.
  expect(await countRenders(pagedList, () => userEvent.type(field, ' '))).toBe(0);
});

test('a keystroke in the composer does not render the messages', async () => {
  serveThreads([buildThread()], [buildMessage()]);
  await renderScreen(ThreadScreen, { params: { threadId: 'thread-1' } });
  await screen.findByText('Is the brooder too cold?');
  const composer = screen.getByLabelText('Write a message');

  expect(await countRenders(messageList, () => userEvent.type(composer, 'Thanks'))).toBe(0);
});
