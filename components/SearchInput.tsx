// A search input with a button that clears it.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

type SearchInputProps = TextInputProps & {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
};

export function SearchInput(props: SearchInputProps) {
  const { t } = useTranslation();
  return (
    <TextInput
      aria-label={props.placeholder}
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View className="-mr-1 pl-3.5">
          <Icon name="search" size={20} color="onSurfaceVariant" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close"
            accessibilityLabel={t('actions.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
