// Dates in both languages.
import { formatDate, formatTimeAgo } from './dates';

const NOW = '2027-04-07T08:15:00';

test.each([
  ['en', 'Wednesday 7 Apr'],
  ['lg', 'Lwakusatu 7 Apu'],
])('a date in %s is %s', (language, expected) => {
  expect(formatDate(NOW, 'weekdayDate', language)).toBe(expected);
});

test.each([
  ['en', '5 hours ago'],
  ['lg', 'essaawa 5 emabega'],
])('a past time in %s is %s', (language, expected) => {
  expect(formatTimeAgo('2027-04-07T03:15:00', NOW, language)).toBe(expected);
});

test("a time ahead of the phone's clock counts as now", () => {
  expect(formatTimeAgo('2027-04-07T09:00:00', NOW, 'en')).toBe('a few seconds ago');
});
