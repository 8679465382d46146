// A form control that shows the current choice and opens a picker when pressed.
import { Keyboard, Pressable } from 'react-native';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

interface SelectFieldProps extends FieldProps {
  valueLabel: string | undefined;
  placeholder: string;
  onPress: () => void;
}

export function SelectField({ valueLabel, placeholder, onPress, ...fieldProps }: SelectFieldProps) {
  const borderClass = fieldProps.error ? 'border-2 border-error' : 'border border-outline';
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${valueLabel || placeholder}`}
        onPress={() => {
          // A focused text field would bring the keyboard back when the picker closes.
          Keyboard.dismiss();
          onPress();
        }}
        className={`min-h-control flex-row items-center gap-2 rounded-control bg-surface px-4 py-2 active:opacity-70 ${borderClass}`}
      >
        <Text className="flex-1" color={valueLabel ? 'onSurface' : 'onSurfaceVariant'}>
          {valueLabel || placeholder}
        </Text>
        <Icon name="chevron-down" size={20} color="onSurfaceVariant" />
      </Pressable>
    </Field>
  );
}
