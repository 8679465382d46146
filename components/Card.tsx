// A white card with a hairline border. With `onPress` the whole card is one button.
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

const CARD_CLASSES = 'overflow-hidden rounded-card border border-outline bg-surface';

interface CardProps {
  onPress?: () => void;
  accessibilityLabel?: string;
  /** A card has no padding of its own. */
  className?: string;
  children: ReactNode;
}

export function Card({ onPress, accessibilityLabel, className = '', children }: CardProps) {
  if (!onPress) return <View className={`${CARD_CLASSES} ${className}`}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`${CARD_CLASSES} active:opacity-70 ${className}`}
    >
      {children}
    </Pressable>
  );
}
