// The text that a user sees for a failed request.
import { en } from '../locales/en';
import { ApiError } from './apiError';
import { getErrorMessage } from './errorMessages';
import { ErrorCode, FieldErrorCode } from './generated';

test('every error code of the contract has a message', () => {
  expect(Object.keys(en.errors.codes).sort()).toEqual(Object.values(ErrorCode).sort());
});

test('every field error code of the contract has a message', () => {
  expect(Object.keys(en.errors.fields)).toEqual(expect.arrayContaining(Object.values(FieldErrorCode)));
});

test('a field error states its limit', () => {
  const fieldErrors = [{ field: 'bio', code: 'too_long' as const, limit: 4000 }];

  const actual = getErrorMessage(new ApiError({ code: 'invalid_input', message: '', fieldErrors }));

  expect(actual).toBe('Use at most 4,000 characters.');
});

test('a code from a newer server gets the general message', () => {
  const actual = getErrorMessage(new ApiError({ code: 'new_code' as ErrorCode, message: 'for developers' }));

  expect(actual).toBe(en.errors.unexpected);
});
