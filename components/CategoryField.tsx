// A react-hook-form field that selects one category from a group of chips.
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Category } from '../api/generated';
import { CategoryChip } from './CategoryChip';
import { Field } from './Field';

interface CategoryFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

export function CategoryField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: CategoryFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {Object.values(Category).map((category) => (
          <CategoryChip
            key={category}
            category={category}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </View>
    </Field>
  );
}
