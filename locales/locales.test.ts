// Luganda has every English key, with the same placeholders.
import { en } from './en';
import { lg } from './lg';

type Messages = { [key: string]: string | Messages };

function flattenMessages(messages: Messages, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function mapKeysToPlaceholders(messages: Messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );
}

test('Luganda has the keys and placeholders of English', () => {
  expect(mapKeysToPlaceholders(lg)).toEqual(mapKeysToPlaceholders(en));
});

test('no message is empty', () => {
  expect(flattenMessages({ en, lg }).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('no English sentence is left untranslated', () => {
  const englishTexts = new Map(flattenMessages(en));
  const countWords = (text: string) => text.replace(/{{.*?}}/g, '').match(/\p{L}+/gu)?.length ?? 0;

  const actual = flattenMessages(lg).filter(
    ([key, text]) => text === englishTexts.get(key) && countWords(text) > 3,
  );

  expect(actual).toEqual([]);
});
