// The picture of a player, covered by a poster until the first frame is ready.
import { type VideoContentFit, VideoView } from 'expo-video';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { PlaybackController } from '../../services/playbackController';
import { RemoteImage } from '../RemoteImage';

interface PictureProps {
  controller: PlaybackController;
  contentFit: VideoContentFit;
}

// Memoized, so that a change of playback state never reaches the native view.
const Picture = memo(function Picture({ controller, contentFit }: PictureProps) {
  return (
    <VideoView
      player={controller.player}
      contentFit={contentFit}
      nativeControls={false}
      // Android's default surface ignores the clipping and transitions of lists and navigators.
      surfaceType="textureView"
      style={styles.picture}
    />
  );
});

export function VideoSurface({ posterUrl, ...pictureProps }: PictureProps & { posterUrl?: string }) {
  const hasFrame = useStore(pictureProps.controller.store, (state) => state.hasFrame);
  return (
    <>
      <Picture {...pictureProps} />
      {!hasFrame && !!posterUrl && <RemoteImage url={posterUrl} className="absolute inset-0" />}
    </>
  );
}

const styles = StyleSheet.create({ picture: { position: 'absolute', width: '100%', height: '100%' } });
