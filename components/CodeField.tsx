// A react-hook-form field for a code from an SMS: one box per digit, with autofill and paste.
import { useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { CODE_LENGTH } from '../constants/limits';
import { extractCode } from '../utils/code';
import { Field } from './Field';
import { Text } from './Text';

interface CodeFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Called when the last digit has been entered. */
  onComplete?: () => void;
}

export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  onComplete,
}: CodeFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const code: string = value;

  function changeCode(text: string) {
    const nextCode = extractCode(text, code);
    onChange(nextCode);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) onComplete?.();
  }

  function getBorderClass(index: number): string {
    if (error) return 'border-2 border-error';
    const isActive = isFocused && index === Math.min(code.length, CODE_LENGTH - 1);
    return isActive ? 'border-2 border-primary' : 'border border-outline';
  }

  return (
    <Field label={t('code.label')} error={error?.message}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`min-h-14 flex-1 items-center justify-center rounded-control bg-surface ${getBorderClass(index)}`}
            >
              <Text variant="heading">{code[index]}</Text>
            </View>
          ))}
        </View>
        {/* One real input covers the boxes. iOS ignores touches on a view that is fully transparent. */}
        <TextInput
          ref={ref}
          aria-label={t('code.label')}
          value={code}
          // A tap would otherwise leave the invisible caret between two digits.
          selection={{ start: code.length, end: code.length }}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          inputMode="numeric"
          autoComplete="sms-otp"
          textContentType="oneTimeCode"
          className="absolute inset-0 opacity-[0.02] outline-none"
        />
      </View>
    </Field>
  );
}
