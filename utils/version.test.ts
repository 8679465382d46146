// Version comparison.
import { isVersionOlder } from './version';

test.each([
  ['1.9.0', '1.10.0', true],
  ['1.0', '1.0.1', true],
  ['1.0.0', '1.0.0', false],
  ['2.0.0', '1.99.99', false],
])('whether %s is older than %s is %s', (version, otherVersion, expected) => {
  expect(isVersionOlder(version, otherVersion)).toBe(expected);
});
