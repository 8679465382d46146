// Over the visible short: the play prompt, a tap to pause, the error state and a progress line.
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { Spinner } from '../../components/Spinner';
import { PlaybackError } from '../../components/video/PlaybackError';
import { PlayPrompt } from '../../components/video/PlayPrompt';
import type { PlaybackController } from '../../services/playbackController';
import { useIsOffline } from '../../stores/connectivityStore';

export function ShortProgress({ controller }: { controller: PlaybackController }) {
  const fraction = useStore(controller.store, (state) => state.positionSec / Math.max(state.durationSec, 1));
  return (
    <View className="pointer-events-none absolute inset-x-4 bottom-1.5 h-[3px] overflow-hidden rounded-full bg-white/30">
      <View className="h-full bg-on-media" style={{ width: `${fraction * 100}%` }} />
    </View>
  );
}

export function ShortControls({
  controller,
  sizeBytes,
}: {
  controller: PlaybackController;
  sizeBytes: number;
}) {
  const { t } = useTranslation('player');
  const status = useStore(controller.store, (state) => state.status);
  const isOffline = useIsOffline();

  if (status === 'idle' || status === 'paused' || (isOffline && status !== 'playing')) {
    return (
      <PlayPrompt sizeBytes={status === 'idle' ? sizeBytes : undefined} onPress={() => controller.play()} />
    );
  }
  if (status === 'error') return <PlaybackError controller={controller} />;
  return (
    <Pressable
      role="button"
      aria-label={t('controls.pause')}
      onPress={() => controller.pause()}
      className="absolute inset-0 items-center justify-center"
    >
      {status === 'loading' && (
        <View className="rounded-full bg-black/70 p-3">
          <Spinner size="large" color="onMedia" />
        </View>
      )}
    </Pressable>
  );
}
