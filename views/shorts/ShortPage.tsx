// One page of the feed. A page that has no player shows its poster.
import { memo } from 'react';
import { View } from 'react-native';

import type { Short } from '../../api/generated';
import { RemoteImage } from '../../components/RemoteImage';
import { VideoSurface } from '../../components/video/VideoSurface';
import type { PlaybackController } from '../../services/playbackController';
import { TakedownButton } from '../review/TakedownButton';
import { ShortCaption } from './ShortCaption';
import { ShortControls, ShortProgress } from './ShortControls';

interface ShortPageProps {
  short: Short;
  height: number;
  controller: PlaybackController | undefined;
  isActive: boolean;
}

export const ShortPage = memo(function ShortPage({ short, height, controller, isActive }: ShortPageProps) {
  const posterUrl = short.poster.largeUrl;
  return (
    <View aria-hidden={!isActive} className="overflow-hidden bg-black" style={{ height }}>
      {controller ? (
        <VideoSurface key={short.id} controller={controller} fillsPortraitFrame posterUrl={posterUrl} />
      ) : (
        <RemoteImage url={posterUrl} className="absolute inset-0" />
      )}
      {controller && isActive && <ShortControls controller={controller} sizeBytes={short.sizeBytes} />}
      <ShortCaption short={short} />
      <View className="absolute right-2 top-2">
        <TakedownButton target={{ subject: 'short', id: short.id }} variant="overlay" />
      </View>
      {controller && isActive && <ShortProgress controller={controller} />}
    </View>
  );
});
