// Loading, URL renewal and the states of the playback controller.
import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import type { Playback } from '../api/generated';
import { buildPlayback } from '../test/builders/catalog';
import { emitPosition, emitStatus, recordVideoLoads } from '../test/fakes/videoPlayer';
import { PlaybackController } from './playbackController';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

function createController(startPositionSec = 0) {
  const videoLoads = recordVideoLoads();
  const player = createVideoPlayer(null);
  const controller = new PlaybackController(player);
  let renewalCount = 0;
  const fetchPlayback = jest.fn(async (isRenewal: boolean) =>
    buildPlayback(isRenewal ? `renewed-${++renewalCount}` : 'first'),
  );
  controller.attachListeners();
  controller.setClip({ id: 'clip', durationSec: 100, startPositionSec, fetchPlayback });
  const getStatus = () => controller.store.getState().status;
  return { controller, player, fetchPlayback, videoLoads, getStatus };
}

async function startPlayback(startPositionSec = 0) {
  const fixture = createController(startPositionSec);
  fixture.controller.play();
  await flushPromises();
  emitStatus(fixture.player, 'readyToPlay');
  return fixture;
}

async function emitError({ player }: ReturnType<typeof createController>) {
  emitStatus(player, 'error');
  await flushPromises();
}

test('selecting a clip requests nothing', async () => {
  const { fetchPlayback } = createController();
  await flushPromises();

  expect(fetchPlayback).not.toHaveBeenCalled();
});

test('playback starts at the start position of the clip', async () => {
  const { player } = await startPlayback(40);

  expect(player).toMatchObject({ playing: true, currentTime: 40 });
});

test('an error renews the URL and restores the position and the speed', async () => {
  const fixture = await startPlayback();
  fixture.controller.setSpeed(1.5);
  emitPosition(fixture.player, 62);

  await emitError(fixture);

  expect(fixture.videoLoads.listUrls()).toEqual(['first', 'renewed-1']);
  expect(fixture.player).toMatchObject({ playing: true, currentTime: 62, playbackRate: 1.5 });
});

test.each([
  { platform: 'android', format: 'hls', expected: true },
  { platform: 'ios', format: 'hls', expected: false },
  { platform: 'ios', format: 'mp4', expected: true },
] as const)('useCaching for $format on $platform is $expected', async ({ platform, format, expected }) => {
  const { controller, player, fetchPlayback } = createController();
  fetchPlayback.mockResolvedValue(buildPlayback('url', { format }));
  const platformProperty = jest.replaceProperty(Platform, 'OS', platform);

  controller.play();
  await flushPromises();
  platformProperty.restore();

  expect(player).toMatchObject({ source: { useCaching: expected } });
});

test('a second error before playback resumes is final', async () => {
  const fixture = await startPlayback();
  emitPosition(fixture.player, 62);
  await emitError(fixture);
  emitStatus(fixture.player, 'readyToPlay');
  emitPosition(fixture.player, 62.2);

  await emitError(fixture);

  expect(fixture.getStatus()).toBe('error');
  expect(fixture.videoLoads.listUrls()).toEqual(['first', 'renewed-1']);
});

test('resumed playback restores the renewal allowance', async () => {
  const fixture = await startPlayback();
  await emitError(fixture);
  emitStatus(fixture.player, 'readyToPlay');
  emitPosition(fixture.player, 5);

  await emitError(fixture);

  expect(fixture.videoLoads.listUrls()).toEqual(['first', 'renewed-1', 'renewed-2']);
});

test('a retry after a final error requests a new URL', async () => {
  const fixture = await startPlayback();
  await emitError(fixture);
  await emitError(fixture);

  fixture.controller.play();
  await flushPromises();

  expect(fixture.videoLoads.listUrls().at(-1)).toBe('renewed-2');
});

test('an error during a pause downloads nothing until the next play', async () => {
  const fixture = await startPlayback();
  fixture.controller.pause();

  await emitError(fixture);

  expect(fixture.getStatus()).toBe('paused');
  expect(fixture.videoLoads.listUrls()).toEqual(['first']);
});

test('a refused URL request is published with its error', async () => {
  const { controller, fetchPlayback } = createController();
  const requestError = new Error('refused');
  fetchPlayback.mockRejectedValue(requestError);

  controller.play();
  await flushPromises();

  expect(controller.store.getState()).toMatchObject({ status: 'error', requestError });
});

test('a URL that arrives after the clip has changed is not loaded', async () => {
  const { controller, fetchPlayback, videoLoads } = createController();
  let resolve!: (playback: Playback) => void;
  const promise = new Promise<Playback>((resolvePromise) => (resolve = resolvePromise));
  fetchPlayback.mockReturnValue(promise);
  controller.play();

  controller.setClip(undefined);
  resolve(buildPlayback('late'));
  await flushPromises();

  expect(videoLoads.listUrls()).toEqual([]);
});

test('late events of the previous source do not move or pause the next clip', async () => {
  const { controller, player, fetchPlayback } = await startPlayback();
  controller.setClip({ id: 'next-clip', durationSec: 100, startPositionSec: 0, fetchPlayback });
  controller.play();

  emitStatus(player, 'readyToPlay');
  emitPosition(player, 95);
  player.emit('playingChange', { isPlaying: false });
  await flushPromises();

  expect(player.playing).toBe(true);
  expect(controller.store.getState().positionSec).toBe(0);
});

test('a pause during loading keeps the loaded video paused', async () => {
  const { controller, player } = createController();

  controller.play();
  controller.pause();
  await flushPromises();

  expect(player.playing).toBe(false);
});

test('a pause by the system is published', async () => {
  const { player, getStatus } = await startPlayback();

  player.pause();

  expect(getStatus()).toBe('paused');
});

test('the end event of a player with no source is ignored', () => {
  const { player, getStatus } = createController();

  player.emit('playToEnd');

  expect(getStatus()).toBe('idle');
});

test('playing an ended clip starts it again', async () => {
  const { controller, player } = await startPlayback(96);
  player.emit('playToEnd');

  controller.play();

  expect(player).toMatchObject({ playing: true, currentTime: 0 });
});

test.each([
  { offsetSec: -10, expected: 0 },
  { offsetSec: 200, expected: 100 },
])('a seek by $offsetSec s stays inside the clip', async ({ offsetSec, expected }) => {
  const { controller, player } = await startPlayback(4);

  controller.seekBy(offsetSec);

  expect(player.currentTime).toBe(expected);
});
