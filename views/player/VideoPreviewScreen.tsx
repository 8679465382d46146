// Plays an uploaded lesson or short for its author or a reviewer. No progress or view is recorded.
import { useEffect, useEffectEvent } from 'react';

import { createClip } from '../../api/clips';
import type { RootScreenProps } from '../../app/routes';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { VideoPlayer } from '../../components/video/VideoPlayer';
import { useFullScreen } from '../../hooks/useFullScreen';
import { usePlaybackController } from '../../hooks/usePlaybackController';
import { useIsOnWifi } from '../../stores/connectivityStore';

export function VideoPreviewScreen({ route }: RootScreenProps<'VideoPreview'>) {
  const { videoId, title, sizeBytes, posterUrl } = route.params;
  const controller = usePlaybackController();
  const { isFullScreen, toggleFullScreen } = useFullScreen(controller);
  const isOnWifi = useIsOnWifi();

  const openVideo = useEffectEvent(() => {
    controller.setClip(createClip('video', { id: videoId, durationSec: 0 }));
    if (isOnWifi) controller.play();
  });
  useEffect(() => openVideo(), [controller, videoId]);

  return (
    <Screen
      header={!isFullScreen && <ScreenHeader title={title} />}
      hasTopInset={!isFullScreen}
      hasBottomInset={!isFullScreen}
    >
      <VideoPlayer
        controller={controller}
        posterUrl={posterUrl}
        sizeBytes={sizeBytes}
        isFullScreen={isFullScreen}
        onToggleFullScreen={toggleFullScreen}
      />
    </Screen>
  );
}
