// Parses Ugandan phone numbers as people type and paste them, and formats them for display.

export const COUNTRY_PREFIX = '+256';

const NATIONAL_DIGIT_COUNT = 9;
// Spaces of any kind, direction marks, dashes, dots and brackets.
const SEPARATORS = /[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069\u2010-\u2015().-]/g;
// +256, or 256 after one of the prefixes that dial abroad from Uganda.
const EXPLICIT_COUNTRY_CODE = /^(\+|00[057]?)256/;

export type PhoneError = 'required' | 'invalid' | 'phone_too_short' | 'phone_too_long' | 'phone_foreign';

/** Returns the number as +256 and nine digits, or the reason why `text` is not one. */
export function parsePhone(text: string): { phone: string } | { error: PhoneError } {
  const compactText = text.replace(SEPARATORS, '');
  if (compactText === '') return { error: 'required' };
  if (!/^\+?\d+$/.test(compactText)) return { error: 'invalid' };
  if (/^(\+|00)/.test(compactText) && !EXPLICIT_COUNTRY_CODE.test(compactText)) {
    return { error: 'phone_foreign' };
  }

  const hasCountryCode = compactText.length > NATIONAL_DIGIT_COUNT && compactText.startsWith('256');
  const withoutCountryCode = hasCountryCode
    ? compactText.slice(3)
    : compactText.replace(EXPLICIT_COUNTRY_CODE, '');
  const nationalDigits = withoutCountryCode.replace(/^0/, '');
  if (nationalDigits.length < NATIONAL_DIGIT_COUNT) return { error: 'phone_too_short' };
  if (nationalDigits.length > NATIONAL_DIGIT_COUNT) return { error: 'phone_too_long' };
  return { phone: COUNTRY_PREFIX + nationalDigits };
}

/** Formats +256772123456 as "772 123 456", the value of a PhoneField. */
export function formatPhoneForInput(phone: string): string {
  return phone.replace(/^\+256(\d{3})(\d{3})(\d{3})$/, '$1 $2 $3');
}

/** Formats +256772123456 as "0772 123 456", with spaces that do not break. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+256(\d{3})(\d{3})(\d{3})$/, '0$1\u00a0$2\u00a0$3');
}

/** Returns the network that issued the number's prefix. It is a default for a picker, never a check. */
export function guessNetwork(phone: string): 'MTN' | 'AIRTEL' | undefined {
  if (/^\+256(7[678]|79[0-7]|724[1-9]|737)/.test(phone)) return 'MTN';
  if (/^\+256(7[045]|73[012])/.test(phone)) return 'AIRTEL';
  return undefined;
}
