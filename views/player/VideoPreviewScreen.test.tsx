// An uploaded video, and the controls that it shares with a lesson.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { buildPlayback } from '../../test/builders/catalog';
import { fakeApi } from '../../test/fakes/api';
import { createFakeServices } from '../../test/fakes/services';
import { emitPosition, emitStatus, recordVideoLoads } from '../../test/fakes/videoPlayer';
import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
import { VideoPreviewScreen } from './VideoPreviewScreen';

const TITLE = 'Draft lesson';

async function startVideo() {
  const videoLoads = recordVideoLoads();
  const services = createFakeServices();
  services.network.setConnectionType('cellular');
  fakeApi.on('GET /videos/video-1/playback', buildPlayback('video-1.m3u8'));
  await renderScreen(VideoPreviewScreen, { params: { videoId: 'video-1', title: TITLE }, services });
  await pressButton('Tap to play');
  const player = await videoLoads.findPlayingPlayer('video-1.m3u8');
  Object.defineProperty(player, 'duration', { value: 100 });
  await act(() => {
    emitStatus(player, 'readyToPlay');
    emitPosition(player, 30);
  });
  return { player, services };
}

/** The controls of a paused video do not hide. */
async function startAndPauseVideo() {
  const result = await startVideo();
  await act(() => result.player.pause());
  return result;
}

test('an uploaded video plays by its ID', async () => {
  const { player } = await startVideo();

  expect(player).toMatchObject({ playing: true, source: { uri: 'video-1.m3u8' } });
});

test('the speed button selects the next speed', async () => {
  const { player } = await startAndPauseVideo();

  await pressButton('Speed 1×');

  expect(player).toMatchObject({ playbackRate: 1.25, playing: false });
});

test('full screen turns the screen', async () => {
  const { services } = await startAndPauseVideo();

  await pressButton('Full screen');

  expect(services.screenOrientation.orientation).toBe('landscape');
});

test('Android back leaves full screen and keeps the video open', async () => {
  const { services } = await startAndPauseVideo();
  await pressButton('Full screen');

  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(services.screenOrientation.orientation).toBe('portrait');
  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('the end of the video leaves full screen', async () => {
  const { player, services } = await startAndPauseVideo();
  await pressButton('Full screen');

  await act(() => player.emit('playToEnd'));

  expect(services.screenOrientation.orientation).toBe('portrait');
});

test('a screen reader seeks with the seek bar', async () => {
  const { player } = await startAndPauseVideo();

  await fireEvent(screen.getByLabelText('Position in the video'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(player.currentTime).toBe(40);
});

test('a screen reader that shows the controls pauses the video, so that they stay', async () => {
  const { player } = await startVideo();

  await fireEvent(await screen.findByRole('button', { name: 'Show controls' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });

  expect(player.playing).toBe(false);
});
