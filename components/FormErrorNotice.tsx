// The failure of a form's submission that belongs to no single field, as `setFormErrors` records it.
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Notice } from './Notice';

export function FormErrorNotice<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Notice tone="error" message={message} /> : null;
}
