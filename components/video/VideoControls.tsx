// Play, skip, seek, speed and full screen, over a video. They hide during playback, and a tap brings them back.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import type { PlaybackController, PlaybackStatus } from '../../services/playbackController';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { ControlButton } from './ControlButton';
import { SeekBar, SKIP_SEC } from './SeekBar';

const HIDE_DELAY_MS = 3500;
const SPEEDS = [1, 1.25, 1.5, 2, 0.75];

function getMainAction(status: PlaybackStatus) {
  if (status === 'ended') return { icon: 'refresh', name: 'replay' } as const;
  if (status === 'paused') return { icon: 'play', name: 'play' } as const;
  return { icon: 'pause', name: 'pause' } as const;
}

interface VideoControlsProps {
  controller: PlaybackController;
  isFullScreen: boolean;
  onToggleFullScreen: () => void;
}

export function VideoControls({ controller, isFullScreen, onToggleFullScreen }: VideoControlsProps) {
  const { t } = useTranslation('player');
  const status = useStore(controller.store, (state) => state.status);
  const speed = useStore(controller.store, (state) => state.speed);
  const [isHidden, setIsHidden] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const [pressCount, setPressCount] = useState(0);
  const mainAction = getMainAction(status);

  // `pressCount` restarts the delay.
  useEffect(() => {
    if (status !== 'playing' || isDragging || isHidden) return;
    const timer = setTimeout(() => setIsHidden(true), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [status, isDragging, isHidden, pressCount]);

  const createPressHandler = (action: () => void) => () => {
    setIsHidden(false);
    setPressCount(pressCount + 1);
    action();
  };
  const selectNextSpeed = () => controller.setSpeed(SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length] ?? 1);

  if (isHidden && status === 'playing') {
    return (
      <Pressable
        role="button"
        aria-label={t('controls.show')}
        onPress={() => setIsHidden(false)}
        // The hide delay is too short for a screen reader, and a paused video keeps its controls.
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => controller.pause()}
        className="absolute inset-0"
      />
    );
  }
  return (
    <View className="absolute inset-0 items-center justify-center bg-black/45">
      <Pressable accessible={false} onPress={() => setIsHidden(true)} className="absolute inset-0" />
      <View className="flex-row items-center gap-7">
        <ControlButton
          accessibilityLabel={t('controls.rewind', { seconds: SKIP_SEC })}
          onPress={createPressHandler(() => controller.seekBy(-SKIP_SEC))}
        >
          <Icon name="play-back" size={28} color="onMedia" />
        </ControlButton>
        <ControlButton
          accessibilityLabel={t(`controls.${mainAction.name}`)}
          onPress={createPressHandler(() => controller.togglePlayback())}
        >
          {status === 'loading' ? (
            <Spinner size="large" color="onMedia" />
          ) : (
            <Icon name={mainAction.icon} size={44} color="onMedia" />
          )}
        </ControlButton>
        <ControlButton
          accessibilityLabel={t('controls.forward', { seconds: SKIP_SEC })}
          onPress={createPressHandler(() => controller.seekBy(SKIP_SEC))}
        >
          <Icon name="play-forward" size={28} color="onMedia" />
        </ControlButton>
      </View>
      <View className="absolute inset-x-0 bottom-0 flex-row items-center pl-3">
        <SeekBar controller={controller} onDragChange={setIsDragging} />
        <ControlButton
          accessibilityLabel={t('controls.speed', { speed })}
          onPress={createPressHandler(selectNextSpeed)}
        >
          <Text variant="metadata" weight="bold" color="onMedia" className="pl-2">
            {speed}×
          </Text>
        </ControlButton>
        <ControlButton
          accessibilityLabel={t(isFullScreen ? 'controls.exitFullScreen' : 'controls.fullScreen')}
          onPress={createPressHandler(onToggleFullScreen)}
        >
          <Icon name={isFullScreen ? 'contract' : 'expand'} size={20} color="onMedia" />
        </ControlButton>
      </View>
    </View>
  );
}
