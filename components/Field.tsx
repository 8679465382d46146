// The label above a form control, and its hint or error below.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Translated text. It replaces the hint. */
  error?: string;
}

export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="metadata" color="error" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : (
        !!hint && <Text variant="metadata">{hint}</Text>
      )}
    </View>
  );
}
