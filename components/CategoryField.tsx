// A ChipField that selects one farming category.
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Category } from '../api/generated';
import { ChipField, type ChipFieldProps } from './ChipField';

export function CategoryField<Values extends FieldValues, Output>(
  props: Omit<ChipFieldProps<Values, Output>, 'options'>,
) {
  const { t } = useTranslation();
  const options = Object.values(Category).map((category) => ({
    value: category,
    label: t(`categories.${category}`),
    emoji: category,
  }));
  return <ChipField {...props} options={options} />;
}
