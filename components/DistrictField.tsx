// A react-hook-form field that picks one of Uganda's districts from a searchable sheet.
import { useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DistrictSheet } from './DistrictSheet';
import { SelectField } from './SelectField';

interface DistrictFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function DistrictField<Values extends FieldValues, Output>(props: DistrictFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(props);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SelectField
        label={t('district.label')}
        placeholder={t('district.placeholder')}
        valueLabel={field.value}
        error={fieldState.error?.message}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <DistrictSheet
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
