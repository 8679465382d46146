// A screen-sized image that zooms by pinch or double tap, and pans while zoomed.
import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../constants/theme';
import { createImageSource } from '../utils/imageSource';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits an offset so that the image, `length` long before scaling, still covers the screen. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function ZoomableImage({ url, accessibilityLabel }: { url: string; accessibilityLabel: string }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinchGesture = usePinchGesture({
    onUpdate: (event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)),
  });
  const panGesture = usePanGesture({
    onUpdate: (event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height, scale.get()));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    onActivate: () =>
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, { duration: ANIMATION_DURATION_MS })),
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1">
        <Animated.View style={[{ flex: 1 }, zoomStyle]}>
          <Image
            source={createImageSource(url)}
            contentFit="contain"
            allowDownscaling={false}
            accessible
            accessibilityLabel={accessibilityLabel}
            style={{ flex: 1 }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
