// The surface of a BottomSheet: it slides in, and follows a drag on its handle and title.
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '../constants/theme';
import { Text } from './Text';

const ENTRY_OFFSET = 240;
const CLOSE_DISTANCE = 80;
const TIMING = { duration: ANIMATION_DURATION_MS };

interface SheetPanelProps {
  title: string | undefined;
  isFullHeight: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function SheetPanel({ title, isFullHeight, onClose, children }: SheetPanelProps) {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  const dragGesture = usePanGesture({
    onUpdate: (event) => offset.set(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      offset.set(withTiming(0, TIMING));
      if (event.translationY > CLOSE_DISTANCE) scheduleOnRN(onClose);
    },
  });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Animated.View style={[{ flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 }, slideStyle]}>
      <View className="shrink grow rounded-t-sheet bg-surface" style={{ paddingBottom: insets.bottom }}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="gap-4 px-4 pb-3 pt-2.5">
            <View className="h-1 w-10 self-center rounded-full bg-outline" />
            {!!title && (
              <Text variant="heading" role="heading" numberOfLines={3}>
                {title}
              </Text>
            )}
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}
