// The position, a slider and the duration. It is the only part of a player that renders on a playback tick.
import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useColors } from '../../hooks/useColors';
import type { PlaybackController } from '../../services/playbackController';
import { formatClock } from '../../utils/duration';
import { Text } from '../Text';

export const SKIP_SEC = 10;
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  controller: PlaybackController;
  onDragChange: (isDragging: boolean) => void;
}

export function SeekBar({ controller, onDragChange }: SeekBarProps) {
  const { t } = useTranslation('player');
  const { onMedia } = useColors();
  const positionSec = useStore(controller.store, (state) => state.positionSec);
  const durationSec = useStore(controller.store, (state) => state.durationSec);
  const [drag, setDrag] = useState<{ startSec: number; targetSec: number }>();

  function startDrag() {
    setDrag({ startSec: positionSec, targetSec: positionSec });
    onDragChange(true);
  }

  function completeDrag(targetSec: number) {
    controller.seekTo(targetSec);
    setDrag(undefined);
    onDragChange(false);
  }

  return (
    // The native slider reports no sliding events for a screen reader's adjustments.
    <View
      accessible
      role="slider"
      aria-label={t('controls.position')}
      aria-valuetext={`${formatClock(positionSec)} / ${formatClock(durationSec)}`}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        controller.seekBy(nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)
      }
      className="flex-1 flex-row items-center"
    >
      <Text variant="metadata" weight="semibold" color="onMedia" style={styles.clock}>
        {formatClock(drag?.targetSec ?? positionSec)}
      </Text>
      <Slider
        importantForAccessibility="no-hide-descendants"
        // A value that changed during a drag would pull the thumb from under the finger.
        value={drag?.startSec ?? positionSec}
        maximumValue={Math.max(durationSec, 1)}
        tapToSeek
        onSlidingStart={startDrag}
        onValueChange={(targetSec) => setDrag((current) => current && { ...current, targetSec })}
        onSlidingComplete={completeDrag}
        minimumTrackTintColor={onMedia}
        maximumTrackTintColor={`${onMedia}66`}
        thumbTintColor={onMedia}
        style={styles.slider}
      />
      <Text variant="metadata" weight="semibold" color="onMedia" style={styles.clock}>
        {formatClock(durationSec)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { fontVariant: ['tabular-nums'] },
  slider: { flex: 1, height: 48, marginHorizontal: 6 },
});
