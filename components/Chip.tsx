// A selectable chip, 40 dp high inside a 48 dp touch target.
import { Pressable, View } from 'react-native';

import type { EmojiName } from '../constants/emoji';
import { Emoji } from './Emoji';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  emoji?: EmojiName;
  /** `checkbox` where several chips of a group can be selected. */
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, emoji, role = 'radio' }: ChipProps) {
  const fillClass = isSelected ? 'border-selected bg-selected' : 'border-outline bg-surface';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="py-1 active:opacity-70"
    >
      <View
        className={`min-h-10 min-w-12 flex-row items-center justify-center gap-2 rounded-chip border px-3.5 ${fillClass}`}
      >
        {emoji && <Emoji name={emoji} size={20} />}
        <Text variant="label" color={isSelected ? 'onSelected' : 'onSurface'}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
