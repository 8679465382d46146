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

interface VideoSurfaceProps {
  controller: PlaybackController;
  posterUrl?: string;
  /** Crops an upright video to its frame. A wide video is always shown whole. */
  fillsPortraitFrame?: boolean;
}

export function VideoSurface({ controller, posterUrl, fillsPortraitFrame = false }: VideoSurfaceProps) {
  const hasFrame = useStore(controller.store, (state) => state.hasFrame);
  const isCropped = useStore(
    controller.store,
    (state) => fillsPortraitFrame && state.orientation !== 'landscape',
  );
  return (
    <>
      <Picture controller={controller} contentFit={isCropped ? 'cover' : 'contain'} />
      {!hasFrame && !!posterUrl && <RemoteImage url={posterUrl} className="absolute inset-0" />}
    </>
  );
}

const styles = StyleSheet.create({ picture: { position: 'absolute', width: '100%', height: '100%' } });
