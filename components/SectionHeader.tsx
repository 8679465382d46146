// A section's title, with an optional text action or other content at its end.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

export function SectionHeader({ title, action, trailing }: SectionHeaderProps) {
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="section" role="heading" className="flex-1">
        {title}
      </Text>
      {action && <Button {...action} variant="text" size="compact" className="-my-3 -mr-3" />}
      {trailing}
    </View>
  );
}
