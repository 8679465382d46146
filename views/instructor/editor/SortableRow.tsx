// One row of a SortableList: it follows a drag on its handle, or makes room for the row that is dragged.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../../components/Icon';
import { useColors } from '../../../hooks/useColors';
import { type Drag, findDropIndex, getRowOffset } from '../../../utils/dragging';

interface SortableRowProps {
  index: number;
  drag: SharedValue<Drag | null>;
  rowHeights: number[];
  hasHandle: boolean;
  hasDivider: boolean;
  onHeightChange: (height: number) => void;
  onDrop: (index: number) => void;
  children: ReactNode;
}

// Shorter than the distance at which the screen starts to scroll, so that the handle wins.
const ACTIVATION_DISTANCE = 2;

export function SortableRow({
  index,
  drag,
  rowHeights,
  hasHandle,
  hasDivider,
  onHeightChange,
  onDrop,
  children,
}: SortableRowProps) {
  const { selected, surface } = useColors();
  const dragGesture = usePanGesture({
    minDistance: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => drag.set({ index, translationY }),
    onDeactivate: ({ translationY, canceled }) => {
      const dropIndex = findDropIndex(rowHeights, { index, translationY });
      if (canceled || dropIndex === index) drag.set(null);
      else scheduleOnRN(onDrop, dropIndex);
    },
  });
  const dragStyle = useAnimatedStyle(() => {
    const activeDrag = drag.get();
    const isDragged = activeDrag?.index === index;
    return {
      zIndex: isDragged ? 1 : 0,
      backgroundColor: isDragged ? selected : surface,
      transform: [{ translateY: activeDrag ? getRowOffset(rowHeights, activeDrag, index) : 0 }],
    };
  });

  return (
    <Animated.View style={dragStyle} onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}>
      <View
        className={`flex-row ${hasDivider ? 'border-b border-outline' : ''} ${hasHandle ? '' : 'pl-3.5'}`}
      >
        {hasHandle && (
          <GestureDetector gesture={dragGesture}>
            {/* Screen readers reorder with Move up and Move down in the row's menu. */}
            <View
              aria-hidden
              testID="drag-handle"
              collapsable={false}
              className="w-12 items-center justify-center"
            >
              <Icon name="reorder-two-outline" color="onSurfaceVariant" />
            </View>
          </GestureDetector>
        )}
        {children}
      </View>
    </Animated.View>
  );
}
