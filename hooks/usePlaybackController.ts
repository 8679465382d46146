// Creates a video player for a screen. It pauses when the screen or the app is left, and stops when Wi-Fi is
// lost, so that mobile data is spent only after a tap.
import { useVideoPlayer } from 'expo-video';
import { useEffect, useMemo } from 'react';

import { PlaybackController } from '../services/playbackController';
import { useIsOnWifi } from '../stores/connectivityStore';
import { useIsScreenVisible } from './useIsScreenVisible';

const TIME_UPDATE_INTERVAL_SEC = 0.5;
// What is buffered and never watched still costs the user's bundle.
const FORWARD_BUFFER_SEC = 15;

export function usePlaybackController({ isLooping = false } = {}): PlaybackController {
  const player = useVideoPlayer(null, (newPlayer) => {
    newPlayer.loop = isLooping;
    newPlayer.preservesPitch = true;
    newPlayer.keepScreenOnWhilePlaying = true;
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    newPlayer.bufferOptions = { preferredForwardBufferDuration: FORWARD_BUFFER_SEC };
  });
  const controller = useMemo(() => new PlaybackController(player), [player]);
  const isVisible = useIsScreenVisible();
  const isOnWifi = useIsOnWifi();

  useEffect(() => controller.attachListeners(), [controller]);

  useEffect(() => {
    if (!isVisible) controller.pause();
  }, [controller, isVisible]);

  useEffect(() => {
    if (!isOnWifi) controller.stop();
  }, [controller, isOnWifi]);

  return controller;
}
