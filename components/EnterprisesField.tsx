// A react-hook-form field that selects any number of farming enterprises from a group of chips.
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Category } from '../api/generated';
import { CategoryChip } from './CategoryChip';
import { Field } from './Field';

interface EnterprisesFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Category[]>;
  label: string;
  hint?: string;
}

export function EnterprisesField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: EnterprisesFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const enterprises: Category[] = field.value;

  function toggleEnterprise(category: Category) {
    const others = enterprises.filter((enterprise) => enterprise !== category);
    field.onChange(enterprises.includes(category) ? others : [...others, category]);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {Object.values(Category).map((category) => (
          <CategoryChip
            key={category}
            role="checkbox"
            category={category}
            isSelected={enterprises.includes(category)}
            onPress={() => toggleEnterprise(category)}
          />
        ))}
      </View>
    </Field>
  );
}
