// Typed and pasted one-time codes.
import { extractCode } from './code';

test.each([
  ['a typed digit', '123', '12', '123'],
  ['a deleted digit', '12345', '123456', '12345'],
  ['a seventh digit', '1234567', '123456', '123456'],
  ['a code pasted with a space', '123 456', '', '123456'],
  ['a pasted SMS', 'Valid for 10 minutes: 654321.', '', '654321'],
  ['a code pasted after a wrong one', '111111654321', '111111', '654321'],
])('reads %s', (_description, text, previousCode, expected) => {
  expect(extractCode(text, previousCode)).toBe(expected);
});
