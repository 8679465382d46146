// The shorts feed: autoplay, the player pool and view counts.
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { ConnectionType } from '../../services/network';
import { buildPlayback, buildShort } from '../../test/builders/catalog';
import { fakeApi } from '../../test/fakes/api';
import { createFakeServices } from '../../test/fakes/services';
import { emitPosition, emitStatus, recordVideoLoads } from '../../test/fakes/videoPlayer';
import { renderScreen } from '../../test/renderScreen';
import { ShortsScreen } from './ShortsScreen';

const PAGE_HEIGHT = 100;
let videoLoads: ReturnType<typeof recordVideoLoads>;

beforeEach(() => {
  videoLoads = recordVideoLoads();
  fakeApi.on('GET /shorts', { items: [1, 2, 3, 4].map(buildShort) });
  fakeApi.on('GET /shorts/:id/playback', ({ params }) =>
    buildPlayback(`${params.id}.mp4`, { format: 'mp4' }),
  );
  fakeApi.on('POST /shorts/:id/views', undefined);
});

function renderFeed(connectionType: ConnectionType) {
  const services = createFakeServices();
  services.network.setConnectionType(connectionType);
  return renderScreen(ShortsScreen, { services });
}

async function scrollToPage(pageIndex: number) {
  await fireEvent.scroll(screen.getByTestId('shorts-feed'), {
    nativeEvent: {
      contentOffset: { x: 0, y: pageIndex * PAGE_HEIGHT },
      layoutMeasurement: { width: 400, height: PAGE_HEIGHT },
      contentSize: { width: 400, height: 4 * PAGE_HEIGHT },
    },
  });
}

test('on Wi-Fi the first short plays and the second is buffered', async () => {
  await renderFeed('wifi');

  await videoLoads.findPlayingPlayer('short-1.mp4');

  await waitFor(() =>
    expect(videoLoads.listLoads()).toMatchObject([
      { url: 'short-1.mp4', player: { playing: true } },
      { url: 'short-2.mp4', player: { playing: false } },
    ]),
  );
});

test('on mobile data only a tapped short is loaded', async () => {
  await renderFeed('cellular');
  const playButton = await screen.findByRole('button', { name: /Tap to play · 2.4\sMB/ });
  expect(videoLoads.listUrls()).toEqual([]);

  await userEvent.press(playButton);
  await videoLoads.findPlayingPlayer('short-1.mp4');
  await scrollToPage(1);

  expect(await screen.findByRole('button', { name: /Tap to play/ })).toBeEnabled();
  expect(videoLoads.listUrls()).toEqual(['short-1.mp4']);
});

test('scrolling reuses two players and plays one at a time', async () => {
  await renderFeed('wifi');
  await videoLoads.findPlayingPlayer('short-1.mp4');

  for (const pageIndex of [1, 2, 3]) {
    await scrollToPage(pageIndex);
    await videoLoads.findPlayingPlayer(`short-${pageIndex + 1}.mp4`);
  }

  const players = [...new Set(videoLoads.listLoads().map(({ player }) => player))];
  expect(players.map(({ playing }) => playing)).toEqual([false, true]);
});

test('a looping short counts one view', async () => {
  await renderFeed('wifi');
  const player = await videoLoads.findPlayingPlayer('short-1.mp4');

  await act(() => {
    emitStatus(player, 'readyToPlay');
    [2, 39, 0, 2].forEach((positionSec) => emitPosition(player, positionSec));
  });

  await waitFor(() =>
    expect(fakeApi.getRequests('POST /shorts/:id/views')).toMatchObject([{ params: { id: 'short-1' } }]),
  );
});

test("a short links to its author's courses", async () => {
  const { navigations } = await renderFeed('cellular');

  await userEvent.press(await screen.findByRole('button', { name: "See Joseph's courses" }));

  expect(navigations).toMatchObject([
    { name: 'InstructorCourses', params: { instructorId: 'instructor-2' } },
  ]);
});

test('an empty feed says so', async () => {
  fakeApi.on('GET /shorts', { items: [] });
  await renderFeed('wifi');

  expect(await screen.findByText('No shorts yet')).toBeOnTheScreen();
});
