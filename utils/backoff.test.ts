import { getBackoffDelayMs } from './backoff';

test('doubles with each failure, up to a minute', () => {
  const actual = [1, 2, 3, 7, 5000].map((failureCount) => getBackoffDelayMs(failureCount, 1));

  expect(actual).toEqual([1000, 2000, 4000, 60_000, 60_000]);
});

test('jitter shortens the delay by at most half', () => {
  expect(getBackoffDelayMs(3, 0)).toBe(2000);
});
