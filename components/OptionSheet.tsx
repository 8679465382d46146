// A sheet of options that closes on a choice: a picker when `value` is given, otherwise a menu.
import { View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { type OptionContent, OptionRow } from './OptionRow';

interface Option<Value> extends OptionContent {
  value: Value;
}

interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly Option<Value>[];
  /** The current choice, or null for a picker with no choice yet. */
  value?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <BottomSheet {...sheetProps}>
      <View>
        {options.map(({ value: optionValue, ...content }) => (
          <OptionRow
            key={optionValue}
            {...content}
            isSelected={value === undefined ? undefined : optionValue === value}
            onPress={() => {
              sheetProps.onClose();
              onSelect(optionValue);
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
