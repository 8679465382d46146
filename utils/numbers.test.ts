// Shillings and sizes.
import { formatBytes, formatUgx, parseUgx } from './numbers';

test.each([
  '20000',
  '20,000',
  '20 000',
  '20\u00a0000',
  '20.000',
  'UGX 20000',
  ' ugx20,000 ',
  'Shs 20,000',
  '20,000/=',
])('%j is 20000 shillings', (text) => {
  expect(parseUgx(text)).toBe(20_000);
});

test.each(['', '20k', '20,00', '200.50', '-20000', '2e4'])('%j is not an amount', (text) => {
  expect(parseUgx(text)).toBeUndefined();
});

test('an amount has thousands separators and does not break after the currency', () => {
  expect(formatUgx(2_520_000)).toBe('UGX\u00a02,520,000');
});

test.each([
  [0, '0 MB'],
  [900, '0.1 MB'],
  [2_440_000, '2.4 MB'],
  [9_990_000, '10 MB'],
  [260_400_000, '260 MB'],
  [999_900_000, '1 GB'],
  [1_240_000_000, '1.2 GB'],
])('%d bytes is %s', (sizeBytes, expected) => {
  expect(formatBytes(sizeBytes)).toBe(expected.replace(' ', '\u00a0'));
});
