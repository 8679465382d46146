// The polling schedule of a purchase.
import { buildPurchase } from '../test/builders/purchase';
import { getPollInterval } from './purchaseState';

test.each([
  { status: 'initiated', ageMinutes: 0, expected: 3000 },
  { status: 'pending', ageMinutes: 2, expected: 3000 },
  { status: 'expired', ageMinutes: 4, expected: 10_000 },
  { status: 'expired', ageMinutes: 15, expected: false },
  { status: 'succeeded', ageMinutes: 1, expected: false },
  { status: 'failed', ageMinutes: 1, expected: false },
] as const)(
  'the interval for status $status after $ageMinutes min is $expected',
  ({ status, ageMinutes, expected }) => {
    expect(getPollInterval(buildPurchase({ status }), ageMinutes * 60_000)).toBe(expected);
  },
);

test('a recent purchase whose first request failed is polled again', () => {
  expect(getPollInterval(undefined, 1000)).toBe(3000);
});
