// A bordered text input with no label. Forms use TextField, which adds the label and the error.
import { type ReactNode, useState } from 'react';
import { TextInput as NativeTextInput, View } from 'react-native';

import { useColors } from '../hooks/useColors';

export type TextInputProps = React.ComponentProps<typeof NativeTextInput> & {
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
};

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-2 border-error';
  // The padding makes up for the thinner border, so that focus does not move the text.
  return isFocused ? 'border-2 border-primary' : 'border border-outline p-px';
}

export function TextInput({
  leading,
  trailing,
  hasError = false,
  onFocus,
  onBlur,
  ...props
}: TextInputProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center rounded-control bg-surface ${getBorderClass(hasError, isFocused)}`}
    >
      {leading}
      <NativeTextInput
        className={`min-w-0 flex-1 px-3.5 py-3 font-regular text-[16px] text-on-surface outline-none ${props.multiline ? 'max-h-60 min-h-32' : 'min-h-12'}`}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
