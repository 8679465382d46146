import { truncateText } from './truncateText';

test.each([
  ['Goats', 'Goats'],
  ['Pig feed', 'Pig…'],
  ['🐓🐓🐓🐓🐓🐓', '🐓🐓🐓🐓…'],
])('%s is shortened to five characters as %s', (text, expected) => {
  expect(truncateText(text, 5)).toBe(expected);
});
