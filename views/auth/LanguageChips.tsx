// Switches the app's language before sign-in.
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { LANGUAGE_OPTIONS } from '../../constants/languages';
import { chooseLanguage, useLanguage } from '../../stores/languageStore';

export function LanguageChips({ onChange }: { onChange: () => void }) {
  const language = useLanguage();
  return (
    <View role="radiogroup" className="flex-row justify-center gap-2">
      {LANGUAGE_OPTIONS.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === language}
          onPress={() => {
            chooseLanguage(value);
            onChange();
          }}
        />
      ))}
    </View>
  );
}
