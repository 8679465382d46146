// A react-hook-form field that selects one of a few values from a row of chips.
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import type { EmojiName } from '../constants/emoji';
import { Chip } from './Chip';
import { Field } from './Field';

export interface ChipFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  options: { value: string; label: string; emoji?: EmojiName }[];
}

export function ChipField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: ChipFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            emoji={option.emoji}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
