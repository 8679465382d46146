// The geometry of a drag.
import { findDropIndex, getRowOffset } from './dragging';

const rowHeights = [60, 100, 60, 60];

test.each([
  { index: 0, translationY: 50, expected: 0 },
  { index: 0, translationY: 51, expected: 1 },
  { index: 0, translationY: 131, expected: 2 },
  { index: 0, translationY: 9000, expected: 3 },
  { index: 2, translationY: -51, expected: 1 },
  { index: 2, translationY: -9000, expected: 0 },
])('row $index dragged by $translationY lands at $expected', ({ expected, ...drag }) => {
  expect(findDropIndex(rowHeights, drag)).toBe(expected);
});

test('only the rows that were passed make room, by the height of the dragged row', () => {
  const actual = rowHeights.map((_, index) =>
    getRowOffset(rowHeights, { index: 1, translationY: 40 }, index),
  );

  expect(actual).toEqual([0, 40, -100, 0]);
});
