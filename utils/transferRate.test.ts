// The speed and remaining time of an upload.
import { estimateRemainingMinutes, updateTransferRate } from './transferRate';

test('the first chunk sets the rate', () => {
  expect(updateTransferRate(undefined, 500_000, 2000)).toBe(250_000);
});

test('one instant chunk raises the rate by at most a quarter', () => {
  expect(updateTransferRate(100_000, 500_000, 0)).toBeLessThanOrEqual(125_000);
});

test('the remaining time is rounded up to whole minutes', () => {
  expect(estimateRemainingMinutes(6_100_000, 100_000)).toBe(2);
});
