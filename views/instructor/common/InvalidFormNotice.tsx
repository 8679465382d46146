// A line above a long form's button, for a field error that is scrolled out of view.
import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';

export function InvalidFormNotice<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation('instructor');
  const { errors } = useFormState({ control });
  if (Object.keys(errors).length === 0) return null;
  return (
    <Text variant="metadata" color="error" className="text-center">
      {t('invalidForm')}
    </Text>
  );
}
