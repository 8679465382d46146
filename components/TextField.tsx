// A labelled text input bound to a react-hook-form field. Only this field re-renders on a keystroke.
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from './Field';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps<Values extends FieldValues, Output> = Omit<TextInputProps, 'value'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** Fixed text before the input, such as a currency or a country code. */
  prefix?: string;
};

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  prefix,
  onChangeText,
  ...props
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onBlur={onBlur}
        hasError={error !== undefined}
        leading={
          prefix !== undefined && (
            <View className="ml-3.5 border-r border-outline pr-3">
              <Text variant="label">{prefix}</Text>
            </View>
          )
        }
        {...props}
      />
    </Field>
  );
}
