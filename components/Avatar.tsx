// A person's initials in a peach circle.
import { View } from 'react-native';

import { getInitials } from '../utils/text';
import { Text } from './Text';

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-selected"
      style={{ width: size, height: size }}
    >
      <Text
        weight="bold"
        color="onSelected"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
