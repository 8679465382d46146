// Parsing and formatting of phone numbers.
import { formatPhone, guessNetwork, parsePhone } from './phone';

test.each([
  '0772 123456',
  '772123456',
  '256772123456',
  '+256 (0) 772-123-456',
  '+2560772123456',
  '00256772123456',
  '000256772123456',
  '(0772) 123.456',
  '\u202a+256\u00a0772\u00a0123\u2011456\u202c',
])('%j is +256772123456', (text) => {
  expect(parsePhone(text)).toEqual({ phone: '+256772123456' });
});

test.each([
  [' ', 'required'],
  ['0772 12345', 'phone_too_short'],
  ['+256 772 123 45', 'phone_too_short'],
  ['0772 1234567', 'phone_too_long'],
  ['+254 712 345678', 'phone_foreign'],
  ['00254712345678', 'phone_foreign'],
  ['0772 12345O', 'invalid'],
])('%j is refused as %s', (text, expected) => {
  expect(parsePhone(text)).toEqual({ error: expected });
});

test('a formatted number has no space at which a line can break', () => {
  expect(formatPhone('+256772123456')).toBe('0772\u00a0123\u00a0456');
});

test.each([
  ['+256772123456', 'MTN'],
  ['+256790123456', 'MTN'],
  ['+256752123456', 'AIRTEL'],
  ['+256731123456', 'AIRTEL'],
  ['+256799123456', undefined],
  ['+256712123456', undefined],
])('the prefix of %s suggests %s', (phone, expected) => {
  expect(guessNetwork(phone)).toBe(expected);
});
