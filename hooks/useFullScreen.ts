// Full-screen playback: turns the screen for a wide video, and makes Back leave full screen first.
import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export function useFullScreen(player: VideoPlayer) {
  const { screenOrientation } = useServices();
  const [isRequested, setIsRequested] = useState(false);
  const isFullScreen = useIsFocused() && isRequested;

  usePreventRemove(isFullScreen, () => setIsRequested(false));

  useEffect(() => {
    const videoSize = player.videoTrack?.size;
    if (!isFullScreen || (videoSize && videoSize.height > videoSize.width)) return;
    void screenOrientation.lockLandscape();
    return () => void screenOrientation.lockPortrait();
  }, [isFullScreen, player, screenOrientation]);

  return { isFullScreen, toggleFullScreen: () => setIsRequested(!isFullScreen) };
}
