// Lengths of time.
import { i18n } from '../locales/i18n';
import { formatClock, formatDuration, formatRoughDuration } from './duration';

const normalizeSpaces = (text: string) => text.replaceAll('\u00a0', ' ');

test.each([
  [-1, '0:00'],
  [190.9, '3:10'],
  [3725, '1:02:05'],
])('the clock at %d s is %s', (durationSec, expected) => {
  expect(formatClock(durationSec)).toBe(expected);
});

test.each([
  [45, '45 s'],
  [59.6, '1 min'],
  [3590, '1 h'],
  [5040, '1 h 24 min'],
])('a duration of %d s is %s', (durationSec, expected) => {
  expect(normalizeSpaces(formatDuration(durationSec, i18n.t))).toBe(expected);
});

test.each([
  [5, '1 min'],
  [48 * 3600, '48 h'],
  [75 * 3600, '3 days'],
])('a rough duration of %d s is %s', (durationSec, expected) => {
  expect(normalizeSpaces(formatRoughDuration(durationSec, i18n.t))).toBe(expected);
});
