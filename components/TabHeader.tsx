// The header of a bottom tab: a large title between optional leading and trailing content.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TabHeader({ title, leading, trailing }: TabHeaderProps) {
  return (
    <View className="min-h-14 flex-row flex-wrap content-center items-center gap-x-2 px-4 py-1">
      {leading}
      <Text variant="title" role="heading" className="grow">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
