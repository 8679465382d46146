// The geometry of dragging a row through a list whose rows differ in height. It runs on the UI thread.

export interface Drag {
  /** The index of the dragged row. */
  index: number;
  translationY: number;
}

/** The dragged row passes a neighbour once it has covered half of that neighbour's height. */
export function findDropIndex(rowHeights: number[], drag: Drag): number {
  'worklet';
  const step = drag.translationY < 0 ? -1 : 1;
  let remainingDistance = Math.abs(drag.translationY);
  for (let index = drag.index; ; index += step) {
    const neighbourHeight = rowHeights[index + step];
    if (neighbourHeight === undefined || remainingDistance <= neighbourHeight / 2) return index;
    remainingDistance -= neighbourHeight;
  }
}

/** How far the row at `index` is displaced during `drag`. */
export function getRowOffset(rowHeights: number[], drag: Drag, index: number): number {
  'worklet';
  if (index === drag.index) return drag.translationY;
  const dropIndex = findDropIndex(rowHeights, drag);
  const draggedHeight = rowHeights[drag.index] ?? 0;
  if (drag.index < index && index <= dropIndex) return -draggedHeight;
  return dropIndex <= index && index < drag.index ? draggedHeight : 0;
}
