// A TextField for a Ugandan phone number. It keeps the text as typed; `phoneSchema` normalises it.
import type { FieldValues } from 'react-hook-form';

import { COUNTRY_PREFIX } from '../utils/phone';
import { TextField, type TextFieldProps } from './TextField';

export function PhoneField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  return (
    <TextField
      prefix={COUNTRY_PREFIX}
      placeholder="7XX XXX XXX"
      inputMode="tel"
      autoComplete="tel"
      returnKeyType="done"
      {...props}
    />
  );
}
