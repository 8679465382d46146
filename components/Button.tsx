// A labelled button. A screen has at most one `solid` button; a busy button ignores presses.
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  solid: { fillClass: 'bg-primary', color: 'onPrimary' },
  tonal: { fillClass: 'bg-primary-container', color: 'primary' },
  selected: { fillClass: 'bg-selected', color: 'onSelected' },
  danger: { fillClass: 'bg-error-container', color: 'error' },
  neutral: { fillClass: 'bg-surface-variant', color: 'onSurface' },
  surface: { fillClass: 'bg-surface', color: 'onSurface' },
  overlay: { fillClass: 'bg-white/20', color: 'onMedia' },
  text: { fillClass: '', color: 'primary' },
} as const;

const SIZE_CLASSES = { regular: 'min-h-control px-4', compact: 'min-h-12 px-3' };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  trailingIcon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  size = 'regular',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const hasDisabledFill = isDisabled && variant !== 'text';
  const fillClass = hasDisabledFill ? 'bg-surface-variant' : VARIANTS[variant].fillClass;
  const color = isDisabled ? 'onSurfaceVariant' : VARIANTS[variant].color;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70 ${SIZE_CLASSES[size]} ${fillClass} ${className}`}
    >
      {isBusy && <Spinner color={color} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text variant="label" color={color} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Pressable>
  );
}
