// zod schemas for the inputs that several forms share. Messages are translated when validation runs.
import { z } from 'zod/v3';

import { CODE_LENGTH } from '../constants/limits';
import { i18n } from '../locales/i18n';
import { formatCount } from './numbers';
import { parsePhone } from './phone';
import { countCharacters } from './text';

/** Accepts any usual spelling of a Ugandan number, and outputs +256 and nine digits. */
export const phoneSchema = z.string().transform((text, context) => {
  const result = parsePhone(text);
  if ('phone' in result) return result.phone;
  const isSpecific = result.error !== 'required' && result.error !== 'invalid';
  context.addIssue({
    code: 'custom',
    message: i18n.t(`errors:fields.${isSpecific ? result.error : 'phone'}`),
  });
  return z.NEVER;
});

export const codeSchema = z.string().refine(
  (code) => code.length === CODE_LENGTH,
  () => ({ message: i18n.t('errors:fields.code') }),
);

/** Required text, trimmed, of at most `maxLength` characters. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => text !== '',
      () => ({ message: i18n.t('errors:fields.required') }),
    )
    .refine(
      (text) => countCharacters(text) <= maxLength,
      () => ({ message: i18n.t('errors:fields.too_long', { limit: formatCount(maxLength) }) }),
    );
}

/** One required value of an API enum, such as `District`. */
export function createChoiceSchema<Values extends z.EnumLike>(values: Values) {
  return z.nativeEnum(values, { errorMap: () => ({ message: i18n.t('errors:fields.choice') }) });
}
