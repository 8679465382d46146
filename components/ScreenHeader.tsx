// The header of a pushed screen: a back button, a title over an optional subtitle, and trailing content.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Content in place of the title, such as a search input. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, trailing, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 py-1 pl-1 pr-4">
      <IconButton icon="arrow-back" accessibilityLabel={t('actions.back')} onPress={navigation.goBack} />
      <View className="flex-1">
        {!!title && (
          <Text variant="section" role="heading" numberOfLines={subtitle ? 1 : 2}>
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="metadata" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}
