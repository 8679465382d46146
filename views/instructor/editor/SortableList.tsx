// Rows that change order by a drag on their handles. The rows may differ in height.
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { Drag } from '../../../utils/dragging';
import { SortableRow } from './SortableRow';

interface SortableListProps<Item> {
  items: Item[];
  isEnabled: boolean;
  renderItem: (item: Item) => ReactNode;
  onMove: (item: Item, index: number) => void;
}

export function SortableList<Item extends { id: string }>({
  items,
  isEnabled,
  renderItem,
  onMove,
}: SortableListProps<Item>) {
  const drag = useSharedValue<Drag | null>(null);
  const [heightsById, setHeightsById] = useState<Record<string, number>>({});
  const rowHeights = items.map((item) => heightsById[item.id] ?? 0);

  // The rows keep their dragged offsets until they have rendered in the new order.
  useLayoutEffect(() => drag.set(null), [drag, items]);

  return items.map((item, index) => (
    <SortableRow
      key={item.id}
      index={index}
      drag={drag}
      rowHeights={rowHeights}
      hasHandle={isEnabled}
      hasDivider={isEnabled || index < items.length - 1}
      onHeightChange={(height) => setHeightsById((heights) => ({ ...heights, [item.id]: height }))}
      onDrop={(dropIndex) => onMove(item, dropIndex)}
    >
      {renderItem(item)}
    </SortableRow>
  ));
}
