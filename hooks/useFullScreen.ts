// Full-screen playback: turns the screen for a wide video, and makes Back leave full screen first.
import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { PlaybackController } from '../services/playbackController';
import { useServices } from './useServices';

export function useFullScreen(controller: PlaybackController) {
  const { screenOrientation } = useServices();
  const [isRequested, setIsRequested] = useState(false);
  const isFullScreen = useIsFocused() && isRequested;

  usePreventRemove(isFullScreen, () => setIsRequested(false));

  // What follows a video, such as Next lesson or the reason for its removal, is outside full screen.
  useEffect(
    () =>
      controller.store.subscribe(({ status, clipId }, previousState) => {
        const hasEnded = status === 'ended' && previousState.status !== 'ended';
        if (hasEnded || clipId === undefined) setIsRequested(false);
      }),
    [controller],
  );

  useEffect(() => {
    if (!isFullScreen || controller.store.getState().orientation === 'portrait') return;
    void screenOrientation.lockLandscape();
    return () => void screenOrientation.lockPortrait();
  }, [isFullScreen, controller, screenOrientation]);

  return { isFullScreen, toggleFullScreen: () => setIsRequested(!isFullScreen) };
}
