// One row of a picker or menu sheet. The current choice is peach and has a check mark.
import { Pressable, View } from 'react-native';

import type { EmojiName } from '../constants/emoji';
import { Emoji } from './Emoji';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface OptionContent {
  label: string;
  description?: string;
  icon?: IconName;
  emoji?: EmojiName;
  isDestructive?: boolean;
}

interface OptionRowProps extends OptionContent {
  /** Undefined for a menu action, which has no selected state. */
  isSelected?: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  icon,
  emoji,
  isDestructive,
  isSelected,
  onPress,
}: OptionRowProps) {
  const unselectedColor = isDestructive ? 'error' : 'onSurface';
  const color = isSelected ? 'onSelected' : unselectedColor;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-control flex-row items-center gap-3 rounded-chip px-3 py-2 active:opacity-60 ${isSelected ? 'bg-selected' : ''}`}
    >
      {icon && <Icon name={icon} color={color} />}
      {emoji && <Emoji name={emoji} size={24} />}
      <View className="flex-1">
        <Text color={color} weight={isSelected ? 'semibold' : 'regular'}>
          {label}
        </Text>
        {!!description && (
          <Text variant="metadata" color={isSelected ? 'onSelected' : undefined}>
            {description}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="checkmark" color={color} />}
    </Pressable>
  );
}
