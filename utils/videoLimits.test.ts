// The limits on a source video.
import { findVideoViolation } from './videoLimits';

test.each([
  { kind: 'lesson', sizeBytes: 2_000_000_000, durationSec: 3600, expected: undefined },
  { kind: 'lesson', sizeBytes: 2_000_000_001, durationSec: 60, expected: 'tooLarge' },
  { kind: 'lesson', sizeBytes: 1000, durationSec: 3601, expected: 'tooLong' },
  { kind: 'lesson', sizeBytes: 0, durationSec: 0, expected: 'empty' },
  { kind: 'short', sizeBytes: 1000, durationSec: 90.3, expected: undefined },
  { kind: 'short', sizeBytes: 1000, durationSec: 91, expected: 'tooLong' },
] as const)(
  'a $kind of $sizeBytes bytes and $durationSec s gives $expected',
  ({ kind, expected, ...video }) => {
    expect(findVideoViolation(kind, video)).toBe(expected);
  },
);
