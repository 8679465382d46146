// Translates request failures into text for the user.
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { i18n } from '../locales/i18n';
import { getIsOffline } from '../stores/connectivityStore';
import { formatDuration } from '../utils/duration';
import { formatCount } from '../utils/numbers';
import { ApiError } from './apiError';
import { ErrorCode, type FieldError } from './generated';

function getFieldErrorMessage({ code, limit }: FieldError): string {
  return i18n.t(`errors:fields.${code}`, { limit: formatCount(limit ?? 0) });
}

function getReason({ code, fieldErrors }: ApiError): string {
  if (code === 'no_response') return i18n.t(getIsOffline() ? 'errors:offline' : 'errors:noResponse');
  if (fieldErrors[0]) return getFieldErrorMessage(fieldErrors[0]);
  // A newer server can send a code that this version does not know.
  return code !== 'cancelled' && code in ErrorCode
    ? i18n.t(`errors:codes.${code}`)
    : i18n.t('errors:unexpected');
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors:unexpected');
  const sentences = [getReason(error)];
  if (error.remainingAttempts) {
    sentences.push(i18n.t('errors:remainingAttempts', { count: error.remainingAttempts }));
  }
  if (error.retryAfterSec) {
    sentences.push(i18n.t('errors:retryAfter', { duration: formatDuration(error.retryAfterSec, i18n.t) }));
  }
  return sentences.join(' ');
}

/** Shows the server's field errors beside their fields, and any other failure as `errors.root`. */
export function setFormErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  const matchedErrors = fieldErrors.filter(({ field }) => field in form.getValues());
  for (const fieldError of matchedErrors) {
    form.setError(fieldError.field as Path<Values>, { message: getFieldErrorMessage(fieldError) });
  }
  if (matchedErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
}
