// The order of a review queue.
import { findNextItemId } from './reviewQueue';

const ITEMS = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

test('the next item follows the current one', () => {
  expect(findNextItemId(ITEMS, 'b')).toBe('c');
});

test('the oldest item follows the last one', () => {
  expect(findNextItemId(ITEMS, 'c')).toBe('a');
});

test('the oldest item follows one that has left the queue', () => {
  expect(findNextItemId(ITEMS, 'decided')).toBe('a');
});

test('an only item has no next item', () => {
  expect(findNextItemId([{ id: 'a' }], 'a')).toBeUndefined();
});
