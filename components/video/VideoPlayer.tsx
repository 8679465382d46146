// A video with its poster, play prompt, controls and error state. It fills its parent.
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { PlaybackController } from '../../services/playbackController';
import { useIsOffline } from '../../stores/connectivityStore';
import { IconButton } from '../IconButton';
import { PlaybackError } from './PlaybackError';
import { PlayPrompt } from './PlayPrompt';
import { VideoControls } from './VideoControls';
import { VideoSurface } from './VideoSurface';

interface VideoPlayerProps {
  controller: PlaybackController;
  posterUrl?: string;
  sizeBytes?: number;
  isFullScreen: boolean;
  onToggleFullScreen: () => void;
}

export function VideoPlayer({ posterUrl, sizeBytes, ...controlProps }: VideoPlayerProps) {
  const { controller, isFullScreen, onToggleFullScreen } = controlProps;
  const { t } = useTranslation('player');
  const status = useStore(controller.store, (state) => state.status);
  const isOffline = useIsOffline();
  const { left, right, top, bottom } = useSafeAreaInsets();

  // A video that is playing when the connection drops plays out its buffer.
  const hasPrompt = status === 'idle' || (isOffline && status !== 'playing');
  const hasError = !hasPrompt && status === 'error';
  const hasControls = !hasPrompt && !hasError;

  return (
    <View className="flex-1 bg-black">
      {isFullScreen && <StatusBar hidden />}
      <VideoSurface controller={controller} posterUrl={posterUrl} />
      <View
        className="flex-1"
        style={isFullScreen && { marginLeft: left, marginRight: right, marginTop: top, marginBottom: bottom }}
      >
        {hasPrompt && <PlayPrompt sizeBytes={sizeBytes} onPress={() => controller.play()} />}
        {hasError && <PlaybackError controller={controller} />}
        {hasControls && <VideoControls {...controlProps} />}
        {isFullScreen && !hasControls && (
          <IconButton
            icon="contract"
            variant="overlay"
            accessibilityLabel={t('controls.exitFullScreen')}
            onPress={onToggleFullScreen}
            className="absolute bottom-0 right-0"
          />
        )}
      </View>
    </View>
  );
}
