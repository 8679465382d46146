// A round button that shows only an icon, with a 48 dp touch target.
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  plain: { fillClass: '', color: 'onSurface' },
  surface: { fillClass: 'bg-surface', color: 'onSurface' },
  solid: { fillClass: 'bg-primary', color: 'onPrimary' },
  tonal: { fillClass: 'bg-primary-container', color: 'primary' },
  overlay: { fillClass: 'bg-black/60', color: 'onMedia' },
} as const;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  isDisabled = false,
  className = '',
}: IconButtonProps) {
  const hasDisabledFill = isDisabled && variant !== 'plain';
  const fillClass = hasDisabledFill ? 'bg-surface-variant' : VARIANTS[variant].fillClass;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center active:opacity-60 ${isDisabled ? 'opacity-60' : ''} ${className}`}
    >
      <View className={`h-10 w-10 items-center justify-center rounded-full ${fillClass}`}>
        <Icon name={icon} color={isDisabled ? 'onSurfaceVariant' : VARIANTS[variant].color} />
      </View>
    </Pressable>
  );
}
